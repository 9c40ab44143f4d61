import type {
  ContentInput,
  PlanType,
} from '../../../src/modules/content/schemas.js';
import { type Language, LANGUAGES } from '../../../src/schemas/common.js';
import { createTranslationKeys } from '../translation.js';

const FACT_NAMES = [
  'entryAge',
  'term',
  'minimumSumAssured',
  'minimumPremium',
  'minimumPurchasePrice',
] as const;

type FactName = (typeof FACT_NAMES)[number];

interface PlanText extends Partial<Record<FactName, string>> {
  title: string;
  /** Addressed to a client: an agent's website shows it. */
  summary: string;
  features: string[];
  audience: string;
  caution: string;
}

interface PlanDefinition extends Record<Language, PlanText> {
  planType: PlanType;
}

export interface LicPlanDefinition extends PlanDefinition {
  planNumber: string;
  uin: string;
}

/** A product type that most insurers sell, without any insurer's names or limits. */
export interface GenericPlanDefinition extends PlanDefinition {
  id: string;
}

const LABELS = {
  en: {
    entryAge: 'Entry age',
    term: 'Policy term',
    minimumSumAssured: 'Minimum sum assured',
    minimumPremium: 'Minimum premium',
    minimumPurchasePrice: 'Minimum purchase price',
    features: 'How it works',
    audience: 'Who it suits',
    caution: 'Tell the client',
    brochureNote:
      'Limits can depend on the term and option chosen. Read the sales brochure before you quote.',
    licSource: 'LIC plan list and sales brochures, via secondary sources',
  },
  hi: {
    entryAge: 'प्रवेश आयु',
    term: 'पॉलिसी अवधि',
    minimumSumAssured: 'न्यूनतम बीमा राशि',
    minimumPremium: 'न्यूनतम प्रीमियम',
    minimumPurchasePrice: 'न्यूनतम खरीद मूल्य',
    features: 'प्लान कैसे काम करता है',
    audience: 'किसके लिए ठीक है',
    caution: 'ग्राहक को ज़रूर बताएँ',
    brochureNote:
      'सीमाएँ चुनी गई अवधि और विकल्प के अनुसार बदल सकती हैं। कोटेशन देने से पहले सेल्स ब्रोशर पढ़ें।',
    licSource: 'LIC की प्लान सूची और सेल्स ब्रोशर (द्वितीयक स्रोतों से)',
  },
  gu: {
    entryAge: 'પ્રવેશ ઉંમર',
    term: 'પોલિસીની મુદત',
    minimumSumAssured: 'લઘુતમ વીમા રકમ',
    minimumPremium: 'લઘુતમ પ્રીમિયમ',
    minimumPurchasePrice: 'લઘુતમ ખરીદ કિંમત',
    features: 'પ્લાન કેવી રીતે કામ કરે છે',
    audience: 'કોના માટે યોગ્ય છે',
    caution: 'ગ્રાહકને જરૂર જણાવો',
    brochureNote:
      'મર્યાદાઓ પસંદ કરેલી મુદત અને વિકલ્પ મુજબ બદલાઈ શકે છે. ક્વોટેશન આપતાં પહેલાં સેલ્સ બ્રોશર વાંચો.',
    licSource: 'LICની પ્લાન યાદી અને સેલ્સ બ્રોશર (ગૌણ સ્રોતોમાંથી)',
  },
};

function buildBody(text: PlanText, language: Language): string {
  const labels = LABELS[language];
  return [
    `## ${labels.features}`,
    ...text.features.map(feature => `- ${feature}`),
    `## ${labels.audience}`,
    text.audience,
    `## ${labels.caution}`,
    text.caution,
    labels.brochureNote,
  ].join('\n');
}

function listFacts(
  text: PlanText,
  language: Language,
): { label: string; value: string }[] {
  return FACT_NAMES.flatMap(name => {
    const value = text[name];
    return value ? [{ label: LABELS[language][name], value }] : [];
  });
}

export function buildLicPlanRows(plan: LicPlanDefinition): ContentInput[] {
  const { planType, planNumber, uin } = plan;
  return LANGUAGES.map(language => ({
    ...createTranslationKeys(`lic-${planNumber}`, language),
    kind: 'plan',
    title: plan[language].title,
    summary: plan[language].summary,
    body: buildBody(plan[language], language),
    tags: ['LIC', planNumber, uin],
    sourceName: LABELS[language].licSource,
    asOfDate: '2026-09-16',
    details: {
      planType,
      insurer: 'LIC',
      planNumber,
      uin,
      facts: listFacts(plan[language], language),
    },
  }));
}

export function buildGenericPlanRows(
  plan: GenericPlanDefinition,
): ContentInput[] {
  return LANGUAGES.map(language => ({
    ...createTranslationKeys(plan.id, language),
    kind: 'plan',
    title: plan[language].title,
    summary: plan[language].summary,
    body: buildBody(plan[language], language),
    details: { planType: plan.planType },
  }));
}
