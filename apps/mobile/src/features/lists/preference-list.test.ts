import { parseListName } from "./preference-list";

test.each([
  ["one character", "A", "A"],
  ["40 characters", "ş".repeat(40), "ş".repeat(40)],
  ["40 emoji", "🎓".repeat(40), "🎓".repeat(40)],
  ["extra whitespace", "  Tıp \n listem ", "Tıp listem"],
  ["41 characters", "a".repeat(41), null],
  ["only whitespace", " \t", null],
])("parses a list name of %s", (_title, text, expected) => {
  expect(parseListName(text)).toBe(expected);
});
