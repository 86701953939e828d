import { randomUUID } from "node:crypto";

import { createCalculation } from "@/features/calculator/create-calculation";
import { createProgrammeReference } from "@/features/candidate/programme-reference";

import { buildCatalogue } from "../../dev/fixtures";

const catalogue = buildCatalogue();
const CREATED_AT = "2027-01-10T09:00:00.000Z";

/** By default a TYT net of 80 and an AYT net of 50, which is eligible for SAY, EA and TYT. */
export function buildCalculation(inputOverrides = {}) {
  const input = {
    id: randomUUID(),
    createdAt: CREATED_AT,
    name: "",
    scoreTypes: ["SAY"],
    answers: {
      tyt_turkish: { correct: 31, incorrect: 4 },
      tyt_social: { correct: 11, incorrect: 4 },
      tyt_math: { correct: 31, incorrect: 4 },
      tyt_science: { correct: 11, incorrect: 4 },
      ayt_math: { correct: 21, incorrect: 4 },
      ayt_physics: { correct: 10, incorrect: 0 },
      ayt_chemistry: { correct: 10, incorrect: 0 },
      ayt_biology: { correct: 10, incorrect: 0 },
    },
    diplomaGrade: 85,
    placedLastYear: false,
    ...inputOverrides,
  };
  return createCalculation(input, catalogue);
}

/** A list of `programmes`, whose universities must be in the default catalogue. */
export function buildList({ programmes = [], ...overrides } = {}) {
  return {
    id: randomUUID(),
    name: "Test list",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    strategy: null,
    sourceScoreType: null,
    sourceRank: null,
    ranks: { SAY: { rank: 50_000, source: "manual" } },
    entries: programmes.map((programme, index) => ({
      ...createProgrammeReference(catalogue, programme),
      position: index + 1,
      isChecked: false,
    })),
    ...overrides,
  };
}
