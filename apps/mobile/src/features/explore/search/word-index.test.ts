import { buildWordIndex, findTokenMatches, tokenizeText } from "./word-index";

const index = buildWordIndex(["Tarih", "Tarım", "Tıp", "Katip Çelebi"], tokenizeText);

test("tokenizeText drops punctuation and extra whitespace", () => {
  expect(tokenizeText("  Elektrik-Elektronik\t(%50) ")).toEqual(["elektrik", "elektronik", "50"]);
});

test.each([
  ["matches the start of any word", "cel", ["Katip Çelebi"]],
  ["does not match inside a word", "tip", ["Tıp"]],
  ["allows no typo when a word starts with the token", "tarih", ["Tarih"]],
  ["allows one typo otherwise", "tarik", ["Tarih", "Tarım"]],
  ["does not allow two typos", "torik", []],
  ["allows no typo in three letters", "top", []],
])("findTokenMatches %s", (_title, token, expected) => {
  expect([...findTokenMatches(index, token)]).toEqual(expected);
});
