import { createBlankDraft, createPrefilledDraft } from "./draft";
import { buildCalculation } from "../../../../tests/support/user-data";

const calculation = buildCalculation({
  name: "3. deneme",
  scoreTypes: ["EA", "DIL"],
  answers: { tyt_turkish: { correct: 30, incorrect: 8 } },
  diplomaGrade: 85.75,
  placedLastYear: true,
});

test("a blank draft keeps only the diploma fields and score types of the latest calculation", () => {
  expect(createBlankDraft(calculation)).toEqual({
    step: "TYT",
    name: "",
    answers: {},
    scoreTypes: ["EA", "DIL"],
    diplomaGrade: "85.75",
    placedLastYear: true,
  });
});

test("a prefilled draft also has the name and answers", () => {
  expect(createPrefilledDraft(calculation)).toMatchObject({
    name: "3. deneme",
    answers: { tyt_turkish: { correct: "30", incorrect: "8" } },
    diplomaGrade: "85.75",
  });
});
