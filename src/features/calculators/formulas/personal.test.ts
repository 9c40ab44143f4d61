import fc from 'fast-check';
import { assertProperty } from '../../../../test/support/financeArbitraries';
import { addCalendarDays, addCalendarMonths } from '../../../utils/dates';
import { calculateAge } from './age';
import { calculateBmi, convertToCentimetres } from './bmi';
import { calculateFinancialFitness } from './financialFitness';
import { calculateRiskProfile } from './riskProfile';

describe('calculateAge', () => {
  it.each([
    ['1990-06-15', '2027-01-10', { years: 36, months: 6, days: 26 }],
    [
      '2000-02-29',
      '2027-02-28',
      { years: 27, months: 0, days: 0, nextBirthday: '2028-02-29' },
    ],
    ['2000-02-29', '2028-02-28', { years: 27, months: 11, days: 30 }],
    ['2027-01-31', '2027-03-01', { years: 0, months: 1, days: 1 }],
    [
      '1990-06-15',
      '2026-12-14',
      { nearerBirthdayYears: 36, nearerAgeChangeDate: '2026-12-15' },
    ],
    [
      '1990-06-15',
      '2026-12-15',
      { nearerBirthdayYears: 37, nearerAgeChangeDate: '2027-12-15' },
    ],
  ])('for a birth on %s, as of %s', (birthDate, asOfDate, expectedAge) => {
    expect(calculateAge(birthDate, asOfDate)).toMatchObject(expectedAge);
  });

  it('adds back up to the date', () => {
    assertProperty(
      fc.property(fc.nat(30_000), fc.nat(36_500), (birthOffset, totalDays) => {
        const birthDate = addCalendarDays('1950-01-01', birthOffset);
        const asOfDate = addCalendarDays(birthDate, totalDays);
        const { years, months, days } = calculateAge(birthDate, asOfDate);
        expect(days).toBeLessThan(31);
        expect(
          addCalendarDays(
            addCalendarMonths(birthDate, years * 12 + months),
            days,
          ),
        ).toBe(asOfDate);
      }),
    );
  });
});

describe('calculateBmi', () => {
  it.each([
    [73.6, 18.4, 'underweight'],
    [74, 18.5, 'healthy'],
    [99.9, 25, 'overweight'],
    [120, 30, 'obese'],
  ])(
    'classifies %d kg at 2 m by the rounded index',
    (weightKg, bmi, category) => {
      expect(calculateBmi({ weightKg, heightCm: 200 })).toMatchObject({
        bmi,
        category,
      });
    },
  );

  it('converts feet and inches', () => {
    expect(convertToCentimetres(5, 7)).toBeCloseTo(170.18);
  });
});

describe('calculateRiskProfile', () => {
  const buildAnswers = (score: number) => ({
    age: score,
    horizon: score,
    income: score,
    reserve: score,
    experience: score,
    marketFall: score,
    priority: score,
  });

  it.each([
    [1, 0, 'conservative'],
    [2, 33, 'cautious'],
    [3, 67, 'growth'],
    [4, 100, 'aggressive'],
  ])('scores every answer %i as %i', (answer, score, profile) => {
    const result = calculateRiskProfile(buildAnswers(answer));
    expect(result).toMatchObject({ score, profile });
    expect(result.equityPercent + result.debtPercent + result.goldPercent).toBe(
      100,
    );
  });

  it('stays conservative for money that is needed within three years', () => {
    expect(
      calculateRiskProfile({ ...buildAnswers(4), horizon: 1 }),
    ).toMatchObject({ profile: 'conservative', isLimitedByHorizon: true });
  });
});

describe('calculateFinancialFitness', () => {
  const atTargets = {
    monthlyIncome: 100_000,
    monthlyExpenses: 50_000,
    monthlyEmi: 30_000,
    emergencyFund: 480_000,
    lifeCover: 12_000_000,
    healthCover: 500_000,
  };

  it('scores 100 exactly at the targets', () => {
    expect(calculateFinancialFitness(atTargets)).toMatchObject({
      score: 100,
      grade: 'excellent',
    });
  });

  it('gives partial points and the gap for half of the life cover', () => {
    expect(
      calculateFinancialFitness({ ...atTargets, lifeCover: 6_000_000 }).measures
        .lifeCover,
    ).toEqual({ points: 10, maxPoints: 20, gap: 6_000_000 });
  });

  it('scores 0, not less, when spending far exceeds income', () => {
    const input = {
      ...atTargets,
      monthlyEmi: 900_000,
      emergencyFund: 0,
      lifeCover: 0,
      healthCover: 0,
    };
    expect(calculateFinancialFitness(input)).toMatchObject({
      score: 0,
      grade: 'weak',
    });
  });
});
