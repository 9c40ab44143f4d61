import type { Site } from './site.js';

const MAX_LINE_BYTES = 75;

function escapeValue(value: string): string {
  return value.replace(/[\\,;]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

/** Folds at 75 bytes (RFC 2425) without splitting a UTF-8 sequence. */
function foldLine(line: string): string {
  let foldedText = '';
  let lineByteCount = 0;
  for (const character of line) {
    const byteCount = Buffer.byteLength(character);
    if (lineByteCount + byteCount > MAX_LINE_BYTES) {
      foldedText += '\r\n ';
      lineByteCount = 1;
    }
    foldedText += character;
    lineByteCount += byteCount;
  }
  return foldedText;
}

/** Returns a vCard 3.0, the version that both Android and iOS import. */
export function createVCard({
  profile,
  url,
}: Pick<Site, 'profile' | 'url'>): string {
  const { name, designation, phone, whatsapp, email, city } = profile;
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:;${escapeValue(name)};;;`,
    `FN:${escapeValue(name)}`,
    designation && `TITLE:${escapeValue(designation)}`,
    `TEL;TYPE=CELL,PREF:${phone}`,
    whatsapp && whatsapp !== phone && `TEL;TYPE=CELL:${whatsapp}`,
    email && `EMAIL;TYPE=INTERNET:${escapeValue(email)}`,
    city && `ADR;TYPE=WORK:;;;${escapeValue(city)};;;`,
    `URL:${url}`,
    'END:VCARD',
  ];
  return lines.map(line => (line ? `${foldLine(line)}\r\n` : '')).join('');
}
