import type { SchemeRate, TaxSlab } from '../src/modules/rates/schemas.js';

// The source of both the seeded rates and the app's bundled defaults.
// After a change, run `npm run generate:defaults`.

type RegimeRules = Omit<TaxSlab, 'fy'>;

const LAKH = 100_000;
const CRORE = 10_000_000;

const SURCHARGES: TaxSlab['surcharges'] = [
  { aboveIncome: 50 * LAKH, ratePct: 10 },
  { aboveIncome: CRORE, ratePct: 15 },
  { aboveIncome: 2 * CRORE, ratePct: 25 },
];

const OLD_UPPER_SLABS: TaxSlab['slabs'] = [
  { upTo: 10 * LAKH, ratePct: 20 },
  { upTo: null, ratePct: 30 },
];

const OLD_REGIME: RegimeRules = {
  regime: 'old',
  slabs: [
    { upTo: 2.5 * LAKH, ratePct: 0 },
    { upTo: 5 * LAKH, ratePct: 5 },
    ...OLD_UPPER_SLABS,
  ],
  ageBands: [
    {
      minAgeYears: 60,
      slabs: [
        { upTo: 3 * LAKH, ratePct: 0 },
        { upTo: 5 * LAKH, ratePct: 5 },
        ...OLD_UPPER_SLABS,
      ],
    },
    {
      minAgeYears: 80,
      slabs: [{ upTo: 5 * LAKH, ratePct: 0 }, ...OLD_UPPER_SLABS],
    },
  ],
  cessPct: 4,
  standardDeduction: 50_000,
  rebateLimit: 5 * LAKH,
  maxRebate: 12_500,
  hasRebateRelief: false,
  surcharges: [...SURCHARGES, { aboveIncome: 5 * CRORE, ratePct: 37 }],
  deductionLimits: {
    investments: 1.5 * LAKH,
    healthPremium: 25_000,
    seniorHealthPremium: 50_000,
    pensionContribution: 50_000,
    homeLoanInterest: 2 * LAKH,
  },
};

const NEW_REGIME_2024: RegimeRules = {
  regime: 'new',
  slabs: [
    { upTo: 3 * LAKH, ratePct: 0 },
    { upTo: 7 * LAKH, ratePct: 5 },
    { upTo: 10 * LAKH, ratePct: 10 },
    { upTo: 12 * LAKH, ratePct: 15 },
    { upTo: 15 * LAKH, ratePct: 20 },
    { upTo: null, ratePct: 30 },
  ],
  ageBands: [],
  cessPct: 4,
  standardDeduction: 75_000,
  rebateLimit: 7 * LAKH,
  maxRebate: 25_000,
  hasRebateRelief: true,
  surcharges: SURCHARGES,
  deductionLimits: null,
};

const NEW_REGIME_2025: RegimeRules = {
  ...NEW_REGIME_2024,
  slabs: [
    { upTo: 4 * LAKH, ratePct: 0 },
    { upTo: 8 * LAKH, ratePct: 5 },
    { upTo: 12 * LAKH, ratePct: 10 },
    { upTo: 16 * LAKH, ratePct: 15 },
    { upTo: 20 * LAKH, ratePct: 20 },
    { upTo: 24 * LAKH, ratePct: 25 },
    { upTo: null, ratePct: 30 },
  ],
  rebateLimit: 12 * LAKH,
  maxRebate: 60_000,
};

export const TAX_SLABS: TaxSlab[] = [
  { fy: '2024-25', ...NEW_REGIME_2024 },
  { fy: '2024-25', ...OLD_REGIME },
  { fy: '2025-26', ...NEW_REGIME_2025 },
  { fy: '2025-26', ...OLD_REGIME },
  { fy: '2026-27', ...NEW_REGIME_2025 },
  { fy: '2026-27', ...OLD_REGIME },
];

const NOTIFIED_PERIOD = {
  asOfDate: '2026-10-01',
  validUntilDate: '2026-12-31',
};

export const SCHEME_RATES: SchemeRate[] = [
  {
    scheme: 'ppf',
    ratePct: 7.1,
    ...NOTIFIED_PERIOD,
    minDeposit: 500,
    maxDeposit: 1.5 * LAKH,
    maxJointDeposit: null,
    depositMultiple: 50,
  },
  {
    scheme: 'sukanya',
    ratePct: 8.2,
    ...NOTIFIED_PERIOD,
    minDeposit: 250,
    maxDeposit: 1.5 * LAKH,
    maxJointDeposit: null,
    depositMultiple: 50,
  },
  {
    scheme: 'mis',
    ratePct: 7.4,
    ...NOTIFIED_PERIOD,
    minDeposit: 1000,
    maxDeposit: 9 * LAKH,
    maxJointDeposit: 15 * LAKH,
    depositMultiple: 1000,
  },
];
