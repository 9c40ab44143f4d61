import fc from 'fast-check';
import {
  amountArbitrary,
  assertProperty,
  rateArbitrary,
  yearsArbitrary,
} from '../../../test/support/financeArbitraries';
import {
  calculateGoalPlan,
  calculateHumanLifeValue,
  calculateInflation,
  calculateLumpSum,
  calculateRequiredSip,
  calculateSip,
} from '.';

describe('calculateSip', () => {
  it.each([
    [12, 128_093],
    [180, 5_045_760],
    [240, 9_991_479],
  ])(
    'grows ₹10,000 a month at 12 %% for %i months to %i',
    (monthCount, expectedValue) => {
      const { futureValue } = calculateSip({
        monthlyAmount: 10_000,
        annualRatePercent: 12,
        monthCount,
      });
      expect(Math.round(futureValue)).toBe(expectedValue);
    },
  );

  it.each([
    [10_000, 13, 180, 10_428_135, 4_850_268],
    [12_000, 10, 360, 106_012_321, 23_688_036],
  ])(
    'steps ₹%i up by %i %% a year for %i months',
    (
      monthlyAmount,
      stepUpPercent,
      monthCount,
      expectedValue,
      expectedInvestment,
    ) => {
      const result = calculateSip({
        monthlyAmount,
        stepUpPercent,
        monthCount,
        annualRatePercent: 12,
      });
      expect([Math.round(result.futureValue), result.investedAmount]).toEqual([
        expectedValue,
        expectedInvestment,
      ]);
    },
  );

  it('equals the closed formula for any number of months', () => {
    assertProperty(
      fc.property(
        amountArbitrary,
        rateArbitrary,
        fc.integer({ min: 1, max: 480 }),
        (monthlyAmount, annualRatePercent, monthCount) => {
          const rate = annualRatePercent / 1200;
          const expectedValue =
            ((monthlyAmount * ((1 + rate) ** monthCount - 1)) / rate) *
            (1 + rate);
          expect(
            calculateSip({ monthlyAmount, annualRatePercent, monthCount })
              .futureValue / expectedValue,
          ).toBeCloseTo(1, 9);
        },
      ),
    );
  });
});

describe('calculateRequiredSip', () => {
  it('inverts a value that was rounded to the rupee', () => {
    expect(
      calculateRequiredSip({
        targetAmount: 5_045_760,
        annualRatePercent: 12,
        monthCount: 180,
      }),
    ).toEqual({ monthlyAmount: 10_000 });
  });

  it('is the smallest whole instalment that reaches the target', () => {
    assertProperty(
      fc.property(
        amountArbitrary,
        rateArbitrary,
        yearsArbitrary,
        (targetAmount, annualRatePercent, years) => {
          const terms = { annualRatePercent, monthCount: years * 12 };
          const { monthlyAmount } = calculateRequiredSip({
            targetAmount,
            ...terms,
          });
          const getValue = (amount: number) =>
            Math.round(
              calculateSip({ monthlyAmount: amount, ...terms }).futureValue,
            );
          expect(getValue(monthlyAmount)).toBeGreaterThanOrEqual(targetAmount);
          expect(getValue(monthlyAmount - 1)).toBeLessThan(targetAmount);
        },
      ),
    );
  });
});

describe('calculateGoalPlan', () => {
  const goal = {
    targetToday: 1_000_000,
    years: 10,
    inflationPct: 6,
    returnPct: 12,
    savedNow: 100_000,
  };

  it('funds the inflated cost less the grown savings', () => {
    const plan = calculateGoalPlan(goal);
    expect(
      [plan.futureCost, plan.savingsFutureValue, plan.requiredMonthlySip].map(
        Math.round,
      ),
    ).toEqual([1_790_848, 310_585, 6372]);
  });

  it('needs no SIP when the savings cover the goal', () => {
    expect(calculateGoalPlan({ ...goal, savedNow: 900_000 })).toMatchObject({
      requiredMonthlySip: 0,
      fundedFraction: 1,
    });
  });

  it('reaches the future cost in its last year', () => {
    assertProperty(
      fc.property(
        fc.record({
          targetToday: amountArbitrary,
          years: yearsArbitrary,
          inflationPct: rateArbitrary,
          returnPct: rateArbitrary,
          savedNow: amountArbitrary,
        }),
        input => {
          const { futureCost, yearlyGrowth } = calculateGoalPlan(input);
          expect(yearlyGrowth[input.years - 1]?.value).toBeGreaterThanOrEqual(
            futureCost * (1 - 1e-12) - 0.5,
          );
        },
      ),
    );
  });
});

describe('yearly compounding', () => {
  it('grows a lump sum', () => {
    expect(
      calculateLumpSum({
        principal: 100_000,
        annualRatePercent: 12,
        yearCount: 10,
      }).futureValue,
    ).toBeCloseTo(310_584.82, 2);
  });

  it('inflates a cost and deflates purchasing power', () => {
    expect(
      calculateInflation({
        costToday: 121,
        inflationPercent: 10,
        yearCount: 2,
      }),
    ).toEqual({
      futureCost: expect.closeTo(146.41),
      purchasingPower: expect.closeTo(100),
    });
  });
});

describe('calculateHumanLifeValue', () => {
  const earner = {
    annualIncome: 60_000,
    annualExpenses: 20_000,
    discountRatePercent: 6,
    yearCount: 30,
  };

  it('discounts the net income as a year-end annuity', () => {
    expect(calculateHumanLifeValue(earner).humanLifeValue).toBeCloseTo(
      550_593.25,
      2,
    );
  });

  it('adds liabilities to the gap and subtracts existing cover', () => {
    expect(
      calculateHumanLifeValue({
        ...earner,
        liabilities: 100_000,
        existingCover: 500_000,
      }).coverGap,
    ).toBeCloseTo(150_593.25, 2);
  });

  it('is zero when expenses exceed income', () => {
    expect(
      calculateHumanLifeValue({ ...earner, annualExpenses: 70_000 })
        .humanLifeValue,
    ).toBe(0);
  });
});
