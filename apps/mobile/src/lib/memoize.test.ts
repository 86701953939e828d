import { memoizeByObject } from "./memoize";

const copyObject = memoizeByObject((source) => ({ ...source }));

test("reuses the result for the same object", () => {
  const source = { id: 1 };

  expect(copyObject(source)).toBe(copyObject(source));
});

test("computes again for an equal but distinct object", () => {
  expect(copyObject({ id: 1 })).not.toBe(copyObject({ id: 1 }));
});
