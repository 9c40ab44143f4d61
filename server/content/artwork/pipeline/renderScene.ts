import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readCachedRender } from '../../../src/seed/renderCache.js';
import {
  BT709_FILTER,
  H264_OUTPUT_ARGUMENTS,
  runFfmpeg,
} from '../../../src/utils/ffmpeg.js';
import { withTemporaryDirectory } from '../../../src/utils/temporaryDirectory.js';
import { rasterizeSvg, writeLayer } from './rasterize.js';
import { createSvgDocument, type Markup, svg } from './svg.js';
import type { Animation, Format } from './types.js';

export const FRAME_RATE = 24;
export const LOOP_SECONDS = 4;
const FRAME_COUNT = FRAME_RATE * LOOP_SECONDS;
/** The scene is an intermediate file, so speed and quality matter more than size. */
const ENCODER_ARGUMENTS = [
  ...H264_OUTPUT_ARGUMENTS,
  '-preset',
  'ultrafast',
  '-crf',
  '12',
];
const LAYER_FILTER = `[0]loop=-1:1[backdrop];[backdrop][1]overlay=format=rgb:shortest=1[moving];[moving][2]overlay=format=rgb,${BT709_FILTER}`;

interface SceneDocuments {
  backdrop: string;
  frames: string[];
  foreground: string;
}

async function* rasterizeFrames(documents: string[]): AsyncIterable<Buffer> {
  for (const document of documents) {
    yield await (await rasterizeSvg(document)).raw().toBuffer();
  }
}

/** The still layers are rasterised once, and only the moving parts for each frame. */
function encodeScene(
  { backdrop, frames, foreground }: SceneDocuments,
  { width, height }: Format,
): Promise<Buffer> {
  return withTemporaryDirectory(async directory => {
    const outputPath = path.join(directory, 'scene.mp4');
    await runFfmpeg(
      [
        [
          '-framerate',
          `${FRAME_RATE}`,
          '-i',
          await writeLayer(path.join(directory, 'backdrop.png'), backdrop),
        ],
        [
          '-f',
          'rawvideo',
          '-pixel_format',
          'rgba',
          '-video_size',
          `${width}x${height}`,
        ],
        ['-framerate', `${FRAME_RATE}`, '-i', 'pipe:0'],
        [
          '-i',
          await writeLayer(path.join(directory, 'foreground.png'), foreground),
        ],
        ['-filter_complex', LAYER_FILTER],
        ENCODER_ARGUMENTS,
        outputPath,
      ].flat(),
      rasterizeFrames(frames),
    );
    return readFile(outputPath);
  });
}

const scenesByAnimation = new WeakMap<Animation, Promise<Buffer>>();

function readScene(
  animation: Animation,
  format: Format,
  cacheDirectory: string,
): Promise<Buffer> {
  const createDocument = (markup: Markup): string =>
    createSvgDocument(format.width, format.height, svg`${markup}`);
  const documents = {
    backdrop: createDocument(animation.drawBackdrop()),
    frames: Array.from({ length: FRAME_COUNT }, (_, index) =>
      createDocument(animation.drawFrame(index / FRAME_COUNT)),
    ),
    foreground: createDocument(animation.drawForeground?.() ?? ''),
  };
  const source = JSON.stringify([documents, LAYER_FILTER, ENCODER_ARGUMENTS]);
  return readCachedRender(cacheDirectory, source, () =>
    encodeScene(documents, format),
  );
}

/** Returns one loop of `animation` as an MP4. Concurrent calls for the three languages share one render. */
export function renderScene(
  animation: Animation,
  format: Format,
  cacheDirectory: string,
): Promise<Buffer> {
  const scene =
    scenesByAnimation.get(animation) ??
    readScene(animation, format, cacheDirectory);
  scenesByAnimation.set(animation, scene);
  return scene;
}
