import fc from 'fast-check';
import VCard from 'vcf';
import {
  buildQrVCard,
  buildVCard,
  MAX_QR_BYTES,
  type VCardContact,
} from './vCard';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };
const THIRTY_GUJARATI_LETTERS = 'કખગઘચછજઝટઠડઢણતથદધનપફબભમયરલવશષસ';

function buildContact(changes: Partial<VCardContact> = {}): VCardContact {
  return {
    name: 'Priya Shah',
    designation: 'Insurance Advisor',
    phone: '+919876543210',
    whatsapp: '+919876543210',
    email: 'priya@example.com',
    city: 'Surat',
    websiteUrl: 'https://pehchaan.example/site/priya',
    note: 'Agent code 42',
    ...changes,
  };
}

/** The library unfolds lines but leaves escapes in place. */
function readProperty(vCard: string, name: string) {
  return new VCard()
    .parse(vCard)
    .get(name)
    ?.valueOf()
    .toString()
    .replace(/\\(.)/g, (_escape, character) =>
      character === 'n' ? '\n' : character,
    );
}

describe('buildVCard', () => {
  it('omits empty fields and a WhatsApp number that repeats the phone', () => {
    expect(
      buildVCard(
        buildContact({
          designation: '',
          email: '',
          city: '',
          websiteUrl: '',
          note: '',
        }),
      ),
    ).toBe(
      'BEGIN:VCARD\r\nVERSION:3.0\r\nN:;Priya Shah;;;\r\nFN:Priya Shah\r\nTEL;TYPE=CELL:+919876543210\r\nEND:VCARD\r\n',
    );
  });

  it('escapes commas and semicolons', () => {
    expect(buildVCard(buildContact({ name: 'Shah, Patel; Sons' }))).toContain(
      'N:;Shah\\, Patel\\; Sons;;;\r\nFN:Shah\\, Patel\\; Sons\r\n',
    );
  });

  it('keeps a typed line break inside its property', () => {
    const vCard = buildVCard(
      buildContact({ designation: 'Advisor\r\nTEL:1\\2' }),
    );
    expect(readProperty(vCard, 'title')).toBe('Advisor\nTEL:1\\2');
  });

  it('folds 30 Gujarati letters between characters', () => {
    expect(
      buildVCard(buildContact({ name: THIRTY_GUJARATI_LETTERS })),
    ).toContain(
      `FN:${THIRTY_GUJARATI_LETTERS.slice(0, 24)}\r\n ${THIRTY_GUJARATI_LETTERS.slice(24)}\r\n`,
    );
  });

  it('replaces half a surrogate pair', () => {
    expect(
      readProperty(buildVCard(buildContact({ name: 'Priya \ud83d' })), 'fn'),
    ).toBe('Priya \ufffd');
  });

  it('has no line above 75 bytes and loses no text', () => {
    const unit = fc.constantFrom(
      'a',
      ',',
      ';',
      '\\',
      ':',
      '%',
      'é',
      'શા',
      'क्षि',
      '🙏',
    );
    fc.assert(
      fc.property(
        fc.string({ unit, minLength: 1, maxLength: 100, size: 'max' }),
        name => {
          const vCard = buildVCard(buildContact({ name }));
          expect(
            Math.max(
              ...vCard.split('\r\n').map(line => Buffer.byteLength(line)),
            ),
          ).toBeLessThanOrEqual(75);
          expect(readProperty(Buffer.from(vCard).toString(), 'fn')).toBe(name);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('buildQrVCard', () => {
  it('keeps every field of a Gujarati contact of usual length', () => {
    const contact = buildContact({
      name: THIRTY_GUJARATI_LETTERS,
      designation: 'જીવન વીમા સલાહકાર',
      city: 'સુરત',
    });
    expect(buildQrVCard(contact)).toBe(buildVCard(contact));
  });

  it('omits only as many fields as it must', () => {
    const contact = buildContact({ note: 'ક'.repeat(200) });
    expect(buildQrVCard(contact)).toBe(buildVCard({ ...contact, note: '' }));
  });

  it('shortens the longest name between graphemes and keeps the phone', () => {
    const vCard = buildQrVCard(buildContact({ name: 'શા'.repeat(100) }));
    expect(Buffer.byteLength(vCard)).toBeLessThanOrEqual(MAX_QR_BYTES);
    expect(readProperty(vCard, 'fn')).toMatch(/^(શા){30,}$/);
    expect(readProperty(vCard, 'tel')).toBe('+919876543210');
  });
});
