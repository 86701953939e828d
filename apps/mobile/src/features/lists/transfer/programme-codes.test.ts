import { extractProgrammeCodes } from "./programme-codes";

test.each([
  ["1. 108410080 ODTÜ\r\n2.101110050\tHukuk", ["108410080", "101110050"]],
  ["kod:108410080,101110050;108410080", ["108410080", "101110050", "108410080"]],
  ["T.C. 12345678901, tel 05321234567, 12345678", []],
  ["puan 465,47123 sıra 49.088", []],
  ["", []],
])("text %p holds the codes %j", (text, expected) => {
  expect(extractProgrammeCodes(text)).toEqual(expected);
});
