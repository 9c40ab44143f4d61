import { createMemorySqlDriver } from '../../test/support/memorySqlDriver';

async function openNotesDatabase() {
  const database = await createMemorySqlDriver().openDatabase('notes');
  await database.execute('CREATE TABLE notes (text TEXT PRIMARY KEY)');
  return database;
}

it('commits a transaction and returns its result', async () => {
  const database = await openNotesDatabase();

  const result = await database.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO notes VALUES (?)', ['first']);
    return 'saved';
  });

  expect(result).toBe('saved');
  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'first' },
  ]);
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = await openNotesDatabase();

  const failedTransaction = database.runTransaction(async transaction => {
    await transaction.execute("INSERT INTO notes VALUES ('inside')");
    throw new Error('operation failed');
  });
  const statement = database.execute("INSERT INTO notes VALUES ('outside')");

  await expect(failedTransaction).rejects.toThrow('operation failed');
  await statement;
  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'outside' },
  ]);
});

it('reports the original error when SQLite has already rolled back', async () => {
  const database = await openNotesDatabase();

  const result = database.runTransaction(transaction =>
    transaction.execute("INSERT OR ROLLBACK INTO notes VALUES ('a'), ('a')"),
  );

  await expect(result).rejects.toThrow('UNIQUE constraint failed');
});

it('enforces foreign keys', async () => {
  const database = await openNotesDatabase();

  expect(await database.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});
