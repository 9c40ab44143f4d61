import { isEmailAddress } from '../../utils/emailAddress';
import {
  formatPhoneNumber,
  isIndianMobileNumber,
  normalizePhoneNumber,
} from '../../utils/phoneNumber';
import { removeInvisibleCharacters } from '../../utils/text';

const NO_BREAK_SPACE = '\u00A0';

export type IdentifierKind = 'phone' | 'email';

/** Returns the E.164 form of an Indian mobile number or a lower-case e-mail address, else null. */
export function normalizeIdentifier(
  text: string,
  kind: IdentifierKind,
): string | null {
  if (kind === 'phone') {
    const phoneNumber = normalizePhoneNumber(text);
    return phoneNumber && isIndianMobileNumber(phoneNumber)
      ? phoneNumber
      : null;
  }
  const address = removeInvisibleCharacters(text).trim().toLowerCase();
  return isEmailAddress(address) ? address : null;
}

/** A phone number stays on one line. */
export function formatIdentifier(identifier: string): string {
  return identifier.includes('@')
    ? identifier
    : `+91 ${formatPhoneNumber(identifier)}`.replace(/ /g, NO_BREAK_SPACE);
}
