import { translateLanguageName } from "./language-names";

test.each([
  ["İngilizce", "en", "English"],
  ["Arapça (%30)", "en", "Arabic (30%)"],
  ["Diğer (Karma)", "en", "Other (mixed)"],
  ["Macarca", "en", "Macarca"],
  ["Arapça (%30)", "tr", "Arapça (%30)"],
])("%p in language %s is %p", (turkishName, language, expected) => {
  expect(translateLanguageName(turkishName, language)).toBe(expected);
});
