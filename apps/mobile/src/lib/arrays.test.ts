import * as fc from "fast-check";

import { groupBy, takeSmallest, toggleItem } from "./arrays";

test("groupBy keeps the order of keys and items", () => {
  const groups = groupBy(["bb", "a", "cc"], (text) => text.length);

  expect([...groups]).toEqual([
    [2, ["bb", "cc"]],
    [1, ["a"]],
  ]);
});

test.each([
  ["c", ["a", "b", "c"]],
  ["a", ["b"]],
])("toggleItem of %p in a, b gives %j", (item, expected) => {
  expect(toggleItem(["a", "b"], item)).toEqual(expected);
});

test("takeSmallest equals the start of a stable sort", () => {
  const property = fc.property(fc.array(fc.nat(5)), fc.nat(12), (keys, count) => {
    const items = keys.map((key, index) => ({ key, index }));
    const expected = items.toSorted((left, right) => left.key - right.key).slice(0, count);

    expect(takeSmallest(items, count, ({ key }) => key)).toEqual(expected);
  });

  fc.assert(property, { seed: 1 });
});
