import { openMemoryStore } from '../../test/support/memoryStore';
import { buildDrafts, clientDraft } from '../../test/support/recordDrafts';
import { migrateDatabase } from './migrations';
import { countMutations } from './outboxTable';
import { DeletedRecordError } from './recordWriter';
import { createId } from './records';

const CURRENT_TIME = Date.parse('2027-01-10T10:00:00.000Z');

const openStore = () => openMemoryStore(() => CURRENT_TIME);

describe('saving', () => {
  it('fills the fields that a draft omits', async () => {
    const { client } = await openStore();

    expect(await client.save(clientDraft)).toMatchObject({
      dob: null,
      tags: [],
      createdAt: '2027-01-10T10:00:00.000Z',
    });
  });

  it('keeps the fields that an update omits', async () => {
    const { client } = await openStore();
    const { id } = await client.save({ ...clientDraft, city: 'Surat' });

    await client.update({ id, notes: 'Evenings', city: undefined });

    expect(await client.get(id)).toMatchObject({
      city: 'Surat',
      notes: 'Evenings',
    });
  });

  it('advances updatedAt although the clock stands still', async () => {
    const { client } = await openStore();
    const saved = await client.save(clientDraft);

    expect((await client.save(saved)).updatedAt).toBe(
      '2027-01-10T10:00:00.001Z',
    );
  });

  it('queues one mutation for several edits of a record', async () => {
    const { client, database } = await openStore();
    const { id } = await client.save(clientDraft);
    await client.update({ id, city: 'Surat' });

    expect(await countMutations(database)).toEqual({ client: 1 });
  });

  it('refuses to save a deleted record', async () => {
    const { client } = await openStore();
    const saved = await client.save(clientDraft);
    await client.remove(saved.id);

    await expect(client.save(saved)).rejects.toThrow(DeletedRecordError);
  });

  it('refuses to update an unknown record', async () => {
    const { client } = await openStore();

    await expect(
      client.update({ id: createId(), city: 'Surat' }),
    ).rejects.toThrow(DeletedRecordError);
  });

  it('stores no record when its outbox row cannot be written', async () => {
    const { client, database } = await openStore();
    await database.execute(
      `CREATE TRIGGER fail BEFORE INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );

    await expect(client.save(clientDraft)).rejects.toThrow('disk full');
    expect(await client.list()).toEqual([]);
  });
});

describe('deleting a client', () => {
  it.each(['policy', 'goal', 'needsAnalysis'] as const)(
    'deletes its %s',
    async entity => {
      const repositories = await openStore();
      const { id } = await repositories.client.save(clientDraft);
      await repositories[entity].save(buildDrafts(id)[entity] as never);

      await repositories.client.remove(id);

      expect(await repositories[entity].list()).toEqual([]);
    },
  );

  it.each(['task', 'calcRun', 'shareEvent'] as const)(
    'unlinks its %s',
    async entity => {
      const repositories = await openStore();
      const { id } = await repositories.client.save(clientDraft);
      await repositories[entity].save(buildDrafts(id)[entity] as never);

      await repositories.client.remove(id);

      expect(await repositories[entity].list()).toMatchObject([
        { clientId: null },
      ]);
    },
  );

  it('leaves no personal data in the records table', async () => {
    const { client, database } = await openStore();
    const { id } = await client.save(clientDraft);

    await client.remove(id);

    expect(
      JSON.stringify(await database.execute('SELECT * FROM records')),
    ).not.toContain(clientDraft.name);
  });
});

describe('listing', () => {
  it('keeps the identity of the records that a save did not touch', async () => {
    const { client } = await openStore();
    await client.saveMany([clientDraft, clientDraft]);
    const [edited, untouched] = await client.list();

    await client.update({ id: edited!.id, city: 'Surat' });

    expect(await client.list()).toContain(untouched);
  });

  it('includes a save that commits while the list loads', async () => {
    const { client } = await openStore();

    await Promise.all([client.list(), client.save(clientDraft)]);

    expect(await client.list()).toHaveLength(1);
  });
});

it('keeps the records when the migrations run again', async () => {
  const { client, database } = await openStore();
  const { id } = await client.save(clientDraft);

  await migrateDatabase(database);

  expect(await client.get(id)).not.toBeNull();
});
