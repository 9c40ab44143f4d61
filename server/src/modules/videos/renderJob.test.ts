import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import {
  createVideoUploads,
  postVideo,
  publishVideoTemplate,
  VIDEO_COLORS,
} from '../../../test/support/videos.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { getAccountPath } from '../../storage/mediaStorage.js';
import { extractFrame, probeVideo } from '../../utils/ffmpeg.js';
import { END_FRAME_SECONDS } from './encoder.js';
import { getVideoPaths } from './paths.js';
import { runRenderJob } from './renderJob.js';
import { MAX_ATTEMPT_COUNT } from './service.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { request, database, dependencies, seedContext } = server;
const { mediaStorage } = dependencies;
const shortTemplate = await publishVideoTemplate(seedContext);
const longTemplate = await publishVideoTemplate(seedContext, {
  id: 'long',
  width: 1080,
  height: 1920,
  durationSeconds: 300,
});

async function queueVideo(template = shortTemplate) {
  const account = await server.signIn();
  const { body } = await postVideo(
    request,
    account,
    template.id,
    await createVideoUploads(template),
  ).expect(202);
  const key = { accountId: account.accountId, id: body.id };
  const url = `/videos/${key.id}`;
  const paths = getVideoPaths(key);
  return {
    account,
    key,
    url,
    directory: mediaStorage.getAbsolutePath(paths.directory),
    outputPath: mediaStorage.getAbsolutePath(paths.output),
    getStatus: async () => (await request.get(url).set(account.headers)).body,
  };
}

async function renderVideo(template = shortTemplate) {
  const video = await queueVideo(template);
  await server.runJobs();
  return video;
}

async function startLongRender() {
  const video = await queueVideo(longTemplate);
  const jobsFinished = server.runJobs();
  await waitUntil(
    'the render has progress',
    async () => (await video.getStatus()).progress > 0,
  );
  return { ...video, jobsFinished };
}

async function runRetries() {
  await sql`update graphile_worker._private_jobs set run_at = now()`.execute(
    database,
  );
  await server.runJobs();
}

/** The largest difference in any channel between the pixel at (160, y) and `color`. */
async function measureColorError(
  filePath: string,
  seconds: number,
  y: number,
  color: string,
) {
  const pixel = await sharp(await extractFrame(filePath, seconds))
    .extract({ left: 160, top: y, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return Math.max(
    ...[...Buffer.from(color.slice(1), 'hex')].map((value, index) =>
      Math.abs(value - pixel.readUInt8(index)),
    ),
  );
}

const video = await renderVideo();

describe('the rendered file', () => {
  it('is reported as ready', async () => {
    expect(await video.getStatus()).toMatchObject({
      state: 'ready',
      progress: 1,
    });
  });

  it('is H.264 yuv420p in BT.709 with an AAC track', () => {
    const probe = execFileSync('ffprobe', [
      '-v',
      'error',
      '-show_streams',
      '-of',
      'json',
      video.outputPath,
    ]);
    expect(JSON.parse(probe.toString()).streams).toMatchObject([
      {
        codec_name: 'h264',
        pix_fmt: 'yuv420p',
        color_space: 'bt709',
        color_primaries: 'bt709',
        color_transfer: 'bt709',
      },
      { codec_name: 'aac' },
    ]);
  });

  it('has its index before its media data', () => {
    const bytes = readFileSync(video.outputPath);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  it('is longer than the template by the end frame', async () => {
    expect((await probeVideo(video.outputPath)).durationSeconds).toBeCloseTo(
      1 + END_FRAME_SECONDS,
      1,
    );
  });

  it.each([
    ['the template through the overlay', 0.9, 100, VIDEO_COLORS.template],
    ['the overlay from the first frame', 0, 290, VIDEO_COLORS.overlay],
    ['the end frame over the overlay', 3.9, 290, VIDEO_COLORS.endFrame],
  ])('shows %s', async (_name, seconds, y, color) => {
    expect(
      await measureColorError(video.outputPath, seconds, y, color),
    ).toBeLessThan(5);
  });

  it('is all that remains in its directory', () => {
    expect(readdirSync(video.directory)).toEqual(['video.mp4']);
  });

  it('is left alone when the job runs again', async () => {
    const { ino } = statSync(video.outputPath);
    await runRenderJob(dependencies, video.key, true);
    expect([
      statSync(video.outputPath).ino,
      (await video.getStatus()).state,
    ]).toEqual([ino, 'ready']);
  });
});

describe('templates', () => {
  it('keeps the sound', async () => {
    const { outputPath } = await renderVideo(
      await publishVideoTemplate(seedContext, { id: 'sound', hasAudio: true }),
    );
    const { stderr } = spawnSync('ffmpeg', [
      '-i',
      outputPath,
      '-af',
      'volumedetect',
      '-f',
      'null',
      '-',
    ]);
    expect(
      Number(/max_volume: (\S+)/.exec(stderr.toString())?.[1]),
    ).toBeGreaterThan(-30);
  });

  it('rounds odd dimensions down', async () => {
    const { outputPath } = await renderVideo(
      await publishVideoTemplate(seedContext, {
        id: 'odd',
        width: 321,
        height: 401,
      }),
    );
    expect(await probeVideo(outputPath)).toMatchObject({
      width: 320,
      height: 400,
    });
  });

  it('downloads a template that an editor published by URL', async () => {
    const template = await publishVideoTemplate(seedContext, { id: 'remote' });
    await database
      .updateTable('templates')
      .set({ mediaPath: `${server.url}/media/${template.mediaPath}` })
      .where('id', '=', template.id)
      .execute();
    expect((await (await renderVideo(template)).getStatus()).state).toBe(
      'ready',
    );
  });
});

describe('interruptions', () => {
  it('renders a video again that a killed process left rendering', async () => {
    const { key, getStatus } = await queueVideo();
    await database
      .updateTable('videos')
      .set({ state: 'rendering', progress: 0.5 })
      .where('id', '=', key.id)
      .execute();
    await server.runJobs();
    expect((await getStatus()).state).toBe('ready');
  });

  it('skips a video that was cancelled in the queue', async () => {
    const { account, url, directory } = await queueVideo();
    await request.delete(url).set(account.headers).expect(204);
    await server.runJobs();
    expect(existsSync(directory)).toBe(false);
  });

  it('ends the job of a video that is cancelled while rendering', async () => {
    const { account, url, directory, jobsFinished } = await startLongRender();
    await request.delete(url).set(account.headers).expect(204);
    await jobsFinished;
    const { rows } =
      await sql`select id from graphile_worker.jobs where task_identifier = 'renderVideo'`.execute(
        database,
      );
    expect([rows, existsSync(directory)]).toEqual([[], false]);
  });

  it('leaves no file when the account is deleted while rendering', async () => {
    const { account, jobsFinished } = await startLongRender();
    await request.delete('/account').set(account.headers).expect(204);
    await jobsFinished;
    expect(
      existsSync(
        mediaStorage.getAbsolutePath(getAccountPath(account.accountId)),
      ),
    ).toBe(false);
  });

  it('retries after a temporary failure', async () => {
    const templatePath = mediaStorage.getAbsolutePath(shortTemplate.mediaPath);
    await rename(templatePath, `${templatePath}.moved`);
    const { getStatus } = await renderVideo();
    expect((await getStatus()).state).toBe('queued');
    await rename(`${templatePath}.moved`, templatePath);
    await runRetries();
    expect((await getStatus()).state).toBe('ready');
  });

  it('fails after the last attempt and removes the uploads', async () => {
    const template = await publishVideoTemplate(seedContext, { id: 'damaged' });
    await mediaStorage.writeFile(
      template.mediaPath,
      Buffer.from('not a video'),
    );
    const { getStatus, directory } = await queueVideo(template);
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      await runRetries();
    }
    expect([(await getStatus()).state, readdirSync(directory)]).toEqual([
      'failed',
      [],
    ]);
  });
});
