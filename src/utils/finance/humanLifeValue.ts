import { getPresentAnnuityFactor } from './compounding';

interface HumanLifeValueInput {
  annualIncome: number;
  /** What the earner spends on themselves in a year. */
  annualExpenses: number;
  discountRatePercent: number;
  /** Years until retirement. */
  yearCount: number;
  liabilities?: number;
  existingCover?: number;
}

interface HumanLifeValueResult {
  annualContribution: number;
  humanLifeValue: number;
  /** `humanLifeValue + liabilities`. */
  requiredCover: number;
  /** `requiredCover - existingCover`, never negative. */
  coverGap: number;
}

/** Discounts the earner's yearly contribution to the family as a year-end annuity. */
export function calculateHumanLifeValue({
  annualIncome,
  annualExpenses,
  discountRatePercent,
  yearCount,
  liabilities = 0,
  existingCover = 0,
}: HumanLifeValueInput): HumanLifeValueResult {
  const annualContribution = Math.max(0, annualIncome - annualExpenses);
  const humanLifeValue =
    annualContribution *
    getPresentAnnuityFactor(discountRatePercent / 100, yearCount);
  const requiredCover = humanLifeValue + liabilities;
  return {
    annualContribution,
    humanLifeValue,
    requiredCover,
    coverGap: Math.max(0, requiredCover - existingCover),
  };
}
