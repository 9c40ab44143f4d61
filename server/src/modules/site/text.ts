import { ENGLISH_SITE_TEXT, type SiteText } from '../../../content/site/en.js';
import { GUJARATI_SITE_TEXT } from '../../../content/site/gu.js';
import { HINDI_SITE_TEXT } from '../../../content/site/hi.js';
import type { Language } from '../../schemas/common.js';
import type { ProfileRow } from '../profile/repository.js';

export const SITE_TEXT: Record<Language, SiteText> = {
  en: ENGLISH_SITE_TEXT,
  hi: HINDI_SITE_TEXT,
  gu: GUJARATI_SITE_TEXT,
};

/** AMFI prescribes these words beside a distributor's name, in every language. */
const FUND_DISTRIBUTOR_TAGLINE = 'AMFI-registered Mutual Fund Distributor';

/** Replaces each `{key}` in one pass, so a value is never read as a placeholder. */
export function fillText(
  template: string,
  values: Record<string, string>,
): string {
  return template.replace(
    /\{(\w+)\}/g,
    (placeholder, key: string) => values[key] ?? placeholder,
  );
}

export function formatRole(
  { designation, city }: ProfileRow,
  language: Language,
): string {
  return [designation || SITE_TEXT[language].defaultDesignation, city]
    .filter(Boolean)
    .join(' · ');
}

export function formatFundIdentity(arn: string): string {
  return `${FUND_DISTRIBUTOR_TAGLINE}\n${/^\d/.test(arn) ? `ARN-${arn}` : arn}`;
}

/** Formats an Indian number as `+91 98765 43210` and leaves any other unchanged. */
export function formatPhoneNumber(e164Number: string): string {
  return e164Number.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
