import type { Client, Policy } from '../../database/records';
import { groupItems } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import type { DateOrder } from './parsing/dateParser';
import type { ImportTable } from './parsing/importTable';
import {
  parseRow,
  type ImportedClient,
  type ImportedPolicy,
  type ParsedRow,
} from './parsing/rowParser';
import { processInChunks } from './processInChunks';

const ROWS_PER_CHUNK = 1000;

export type RowStatus = 'new' | 'duplicate' | 'invalid';

export interface PlannedRow extends ParsedRow {
  status: RowStatus;
  isNewClient: boolean;
  isNewPolicy: boolean;
  /** The earlier row that has the same client; null for a new or an already saved client. */
  firstRowNumber: number | null;
}

/** One person of the file, with the policies of all of her rows that are not saved yet. */
export interface PlannedClient {
  client: ImportedClient;
  savedClient: Client | null;
  newPolicies: ImportedPolicy[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  clients: PlannedClient[];
  newClientCount: number;
  newPolicyCount: number;
}

export interface ClientBook {
  clients: readonly Client[];
  policies: readonly Policy[];
}

interface Person extends PlannedClient {
  firstRowNumber: number;
  policyKeys: Set<string>;
}

type Identity = Pick<Client, 'name' | 'phone' | 'dob'>;

/** Family members share a number, so the name is part of the key. */
function getPersonKey({ name, phone }: Identity): string {
  return `${phone} ${normalizeName(name)}`;
}

/** Tells namesakes apart, such as a grandfather and a grandson. */
function hasCompatibleBirthDate(first: Identity, second: Identity): boolean {
  return first.dob === null || second.dob === null || first.dob === second.dob;
}

/** Ignores leading zeros, which a spreadsheet drops. */
function getPolicyKey({
  policyNo,
  planName,
  startDate,
  sumAssured,
  premium,
}: ImportedPolicy): string {
  const number = policyNo
    .toLowerCase()
    .replace(/[\s/-]/g, '')
    .replace(/^0+/, '');
  return (
    number ||
    JSON.stringify([planName.toLowerCase(), startDate, sumAssured, premium])
  );
}

/** A later row of the same person supplies what her first row left empty. */
function fillMissingValues(
  client: ImportedClient,
  later: ImportedClient,
): ImportedClient {
  return {
    ...client,
    dob: client.dob ?? later.dob,
    anniversaryDate: client.anniversaryDate ?? later.anniversaryDate,
    city: client.city ?? later.city,
    notes: client.notes ?? later.notes,
    isMessagingOptedOut:
      client.isMessagingOptedOut || later.isMessagingOptedOut,
  };
}

/** Parses the table's rows and sorts them into new, duplicate and invalid ones. It changes no saved record. */
export async function planImport(
  { rows, headers, mapping }: ImportTable,
  dateOrder: DateOrder,
  book: ClientBook,
  onProgress?: (fraction: number) => void,
): Promise<ImportPlan> {
  const options = {
    headers,
    mapping,
    dateOrder,
    currentYear: new Date().getFullYear(),
  };
  const savedClientsByKey = groupItems(book.clients, getPersonKey);
  const savedPoliciesByClient = groupItems(
    book.policies,
    policy => policy.clientId,
  );
  const peopleByKey = new Map<string, Person[]>();
  const people: Person[] = [];
  const plannedRows: PlannedRow[] = [];

  function findOrAddPerson(client: ImportedClient, rowNumber: number): Person {
    const personKey = getPersonKey(client);
    const namesakes = peopleByKey.get(personKey) ?? [];
    const knownPerson = namesakes.find(person =>
      hasCompatibleBirthDate(person.client, client),
    );
    if (knownPerson) {
      knownPerson.client = fillMissingValues(knownPerson.client, client);
      return knownPerson;
    }
    const savedClient =
      savedClientsByKey
        .get(personKey)
        ?.find(saved => hasCompatibleBirthDate(saved, client)) ?? null;
    const savedPolicies =
      (savedClient && savedPoliciesByClient.get(savedClient.id)) ?? [];
    const person = {
      client,
      savedClient,
      newPolicies: [],
      firstRowNumber: rowNumber,
      policyKeys: new Set(savedPolicies.map(getPolicyKey)),
    };
    peopleByKey.set(personKey, [...namesakes, person]);
    people.push(person);
    return person;
  }

  function planRow(row: ParsedRow): PlannedRow {
    const { client, policy, rowNumber } = row;
    if (!client) {
      return {
        ...row,
        status: 'invalid',
        isNewClient: false,
        isNewPolicy: false,
        firstRowNumber: null,
      };
    }
    const person = findOrAddPerson(client, rowNumber);
    const isNewPolicy =
      policy !== null && !person.policyKeys.has(getPolicyKey(policy));
    if (isNewPolicy) {
      person.policyKeys.add(getPolicyKey(policy));
      person.newPolicies.push(policy);
    }
    const isNewClient =
      !person.savedClient && person.firstRowNumber === rowNumber;
    return {
      ...row,
      status: isNewClient || isNewPolicy ? 'new' : 'duplicate',
      isNewClient,
      isNewPolicy,
      firstRowNumber:
        isNewClient || person.savedClient ? null : person.firstRowNumber,
    };
  }

  await processInChunks(
    rows,
    ROWS_PER_CHUNK,
    chunk =>
      chunk.forEach(row =>
        plannedRows.push(planRow(parseRow(row, plannedRows.at(-1), options))),
      ),
    onProgress,
  );
  return {
    rows: plannedRows,
    clients: people,
    newClientCount: plannedRows.filter(row => row.isNewClient).length,
    newPolicyCount: plannedRows.filter(row => row.isNewPolicy).length,
  };
}
