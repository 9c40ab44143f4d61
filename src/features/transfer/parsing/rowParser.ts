import { RECORD_LIMITS } from '../../../database/recordLimits';
import type { Client, Policy } from '../../../database/records';
import {
  CellReader,
  isWithinLength,
  type ParseOptions,
  type RowIssue,
} from './cellReader';
import {
  findPhoneNumber,
  isScientificNotation,
  parseTags,
  removeZeroFraction,
} from './cellText';
import {
  parseLanguage,
  parseMode,
  parsePipelineStage,
  parsePolicyStatus,
  parsePolicyType,
  parseYesOrNo,
} from './choiceParsers';
import type { ImportField, TableRow } from './importTable';

type StorageField = 'id' | 'createdAt' | 'updatedAt';

export interface ImportedClient extends Omit<
  Client,
  StorageField | 'householdId'
> {
  /** Clients of one file with the same label become a family. */
  householdLabel: string | null;
}

export type ImportedPolicy = Omit<Policy, StorageField | 'clientId'>;

export interface ParsedRow {
  rowNumber: number;
  /** The name cell as written, also of a row that has an error. */
  name: string;
  /** Null when the row has an error. */
  client: ImportedClient | null;
  policy: ImportedPolicy | null;
  issues: RowIssue[];
}

const NAME_PARTS: ImportField[] = ['firstName', 'middleName', 'lastName'];
const POLICY_INDICATORS: ImportField[] = [
  'policyNo',
  'planName',
  'sumAssured',
  'premium',
];
const MAX_YEARS_AHEAD = { past: 0, start: 1, due: 50, maturity: 90 };

/** A "Name" column beside a "Surname" column holds only the first name. */
function readName(reader: CellReader): string {
  const [firstName, middleName, lastName = ''] = NAME_PARTS.map(field =>
    reader.getText(field),
  );
  const fullName = reader.getText('name');
  const isComplete =
    fullName !== '' && (firstName !== '' || fullName.includes(lastName));
  const parts = isComplete
    ? [fullName]
    : [fullName || firstName, middleName, lastName];
  return parts
    .filter(Boolean)
    .join(' ')
    .replace(/\s*\n\s*/g, ' ');
}

function validateName(reader: CellReader, name: string): string | null {
  if (name === '') {
    return reader.reportIssue('missingName', 'name');
  }
  // Excel's plain CSV writes a question mark for each Hindi or Gujarati letter.
  if (/^[?\uFFFD\s.]+$/.test(name)) {
    return reader.reportIssue('unreadableName', 'name');
  }
  return isWithinLength(name, RECORD_LIMITS.client.name)
    ? name
    : reader.reportIssue('longName', 'name');
}

function readPhone(reader: CellReader): string | null {
  const field = reader.hasValue('phone') ? 'phone' : 'alternatePhone';
  const text = reader.getText(field);
  if (!reader.hasValue(field)) {
    return reader.reportIssue('missingPhone', 'phone');
  }
  if (isScientificNotation(text)) {
    return reader.reportIssue('scientificPhone', field);
  }
  const phone = findPhoneNumber(text);
  if (phone) {
    return phone;
  }
  const alternatePhone = findPhoneNumber(reader.getText('alternatePhone'));
  reader.reportIssue(alternatePhone ? 'invalidValue' : 'invalidPhone', field);
  return alternatePhone;
}

function readTags(reader: CellReader): string[] {
  const { tag: maxLength, tagCount } = RECORD_LIMITS.client;
  const tags = parseTags(reader.getText('tags'));
  const validTags = tags
    .filter(tag => isWithinLength(tag, maxLength))
    .slice(0, tagCount);
  if (validTags.length < tags.length) {
    reader.reportIssue('shortenedText', 'tags');
  }
  return validTags;
}

function readClient(
  reader: CellReader,
  nameText: string,
): ImportedClient | null {
  const name = validateName(reader, nameText);
  const phone = readPhone(reader);
  if (name === null || phone === null) {
    return null;
  }
  const limits = RECORD_LIMITS.client;
  return {
    name,
    phone,
    dob: reader.readDate('dob', MAX_YEARS_AHEAD.past),
    anniversaryDate: reader.readDate('anniversaryDate', MAX_YEARS_AHEAD.start),
    city: reader.readText('city', limits.city) || null,
    notes: reader.readText('notes', limits.notes) || null,
    salutation: reader.readText('salutation', limits.salutation) || null,
    pipelineStage:
      reader.readValue('pipelineStage', parsePipelineStage) ?? 'client',
    language: reader.readValue('language', parseLanguage),
    // An unreadable answer counts as an opt-out: a missed greeting does less harm than an unwanted one.
    isMessagingOptedOut:
      reader.readValue('isMessagingOptedOut', parseYesOrNo) ??
      reader.hasValue('isMessagingOptedOut'),
    tags: readTags(reader),
    householdLabel: reader.hasValue('household')
      ? reader.getText('household')
      : null,
  };
}

function readPolicyNumber(reader: CellReader): string {
  if (isScientificNotation(reader.getText('policyNo'))) {
    reader.reportIssue('scientificNumber', 'policyNo');
    return '';
  }
  return reader.hasValue('policyNo')
    ? removeZeroFraction(
        reader.readText('policyNo', RECORD_LIMITS.policy.policyNo),
      )
    : '';
}

function readMode(reader: CellReader): Policy['mode'] {
  const mode = reader.readValue('mode', parseMode);
  if (!mode) {
    reader.reportIssue('assumedMode', 'mode');
  }
  return mode ?? 'yearly';
}

function readPolicy(reader: CellReader): ImportedPolicy | null {
  if (!POLICY_INDICATORS.some(field => reader.hasValue(field))) {
    return null;
  }
  const limits = RECORD_LIMITS.policy;
  const policy: ImportedPolicy = {
    policyNo: readPolicyNumber(reader),
    insurer: reader.readText('insurer', limits.insurer),
    planName: reader.readText('planName', limits.planName),
    policyType: reader.readValue('policyType', parsePolicyType) ?? 'life',
    sumAssured: reader.readAmount('sumAssured'),
    premium: reader.readAmount('premium'),
    mode: readMode(reader),
    startDate: reader.readDate('startDate', MAX_YEARS_AHEAD.start),
    nextDue: reader.readDate('nextDue', MAX_YEARS_AHEAD.due),
    maturityDate: reader.readDate('maturityDate', MAX_YEARS_AHEAD.maturity),
    status: reader.readValue('status', parsePolicyStatus) ?? 'active',
    nomineeName: reader.readText('nomineeName', limits.nomineeName) || null,
  };
  return policy.policyNo ||
    policy.planName ||
    policy.sumAssured ||
    policy.premium
    ? policy
    : null;
}

/** A row with a policy number but no name or phone continues `previousRow`, as merged cells do. */
export function parseRow(
  row: TableRow,
  previousRow: ParsedRow | undefined,
  options: ParseOptions,
): ParsedRow {
  const reader = new CellReader(row, options);
  const name = readName(reader);
  const isContinuation =
    previousRow?.rowNumber === row.rowNumber - 1 &&
    name === '' &&
    !reader.hasValue('phone') &&
    reader.hasValue('policyNo');

  let client: ImportedClient | null = null;
  if (row.fault) {
    reader.reportIssue(row.fault, null);
  } else if (isContinuation && previousRow.client) {
    reader.reportIssue('previousClient', null);
    client = previousRow.client;
  } else {
    client = readClient(reader, name);
  }
  return {
    rowNumber: row.rowNumber,
    name: client?.name ?? name,
    client,
    policy: client && readPolicy(reader),
    issues: reader.issues,
  };
}
