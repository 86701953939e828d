import { checkTargets, summarizeYear } from "./report";

const YEAR = {
  targetYear: 2026,
  maxBrierScore: 0.2,
  forecastTrials: [
    { scoreType: "SAY", isAdmitted: true, probability: 0.9, meetsPreviousCutoff: true },
    { scoreType: "SOZ", isAdmitted: false, probability: 0.7, meetsPreviousCutoff: true },
  ],
  riskFreeTrials: [
    { scoreType: "SAY", isAdmitted: true },
    { scoreType: "SOZ", isAdmitted: false },
  ],
};
const TARGETS = { maxMeanCalibrationError: 0.5, minRiskFreeRate: 0.97 };

describe("summarizeYear", () => {
  it("reports the metrics overall and by score type", () => {
    expect(summarizeYear(YEAR)).toMatchObject({
      All: { trials: 2, Brier: 0.25, "yes/no Brier": 0.5, "risk-free rate": 0.5 },
      SAY: { trials: 1, Brier: 0.01, "yes/no Brier": 0, "risk-free rate": 1 },
      SOZ: { trials: 1, Brier: 0.49, "yes/no Brier": 1, "risk-free rate": 0 },
    });
  });
});

describe("checkTargets", () => {
  it("compares each metric with its target", () => {
    expect(checkTargets([YEAR], TARGETS)).toEqual([
      { metric: "Brier score 2026", actual: 0.25, target: "≤ 0.2", isMet: false },
      { metric: "Mean calibration error", actual: 0.4, target: "≤ 0.5", isMet: true },
      { metric: "Risk-free rate 2026", actual: 0.5, target: "≥ 0.97", isMet: false },
    ]);
  });

  it("meets no target without trials", () => {
    const checks = checkTargets([{ ...YEAR, forecastTrials: [], riskFreeTrials: [] }], TARGETS);

    expect(checks.map(({ isMet }) => isMet)).toEqual([false, false, false]);
  });
});
