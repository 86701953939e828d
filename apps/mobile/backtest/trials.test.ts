import { buildForecastTrials, buildRiskFreeTrials, collectResults } from "./trials";
import { buildCatalogue, buildProgramme, buildProgrammeYear } from "../dev/fixtures";

/** One programme that closed at rank 50,000 in 2025. */
function buildCatalogueOf2025(overrides = {}) {
  const programme = buildProgramme({
    history: [buildProgrammeYear({ year: 2025, minRank: 50_000 })],
    forecast: { cutoffRank: 50_000, logisticScale: 0.1 },
    ...overrides,
  });
  return buildCatalogue({ programmes: [programme], examConfig: { dataYear: 2025 } });
}

function buildResults(minRank) {
  return collectResults([buildProgramme({ history: [buildProgrammeYear({ minRank })] })], 2026);
}

describe("collectResults", () => {
  const programme = buildProgramme({
    history: [
      buildProgrammeYear({ year: 2026, minRank: 7_000 }),
      buildProgrammeYear({ year: 2025, minRank: 8_000 }),
    ],
  });

  it("returns the cut-offs of the target year", () => {
    expect(collectResults([programme], 2025)).toEqual(new Map([["101190000", 8_000]]));
  });

  it("throws when the history lacks the target year", () => {
    expect(() => collectResults([programme], 2024)).toThrow(
      "no programme has a result for targetYear 2024",
    );
  });
});

describe("buildForecastTrials", () => {
  it("admits ranks up to and including the target year's cut-off", () => {
    const trials = buildForecastTrials(buildCatalogueOf2025(), buildResults(35_000));

    expect(trials.map((trial) => Number(trial.isAdmitted))).toEqual([
      1, 1, 1, 0, 0, 0, 0, 0, 0, 0, 0,
    ]);
  });

  it("admits every rank when the programme did not fill", () => {
    const trials = buildForecastTrials(buildCatalogueOf2025(), buildResults(null));

    expect(trials.filter((trial) => trial.isAdmitted)).toHaveLength(11);
  });

  it("takes the probability and the baseline from the earlier catalogue", () => {
    const trials = buildForecastTrials(buildCatalogueOf2025(), buildResults(35_000));

    expect(trials.slice(5, 7)).toMatchObject([
      { probability: 0.5, meetsPreviousCutoff: true },
      { probability: expect.closeTo(0.278, 3), meetsPreviousCutoff: false },
    ]);
  });

  it("omits ranks beyond the rank requirement", () => {
    const catalogue = buildCatalogueOf2025({ minRankRequirement: 55_000 });

    expect(buildForecastTrials(catalogue, buildResults(null))).toHaveLength(7);
  });

  it.each([
    { year: 2025, minRank: null },
    { year: 2024, minRank: 50_000 },
  ])("omits a programme whose latest row is year $year with minRank $minRank", (row) => {
    const catalogue = buildCatalogueOf2025({ history: [buildProgrammeYear(row)] });

    expect(buildForecastTrials(catalogue, buildResults(35_000))).toEqual([]);
  });

  it("omits a programme that the target year did not offer", () => {
    expect(buildForecastTrials(buildCatalogueOf2025(), new Map())).toEqual([]);
  });

  it("throws when a ranked programme has no forecast", () => {
    const catalogue = buildCatalogueOf2025({ forecast: undefined });

    expect(() => buildForecastTrials(catalogue, buildResults(35_000))).toThrow(
      "programme 101190000 has a cut-off but no forecast",
    );
  });
});

describe("buildRiskFreeTrials", () => {
  it.each([
    { minRank: 25_000, isAdmitted: true },
    { minRank: 24_999, isAdmitted: false },
  ])(
    "sets isAdmitted $isAdmitted for rank 25000 and cut-off $minRank",
    ({ minRank, isAdmitted }) => {
      const trials = buildRiskFreeTrials(buildCatalogueOf2025(), buildResults(minRank), 25_000);

      expect(trials).toEqual([{ scoreType: "SAY", isAdmitted }]);
    },
  );

  it("omits a safe programme whose probability is below the risk-free threshold", () => {
    expect(buildRiskFreeTrials(buildCatalogueOf2025(), buildResults(50_000), 40_000)).toEqual([]);
  });
});
