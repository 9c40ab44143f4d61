import {
  calculateIncomeTax,
  type IncomeTaxResult,
  type TaxSlab,
} from './incomeTax';

const SENIOR_AGE_YEARS = 60;

interface TaxReturnInput {
  ageYears: number;
  salary: number;
  otherIncome: number;
  investments: number;
  healthPremium: number;
  parentsHealthPremium: number;
  hasSeniorParents: boolean;
  pensionContribution: number;
  homeLoanInterest: number;
  /** The exempt part of house rent allowance, which only reduces salary. */
  rentExemption: number;
}

export interface TaxReturn extends IncomeTaxResult {
  grossIncome: number;
  standardDeduction: number;
  otherDeductions: number;
}

function sumOtherDeductions(
  input: TaxReturnInput,
  limits: NonNullable<TaxSlab['deductionLimits']>,
  remainingSalary: number,
): number {
  const getHealthLimit = (isSenior: boolean): number =>
    isSenior ? limits.seniorHealthPremium : limits.healthPremium;
  return (
    Math.min(input.rentExemption, remainingSalary) +
    Math.min(input.homeLoanInterest, limits.homeLoanInterest) +
    Math.min(input.investments, limits.investments) +
    Math.min(input.pensionContribution, limits.pensionContribution) +
    Math.min(
      input.healthPremium,
      getHealthLimit(input.ageYears >= SENIOR_AGE_YEARS),
    ) +
    Math.min(input.parentsHealthPremium, getHealthLimit(input.hasSeniorParents))
  );
}

/** Applies the deductions that the regime of `taxSlab` allows, then taxes the remainder. */
export function calculateTaxReturn(
  input: TaxReturnInput,
  taxSlab: TaxSlab,
): TaxReturn {
  const grossIncome = input.salary + input.otherIncome;
  const standardDeduction = Math.min(input.salary, taxSlab.standardDeduction);
  const claimedDeductions = taxSlab.deductionLimits
    ? sumOtherDeductions(
        input,
        taxSlab.deductionLimits,
        input.salary - standardDeduction,
      )
    : 0;
  const otherDeductions = Math.min(
    claimedDeductions,
    grossIncome - standardDeduction,
  );
  return {
    grossIncome,
    standardDeduction,
    otherDeductions,
    ...calculateIncomeTax(
      {
        taxableIncome: grossIncome - standardDeduction - otherDeductions,
        ageYears: input.ageYears,
      },
      taxSlab,
    ),
  };
}
