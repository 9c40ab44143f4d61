import type { IconName } from '../../components/common';
import { i18n } from '../../i18n';
import { LANGUAGES } from '../../i18n/languages';
import type { AccentName } from '../../theme';
import { normalizeName } from '../../utils/text';

const GROUP_ACCENTS = {
  goals: 'violet',
  protection: 'rose',
  banking: 'blue',
  funds: 'emerald',
  planning: 'orange',
} as const satisfies Record<string, AccentName>;

type GroupId = keyof typeof GROUP_ACCENTS;

/** In display order. The ids are stored in saved calculations and must not change. */
export const CATALOG = {
  childEducation: { group: 'goals', icon: 'school-outline' },
  childMarriage: { group: 'goals', icon: 'heart-outline' },
  retirement: { group: 'goals', icon: 'sunny-outline' },
  shortTermGoal: { group: 'goals', icon: 'flag-outline' },
  humanLifeValue: { group: 'protection', icon: 'shield-checkmark-outline' },
  financialRisk: { group: 'protection', icon: 'pie-chart-outline' },
  financialFitness: { group: 'protection', icon: 'fitness-outline' },
  ruleOf72: { group: 'protection', icon: 'duplicate-outline' },
  age: { group: 'protection', icon: 'calendar-outline' },
  bmi: { group: 'protection', icon: 'body-outline' },
  emi: { group: 'banking', icon: 'home-outline' },
  sip: { group: 'banking', icon: 'trending-up-outline' },
  fixedDeposit: { group: 'banking', icon: 'lock-closed-outline' },
  recurringDeposit: { group: 'banking', icon: 'repeat-outline' },
  monthlyIncomeScheme: { group: 'banking', icon: 'mail-outline' },
  girlChildScheme: { group: 'banking', icon: 'flower-outline' },
  ppf: { group: 'banking', icon: 'business-outline' },
  investmentWithdrawal: { group: 'banking', icon: 'wallet-outline' },
  inflation: { group: 'banking', icon: 'pricetags-outline' },
  swp: { group: 'funds', icon: 'cash-outline' },
  stp: { group: 'funds', icon: 'swap-horizontal-outline' },
  combined: { group: 'funds', icon: 'layers-outline' },
  pastSip: { group: 'funds', icon: 'stats-chart-outline' },
  pastSwp: { group: 'funds', icon: 'download-outline' },
  pastStp: { group: 'funds', icon: 'git-compare-outline' },
  navViewer: { group: 'funds', icon: 'analytics-outline' },
  delayCost: { group: 'planning', icon: 'hourglass-outline' },
  sipMeter: { group: 'planning', icon: 'speedometer-outline' },
  lumpSum: { group: 'planning', icon: 'cube-outline' },
  incomeTax: { group: 'planning', icon: 'receipt-outline' },
  allInOne: { group: 'planning', icon: 'calculator-outline' },
} as const satisfies Record<string, { group: GroupId; icon: IconName }>;

export type CalculatorId = keyof typeof CATALOG;

export const GROUP_IDS = Object.keys(GROUP_ACCENTS) as GroupId[];
export const CALCULATOR_IDS = Object.keys(CATALOG) as CalculatorId[];

/** A synced record or a link can name a calculator that this version lacks. */
export function isCalculatorId(id: string): id is CalculatorId {
  return CALCULATOR_IDS.some(calculatorId => calculatorId === id);
}

export function getBadge(id: CalculatorId): {
  icon: IconName;
  accent: AccentName;
} {
  const { group, icon } = CATALOG[id];
  return { icon, accent: GROUP_ACCENTS[group] };
}

function listWords(text: string): string[] {
  return normalizeName(text).split(' ');
}

interface SearchEntry {
  id: CalculatorId;
  nameWords: string[];
  /** Of the name and the description. */
  allWords: string[];
}

let searchEntries: SearchEntry[] | undefined;

function buildSearchEntry(id: CalculatorId): SearchEntry {
  const listSectionWords = (section: 'names' | 'descriptions'): string[] =>
    LANGUAGES.flatMap(lng =>
      listWords(i18n.t(`${section}.${id}`, { ns: 'calculators', lng })),
    );
  const nameWords = listSectionWords('names');
  return {
    id,
    nameWords,
    allWords: [...nameWords, ...listSectionWords('descriptions')],
  };
}

/** Matches word prefixes in all three languages. A match in the name comes before one in the description. */
export function searchCalculators(query: string): CalculatorId[] {
  searchEntries ??= CALCULATOR_IDS.map(buildSearchEntry);
  const queryWords = listWords(query);
  const matchesQuery = (words: string[]): boolean =>
    queryWords.every(queryWord =>
      words.some(word => word.startsWith(queryWord)),
    );
  const matches = [
    ...searchEntries.filter(({ nameWords }) => matchesQuery(nameWords)),
    ...searchEntries.filter(({ allWords }) => matchesQuery(allWords)),
  ];
  return [...new Set(matches)].map(({ id }) => id);
}
