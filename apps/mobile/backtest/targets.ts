export interface Targets {
  title: string;
  hasUpcomingQuotas: boolean;
  years: { targetYear: number; maxBrierScore: number }[];
  maxMeanCalibrationError: number;
  minRiskFreeRate?: number;
}

export const TARGETS: Targets[] = [
  {
    title: "Without upcoming quotas",
    hasUpcomingQuotas: false,
    years: [
      { targetYear: 2024, maxBrierScore: 0.095 },
      { targetYear: 2025, maxBrierScore: 0.103 },
      { targetYear: 2026, maxBrierScore: 0.075 },
    ],
    maxMeanCalibrationError: 0.043,
  },
  {
    title: "With upcoming quotas",
    hasUpcomingQuotas: true,
    years: [
      { targetYear: 2024, maxBrierScore: 0.09 },
      { targetYear: 2025, maxBrierScore: 0.093 },
      { targetYear: 2026, maxBrierScore: 0.069 },
    ],
    maxMeanCalibrationError: 0.033,
    minRiskFreeRate: 0.97,
  },
];
