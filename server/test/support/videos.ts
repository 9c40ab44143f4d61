import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type supertest from 'supertest';

import type { Database } from '../../src/database/connection.js';
import type {
  FrameSize,
  VideoUploads,
} from '../../src/modules/videos/uploads.js';
import {
  BT709_FILTER,
  H264_OUTPUT_ARGUMENTS,
  runFfmpeg,
} from '../../src/utils/ffmpeg.js';
import type { TestAccount } from './accounts.js';
import { createImage } from './fixtures.js';

export const VIDEO_COLORS = {
  template: '#1E3A8A',
  overlay: '#047857',
  endFrame: '#C2410C',
};

interface VideoTemplate extends FrameSize {
  id: string;
  mediaPath: string;
}

interface VideoTemplateOptions extends Partial<FrameSize> {
  id?: string;
  durationSeconds?: number;
  hasAudio?: boolean;
}

/** Publishes a video of one color. A larger or longer one takes longer to render. */
export async function publishVideoTemplate(
  { database, mediaDirectory }: { database: Database; mediaDirectory: string },
  {
    id = 'video-en',
    width = 320,
    height = 320,
    durationSeconds = 1,
    hasAudio = false,
  }: VideoTemplateOptions = {},
): Promise<VideoTemplate> {
  const mediaPath = `templates/${id}.mp4`;
  await mkdir(path.join(mediaDirectory, 'templates'), { recursive: true });
  await runFfmpeg(
    [
      [
        '-f',
        'lavfi',
        '-i',
        `color=${VIDEO_COLORS.template}:size=320x320:rate=24,format=rgb24`,
      ],
      hasAudio ? ['-f', 'lavfi', '-i', 'sine', '-c:a', 'aac'] : [],
      ['-t', `${durationSeconds}`, '-vf', BT709_FILTER],
      H264_OUTPUT_ARGUMENTS,
      ['-preset', 'ultrafast', path.join(mediaDirectory, mediaPath)],
    ].flat(),
  );
  await database
    .insertInto('templates')
    .values({
      id,
      designId: id,
      title: 'Video',
      category: 'greeting',
      language: 'en',
      mediaType: 'video',
      mediaPath,
      thumbPath: 'templates/video.webp',
      width,
      height,
      durationSeconds,
      safeZone: JSON.stringify({ x: 0, y: 0, w: width, h: height }),
    })
    .execute();
  return { id, mediaPath, width, height };
}

/** The overlay covers the bottom quarter. */
export async function createVideoUploads({
  width,
  height,
}: FrameSize): Promise<VideoUploads> {
  const strip = await createImage(
    width,
    Math.floor(height / 4),
    VIDEO_COLORS.overlay,
  )
    .png()
    .toBuffer();
  return {
    overlay: await createImage(width, height, '#00000000')
      .composite([{ input: strip, gravity: 'south' }])
      .png()
      .toBuffer(),
    endFrame: await createImage(width, height, VIDEO_COLORS.endFrame)
      .png()
      .toBuffer(),
  };
}

export function postVideo(
  request: ReturnType<typeof supertest>,
  account: TestAccount,
  templateId: string,
  { overlay, endFrame }: VideoUploads,
): supertest.Test {
  return request
    .post('/videos')
    .set(account.headers)
    .field('templateId', templateId)
    .attach('overlay', overlay, 'overlay.png')
    .attach('endFrame', endFrame, 'end-frame.png');
}
