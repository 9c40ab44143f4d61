import fc from 'fast-check';
import {
  amountArbitrary,
  assertProperty,
  rateArbitrary,
  yearsArbitrary,
} from '../../../../test/support/financeArbitraries';
import { calculateDoublingTime } from './ruleOf72';
import {
  calculateCombinedPlan,
  calculateDelayCost,
  calculateSipProgress,
} from './sipPlanning';
import { solveTimeValue } from './timeValue';

describe('calculateDoublingTime', () => {
  it('gives 9 years at 8 %', () => {
    expect(calculateDoublingTime(8)).toEqual({
      estimatedYears: 9,
      exactYears: expect.closeTo(9.006, 3),
    });
  });
});

describe('calculateDelayCost', () => {
  it('is the SIP that starts later less the SIP that starts now', () => {
    expect(
      calculateDelayCost({
        targetAmount: 9_991_479,
        annualRatePercent: 12,
        yearCount: 20,
        delayYearCount: 5,
      }),
    ).toMatchObject({
      sipNow: 10_000,
      sipLater: 19_802,
      monthlyDelayCost: 9802,
    });
  });
});

describe('calculateSipProgress', () => {
  it('reports half of the target and the top-up for the other half', () => {
    expect(
      calculateSipProgress({
        monthlyAmount: 5000,
        targetAmount: 5_045_760,
        annualRatePercent: 12,
        yearCount: 15,
      }),
    ).toMatchObject({
      reachedFraction: expect.closeTo(0.5),
      monthlyTopUp: 5000,
    });
  });

  it('needs no further top-up once the top-up is added', () => {
    assertProperty(
      fc.property(
        fc.record({
          monthlyAmount: amountArbitrary,
          targetAmount: amountArbitrary,
          annualRatePercent: rateArbitrary,
          yearCount: yearsArbitrary,
        }),
        input => {
          const monthlyAmount =
            input.monthlyAmount + calculateSipProgress(input).monthlyTopUp;
          expect(
            calculateSipProgress({ ...input, monthlyAmount }).monthlyTopUp,
          ).toBe(0);
        },
      ),
    );
  });
});

describe('calculateCombinedPlan', () => {
  it('withdraws from the sum of the lump sum and the SIP', () => {
    const { corpus, swp } = calculateCombinedPlan({
      lumpSum: 100_000,
      monthlyAmount: 10_000,
      annualRatePercent: 12,
      investmentYearCount: 1,
      monthlyWithdrawal: 2400.9328,
      withdrawalRatePercent: 12,
      withdrawalYearCount: 5,
    });
    expect([corpus, swp.finalBalance].map(Math.round)).toEqual([
      240_093, 240_093,
    ]);
  });
});

describe('solveTimeValue', () => {
  const terms = {
    presentValue: 100_000,
    instalment: 10_000,
    annualRatePercent: 12,
    monthCount: 180,
    futureValue: 5_645_340,
  };

  it.each([
    ['futureValue', 0],
    ['presentValue', 0],
    ['instalment', 9],
    ['annualRatePercent', 4],
    ['monthCount', 9],
  ] as const)('recovers %s from the other four', (unknown, precision) => {
    expect(
      solveTimeValue(unknown, { ...terms, [unknown]: 1 })?.[unknown],
    ).toBeCloseTo(terms[unknown], precision);
  });

  it('recovers any rate from the future value that it gives', () => {
    assertProperty(
      fc.property(
        amountArbitrary,
        amountArbitrary,
        rateArbitrary,
        yearsArbitrary,
        (presentValue, instalment, annualRatePercent, years) => {
          const solved = solveTimeValue('futureValue', {
            presentValue,
            instalment,
            annualRatePercent,
            monthCount: years * 12,
            futureValue: 0,
          });
          expect(
            solved &&
              solveTimeValue('annualRatePercent', solved)?.annualRatePercent,
          ).toBeCloseTo(annualRatePercent, 6);
        },
      ),
    );
  });

  it.each([
    [
      'annualRatePercent',
      'is less than the amount invested',
      { futureValue: 1_000_000 },
    ],
    ['monthCount', 'is less than the present value', { futureValue: 50_000 }],
    [
      'monthCount',
      'takes over 100 years',
      { instalment: 1, annualRatePercent: 0.1 },
    ],
  ] as const)('finds no %s when the future value %s', (unknown, _, changes) => {
    expect(solveTimeValue(unknown, { ...terms, ...changes })).toBeNull();
  });
});
