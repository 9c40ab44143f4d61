import { getRegulatoryLines } from '../../../content/artwork/pipeline/regulatoryBand.js';
import type { SiteText } from '../../../content/site/en.js';
import { splitGraphemes, truncateText } from '../../schemas/text.js';
import type { MediaStorage } from '../../storage/mediaStorage.js';
import type { PlanType } from '../content/schemas.js';
import { getShareImageVersion } from './shareImage.js';
import type { Plan, Site } from './site.js';
import {
  SITE_TEXT,
  fillText,
  formatFundIdentity,
  formatPhoneNumber,
  formatRole,
} from './text.js';

const LANGUAGE_NAMES: Record<string, string> = {
  en: 'English',
  hi: 'हिन्दी',
  gu: 'ગુજરાતી',
};
const MAX_PLAN_FACT_COUNT = 2;
const MAX_DESCRIPTION_LENGTH = 160;

const PLAN_ICONS: Record<PlanType, string> = {
  term: 'umbrella-outline',
  endowment: 'wallet-outline',
  'money-back': 'cash-outline',
  'whole-life': 'infinite-outline',
  child: 'school-outline',
  pension: 'sunny-outline',
  ulip: 'pie-chart-outline',
  health: 'heart-outline',
  other: 'shield-checkmark-outline',
};

interface PlanModel extends Pick<Plan, 'title' | 'summary' | 'language'> {
  icon: string;
  typeLabel: string;
  facts: Plan['details']['facts'];
  identification: string;
  whatsappUrl: string;
}

/** What the templates in views/ print. Every string is plain text, which the templates escape. */
export interface PageModel {
  site: Site;
  text: SiteText;
  title: string;
  description: string;
  role: string;
  initial: string;
  fundIdentity: string | null;
  phoneLabel: string;
  whatsappUrl: string;
  photoUrl: string | null;
  logoUrl: string | null;
  shareImageUrl: string;
  facts: { icon: string; label: string; value: string }[];
  plans: PlanModel[];
  regulatoryLines: string[];
}

function createWhatsappUrl(
  { profile }: Site,
  messageTemplate: string,
  subject = '',
): string {
  const message = fillText(messageTemplate, { name: profile.name, subject });
  return `https://wa.me/${(profile.whatsapp || profile.phone).slice(1)}?text=${encodeURIComponent(message)}`;
}

function createPlanModel(
  site: Site,
  text: SiteText,
  { title, summary, language, details }: Plan,
): PlanModel {
  return {
    title,
    summary,
    language,
    icon: PLAN_ICONS[details.planType],
    typeLabel: text.plans.types[details.planType],
    facts: details.facts.slice(0, MAX_PLAN_FACT_COUNT),
    identification: [
      details.insurer,
      details.planNumber,
      details.uin && `UIN ${details.uin}`,
    ]
      .filter(Boolean)
      .join(' · '),
    whatsappUrl: createWhatsappUrl(site, text.whatsappPlanMessage, title),
  };
}

function listFacts({ profile }: Site, text: SiteText): PageModel['facts'] {
  return [
    { icon: 'location-outline', label: text.about.city, value: profile.city },
    {
      icon: 'language-outline',
      label: text.about.languages,
      value: profile.languages.map(code => LANGUAGE_NAMES[code]).join(', '),
    },
    {
      icon: 'ribbon-outline',
      label: text.about.agentCode,
      value: profile.agentCode ?? '',
    },
  ].filter(fact => fact.value);
}

function listRegulatoryLines(
  { content, profile, plans }: Site,
  text: SiteText,
): string[] {
  const hasUnitLinkedPlan = plans.some(
    plan => plan.details.planType === 'ulip',
  );
  const insuranceLines = getRegulatoryLines(
    { category: 'insurance', notes: hasUnitLinkedPlan ? ['unit-linked'] : [] },
    content.language,
  );
  return [
    [text.footer.solicitation, ...insuranceLines].join(' '),
    ...(profile.arn
      ? getRegulatoryLines({ category: 'fund' }, content.language)
      : []),
    text.footer.independence,
  ];
}

export function createPageModel(
  site: Site,
  mediaStorage: MediaStorage,
): PageModel {
  const { content, profile } = site;
  const text = SITE_TEXT[content.language];
  const role = formatRole(profile, content.language);
  return {
    site,
    text,
    title: `${profile.name} | ${role}`,
    description: truncateText(
      (content.bio || text.tagline).replace(/\s+/g, ' '),
      MAX_DESCRIPTION_LENGTH,
    ),
    role,
    initial: splitGraphemes(profile.name)[0]?.toUpperCase() ?? '',
    fundIdentity: profile.arn && formatFundIdentity(profile.arn),
    phoneLabel: formatPhoneNumber(profile.phone),
    whatsappUrl: createWhatsappUrl(site, text.whatsappMessage),
    photoUrl: profile.photoPath && mediaStorage.getUrl(profile.photoPath),
    logoUrl: profile.logoPath && mediaStorage.getUrl(profile.logoPath),
    shareImageUrl: `${site.url}/share.jpg?version=${getShareImageVersion(site)}`,
    facts: listFacts(site, text),
    plans: site.plans.map(plan => createPlanModel(site, text, plan)),
    regulatoryLines: listRegulatoryLines(site, text),
  };
}
