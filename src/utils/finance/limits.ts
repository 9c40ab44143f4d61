export interface NumberRange {
  min: number;
  max: number;
}

/** Inclusive input ranges that calculators, goals and needs analysis share. */
export const INPUT_LIMITS = {
  amount: { min: 1, max: 10_000_000_000 },
  /** An amount that can be nothing: savings, existing cover, liabilities, deductions. */
  optionalAmount: { min: 0, max: 10_000_000_000 },
  ratePercent: { min: 0.1, max: 30 },
  tenureYears: { min: 1, max: 40 },
  currentAgeYears: { min: 18, max: 74 },
  retirementAgeYears: { min: 35, max: 75 },
} as const satisfies Record<string, NumberRange>;

/** The highest yearly return that AMFI allows a mutual fund illustration to assume. */
export const FUND_ILLUSTRATION_LIMIT_PERCENT = 13;
