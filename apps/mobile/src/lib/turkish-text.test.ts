import { compareTurkish, normalizeSearchText } from "./turkish-text";

test.each([
  ["İSTANBUL", "istanbul"],
  ["ıstanbul", "istanbul"],
  ["I\u0307stanbul", "istanbul"],
  ["Zekâ", "zeka"],
  ["Elektrik-Elektronik", "elektrik elektronik"],
])("normalizeSearchText folds %p to %p", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test("compareTurkish sorts by the Turkish alphabet", () => {
  const cities = ["Denizli", "Çorum", "İzmir", "Iğdır"];

  expect(cities.sort(compareTurkish)).toEqual(["Çorum", "Denizli", "Iğdır", "İzmir"]);
});
