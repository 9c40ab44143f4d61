import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  measureFramesTone,
  safeZoneToneSchema,
} from '../../../src/modules/templates/media/safeZoneTone.js';
import type { TemplateMedia } from '../../../src/modules/templates/media/templateMedia.js';
import {
  createThumbnail,
  THUMBNAIL_SETTINGS,
} from '../../../src/modules/templates/media/thumbnail.js';
import { readCachedRender } from '../../../src/seed/renderCache.js';
import {
  extractFrame,
  H264_OUTPUT_ARGUMENTS,
  runFfmpeg,
} from '../../../src/utils/ffmpeg.js';
import { computeSha256 } from '../../../src/utils/hashing.js';
import { withTemporaryDirectory } from '../../../src/utils/temporaryDirectory.js';
import type { Composition } from './design.js';
import { writeLayer } from './rasterize.js';
import { FRAME_RATE, LOOP_SECONDS, renderScene } from './renderScene.js';
import {
  buildFilterGraph,
  createOverlays,
  INTRO_SECONDS,
  type Overlay,
} from './textOverlays.js';
import type { Animation, Format } from './types.js';

const DURATION_SECONDS = INTRO_SECONDS + 2 * LOOP_SECONDS;
const ENCODER_ARGUMENTS = [
  ...H264_OUTPUT_ARGUMENTS,
  '-preset',
  'veryfast',
  '-crf',
  '22',
];

/** Encodes the intro and one loop, then repeats the loop without encoding it again. */
function encodeVideo(
  scene: Buffer,
  overlays: Overlay[],
  filterGraph: string,
): Promise<Buffer> {
  return withTemporaryDirectory(async directory => {
    const getPath = (name: string): string => path.join(directory, name);
    await writeFile(getPath('scene.mp4'), scene);
    const overlayPaths = await Promise.all(
      overlays.map(({ document }, index) =>
        writeLayer(getPath(`overlay${index}.png`), document),
      ),
    );
    await runFfmpeg(
      [
        ['-stream_loop', '1', '-i', getPath('scene.mp4')],
        ...overlayPaths.map(overlayPath => [
          '-framerate',
          `${FRAME_RATE}`,
          '-i',
          overlayPath,
        ]),
        ['-filter_complex', filterGraph, '-map', `[layer${overlays.length}]`],
        ['-t', `${INTRO_SECONDS + LOOP_SECONDS}`],
        ENCODER_ARGUMENTS,
        ['-force_key_frames', `${INTRO_SECONDS}`],
        [
          '-f',
          'segment',
          '-segment_frames',
          `${INTRO_SECONDS * FRAME_RATE}`,
          '-reset_timestamps',
          '1',
        ],
        getPath('segment%d.mp4'),
      ].flat(),
    );
    const segments = [
      [0, INTRO_SECONDS],
      [1, LOOP_SECONDS],
      [1, LOOP_SECONDS],
    ];
    await writeFile(
      getPath('segments.txt'),
      segments
        .map(
          ([index, seconds]) =>
            `file segment${index}.mp4\nduration ${seconds}\n`,
        )
        .join(''),
    );
    await runFfmpeg([
      '-f',
      'concat',
      '-i',
      getPath('segments.txt'),
      '-c',
      'copy',
      '-movflags',
      '+faststart',
      getPath('video.mp4'),
    ]);
    return readFile(getPath('video.mp4'));
  });
}

function extractFrames(
  video: Buffer,
  timesSeconds: number[],
): Promise<Buffer[]> {
  return withTemporaryDirectory(async directory => {
    const videoPath = path.join(directory, 'video.mp4');
    await writeFile(videoPath, video);
    return Promise.all(
      timesSeconds.map(timeSeconds => extractFrame(videoPath, timeSeconds)),
    );
  });
}

/** Renders a video, or reads the result of an earlier render of the same scene, text and settings. */
export async function renderVideo(
  animation: Animation,
  format: Format,
  composition: Composition,
  cacheDirectory: string,
): Promise<TemplateMedia> {
  const scene = await renderScene(animation, format, cacheDirectory);
  const overlays = createOverlays(composition);
  const filterGraph = buildFilterGraph(overlays);
  const source = JSON.stringify([
    computeSha256(scene),
    overlays,
    filterGraph,
    ENCODER_ARGUMENTS,
    DURATION_SECONDS,
  ]);
  const readOutput = (
    settings: object,
    render: () => Promise<Buffer>,
  ): Promise<Buffer> =>
    readCachedRender(cacheDirectory, JSON.stringify(settings) + source, render);

  const bytes = await readOutput({}, () =>
    encodeVideo(scene, overlays, filterGraph),
  );
  const thumbnail = await readOutput(THUMBNAIL_SETTINGS, async () => {
    const [frame] = await extractFrames(bytes, [INTRO_SECONDS]);
    return createThumbnail(sharp(frame));
  });
  const tone = await readOutput(composition.safeZone, async () =>
    Buffer.from(
      await measureFramesTone(
        await extractFrames(bytes, [0, INTRO_SECONDS]),
        composition.safeZone,
      ),
    ),
  );
  return {
    mediaType: 'video',
    bytes,
    thumbnail,
    safeZoneTone: safeZoneToneSchema.parse(tone.toString()),
    durationSeconds: DURATION_SECONDS,
  };
}
