import { compareWithAis } from "./ais-comparison";

// Each letter is a programme code.
test.each([
  ["abc", []],
  ["aabbcc", []],
  ["bc", [{ kind: "missing", code: "a", listPosition: 1 }]],
  ["xabc", [{ kind: "extra", code: "x", aisPosition: 1 }]],
  [
    "axc",
    [
      { kind: "missing", code: "b", listPosition: 2 },
      { kind: "extra", code: "x", aisPosition: 2 },
    ],
  ],
  [
    "acb",
    [
      { kind: "misplaced", code: "b", listPosition: 2, aisPosition: 3 },
      { kind: "misplaced", code: "c", listPosition: 3, aisPosition: 2 },
    ],
  ],
])("compares the list abc with the pasted codes %s", (pastedCodes, expected) => {
  expect(compareWithAis([..."abc"], [...pastedCodes])).toMatchObject(expected);
});
