import type { PhoneContact } from '../../../platform/device';
import { protectCellText } from './cellText';
import {
  assertRowCount,
  type ImportField,
  type ImportTable,
  type TableRow,
} from './importTable';

const CONTACT_FIELDS = [
  'name',
  'phone',
  'dob',
  'anniversaryDate',
  'city',
  'tags',
  'notes',
] as const satisfies ImportField[];

export type ContactValues = Partial<
  Record<(typeof CONTACT_FIELDS)[number], string | null>
>;

/** Null stands for a contact that could not be read. */
export function buildContactTable(
  contacts: (ContactValues | null)[],
): ImportTable {
  assertRowCount(contacts.length);
  return {
    kind: 'contacts',
    sheetName: null,
    headers: [...CONTACT_FIELDS],
    mapping: Object.fromEntries(
      CONTACT_FIELDS.map((field, index) => [field, index]),
    ),
    rows: contacts.map((contact, index): TableRow => ({
      rowNumber: index + 1,
      cells: CONTACT_FIELDS.map(field =>
        protectCellText(contact?.[field] ?? ''),
      ),
      fault: contact ? undefined : 'unreadableCard',
    })),
  };
}

export function convertPhoneContacts(
  contacts: readonly PhoneContact[],
): ImportTable {
  return buildContactTable(
    contacts.map(({ name, phoneNumbers, birthDate, city }) => ({
      name,
      phone: phoneNumbers.join(' / '),
      dob: birthDate,
      city,
    })),
  );
}
