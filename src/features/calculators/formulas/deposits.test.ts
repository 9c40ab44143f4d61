import {
  calculateFixedDeposit,
  calculateMonthlyIncome,
  calculateRecurringDeposit,
  calculateSavingsScheme,
} from './deposits';

describe('calculateFixedDeposit', () => {
  it.each([
    [100_000, 7.5, 60, 4, 144_994.8],
    [15_000, 5, 24, 4, 16_567.29],
    [100_000, 8, 18, 2, 112_486.4],
  ])(
    'compounds ₹%i at %d %% for %i months, %i times a year',
    (
      principal,
      annualRatePercent,
      monthCount,
      periodsPerYear,
      expectedValue,
    ) => {
      expect(
        calculateFixedDeposit({
          principal,
          annualRatePercent,
          monthCount,
          periodsPerYear,
        }).maturityValue,
      ).toBeCloseTo(expectedValue, 2);
    },
  );
});

describe('calculateRecurringDeposit', () => {
  it.each([
    [5000, 7.5, 18, 95_502.35],
    [3000, 6.7, 60, 214_097.49],
    [5000, 6.7, 60, 356_829.14],
    [100, 6.7, 60, 7136.58],
    [100, 5.8, 60, 6969.67],
    [100, 7.2, 60, 7231.38],
  ])(
    'compounds ₹%i a month at %d %% quarterly for %i months',
    (monthlyAmount, annualRatePercent, monthCount, expectedValue) => {
      expect(
        calculateRecurringDeposit({
          monthlyAmount,
          annualRatePercent,
          monthCount,
        }).maturityValue,
      ).toBeCloseTo(expectedValue, 2);
    },
  );
});

describe('calculateMonthlyIncome', () => {
  it.each([
    [900_000, 5550],
    [1_500_000, 9250],
    [3000, 19],
  ])('pays whole rupees on ₹%i at 7.4 %%', (principal, expectedIncome) => {
    expect(
      calculateMonthlyIncome({
        principal,
        annualRatePercent: 7.4,
        yearCount: 5,
      }).monthlyIncome,
    ).toBe(expectedIncome);
  });
});

describe('calculateSavingsScheme', () => {
  it.each([
    ['PPF', 150_000, 'yearly', 7.1, 15, 4_068_209],
    ['PPF', 120_000, 'yearly', 7.1, 15, 3_254_567],
    ['PPF', 12_500, 'monthly', 7.1, 15, 3_944_599],
    ['Sukanya', 100_000, 'yearly', 8.2, 21, 4_788_079],
    ['Sukanya', 150_000, 'yearly', 8.2, 21, 7_182_119],
  ] as const)(
    'matures %s with ₹%i %s',
    (
      _,
      depositAmount,
      frequency,
      annualRatePercent,
      maturityYearCount,
      expectedValue,
    ) => {
      const { maturityValue } = calculateSavingsScheme({
        depositAmount,
        frequency,
        annualRatePercent,
        depositYearCount: 15,
        maturityYearCount,
      });
      expect(Math.round(maturityValue)).toBe(expectedValue);
    },
  );
});
