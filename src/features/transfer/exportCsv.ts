import Papa from 'papaparse';
import type { Client, Policy } from '../../database/records';
import { compareText, groupItems } from '../../utils/collections';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import type { ClientBook } from './importPlan';
import { formatTags, protectCellText } from './parsing/cellText';
import { HEADER_NAMES } from './parsing/headerNames';
import { IMPORT_FIELDS, type ImportField } from './parsing/importTable';

/** Without it Excel reads the file in the system's code page and garbles Hindi and Gujarati. */
const BYTE_ORDER_MARK = '\uFEFF';

const LANGUAGE_NAMES = { en: 'English', hi: 'Hindi', gu: 'Gujarati' };

type Cells = Partial<Record<ImportField, string>>;

function protectText(text: string | null): string {
  return protectCellText(text ?? '');
}

function formatClientCells(client: Client, household: string): Cells {
  return {
    name: protectText(client.name),
    // The space keeps Excel from showing the number as 9.87654E+09.
    phone: protectText(formatPhoneNumber(client.phone)),
    dob: client.dob ?? '',
    anniversaryDate: client.anniversaryDate ?? '',
    city: protectText(client.city),
    pipelineStage: client.pipelineStage,
    tags: protectText(formatTags(client.tags)),
    language: client.language ? LANGUAGE_NAMES[client.language] : '',
    salutation: protectText(client.salutation),
    household,
    isMessagingOptedOut: client.isMessagingOptedOut ? 'yes' : 'no',
    notes: protectText(client.notes),
  };
}

function formatPolicyCells(policy: Policy): Cells {
  return {
    policyNo: protectText(policy.policyNo),
    insurer: protectText(policy.insurer),
    planName: protectText(policy.planName),
    policyType: policy.policyType,
    sumAssured: String(policy.sumAssured || ''),
    premium: String(policy.premium || ''),
    mode: policy.mode === 'half' ? 'half-yearly' : policy.mode,
    startDate: policy.startDate ?? '',
    nextDue: policy.nextDue ?? '',
    maturityDate: policy.maturityDate ?? '',
    status: policy.status,
    nomineeName: protectText(policy.nomineeName),
  };
}

/** The import also accepts a name in parts and a second number, which the app does not store. */
const EXPORTED_FIELDS = IMPORT_FIELDS.filter(
  field =>
    !['firstName', 'middleName', 'lastName', 'alternatePhone'].includes(field),
);

/** One row per policy, and one for a client without any. Headers are in English whatever the app's language. */
export function formatClientCsv({ clients, policies }: ClientBook): string {
  const policiesByClient = groupItems(policies, policy => policy.clientId);
  const sortedClients = [...clients].sort((first, second) =>
    compareText(first.name, second.name),
  );
  const householdIds = new Set(
    sortedClients.flatMap(client => client.householdId ?? []),
  );
  const householdLabels = new Map<string | null, string>(
    [...householdIds].map((id, index) => [id, `Family ${index + 1}`]),
  );

  const rows = sortedClients.flatMap(client => {
    const clientCells = formatClientCells(
      client,
      householdLabels.get(client.householdId) ?? '',
    );
    return (
      policiesByClient
        .get(client.id)
        ?.map(policy => ({ ...clientCells, ...formatPolicyCells(policy) })) ?? [
        clientCells,
      ]
    );
  });
  const grid = [
    EXPORTED_FIELDS.map(field => HEADER_NAMES[field].split(',')[0]),
    ...rows.map(cells => EXPORTED_FIELDS.map(field => cells[field] ?? '')),
  ];
  // Quoting every field with a semicolon or tab stops a spreadsheet that splits on those from finding a formula after one.
  return `${BYTE_ORDER_MARK}${Papa.unparse(grid, { quotes: (cell: string) => /[;\t]/.test(cell) })}\r\n`;
}
