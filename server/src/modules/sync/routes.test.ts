import { describe, expect, it } from 'vitest';

import {
  buildClientMutation,
  buildMutation,
  postSync,
  UPDATED_AT,
} from '../../../test/support/syncClient.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { rotateSyncEpoch } from './repository.js';
import type { Mutation, SyncRequest, SyncResponse } from './schemas.js';

const LATER = '2026-01-01T11:00:00.000Z';
const server = await startTestServer();

async function createSyncClient() {
  const account = await server.signIn();
  return (mutations: Mutation[] = [], request: Partial<SyncRequest> = {}) =>
    postSync(server, account, { mutations, ...request });
}

const getStatuses = (response: SyncResponse) =>
  response.results.map(result => result.status);
const getRecords = (response: SyncResponse) =>
  response.changes.map(change => change.record);

function buildPolicyMutation(clientId: string) {
  return buildMutation('policy', {
    clientId,
    insurer: 'LIC',
    planName: 'Jeevan Anand',
    policyNo: '012345678',
    sumAssured: 1_000_000,
    premium: 18_400.55,
    mode: 'yearly',
    startDate: '2023-02-16',
    status: 'active',
  });
}

describe('validation', () => {
  it('requires a token', async () => {
    await server.request
      .post('/sync')
      .send({ cursor: 0, mutations: [] })
      .expect(401);
  });

  it.each([
    ['a negative cursor', { cursor: -1, mutations: [] }],
    ['a cursor beyond 32 bits', { cursor: 2 ** 40, mutations: [] }],
    ['no mutations field', { cursor: 0 }],
    [
      '501 mutations',
      {
        cursor: 0,
        mutations: Array.from({ length: 501 }, () => buildClientMutation()),
      },
    ],
  ])('refuses a request with %s', async (_, body) => {
    const account = await server.signIn();

    await server.request
      .post('/sync')
      .set(account.headers)
      .send(body)
      .expect(400);
  });

  it.each([
    ['phone', buildClientMutation({ phone: '12345' })],
    ['name', buildClientMutation({ name: 'NUL \0' })],
    ['notes', buildClientMutation({ notes: '\ud83d' })],
    ['dob', buildClientMutation({ dob: '2023-02-30' })],
    ['id', buildClientMutation({ id: 'not-a-uuid' })],
    ['title', buildMutation('task', { title: 'x'.repeat(121), done: false })],
    [
      'inputs',
      buildMutation('calcRun', {
        calcType: 'emi',
        inputs: { text: 'x'.repeat(70_000) },
        outputs: {},
      }),
    ],
    [null, { id: 'no-record', entity: 'client', record: null }],
    [null, buildMutation('invoice', {})],
  ])(
    'rejects only the mutation whose invalid field is %s',
    async (field, invalidMutation) => {
      const sync = await createSyncClient();

      const response = await sync([
        buildClientMutation(),
        invalidMutation,
        buildClientMutation(),
      ]);

      expect(response.results).toMatchObject([
        { status: 'applied' },
        { status: 'rejected', reason: { field } },
        { status: 'applied' },
      ]);
      expect(response.changes).toHaveLength(2);
    },
  );

  it('returns amounts, dates and leading zeros unchanged', async () => {
    const sync = await createSyncClient();
    const policy = buildPolicyMutation(buildClientMutation().record.id);

    expect(getRecords(await sync([policy]))).toMatchObject([policy.record]);
  });

  it('stores free-form JSON with any key or character', async () => {
    const sync = await createSyncClient();
    const inputs = { snake_case: 'NUL \0 and half a pair \ud83d' };

    const response = await sync([
      buildMutation('calcRun', { calcType: 'emi', inputs, outputs: {} }),
    ]);

    expect(getRecords(response)).toMatchObject([{ inputs }]);
  });
});

describe('pushing', () => {
  it('returns the winner to a superseded write although the cursor has passed it', async () => {
    const sync = await createSyncClient();
    const winner = buildClientMutation({ updatedAt: LATER, city: 'Surat' });
    const { cursor } = await sync([winner]);

    const response = await sync(
      [buildClientMutation({ id: winner.record.id })],
      { cursor },
    );

    expect(getStatuses(response)).toEqual(['superseded']);
    expect(getRecords(response)).toMatchObject([{ city: 'Surat' }]);
  });

  it('accepts two mutations of one record in a batch', async () => {
    const sync = await createSyncClient();
    const first = buildClientMutation();

    const response = await sync([
      first,
      buildClientMutation({
        id: first.record.id,
        updatedAt: LATER,
        city: 'Surat',
      }),
    ]);

    expect(getRecords(response)).toMatchObject([{ city: 'Surat' }]);
  });

  it('changes nothing when a clamped batch is replayed', async () => {
    const sync = await createSyncClient();
    const batch = [
      buildClientMutation({ updatedAt: '2099-01-01T00:00:00.000Z' }),
    ];
    const firstResponse = await sync(batch);

    expect(await sync(batch)).toEqual(firstResponse);
  });

  it("does not let an account read or overwrite another account's record", async () => {
    const [syncOwner, syncOther] = [
      await createSyncClient(),
      await createSyncClient(),
    ];
    const client = buildClientMutation({ notes: 'Private' });
    await syncOwner([client]);

    const otherResponse = await syncOther([
      {
        ...client,
        record: { id: client.record.id, updatedAt: LATER, deleted: true },
      },
    ]);

    expect(JSON.stringify(otherResponse)).not.toContain('Private');
    expect(getRecords(await syncOwner())).toMatchObject([
      { notes: 'Private', deleted: false },
    ]);
  });
});

describe('deleting a client', () => {
  it('leaves tombstones without personal data for it and its policy', async () => {
    const sync = await createSyncClient();
    const client = buildClientMutation();
    const policy = buildPolicyMutation(client.record.id);
    await sync([client, policy]);

    const response = await sync([
      buildClientMutation({ id: client.record.id, deleted: true }),
    ]);

    expect(getRecords(response)).toEqual(
      [client, policy].map(({ record }) => ({
        id: record.id,
        updatedAt: UPDATED_AT,
        deleted: true,
      })),
    );
  });

  it('supersedes a policy that arrives later', async () => {
    const sync = await createSyncClient();
    const deletion = buildClientMutation({ deleted: true });
    const { cursor } = await sync([deletion]);

    const response = await sync([buildPolicyMutation(deletion.record.id)], {
      cursor,
    });

    expect(getStatuses(response)).toEqual(['superseded']);
    expect(getRecords(response)).toMatchObject([{ deleted: true }]);
  });

  it('removes the link and the phone number from its share events', async () => {
    const sync = await createSyncClient();
    const deletion = buildClientMutation({ deleted: true });
    await sync([
      buildMutation('shareEvent', {
        channel: 'whatsapp',
        at: UPDATED_AT,
        clientId: deletion.record.id,
        recipientPhone: '9876543210',
      }),
    ]);

    expect(getRecords(await sync([deletion]))).toContainEqual(
      expect.objectContaining({
        channel: 'whatsapp',
        clientId: null,
        recipientPhone: null,
      }),
    );
  });
});

describe('pulling', () => {
  it('skips no record while eight devices push concurrently', async () => {
    const sync = await createSyncClient();
    let isPushing = true;
    const pushes = Array.from({ length: 8 }, async (_, deviceIndex) => {
      // Larger batches commit later than smaller ones that started after them.
      for (let batchIndex = 0; batchIndex < 5; batchIndex++) {
        await sync(
          Array.from({ length: deviceIndex % 2 === 0 ? 1 : 99 }, () =>
            buildClientMutation(),
          ),
          { cursor: 2 ** 30 },
        );
      }
    });
    const allPushed = Promise.all(pushes).finally(() => (isPushing = false));

    const pulledIds = new Set<string>();
    for (let cursor = 0, hasMore = true; hasMore;) {
      const wasPushing = isPushing;
      const response = await sync([], { cursor });
      getRecords(response).forEach(record => pulledIds.add(record.id));
      cursor = response.cursor;
      hasMore = response.hasMore || wasPushing;
    }
    await allPushed;

    expect(pulledIds.size).toBe(2000);
  });

  it('omits only the unchanged records of the request when asked to skip the echo', async () => {
    const sync = await createSyncClient();
    const unchanged = buildMutation('client', { deleted: true });
    const normalized = buildClientMutation({ phone: '98765 43210' });

    const response = await sync([unchanged, normalized], { skipEcho: true });

    expect(response).toMatchObject({
      cursor: 2,
      changes: [{ record: { phone: '+919876543210' } }],
    });
  });

  it('ends a page of large records early', async () => {
    const sync = await createSyncClient();
    const fields = {
      calcType: 'emi',
      inputs: { text: 'x'.repeat(60_000) },
      outputs: {},
    };

    const firstPage = await sync(
      Array.from({ length: 12 }, () => buildMutation('calcRun', fields)),
    );
    const secondPage = await sync([], { cursor: firstPage.cursor });

    expect(
      [firstPage, secondPage].map(page => [page.changes.length, page.hasMore]),
    ).toEqual([
      [9, true],
      [3, false],
    ]);
  });

  it('pulls from 0 for a cursor of an earlier epoch', async () => {
    const sync = await createSyncClient();
    const { cursor, syncEpoch } = await sync([buildClientMutation()]);
    const newEpoch = await rotateSyncEpoch(server.database);

    const response = await sync([], { cursor, syncEpoch });

    expect(newEpoch).not.toBe(syncEpoch);
    expect(response).toMatchObject({
      syncEpoch: newEpoch,
      changes: [{ entity: 'client' }],
    });
  });
});
