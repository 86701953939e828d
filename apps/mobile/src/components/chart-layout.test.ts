import { createLinearScale, selectSpacedItems } from "./chart-layout";

test.each([
  ["spaces values in proportion", [10, 20, 50], 0, 200, [0, 50, 200]],
  ["supports a reversed range", [10, 20, 50], 200, 0, [200, 150, 0]],
  ["centres equal values", [7, 7], 0, 200, [100, 100]],
])("createLinearScale %s", (_title, values, start, end, expected) => {
  expect(values.map(createLinearScale(values, start, end))).toEqual(expected);
});

test.each([
  [
    [0, 40, 80],
    [0, 40, 80],
  ],
  [
    [0, 30, 60, 90],
    [30, 90],
  ],
  [[5, 5, 5], [5]],
  [[], []],
])("selectSpacedItems reduces offsets %j to %j at a distance of 40", (offsets, expected) => {
  expect(selectSpacedItems(offsets, (offset) => offset, 40)).toEqual(expected);
});
