import fc from 'fast-check';
import {
  amountArbitrary,
  assertProperty,
} from '../../../../test/support/financeArbitraries';
import { DEFAULT_TAX_SLABS } from '../model/context';
import { calculateIncomeTax, roundToTenRupees } from './incomeTax';
import { calculateTaxReturn } from './taxReturn';

function getTaxSlab(regime: string, fy = '2025-26') {
  const taxSlab = DEFAULT_TAX_SLABS.find(
    slab => slab.fy === fy && slab.regime === regime,
  );
  if (!taxSlab) {
    throw new Error(`No bundled TaxSlab for ${fy} ${regime}`);
  }
  return taxSlab;
}

function calculateTax(
  regime: string,
  taxableIncome: number,
  ageYears = 35,
  fy?: string,
) {
  return calculateIncomeTax(
    { taxableIncome, ageYears },
    getTaxSlab(regime, fy),
  );
}

describe('calculateIncomeTax', () => {
  describe.each(['2025-26', '2026-27'])('new regime %s', fy => {
    it.each([
      [0, 0],
      [1_200_000, 0],
      [1_210_000, 10_400],
      [1_265_000, 67_600],
      [1_270_000, 72_800],
      [1_275_000, 74_100],
      [1_300_000, 78_000],
      [1_500_000, 109_200],
      [1_725_000, 150_800],
      [5_000_000, 1_123_200],
      [5_100_000, 1_227_200],
      [6_000_000, 1_578_720],
      [10_100_000, 3_055_520],
    ])('taxes ₹%i with ₹%i', (income, expectedTax) => {
      expect(calculateTax('new', income, 35, fy).totalTax).toBe(expectedTax);
    });
  });

  it.each([
    [700_000, 0],
    [710_000, 10_400],
    [1_200_000, 83_200],
    [1_800_000, 239_200],
    [2_500_000, 457_600],
  ])(
    'taxes ₹%i with ₹%i in the new regime of 2024-25',
    (income, expectedTax) => {
      expect(calculateTax('new', income, 35, '2024-25').totalTax).toBe(
        expectedTax,
      );
    },
  );

  it.each([
    [500_000, 0],
    [500_010, 13_000],
    [5_100_000, 1_469_000],
    [20_261_550, 7_223_760],
  ])('taxes ₹%i with ₹%i in the old regime', (income, expectedTax) => {
    expect(calculateTax('old', income).totalTax).toBe(expectedTax);
  });

  it.each([
    [59, 112_500],
    [60, 110_000],
    [79, 110_000],
    [80, 100_000],
  ])('applies the old slabs of age %i', (ageYears, expectedSlabTax) => {
    expect(calculateTax('old', 1_000_000, ageYears).slabTax).toBe(
      expectedSlabTax,
    );
  });

  it('shows the marginal relief in the working', () => {
    expect(calculateTax('new', 1_210_000)).toMatchObject({
      slabTax: 61_500,
      rebateRelief: 51_500,
      cess: 400,
    });
  });

  it('never falls as income rises', () => {
    const nearThreshold = fc
      .tuple(
        fc.constantFrom(5e5, 7e5, 1.2e6, 5e6, 1e7, 2e7, 5e7),
        fc.integer({ min: -1000, max: 500_000 }),
      )
      .map(([threshold, offset]) => threshold + offset);
    assertProperty(
      fc.property(
        fc.constantFrom(...DEFAULT_TAX_SLABS),
        fc.integer({ min: 18, max: 110 }),
        fc.oneof(amountArbitrary, nearThreshold),
        amountArbitrary,
        (taxSlab, ageYears, income, raise) => {
          const getTax = (taxableIncome: number) =>
            calculateIncomeTax({ taxableIncome, ageYears }, taxSlab).totalTax;
          expect(getTax(income + raise)).toBeGreaterThanOrEqual(getTax(income));
        },
      ),
      5000,
    );
  });
});

describe('roundToTenRupees', () => {
  it.each([
    [1234.99, 1230],
    [1235, 1240],
    [1234.9999999999, 1240],
  ])('rounds %d to %i', (amount, expectedAmount) => {
    expect(roundToTenRupees(amount)).toBe(expectedAmount);
  });
});

describe('calculateTaxReturn', () => {
  const noDeductions = {
    ageYears: 35,
    salary: 1_800_000,
    otherIncome: 0,
    investments: 0,
    healthPremium: 0,
    parentsHealthPremium: 0,
    hasSeniorParents: false,
    pensionContribution: 0,
    homeLoanInterest: 0,
    rentExemption: 0,
  };

  it('allows only the standard deduction in the new regime', () => {
    expect(
      calculateTaxReturn(
        { ...noDeductions, investments: 150_000 },
        getTaxSlab('new'),
      ),
    ).toMatchObject({ taxableIncome: 1_725_000, totalTax: 150_800 });
  });

  it.each([
    [{ investments: 900_000 }, 150_000],
    [{ healthPremium: 900_000 }, 25_000],
    [{ healthPremium: 900_000, ageYears: 60 }, 50_000],
    [{ parentsHealthPremium: 900_000, hasSeniorParents: true }, 50_000],
    [{ pensionContribution: 900_000 }, 50_000],
    [{ homeLoanInterest: 900_000 }, 200_000],
    [{ rentExemption: 900_000, salary: 0, otherIncome: 1_000_000 }, 0],
    [{ investments: 150_000, salary: 60_000 }, 10_000],
  ])('limits %j to ₹%i in the old regime', (changes, expectedDeductions) => {
    expect(
      calculateTaxReturn({ ...noDeductions, ...changes }, getTaxSlab('old'))
        .otherDeductions,
    ).toBe(expectedDeductions);
  });

  it('gives no standard deduction on other income', () => {
    expect(
      calculateTaxReturn(
        { ...noDeductions, salary: 0, otherIncome: 1_210_000 },
        getTaxSlab('new'),
      ).totalTax,
    ).toBe(10_400);
  });
});
