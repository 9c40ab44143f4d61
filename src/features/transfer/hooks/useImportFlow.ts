import { useRef, useState } from 'react';
import { usePlatform } from '../../../platform/context';
import type { PhoneContact } from '../../../platform/types';
import type { Account } from '../../../services/account';
import { commitImport, type ImportSummary } from '../commitImport';
import { planImport, type ImportPlan } from '../importPlan';
import { convertPhoneContacts } from '../parsing/contactTable';
import type { DateOrder } from '../parsing/dateParser';
import {
  assertFileSize,
  hasRequiredColumns,
  ImportFileError,
  type FileErrorCode,
  type ImportTable,
} from '../parsing/importTable';
import { readClientFile } from '../parsing/readClientFile';

export interface ContactSelection {
  contacts: PhoneContact[];
  selectedIds: ReadonlySet<string>;
}

/** What is to be imported, with the agent's corrections. */
export interface ImportSource {
  /** Null for the phone's contacts. */
  fileName: string | null;
  selection: ContactSelection | null;
  /** The file's tables as they were read. */
  tables: ImportTable[];
  table: ImportTable;
  dateOrder: DateOrder;
}

export interface SourceFailure {
  code: FileErrorCode | 'contactsDenied' | 'readFailed';
  rowNumber?: number | null;
}

export type ImportTask = 'reading' | 'checking' | 'saving';

export type ImportStep =
  | { name: 'source'; failure?: SourceFailure }
  | { name: 'contacts'; selection: ContactSelection }
  | { name: 'columns'; source: ImportSource }
  | { name: 'progress'; task: ImportTask; fraction: number }
  | {
      name: 'preview';
      source: ImportSource;
      plan: ImportPlan;
      hasSaveFailed?: boolean;
    }
  | { name: 'done'; summary: ImportSummary };

export interface ImportFlow {
  step: ImportStep;
  showStep(step: ImportStep): void;
  openFile(): Promise<void>;
  openContacts(): Promise<void>;
  previewContacts(selection: ContactSelection): Promise<void>;
  previewSource(source: ImportSource): Promise<void>;
  savePlan(source: ImportSource, plan: ImportPlan): Promise<void>;
}

export function useImportFlow(account: Account): ImportFlow {
  const { contacts: addressBook, documentPicker, fileSystem } = usePlatform();
  const [step, showStep] = useState<ImportStep>({ name: 'source' });

  // A second press can arrive before the render that removes the Import button.
  const isSavingRef = useRef(false);

  /** Shows the task at 0, and returns the function that reports its progress. */
  function startTask(task: ImportTask): (fraction: number) => void {
    const reportProgress = (fraction: number): void =>
      showStep({ name: 'progress', task, fraction });
    reportProgress(0);
    return reportProgress;
  }

  function showFailure(error: unknown): void {
    showStep({
      name: 'source',
      failure:
        error instanceof ImportFileError ? error : { code: 'readFailed' },
    });
  }

  async function previewSource(source: ImportSource): Promise<void> {
    const reportProgress = startTask('checking');
    const book = {
      clients: await account.repositories.client.list(),
      policies: await account.repositories.policy.list(),
    };
    showStep({
      name: 'preview',
      source,
      plan: await planImport(
        source.table,
        source.dateOrder,
        book,
        reportProgress,
      ),
    });
  }

  async function openFile(): Promise<void> {
    const file = await documentPicker.pickDocument();
    if (!file) {
      return;
    }
    assertFileSize(file.byteCount);
    startTask('reading');
    const tables = await readClientFile({
      fileName: file.fileName,
      bytes: await fileSystem.readBytes(file.uri),
    });
    const source: ImportSource = {
      fileName: file.fileName,
      selection: null,
      tables,
      table: tables[0],
      dateOrder: 'dayFirst',
    };
    if (hasRequiredColumns(source.table.mapping)) {
      await previewSource(source);
    } else {
      showStep({ name: 'columns', source });
    }
  }

  async function openContacts(): Promise<void> {
    startTask('reading');
    const contacts = await addressBook.listContacts();
    showStep(
      contacts === 'denied'
        ? { name: 'source', failure: { code: 'contactsDenied' } }
        : { name: 'contacts', selection: { contacts, selectedIds: new Set() } },
    );
  }

  async function previewContacts(selection: ContactSelection): Promise<void> {
    const table = convertPhoneContacts(
      selection.contacts.filter(contact =>
        selection.selectedIds.has(contact.id),
      ),
    );
    await previewSource({
      fileName: null,
      selection,
      tables: [table],
      table,
      dateOrder: 'dayFirst',
    });
  }

  async function savePlan(
    source: ImportSource,
    plan: ImportPlan,
  ): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    try {
      showStep({
        name: 'done',
        summary: await commitImport(
          account.recordStore,
          plan,
          startTask('saving'),
        ),
      });
    } catch {
      showStep({ name: 'preview', source, plan, hasSaveFailed: true });
    }
    isSavingRef.current = false;
  }

  return {
    step,
    showStep,
    openFile: () => openFile().catch(showFailure),
    openContacts: () => openContacts().catch(showFailure),
    previewContacts: selection => previewContacts(selection).catch(showFailure),
    previewSource: source => previewSource(source).catch(showFailure),
    savePlan,
  };
}
