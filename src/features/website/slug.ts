import { normalizeDigits } from '../../utils/text';
import { transliterateText } from './transliterate';

const MAX_SLUG_LENGTH = 30;

export const SLUG_PATTERN = /^[a-z0-9-]{3,30}$/;

/** Repairs what a phone keyboard does to a typed slug: capitals and spaces. */
export function normalizeSlug(text: string): string {
  return normalizeDigits(text).trim().toLowerCase().replace(/\s+/g, '-');
}

/** Returns a valid slug for any name. The phone number's last digits complete one that is too short. */
export function suggestSlug(name: string, phoneNumber: string): string {
  const plainName = transliterateText(normalizeDigits(name).normalize('NFD'))
    .toLowerCase()
    .replace(/[\u0300-\u036F'’]/g, '');
  const words = plainName.match(/[a-z0-9]+/g) ?? [];
  const slug = words.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');
  return SLUG_PATTERN.test(slug)
    ? slug
    : `${slug || 'agent'}-${phoneNumber.slice(-4)}`;
}

/** Returns `url` without its scheme, as it is printed on a card. */
export function formatWebsiteAddress(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
