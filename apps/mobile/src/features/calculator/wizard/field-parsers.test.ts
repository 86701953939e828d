import { parseAnswer, parseDiplomaGrade } from "./field-parsers";

test.each([
  ["30", "8", { answer: { correct: 30, incorrect: 8 } }],
  ["32", "8", { answer: { correct: 32, incorrect: 8 } }],
  ["", " 04 ", { answer: { correct: 0, incorrect: 4 } }],
  ["35", "10", { error: "overLimit" }],
  ["41", "", { error: "overLimit" }],
  ["-1", "0", { error: "invalidCount" }],
  ["5", "-1", { error: "invalidCount" }],
  ["2,5", "0", { error: "invalidCount" }],
  ["1e1", "0", { error: "invalidCount" }],
])("%p correct and %p incorrect of 40 questions parses to %j", (correct, incorrect, expected) => {
  expect(parseAnswer({ correct, incorrect }, 40)).toEqual(expected);
});

test.each([
  ["85,75", 85.75],
  ["85.75", 85.75],
  [" 85, ", 85],
  ["50", 50],
  ["100", 100],
])("diploma grade %p parses to %d", (text, expected) => {
  expect(parseDiplomaGrade(text)).toBe(expected);
});

test.each(["", "49,99", "100.01", "425", "-80", "8e1", "85,7,5", "abc"])(
  "rejects diploma grade %p",
  (text) => {
    expect(parseDiplomaGrade(text)).toBeNull();
  },
);
