import fc from 'fast-check';
import {
  amountArbitrary,
  assertProperty,
  rateArbitrary,
  yearsArbitrary,
} from '../../../../test/support/financeArbitraries';
import { calculateRetirementPlan } from './retirement';
import {
  calculateCorpusDuration,
  calculateStp,
  calculateSwp,
} from './withdrawal';

const swp = { corpus: 500_000, monthlyWithdrawal: 10_000, monthCount: 60 };

describe('calculateSwp', () => {
  it.each([
    [10, 48_284],
    [8, 10_154],
  ])(
    'leaves the expected balance at %i %%',
    (annualRatePercent, expectedBalance) => {
      expect(
        Math.round(calculateSwp({ ...swp, annualRatePercent }).finalBalance),
      ).toBe(expectedBalance);
    },
  );

  it('stops with a partial withdrawal when the balance reaches zero', () => {
    const result = calculateSwp({
      ...swp,
      corpus: 15_000,
      annualRatePercent: 12,
    });
    expect(result).toMatchObject({
      withdrawals: [10_000, expect.closeTo(5201.5)],
      finalBalance: 0,
    });
  });

  it('raises the withdrawal after twelve months', () => {
    const { withdrawals } = calculateSwp({
      ...swp,
      annualRatePercent: 8,
      yearlyIncreasePercent: 10,
    });
    expect(withdrawals.slice(11, 13)).toEqual([10_000, expect.closeTo(11_000)]);
  });

  it('never has a negative balance', () => {
    assertProperty(
      fc.property(
        amountArbitrary,
        amountArbitrary,
        rateArbitrary,
        yearsArbitrary,
        (corpus, monthlyWithdrawal, annualRatePercent, years) => {
          const result = calculateSwp({
            corpus,
            monthlyWithdrawal,
            annualRatePercent,
            monthCount: years * 12,
          });
          expect(result.years.filter(year => year.balance < 0)).toEqual([]);
        },
      ),
    );
  });
});

describe('calculateCorpusDuration', () => {
  it('lasts as long as the loan with that EMI', () => {
    expect(
      calculateCorpusDuration({
        corpus: 500_000,
        monthlyWithdrawal: 10_379.18,
        annualRatePercent: 9,
      }).durationMonths,
    ).toBe(60);
  });

  it('has no end when the return covers the withdrawal', () => {
    expect(
      calculateCorpusDuration({
        corpus: 1_000_000,
        monthlyWithdrawal: 10_000,
        annualRatePercent: 12,
      }).durationMonths,
    ).toBeNull();
  });
});

describe('calculateStp', () => {
  it('grows the target fund after the source is empty', () => {
    const result = calculateStp({
      principal: 1000,
      monthlyTransfer: 1010,
      sourceRatePercent: 12,
      targetRatePercent: 24,
      monthCount: 12,
    });
    expect(result).toMatchObject({
      transferCount: 1,
      sourceBalance: 0,
      targetBalance: expect.closeTo(1010 * 1.02 ** 11),
    });
  });

  it('neither creates nor loses money when both funds earn the same', () => {
    assertProperty(
      fc.property(
        amountArbitrary,
        amountArbitrary,
        rateArbitrary,
        yearsArbitrary,
        (principal, monthlyTransfer, rate, years) => {
          const result = calculateStp({
            principal,
            monthlyTransfer,
            sourceRatePercent: rate,
            targetRatePercent: rate,
            monthCount: years * 12,
          });
          expect(
            (result.sourceBalance + result.targetBalance) /
              (principal * (1 + rate / 1200) ** (years * 12)),
          ).toBeCloseTo(1, 9);
        },
      ),
    );
  });
});

describe('calculateRetirementPlan', () => {
  it('sizes a corpus that the withdrawals use up in the last month', () => {
    assertProperty(
      fc.property(
        amountArbitrary,
        yearsArbitrary,
        rateArbitrary,
        rateArbitrary,
        (
          monthlyExpensesToday,
          yearsInRetirement,
          inflationAfterPercent,
          returnAfterPercent,
        ) => {
          const plan = calculateRetirementPlan({
            monthlyExpensesToday,
            yearsInRetirement,
            inflationAfterPercent,
            returnAfterPercent,
            yearsToRetirement: 25,
            inflationPercent: 6,
            returnPercent: 12,
            savedNow: 0,
          });
          const result = calculateSwp({
            corpus: plan.futureCost,
            monthlyWithdrawal: plan.monthlyExpensesAtRetirement,
            annualRatePercent: returnAfterPercent,
            yearlyIncreasePercent: inflationAfterPercent,
            monthCount: yearsInRetirement * 12,
          });
          expect(result.withdrawals).toHaveLength(yearsInRetirement * 12);
          expect(
            result.finalBalance / plan.monthlyExpensesAtRetirement,
          ).toBeCloseTo(0, 3);
        },
      ),
    );
  });
});
