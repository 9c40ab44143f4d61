import { isEmailAddress } from '../../utils/emailAddress';
import {
  formatPhoneNumber,
  isIndianMobileNumber,
  normalizePhoneNumber,
} from '../../utils/phoneNumber';
import { preventLineBreaks, removeInvisibleCharacters } from '../../utils/text';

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

export function formatIdentifier(identifier: string): string {
  return identifier.includes('@')
    ? identifier
    : preventLineBreaks(`+91 ${formatPhoneNumber(identifier)}`);
}
