import { calculateAdmissionRate, calculateBrierScore, calculateCalibrationError } from "./metrics";

describe("calculateBrierScore", () => {
  it("returns the mean squared error of the probabilities", () => {
    const predictions = [
      { probability: 0.9, isAdmitted: true },
      { probability: 0.7, isAdmitted: false },
    ];

    expect(calculateBrierScore(predictions)).toBeCloseTo(0.25, 10);
  });
});

describe("calculateCalibrationError", () => {
  it("returns 0 when a bin's mean probability equals its admission rate", () => {
    const predictions = [
      { probability: 0.21, isAdmitted: true },
      { probability: 0.24, isAdmitted: false },
      { probability: 0.26, isAdmitted: false },
      { probability: 0.29, isAdmitted: false },
    ];

    expect(calculateCalibrationError(predictions)).toBeCloseTo(0, 10);
  });

  it("weights the absolute gap of each bin by its size", () => {
    const predictions = [
      { probability: 0.15, isAdmitted: false },
      { probability: 0.15, isAdmitted: false },
      { probability: 0.25, isAdmitted: true },
    ];

    expect(calculateCalibrationError(predictions)).toBeCloseTo(0.35, 10);
  });

  it("assigns probability 1 to the last bin", () => {
    const predictions = [
      { probability: 0.92, isAdmitted: true },
      { probability: 1, isAdmitted: false },
    ];

    expect(calculateCalibrationError(predictions)).toBeCloseTo(0.46, 10);
  });
});

describe("calculateAdmissionRate", () => {
  it("returns the admitted fraction", () => {
    const outcomes = [true, true, false, true].map((isAdmitted) => ({ isAdmitted }));

    expect(calculateAdmissionRate(outcomes)).toBe(0.75);
  });
});
