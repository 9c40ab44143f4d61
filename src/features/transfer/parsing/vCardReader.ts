import VCard from 'vcf';
import { buildContactTable, type ContactValues } from './contactTable';
import { decodeText } from './decodeText';
import { assertRowCount, type ImportTable } from './importTable';

const CARD_START = /^(?=BEGIN:VCARD)/im;
/** A property with that encoding, including the lines that a trailing `=` continues. */
const QUOTED_PRINTABLE_PROPERTY =
  /^([^:\n]*QUOTED-PRINTABLE[^:\n]*:)((?:.*=[ \t]*\n)*.*)/gim;

export function isVCardText(text: string): boolean {
  return CARD_START.test(text);
}

/** Android writes Hindi and Gujarati names this way in version 2.1. The library leaves them encoded. */
function decodeQuotedPrintable(value: string): string {
  return value
    .replace(/[=][ \t]*\n/g, '')
    .replace(/(?:=[0-9A-F]{2})+/gi, escapes =>
      decodeText(
        Uint8Array.from(escapes.split('=').slice(1), hex => parseInt(hex, 16)),
      ),
    )
    .replace(/\r?\n|\r/g, '\\n');
}

function unescapeValue(value: string): string {
  return value.replace(/\\([nN,;:"\\])/g, (_, character: string) =>
    /n/i.test(character) ? '\n' : character,
  );
}

function splitComponents(value: string): string[] {
  return (`${value};`.match(/(?:\\.|[^;])*;/g) ?? []).map(component =>
    unescapeValue(component.slice(0, -1)),
  );
}

function listProperties(card: VCard, name: string): VCard.Property[] {
  return [card.data[name] ?? []].flat();
}

/** The library gives an empty property no value. */
function getRawValue(property: VCard.Property | undefined): string {
  return property?.valueOf() ?? '';
}

function readCardValues(card: VCard): ContactValues {
  const getFirstValue = (name: string): string =>
    getRawValue(listProperties(card, name)[0]);
  const [familyName, givenName, middleName] = splitComponents(
    getFirstValue('n'),
  );
  const phones = listProperties(card, 'tel').filter(
    property => !property.is('fax'),
  );
  return {
    name:
      unescapeValue(getFirstValue('fn')).trim() ||
      [givenName, middleName, familyName].filter(Boolean).join(' ') ||
      splitComponents(getFirstValue('org'))[0],
    phone: [
      ...phones.filter(property => property.is('cell')),
      ...phones.filter(property => !property.is('cell')),
    ]
      .map(property => getRawValue(property).replace(/^tel:/i, ''))
      .join(' / '),
    dob: getFirstValue('bday'),
    anniversaryDate: getFirstValue('anniversary'),
    city: listProperties(card, 'adr')
      .map(property => splitComponents(getRawValue(property))[3])
      .find(Boolean),
    tags: getFirstValue('categories').replace(/\b(myContacts|starred)\b/g, ''),
    notes: unescapeValue(getFirstValue('note')),
  };
}

function parseCard(cardText: string): ContactValues | null {
  const decodedText = cardText.replace(
    QUOTED_PRINTABLE_PROPERTY,
    (_, prefix: string, value: string) => prefix + decodeQuotedPrintable(value),
  );
  try {
    return readCardValues(
      new VCard().parse(decodedText.replace(/\n+/g, '\r\n')),
    );
  } catch {
    return null;
  }
}

/** Reads versions 2.1, 3.0 and 4.0. `text` has `\n` line endings. A damaged card costs only itself. */
export function readVCard(text: string): ImportTable {
  const cardTexts = text.split(CARD_START).filter(isVCardText);
  assertRowCount(cardTexts.length);
  return buildContactTable(cardTexts.map(parseCard));
}
