import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizeDigits, removeInvisibleCharacters } from './text';

const INDIA_PREFIX = '+91';
const SEPARATORS = /[\s().\u2010-\u2015-]/g;
const INDIAN_NUMBER = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/;

/** Returns the E.164 form of a ten-digit Indian number or an explicit foreign `+` number, else null. */
export function normalizePhoneNumber(text: string): string | null {
  const compactText = normalizeDigits(removeInvisibleCharacters(text)).replace(
    SEPARATORS,
    '',
  );
  const nationalNumber = INDIAN_NUMBER.exec(compactText)?.[1];
  if (nationalNumber) {
    return INDIA_PREFIX + nationalNumber;
  }
  if (!/^\+\d+$/.test(compactText) || compactText.startsWith(INDIA_PREFIX)) {
    return null;
  }
  const foreignNumber = parsePhoneNumberFromString(compactText);
  return foreignNumber?.isValid() ? foreignNumber.number : null;
}

export function isIndianMobileNumber(e164Number: string): boolean {
  return /^\+91[6-9]\d{9}$/.test(e164Number);
}

/** Returns `98765 43210` for an Indian number and the international form for any other. */
export function formatPhoneNumber(e164Number: string): string {
  if (e164Number.startsWith(INDIA_PREFIX)) {
    return `${e164Number.slice(3, 8)} ${e164Number.slice(8)}`;
  }
  return (
    parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number
  );
}
