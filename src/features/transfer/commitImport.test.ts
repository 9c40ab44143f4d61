import { buildAgentSheet, encodeCsv } from '../../../test/support/agentSheet';
import { openMemoryStore } from '../../../test/support/memoryStore';
import { clientDraft } from '../../../test/support/recordDrafts';
import { countMutations } from '../../database/outboxTable';
import { commitImport, undoLastImport } from './commitImport';
import { planImport } from './importPlan';
import { readClientFile } from './parsing/readClientFile';

const HEADERS = ['Name', 'Mobile', 'Policy No', 'DOB', 'Family'];

async function openBook() {
  const book = await openMemoryStore();

  async function importGrid(
    grid: string[][],
    onProgress?: (fraction: number) => void,
  ) {
    const [table] = await readClientFile({
      fileName: 'clients.csv',
      bytes: encodeCsv(grid),
    });
    const plan = await planImport(table, 'dayFirst', {
      clients: await book.client.list(),
      policies: await book.policy.list(),
    });
    await commitImport(book.store, plan, onProgress);
    return plan;
  }

  /** Counts in SQLite, not in the cache. */
  async function countRecords() {
    const rows = await book.database.execute<{
      entity: string;
      row_count: number;
    }>(
      'SELECT entity, count(*) AS row_count FROM records WHERE is_deleted = 0 GROUP BY entity',
    );
    return Object.fromEntries(rows.map(row => [row.entity, row.row_count]));
  }

  return { ...book, importGrid, countRecords };
}

describe('duplicates', () => {
  it('adds nothing when the same 800-row file is imported twice', async () => {
    const { importGrid, countRecords } = await openBook();

    await importGrid(buildAgentSheet(800));
    await importGrid(buildAgentSheet(800));

    expect(await countRecords()).toEqual({ client: 800, policy: 800 });
  });

  it('keeps family members who share a number separate', async () => {
    const { importGrid, countRecords } = await openBook();

    await importGrid([
      HEADERS,
      ['Asha Patel', '9876543210'],
      ['Rohit Patel', '9876543210'],
    ]);

    expect(await countRecords()).toEqual({ client: 2 });
  });

  it('keeps namesakes with different birth dates separate', async () => {
    const { importGrid, countRecords } = await openBook();

    await importGrid([
      HEADERS,
      ['R Patel', '9876543210', '', '1/1/1950'],
      ['R Patel', '9876543210', '', '1/1/2005'],
    ]);

    expect(await countRecords()).toEqual({ client: 2 });
  });

  it('joins the rows of one person and tells a new policy from a repeated one', async () => {
    const { importGrid } = await openBook();

    const plan = await importGrid([
      HEADERS,
      ['Asha Patel', '9876543210', '0111'],
      ['ASHA  PATEL', '+91 98765 43210', '222'],
      ['Asha Patel', '9876543210', '111'],
    ]);

    expect(plan.rows.map(row => row.status)).toEqual([
      'new',
      'new',
      'duplicate',
    ]);
    expect(plan).toMatchObject({ newClientCount: 1, newPolicyCount: 2 });
  });

  it('adds a policy to a saved client and leaves the client unchanged', async () => {
    const { importGrid, client, policy } = await openBook();
    const savedClient = await client.save(clientDraft);

    await importGrid([
      HEADERS,
      ['Asha Patel', '9876543210', '111', '22/3/1984'],
    ]);

    expect(await client.list()).toEqual([savedClient]);
    expect(await policy.list()).toMatchObject([{ clientId: savedClient.id }]);
  });
});

it('links the clients that share a family label', async () => {
  const { importGrid, client } = await openBook();

  await importGrid([
    HEADERS,
    ['Asha', '9876543210', '', '', 'F1'],
    ['Rohit', '9825012345', '', '', 'F1'],
    ['Imran', '9825012346'],
  ]);

  const [asha, rohit, imran] = await client.list();
  expect([asha?.householdId, imran?.householdId]).toEqual([
    rohit?.householdId,
    null,
  ]);
  expect(asha?.householdId).not.toBeNull();
});

describe('all or nothing', () => {
  it('keeps the saved records and adds none when the disk fills up', async () => {
    const { importGrid, countRecords, client, database } = await openBook();
    await client.save(clientDraft);
    await database.execute('PRAGMA max_page_count = 600');
    const onProgress = jest.fn();

    await expect(importGrid(buildAgentSheet(3000), onProgress)).rejects.toThrow(
      'database or disk is full',
    );

    expect(onProgress).toHaveBeenCalled();
    expect(await countRecords()).toEqual({ client: 1 });
    expect(await countMutations(database)).toEqual({ client: 1 });
    expect(await client.list()).toHaveLength(1);
  });
});

describe('undo', () => {
  it('removes what the last import added and nothing else', async () => {
    const { importGrid, countRecords, store } = await openBook();
    await importGrid([HEADERS, ['Asha Patel', '9876543210', '111']]);
    await importGrid([
      HEADERS,
      ['Asha Patel', '9876543210', '222'],
      ['Rohit Desai', '9825012345', '333'],
    ]);

    await undoLastImport(store);

    expect(await countRecords()).toEqual({ client: 1, policy: 1 });
  });

  it('allows the same file to be imported again', async () => {
    const { importGrid, countRecords, store } = await openBook();
    await importGrid(buildAgentSheet(5));
    await undoLastImport(store);

    await importGrid(buildAgentSheet(5));

    expect(await countRecords()).toEqual({ client: 5, policy: 5 });
  });
});
