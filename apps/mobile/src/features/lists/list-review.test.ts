import {
  assessEntries,
  countBands,
  findOrderWarning,
  listWarnings,
  simulatePlacements,
} from "./list-review";
import { buildCatalogue, buildProgramme, buildProgrammeYear } from "../../../dev/fixtures";
import { buildList } from "../../../tests/support/user-data";

/** `minRanks` run from 2026 backwards. */
function buildCutoffs(...minRanks) {
  const history = minRanks.map((minRank, index) =>
    buildProgrammeYear({ year: 2026 - index, minRank }),
  );
  return { history };
}

/** Assesses one programme for each item of `overridesList`, for a SAY rank of 50,000. */
function assessProgrammes(overridesList, otherRanks = {}) {
  const programmes = overridesList.map((overrides, index) =>
    buildProgramme({ code: String(index), ...overrides }),
  );
  const { entries, ranks } = buildList({ programmes });
  return assessEntries(entries, buildCatalogue({ programmes }), { ...ranks, ...otherRanks });
}

const RISKY = buildCutoffs(30_000);
const BALANCED = buildCutoffs(50_000);
const SAFE = buildCutoffs(100_000);
const UNFILLED = buildCutoffs(null);
const NEW = buildCutoffs();

test("judges each entry by the rank of its own score type", () => {
  const basicRanks = { TYT: { rank: 200_000, source: "manual" } };

  const entries = assessProgrammes([SAFE, { ...SAFE, scoreType: "TYT" }], basicRanks);

  expect(entries.map(({ assessment }) => assessment.band)).toEqual(["safe", "risky"]);
});

test("keeps the saved name of an entry that is no longer offered", () => {
  const { entries, ranks } = buildList({ programmes: [buildProgramme({ name: "Astronomi" })] });

  expect(assessEntries(entries, buildCatalogue(), ranks)).toMatchObject([
    { programmeName: "Astronomi", assessment: { status: "discontinued" } },
  ]);
});

test("counts an unfilled entry as safe and a new one in no band", () => {
  const entries = assessProgrammes([RISKY, BALANCED, SAFE, UNFILLED, NEW]);

  expect(countBands(entries)).toEqual({ risky: 1, balanced: 1, safe: 2 });
});

describe("findOrderWarning", () => {
  test("names the risky entries below the first safe one", () => {
    const entries = assessProgrammes([RISKY, SAFE, RISKY, SAFE, RISKY]);

    expect(findOrderWarning(entries)).toEqual({ safePosition: 2, riskyPositions: [3, 5] });
  });

  test.each([
    ["risky entries come first", [RISKY, SAFE, BALANCED]],
    ["no entry is safe", [BALANCED, RISKY]],
  ])("returns null when %s", (_title, programmes) => {
    expect(findOrderWarning(assessProgrammes(programmes))).toBeNull();
  });
});

describe("simulatePlacements", () => {
  test("finds the first entry that the rank reaches in each year", () => {
    const entries = assessProgrammes([
      buildCutoffs(49_999, 50_000, 40_000),
      buildCutoffs(60_000, 60_000, 45_000),
    ]);

    expect(simulatePlacements(entries)).toMatchObject([
      { year: 2026, entry: { position: 2 } },
      { year: 2025, entry: { position: 1 } },
      { year: 2024, entry: undefined },
    ]);
  });

  test.each([
    ["stops at an unfilled entry", UNFILLED, 1],
    ["skips an entry that was not offered", NEW, 2],
    ["skips an ineligible entry", { ...UNFILLED, minRankRequirement: 49_999 }, 2],
    ["skips an entry without a rank", { ...UNFILLED, scoreType: "EA" }, 2],
  ])("%s", (_title, firstProgramme, expectedPosition) => {
    const [{ entry }] = simulatePlacements(assessProgrammes([firstProgramme, SAFE]));

    expect(entry.position).toBe(expectedPosition);
  });
});

describe("listWarnings", () => {
  test.each([
    ["ineligible", { minRankRequirement: 49_999 }],
    ["rankNeeded", { scoreType: "EA" }],
    ["restricted", { restrictions: ["trnc_nationals"] }],
    ["feePaying", { tuition: "p75" }],
    ["feePaying", { tuition: "full" }],
    ["feeUnknown", { tuition: null }],
  ])("reports %s for an entry with %j", (kind, overrides) => {
    expect(listWarnings(assessProgrammes([SAFE, overrides]))).toEqual([{ kind, positions: [2] }]);
  });

  test.each([{ tuition: "scholarship" }, { restrictions: ["turkish_nationals"] }])(
    "reports nothing for an entry with %j",
    (overrides) => {
      expect(listWarnings(assessProgrammes([SAFE, overrides]))).toEqual([]);
    },
  );

  test("reports no likely entry however many even chances the list has", () => {
    const evenChance = { ...SAFE, forecast: { cutoffRank: 50_000, logisticScale: 0.1 } };

    const warnings = listWarnings(assessProgrammes(Array(24).fill(evenChance)));

    expect(warnings).toEqual([{ kind: "noLikelyEntry", positions: [] }]);
  });
});
