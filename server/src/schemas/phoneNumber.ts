import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const MAX_INPUT_LENGTH = 64;
const DEVANAGARI_ZERO = 0x0966;
const GUJARATI_ZERO = 0x0ae6;
/** Spaces, dashes, dots, brackets and invisible format characters such as direction marks. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}.()]/gu;
/** The form in which the app sends every Indian number. */
const INDIAN_E164_PATTERN = /^\+91[1-9]\d{9}$/;
const INDIAN_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/;

export function toAsciiDigits(text: string): string {
  return text
    .replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[૦-૯]/g, digit => String(digit.charCodeAt(0) - GUJARATI_ZERO));
}

/** Returns the E.164 form of ten Indian digits or of an explicit foreign `+` number, else null. */
export function normalizePhoneNumber(text: string): string | null {
  if (INDIAN_E164_PATTERN.test(text)) {
    return text;
  }
  const compactText = toAsciiDigits(text).replace(SEPARATOR_PATTERN, '');
  const nationalNumber = INDIAN_NUMBER_PATTERN.exec(compactText)?.[1];
  if (nationalNumber) {
    return `+91${nationalNumber}`;
  }
  if (!/^\+(?!91)\d+$/.test(compactText)) {
    return null;
  }
  const foreignNumber = parsePhoneNumberFromString(compactText);
  return foreignNumber?.isPossible() ? foreignNumber.number : null;
}

export function isIndianMobileNumber(e164Number: string): boolean {
  return /^\+91[6-9]\d{9}$/.test(e164Number);
}

/** Accepts what `normalizePhoneNumber` accepts, and outputs E.164. */
export const phoneNumberSchema = z
  .string()
  .max(MAX_INPUT_LENGTH)
  .refine(
    text => normalizePhoneNumber(text) !== null,
    'Expected a 10-digit Indian number or an international + number',
  )
  .overwrite(text => normalizePhoneNumber(text) ?? text);
