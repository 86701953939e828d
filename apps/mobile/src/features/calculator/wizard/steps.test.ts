import { createBlankDraft } from "./draft";
import {
  isStepValid,
  listActiveSteps,
  listAskedSubjects,
  listStepSubjects,
  sumDraftNets,
} from "./steps";
import { buildCatalogue } from "../../../../dev/fixtures";

const catalogue = buildCatalogue();
const OVER_LIMIT = { correct: "35", incorrect: "10" };

test.each([
  [["TYT"], ["TYT", "diploma", "review"]],
  [["SAY"], ["TYT", "AYT", "diploma", "review"]],
  [["DIL"], ["TYT", "YDT", "diploma", "review"]],
  [
    ["EA", "DIL"],
    ["TYT", "AYT", "YDT", "diploma", "review"],
  ],
])("score types %j have the steps %j", (scoreTypes, expected) => {
  expect(listActiveSteps(listAskedSubjects(catalogue, scoreTypes))).toEqual(expected);
});

test.each([
  ["SAY", ["ayt_math", "ayt_physics", "ayt_chemistry", "ayt_biology"]],
  ["EA", ["ayt_math", "ayt_literature", "ayt_history_1", "ayt_geography_1"]],
])("the field step of %s asks for %j", (scoreType, expected) => {
  const subjects = listStepSubjects("AYT", listAskedSubjects(catalogue, [scoreType]));

  expect(subjects.map(({ code }) => code)).toEqual(expected);
});

test.each([
  ["TYT", "blank answers", true, {}],
  ["TYT", "no score type", false, { scoreTypes: [] }],
  ["TYT", "too many answers", false, { answers: { tyt_math: OVER_LIMIT } }],
  ["TYT", "an error in a later step", true, { answers: { ayt_math: OVER_LIMIT } }],
  ["diploma", "a valid grade", true, {}],
  ["diploma", "no grade", false, { diplomaGrade: "" }],
  ["review", "no grade", false, { diplomaGrade: "" }],
  ["review", "an error in an earlier step", false, { answers: { ayt_math: OVER_LIMIT } }],
  ["review", "an error in an unasked subject", true, { answers: { ayt_literature: OVER_LIMIT } }],
])("the validity of step %s with %s is %p", (step, _title, expected, overrides) => {
  const draft = { ...createBlankDraft(), diplomaGrade: "80", step, ...overrides };

  expect(isStepValid(draft, listAskedSubjects(catalogue, draft.scoreTypes))).toBe(expected);
});

test("the total net counts only valid answers", () => {
  const answers = {
    tyt_turkish: { correct: "30", incorrect: "8" },
    tyt_social: { correct: "", incorrect: "2" },
    tyt_math: OVER_LIMIT,
  };

  expect(sumDraftNets({ ...createBlankDraft(), answers }, catalogue.subjects)).toBe(27.5);
});
