import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createImage } from '../../../test/support/fixtures.js';
import { startTestServer } from '../../../test/support/testServer.js';
import {
  createVideoUploads,
  postVideo,
  publishVideoTemplate,
} from '../../../test/support/videos.js';
import { getVideoPaths } from './paths.js';
import { MAX_IMAGE_BYTES } from './routes.js';
import {
  COMPLETION_TIMEOUT_MINUTES,
  DAILY_VIDEO_LIMIT,
  MAX_UNFINISHED_VIDEO_COUNT,
  removeExpiredVideos,
  RETENTION_HOURS,
} from './service.js';

const server = await startTestServer();
const { request, database, dependencies } = server;
const template = await publishVideoTemplate(server.seedContext);
const uploads = await createVideoUploads(template);

async function queueVideo() {
  const account = await server.signIn();
  const { body } = await postVideo(
    request,
    account,
    template.id,
    uploads,
  ).expect(202);
  const { directory, output } = getVideoPaths({
    accountId: account.accountId,
    id: body.id,
  });
  return {
    account,
    id: body.id as string,
    url: `/videos/${body.id}`,
    output,
    hasFiles: () =>
      existsSync(dependencies.mediaStorage.getAbsolutePath(directory)),
  };
}

async function storeReadyVideo() {
  const video = await queueVideo();
  await dependencies.mediaStorage.writeFile(video.output, Buffer.from('mp4'));
  await database
    .updateTable('videos')
    .set({ state: 'ready' })
    .where('id', '=', video.id)
    .execute();
  return video;
}

async function setAge(id: string, minutes: number) {
  await sql`update videos set created_at = now() - make_interval(mins => ${minutes}) where id = ${id}`.execute(
    database,
  );
}

describe('POST /videos', () => {
  it('queues a video', async () => {
    const { account, url } = await queueVideo();
    const { body } = await request.get(url).set(account.headers).expect(200);
    expect(body).toMatchObject({ state: 'queued', progress: 0 });
  });

  it('needs a session', async () => {
    await request.post('/videos').expect(401);
  });

  it('refuses an unknown template', async () => {
    await postVideo(request, await server.signIn(), 'missing', uploads).expect(
      404,
    );
  });

  it.each([
    ['an image', { mediaType: 'image', durationSeconds: null }],
    ['hidden', { isHidden: true }],
  ] as const)('refuses a template that is %s', async (_name, change) => {
    const { id } = await publishVideoTemplate(server.seedContext, {
      id: randomUUID(),
    });
    await database
      .updateTable('templates')
      .set(change)
      .where('id', '=', id)
      .execute();
    await postVideo(request, await server.signIn(), id, uploads).expect(404);
  });

  describe.each(['overlay', 'endFrame'] as const)('with %s', field => {
    it.each([
      ['an empty file', () => Buffer.alloc(0), 415, 'unsupported_image'],
      ['text', () => Buffer.from('not an image'), 415, 'unsupported_image'],
      [
        'a JPEG',
        () => createImage(320, 320).jpeg().toBuffer(),
        415,
        'unsupported_image',
      ],
      [
        'a truncated PNG',
        () => uploads[field].subarray(0, uploads[field].length / 2),
        415,
        'unsupported_image',
      ],
      [
        'another size',
        () => createImage(320, 322, '#00000000').png().toBuffer(),
        422,
        'wrong_image_size',
      ],
      [
        'an oversized file',
        () => Buffer.alloc(MAX_IMAGE_BYTES + 1),
        413,
        'file_too_large',
      ],
    ])('refuses %s', async (_name, createFile, status, code) => {
      const { body } = await postVideo(
        request,
        await server.signIn(),
        template.id,
        {
          ...uploads,
          [field]: await createFile(),
        },
      );
      expect(body).toMatchObject({
        status,
        code,
        detail: expect.stringContaining(field),
      });
    });
  });

  it('refuses an overlay that would hide the template', async () => {
    const { body } = await postVideo(
      request,
      await server.signIn(),
      template.id,
      {
        ...uploads,
        overlay: uploads.endFrame,
      },
    ).expect(422);
    expect(body.code).toBe('opaque_overlay');
  });
});

describe('limits', () => {
  it('accepts only the allowed number of simultaneous requests', async () => {
    const account = await server.signIn();
    const responses = await Promise.all(
      Array.from({ length: 6 }, () =>
        postVideo(request, account, template.id, uploads),
      ),
    );
    expect(responses.map(({ body }) => body.state ?? body.code).sort()).toEqual(
      [
        ...Array(MAX_UNFINISHED_VIDEO_COUNT).fill('queued'),
        ...Array(6 - MAX_UNFINISHED_VIDEO_COUNT).fill('too_many_videos'),
      ],
    );
  });

  it('stops counting a cancelled video', async () => {
    const { account, url } = await queueVideo();
    await postVideo(request, account, template.id, uploads).expect(202);
    await request.delete(url).set(account.headers).expect(204);
    await postVideo(request, account, template.id, uploads).expect(202);
  });

  it('stops counting a video that timed out', async () => {
    const { account, id } = await queueVideo();
    await postVideo(request, account, template.id, uploads).expect(202);
    await setAge(id, COMPLETION_TIMEOUT_MINUTES + 1);
    await postVideo(request, account, template.id, uploads).expect(202);
  });

  it('refuses a video above the daily limit', async () => {
    const account = await server.signIn();
    for (let count = 0; count < DAILY_VIDEO_LIMIT.maxCount; count++) {
      await dependencies.rateLimiter.consume(
        DAILY_VIDEO_LIMIT,
        account.accountId,
      );
    }
    const { body } = await postVideo(
      request,
      account,
      template.id,
      uploads,
    ).expect(429);
    expect(body.code).toBe('rate_limited');
  });
});

describe('reading a video', () => {
  it('reports an unfinished video as failed after the timeout', async () => {
    const { account, id, url } = await queueVideo();
    await setAge(id, COMPLETION_TIMEOUT_MINUTES + 1);
    const { body } = await request.get(url).set(account.headers);
    expect(body.state).toBe('failed');
  });

  it('has no file before it is ready', async () => {
    const { account, url } = await queueVideo();
    await request.get(`${url}/file`).set(account.headers).expect(409);
  });

  it('sends the file to its owner', async () => {
    const { account, url } = await storeReadyVideo();
    await request
      .get(`${url}/file`)
      .set(account.headers)
      .expect(200)
      .expect('Content-Type', 'video/mp4');
  });

  it('hides the video from another account', async () => {
    const { url } = await storeReadyVideo();
    const { headers } = await server.signIn();
    await request.get(url).set(headers).expect(404);
    await request.get(`${url}/file`).set(headers).expect(404);
  });

  it('does not serve the file as public media', async () => {
    const { output } = await storeReadyVideo();
    await request.get(`/media/${output}`).expect(404);
  });
});

describe('removal', () => {
  it('deletes the row and the files', async () => {
    const { account, url, hasFiles } = await storeReadyVideo();
    await request.delete(url).set(account.headers).expect(204);
    await request.get(url).set(account.headers).expect(404);
    expect(hasFiles()).toBe(false);
  });

  it('refuses a deletion by another account', async () => {
    const { account, url } = await storeReadyVideo();
    await request
      .delete(url)
      .set((await server.signIn()).headers)
      .expect(404);
    await request.get(`${url}/file`).set(account.headers).expect(200);
  });

  it('refuses an expired video before its files are removed', async () => {
    const { account, id, url } = await storeReadyVideo();
    await setAge(id, RETENTION_HOURS * 60 + 1);
    await request.get(`${url}/file`).set(account.headers).expect(404);
  });

  it('removes the files of expired videos only', async () => {
    const [expired, current] = [
      await storeReadyVideo(),
      await storeReadyVideo(),
    ];
    await setAge(expired.id, RETENTION_HOURS * 60 + 1);
    await setAge(current.id, RETENTION_HOURS * 60 - 1);
    await removeExpiredVideos(dependencies);
    expect([expired.hasFiles(), current.hasFiles()]).toEqual([false, true]);
  });
});
