import {
  getPrimaryScoreType,
  listEligibleScoreTypes,
  listRelevantCalculations,
} from "./calculation";
import { buildCalculation } from "../../../tests/support/user-data";

test("lists the requested score types before the other eligible ones", () => {
  const calculation = buildCalculation({ scoreTypes: ["EA", "DIL"] });

  expect(listEligibleScoreTypes(calculation)).toEqual(["EA", "SAY", "TYT"]);
});

test.each([
  ["the requested type", { scoreTypes: ["EA"] }, "EA"],
  ["an eligible type when the requested one is not", { scoreTypes: ["DIL"] }, "SAY"],
  ["the requested type when none is eligible", { scoreTypes: ["DIL"], answers: {} }, "DIL"],
])("the primary score type is %s", (_title, overrides, expected) => {
  expect(getPrimaryScoreType(buildCalculation(overrides))).toBe(expected);
});

test.each([
  ["EA", ["EA exam"]],
  ["SOZ", ["SAY exam", "EA exam", "TYT exam"]],
  ["TYT", ["SAY exam", "EA exam", "TYT exam"]],
])("the calculations relevant to %s are %j", (scoreType, expected) => {
  const calculations = ["SAY", "EA", "TYT"].map((type) =>
    buildCalculation({ name: `${type} exam`, scoreTypes: [type] }),
  );

  const relevantCalculations = listRelevantCalculations(calculations, scoreType);

  expect(relevantCalculations.map(({ name }) => name)).toEqual(expected);
});
