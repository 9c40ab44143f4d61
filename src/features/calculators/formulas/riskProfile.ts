const RISK_PROFILES = [
  'conservative',
  'cautious',
  'balanced',
  'growth',
  'aggressive',
] as const;

type RiskProfile = (typeof RISK_PROFILES)[number];

/** Each answer scores from 1 (least able or willing to take risk) to 4. */
export interface RiskAnswers {
  age: number;
  horizon: number;
  income: number;
  reserve: number;
  experience: number;
  marketFall: number;
  priority: number;
}

interface AssetMix {
  equityPercent: number;
  debtPercent: number;
  goldPercent: number;
}

const ASSET_MIXES: Record<RiskProfile, AssetMix> = {
  conservative: { equityPercent: 10, debtPercent: 80, goldPercent: 10 },
  cautious: { equityPercent: 30, debtPercent: 60, goldPercent: 10 },
  balanced: { equityPercent: 50, debtPercent: 40, goldPercent: 10 },
  growth: { equityPercent: 65, debtPercent: 25, goldPercent: 10 },
  aggressive: { equityPercent: 80, debtPercent: 15, goldPercent: 5 },
};

/** Money that is needed soon limits the profile, whatever the other answers are. */
const MAX_PROFILE_INDEX_BY_HORIZON: Record<number, number | undefined> = {
  1: RISK_PROFILES.indexOf('conservative'),
  2: RISK_PROFILES.indexOf('balanced'),
};

const MIN_ANSWER_SCORE = 1;
const MAX_ANSWER_SCORE = 4;

interface RiskProfileResult extends AssetMix {
  /** From 0 to 100. */
  score: number;
  profile: RiskProfile;
  isLimitedByHorizon: boolean;
}

export function calculateRiskProfile(answers: RiskAnswers): RiskProfileResult {
  const scores: number[] = Object.values(answers);
  const meanScore = scores.reduce((sum, score) => sum + score) / scores.length;
  const fraction =
    (meanScore - MIN_ANSWER_SCORE) / (MAX_ANSWER_SCORE - MIN_ANSWER_SCORE);
  const scoredIndex = Math.min(
    Math.floor(fraction * RISK_PROFILES.length),
    RISK_PROFILES.length - 1,
  );
  const profileIndex = Math.min(
    scoredIndex,
    MAX_PROFILE_INDEX_BY_HORIZON[answers.horizon] ?? scoredIndex,
  );
  const profile = RISK_PROFILES[profileIndex] ?? 'conservative';
  return {
    score: Math.round(fraction * 100),
    profile,
    isLimitedByHorizon: profileIndex < scoredIndex,
    ...ASSET_MIXES[profile],
  };
}
