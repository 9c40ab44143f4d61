import { describe, expect, it } from 'vitest';

import { addJob } from '../../src/jobs/task.js';
import { IDENTIFIER_REQUEST_LIMIT } from '../../src/modules/auth/service.js';
import {
  createPhoneNumber,
  getWrongCode,
  startTestMessages,
} from '../support/messages.js';
import type { ServerProcess } from '../support/serverProcess.js';
import { buildClientMutation } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { lockTable } from '../support/tableLock.js';
import {
  createVideoUploads,
  postVideo,
  publishVideoTemplate,
} from '../support/videos.js';
import { waitUntil } from '../support/waitUntil.js';
import { countJobs, pullRecordIds, startProcessForTest } from './support.js';

const messages = await startTestMessages();
const { database, dependencies, seedContext, signIn } = await startTestServer();
const { DATABASE_URL, MEDIA_DIRECTORY } = dependencies.config;

const startProcess = (environment: NodeJS.ProcessEnv = {}) =>
  startProcessForTest({
    DATABASE_URL,
    MEDIA_DIRECTORY,
    ...messages.environment,
    ...environment,
  });
const startProcessPair = () => Promise.all([startProcess(), startProcess()]);

const buildBatch = (count: number) => ({
  cursor: 0,
  mutations: Array.from({ length: count }, () => buildClientMutation()),
});

function waitUntilPortIsClosed({ request }: ServerProcess) {
  return waitUntil('the port is closed', () =>
    request.get('/health').then(
      () => false,
      () => true,
    ),
  );
}

describe('a killed process', () => {
  it('loses no acknowledged batch, and the interrupted one applies once on another process', async () => {
    const [first, second] = await startProcessPair();
    const account = await signIn();
    const [acknowledgedBatch, interruptedBatch] = [
      buildBatch(200),
      buildBatch(500),
    ];
    await first.request
      .post('/sync')
      .set(account.headers)
      .send(acknowledgedBatch)
      .expect(200);
    const lock = await lockTable(database, 'sync_records');
    const interruption = expect(
      first.request.post('/sync').set(account.headers).send(interruptedBatch),
    ).rejects.toThrow();
    await lock.waitUntilBlocked();

    await first.stop('SIGKILL');
    await lock.release();

    await interruption;
    expect(await pullRecordIds(second, account)).toHaveLength(200);
    await second.request
      .post('/sync')
      .set(account.headers)
      .send(interruptedBatch)
      .expect(200);
    const expectedIds = [
      ...acknowledgedBatch.mutations,
      ...interruptedBatch.mutations,
    ].map(mutation => mutation.record.id);
    expect(await pullRecordIds(second, account)).toEqual(expectedIds.sort());
  });

  it('has its render finished by another process', async () => {
    const first = await startProcess();
    const account = await signIn();
    const template = await publishVideoTemplate(seedContext, {
      width: 720,
      height: 720,
      durationSeconds: 20,
    });
    const { body } = await postVideo(
      first.request,
      account,
      template.id,
      await createVideoUploads(template),
    ).expect(202);
    const getVideo = async ({ request }: ServerProcess) =>
      (await request.get(`/videos/${body.id}`).set(account.headers)).body;
    await waitUntil(
      'the render has started',
      async () => (await getVideo(first)).state === 'rendering',
    );

    await first.stop('SIGKILL');
    expect(await countJobs(database, 'renderVideo')).toBe(1);
    const second = await startProcess();

    await waitUntil(
      'the video is ready',
      async () => (await getVideo(second)).state === 'ready',
    );
    await second.request
      .get(`/videos/${body.id}/file`)
      .set(account.headers)
      .expect(200)
      .expect('Content-Type', 'video/mp4');
  }, 120_000);
});

describe('two processes', () => {
  it('share the code request limit', async () => {
    const pair = await startProcessPair();
    const identifier = createPhoneNumber();

    const responses = await Promise.all(
      pair.flatMap(({ request }) =>
        Array.from({ length: 6 }, () =>
          request.post('/auth/request').send({ identifier }),
        ),
      ),
    );

    expect(responses.filter(response => response.status === 204)).toHaveLength(
      IDENTIFIER_REQUEST_LIMIT.maxCount,
    );
  });

  it('share the count of wrong codes', async () => {
    const [first, second] = await startProcessPair();
    const identifier = createPhoneNumber();
    await first.request.post('/auth/request').send({ identifier });
    const code = messages.getLatestCode(identifier);

    for (const { request } of [first, second, first, second, first]) {
      await request
        .post('/auth/verify')
        .send({ identifier, code: getWrongCode(code) });
    }

    await second.request
      .post('/auth/verify')
      .send({ identifier, code })
      .expect(429);
  });
});

describe('SIGTERM', () => {
  it('refuses new connections, finishes the request in progress and exits with 0', async () => {
    const server = await startProcess();
    const account = await signIn();
    const lock = await lockTable(database, 'sync_records');
    const pendingResponse = server.request
      .post('/sync')
      .set(account.headers)
      .send(buildBatch(10))
      .then();
    await lock.waitUntilBlocked();

    const exitCode = server.stop('SIGTERM');
    await waitUntilPortIsClosed(server);
    await lock.release();

    expect((await pendingResponse).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('finishes the job in progress', async () => {
    const server = await startProcess();
    const lock = await lockTable(database, 'media_files');
    await addJob(database, 'removeUnreferencedMedia', {});
    await lock.waitUntilBlocked();

    const exitCode = server.stop('SIGTERM');
    await waitUntilPortIsClosed(server);
    await lock.release();

    expect(await exitCode).toBe(0);
    expect(await countJobs(database, 'removeUnreferencedMedia')).toBe(0);
  });

  it('exits with 1 when a request outlasts SHUTDOWN_TIMEOUT_MS', async () => {
    const server = await startProcess({ SHUTDOWN_TIMEOUT_MS: '200' });
    const account = await signIn();
    const lock = await lockTable(database, 'sync_records');
    const interruption = expect(
      server.request.post('/sync').set(account.headers).send(buildBatch(1)),
    ).rejects.toThrow();
    await lock.waitUntilBlocked();

    expect(await server.stop('SIGTERM')).toBe(1);

    await lock.release();
    await interruption;
  });
});
