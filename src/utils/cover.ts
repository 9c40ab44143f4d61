import type { NeedsAnalysis, Policy } from '../database/records';

/** The sum assured of the active policies that have one of `policyTypes`. */
export function sumCover(
  policies: readonly Policy[],
  policyTypes: Policy['policyType'][],
): number {
  return policies
    .filter(
      policy =>
        policy.status === 'active' && policyTypes.includes(policy.policyType),
    )
    .reduce((sum, policy) => sum + policy.sumAssured, 0);
}

export function sumLifeCover(policies: readonly Policy[]): number {
  return sumCover(policies, ['life', 'term']);
}

interface CoverSummary {
  requiredCover: number;
  /** From 0 to 100, rounded down so that 100 means no gap. */
  protectedPercent: number;
}

export function summarizeCover({
  hlv,
  liabilities,
  existingCover,
}: NeedsAnalysis): CoverSummary {
  const requiredCover = hlv + liabilities;
  return {
    requiredCover,
    protectedPercent:
      existingCover >= requiredCover
        ? 100
        : Math.floor((existingCover / requiredCover) * 100),
  };
}
