import { planImport } from './importPlan';
import { ISSUE_SEVERITIES, type IssueCode } from './parsing/cellReader';
import {
  hasRequiredColumns,
  ImportFileError,
  type FileErrorCode,
  type ImportField,
} from './parsing/importTable';
import { readClientFile, type ClientFile } from './parsing/readClientFile';
import type { ImportedClient, ImportedPolicy } from './parsing/rowParser';

interface ClientFileError {
  code: IssueCode | FileErrorCode;
  /** Null for a fault of the whole file. */
  rowNumber: number | null;
  field: ImportField | null;
  message: string;
}

interface ParsedClientFile {
  /** Each person once, with the policies of all of her rows. */
  clients: (ImportedClient & { policies: ImportedPolicy[] })[];
  /** The rows and values that were left out. */
  errors: ClientFileError[];
}

async function parseFirstTable(file: ClientFile): Promise<ParsedClientFile> {
  const [table] = await readClientFile(file);
  if (!hasRequiredColumns(table.mapping)) {
    throw new ImportFileError('missingColumns');
  }
  const plan = await planImport(table, 'dayFirst', {
    clients: [],
    policies: [],
  });
  return {
    clients: plan.clients.map(({ client, newPolicies }) => ({
      ...client,
      policies: newPolicies,
    })),
    errors: plan.rows.flatMap(({ rowNumber, issues }) =>
      issues
        .filter(({ code }) => ISSUE_SEVERITIES[code] !== 'notice')
        .map(({ code, field, value }) => ({
          code,
          rowNumber,
          field,
          message: `Row ${rowNumber}: ${code}${field ? ` in ${field} "${value}"` : ''}`,
        })),
    ),
  };
}

/** Parses a CSV, XLSX or vCard file as the import screen does before the agent corrects anything. */
export async function parseClientFile(
  file: ClientFile,
): Promise<ParsedClientFile> {
  try {
    return await parseFirstTable(file);
  } catch (error) {
    if (!(error instanceof ImportFileError)) {
      throw error;
    }
    const { code, rowNumber, message } = error;
    return { clients: [], errors: [{ code, rowNumber, field: null, message }] };
  }
}
