import { buildTrend, calculateImprovement } from "./trend";
import { buildCalculation } from "../../../../tests/support/user-data";

test.each([
  ["rank", 117_008],
  ["placement", 416.68871],
  ["totalNet", 130],
])("plots the metric %s", (metric, expected) => {
  expect(buildTrend([buildCalculation()], "SAY", metric)).toMatchObject([{ value: expected }]);
});

test("orders the points by their timestamps, oldest first", () => {
  const calculations = ["2027-03-01T00:00:00.000Z", "2027-01-05T00:00:00.000Z"].map((createdAt) =>
    buildCalculation({ createdAt }),
  );

  expect(buildTrend(calculations, "SAY", "rank")).toMatchObject([
    { timestamp: Date.UTC(2027, 0, 5) },
    { timestamp: Date.UTC(2027, 2, 1) },
  ]);
});

test("leaves out a calculation that is not eligible", () => {
  expect(buildTrend([buildCalculation({ answers: {} })], "SAY", "totalNet")).toEqual([]);
});

test("leaves the EA score of a SAY exam out of the trend of EA exams", () => {
  const calculations = [buildCalculation(), buildCalculation({ scoreTypes: ["EA"] })];

  expect(buildTrend(calculations, "EA", "placement")).toHaveLength(1);
});

test.each([
  ["rank", [90_000, 60_000, 50_000], 10_000],
  ["rank", [50_000, 60_000], -10_000],
  ["placement", [400, 412.5], 12.5],
  ["totalNet", [80, 78.75], -1.25],
  ["rank", [50_000], null],
  ["rank", [], null],
])("the improvement of %s over %j is %p", (metric, values, expected) => {
  const trend = values.map((value, timestamp) => ({ timestamp, value }));

  expect(calculateImprovement(trend, metric)).toBe(expected);
});
