import { listGraphemes, replaceLoneSurrogates } from '../../utils/text';

/** A text that was not entered is empty. Phone numbers are E.164. */
export interface VCardContact {
  name: string;
  designation: string;
  phone: string;
  whatsapp: string;
  email: string;
  city: string;
  websiteUrl: string;
  note: string;
}

export const VCARD_MIME_TYPE = 'text/x-vcard';

const MAX_LINE_BYTES = 75;
/** Fits QR version 17 at level L: 85 modules, which leaves each more than 4 pixels on a card. */
export const MAX_QR_BYTES = 644;
/** Least useful first. */
const OPTIONAL_FIELDS = [
  'note',
  'city',
  'designation',
  'websiteUrl',
  'email',
] as const;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

/** Folds at MAX_LINE_BYTES (RFC 2425) without splitting a UTF-8 sequence. */
function foldLine(line: string): string {
  const segments = [''];
  for (const character of replaceLoneSurrogates(line)) {
    const lastIndex = segments.length - 1;
    if (countUtf8Bytes(segments[lastIndex] + character) > MAX_LINE_BYTES) {
      segments.push(` ${character}`);
    } else {
      segments[lastIndex] += character;
    }
  }
  return segments.join('\r\n');
}

/** Returns a vCard 3.0, the version that both Android and iOS import. */
export function buildVCard(contact: VCardContact): string {
  const { phone, whatsapp, websiteUrl } = contact;
  const name = escapeText(contact.name);
  const designation = escapeText(contact.designation);
  const email = escapeText(contact.email);
  const city = escapeText(contact.city);
  const note = escapeText(contact.note);
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    // The whole name is the given name, because Indian names have no fixed order.
    `N:;${name};;;`,
    `FN:${name}`,
    designation && `TITLE:${designation}`,
    `TEL;TYPE=CELL:${phone}`,
    whatsapp !== phone && whatsapp && `TEL;TYPE=CELL:${whatsapp}`,
    email && `EMAIL:${email}`,
    city && `ADR;TYPE=WORK:;;;${city};;;`,
    websiteUrl && `URL:${websiteUrl}`,
    note && `NOTE:${note}`,
    'END:VCARD',
  ]
    .flatMap(line => (line ? `${foldLine(line)}\r\n` : []))
    .join('');
}

/** Returns a vCard of at most MAX_QR_BYTES. It omits optional fields as needed, and then shortens the name. */
export function buildQrVCard(contact: VCardContact): string {
  const compactContact = { ...contact };
  const isTooLong = (): boolean =>
    countUtf8Bytes(buildVCard(compactContact)) > MAX_QR_BYTES;
  for (const field of OPTIONAL_FIELDS) {
    if (isTooLong()) {
      compactContact[field] = '';
    }
  }
  const nameGraphemes = listGraphemes(contact.name);
  while (isTooLong() && nameGraphemes.pop()) {
    compactContact.name = nameGraphemes.join('');
  }
  return buildVCard(compactContact);
}
