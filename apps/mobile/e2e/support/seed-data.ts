import { createCalculation } from "@/features/calculator/create-calculation";
import { createProgrammeReference } from "@/features/candidate/programme-reference";
import { getEstimatedRanks } from "@/features/candidate/ranks";
import { addEntries } from "@/features/lists/list-edits";
import { DEFAULT_ROBOT_FILTERS } from "@/features/robot/robot-filters";
import { suggestProgrammes } from "@/features/robot/suggest-programmes";

import { buildList } from "../../tests/support/user-data";

export const DEPARTMENT = "Bilgisayar Mühendisliği";

export const ANSWERS = {
  tyt_turkish: [30, 8],
  tyt_social: [15, 5],
  tyt_math: [33, 4],
  tyt_science: [16, 3],
  ayt_math: [31, 4],
  ayt_physics: [10, 2],
  ayt_chemistry: [10, 2],
  ayt_biology: [11, 1],
};

const MOCK_EXAMS = [
  { date: "2026-10-04", fewerCorrectCount: 4 },
  { date: "2026-11-08", fewerCorrectCount: 2 },
  { date: "2026-12-06", fewerCorrectCount: 1 },
  { date: "2027-01-08", fewerCorrectCount: 0 },
];

function buildMockExam(catalogue, { date, fewerCorrectCount }, index) {
  const answers = Object.entries(ANSWERS).map(([code, [correct, incorrect]]) => [
    code,
    { correct: correct - fewerCorrectCount, incorrect },
  ]);
  const input = {
    id: `exam-${index}`,
    createdAt: `${date}T12:00:00.000Z`,
    name: `${index + 1}. deneme`,
    scoreTypes: ["SAY"],
    answers: Object.fromEntries(answers),
    diplomaGrade: 88.5,
    placedLastYear: false,
  };
  return createCalculation(input, catalogue);
}

export function findSpecialProgrammes({ programmes }) {
  const sayProgrammes = programmes.filter(({ scoreType }) => scoreType === "SAY");
  return {
    "longest-name": programmes.reduce((longest, other) =>
      other.name.length > longest.name.length ? other : longest,
    ),
    unfilled: sayProgrammes.find(
      ({ history, restrictions }) =>
        !restrictions && history.length > 2 && history[0].minScore && !history[0].minRank,
    ),
    ineligible: sayProgrammes.find(({ minRankRequirement }) => minRankRequirement === 50_000),
    restricted: sayProgrammes.find(({ restrictions }) => restrictions?.includes("trnc_nationals")),
    "rank-needed": programmes.find(({ scoreType }) => scoreType === "DIL"),
  };
}

/** A list with one entry in each special state. */
export function buildSpecialList(catalogue) {
  const toReference = (programme) => createProgrammeReference(catalogue, programme);
  const renumbered = catalogue.programmes.find(
    ({ previousCode }) => previousCode && !catalogue.programmesByCode.has(previousCode),
  );
  const list = buildList({
    id: "special",
    name: "Her durumdan bir tercih",
    programmes: [],
    ranks: { SAY: { rank: 60_000, source: "manual" } },
  });
  return addEntries(list, [
    {
      programmeCode: "999900001",
      programmeName: "Yazılım Mühendisliği",
      universityName: "Örnek Üniversitesi",
    },
    { ...toReference(renumbered), programmeCode: renumbered.previousCode },
    ...Object.values(findSpecialProgrammes(catalogue)).map(toReference),
  ]);
}

/** A candidate in mid-year: four mock exams, a target and a list. */
export function buildCandidateData(catalogue) {
  const calculations = MOCK_EXAMS.map((exam, index) => buildMockExam(catalogue, exam, index));
  const ranks = getEstimatedRanks(calculations.slice(-1));
  const filters = {
    ...DEFAULT_ROBOT_FILTERS,
    departments: catalogue.departments
      .map(({ name }) => name)
      .filter((name) => name.endsWith("Mühendisliği")),
    tuitions: ["free", "scholarship"],
  };
  const references = suggestProgrammes(catalogue, {
    scoreType: "SAY",
    rank: ranks.SAY.rank,
    strategy: "balanced",
    filters,
  })
    .flatMap(({ picks }) => picks.filter((_, index) => index % 3 === 1))
    .map((programme) => createProgrammeReference(catalogue, programme));
  return {
    ...Object.fromEntries(
      calculations.map((calculation) => [`calculation:${calculation.id}`, calculation]),
    ),
    "target-programme": references[0],
    "list:main": addEntries(
      buildList({ id: "main", name: "Mühendislik listem", programmes: [], ranks }),
      references,
    ),
  };
}
