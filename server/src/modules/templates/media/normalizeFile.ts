import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {
  AAC_OUTPUT_ARGUMENTS,
  BT709_FILTER,
  extractFrame,
  H264_OUTPUT_ARGUMENTS,
  MissingFfmpegError,
  probeVideo,
  runFfmpeg,
  type VideoProperties,
} from '../../../utils/ffmpeg.js';
import { hasFile } from '../../../utils/files.js';
import { withTemporaryDirectory } from '../../../utils/temporaryDirectory.js';
import { encodePoster } from './templateMedia.js';

const IMAGE_FORMATS = new Set(['jpeg', 'png', 'webp']);
const MIN_SIDE_PIXELS = 320;
const MAX_IMAGE_SIDE_PIXELS = 2160;
const MAX_VIDEO_LONG_SIDE_PIXELS = 1920;
const MAX_VIDEO_SHORT_SIDE_PIXELS = 1080;
const MIN_VIDEO_SECONDS = 1;
const MAX_VIDEO_SECONDS = 60;
/** Fractions of the duration. The first frame becomes the thumbnail. */
const SAMPLE_POSITIONS = [0.5, 0.1, 0.3, 0.7];

export interface NormalizedFile {
  /** A JPEG or an MP4. */
  bytes: Buffer;
  width: number;
  height: number;
  /** The output's width divided by the upright input's. */
  scale: number;
  durationSeconds: number | null;
  /** Encoded still images: the image itself, or samples of the video. */
  frames: Buffer[];
}

function assertMinimumSize({
  width,
  height,
}: {
  width: number;
  height: number;
}): void {
  if (Math.min(width, height) < MIN_SIDE_PIXELS) {
    throw new Error(
      `The size is ${width}x${height}; expected at least ${MIN_SIDE_PIXELS} pixels on each side`,
    );
  }
}

async function normalizeImage(filePath: string): Promise<NormalizedFile> {
  const image = sharp(filePath, { autoOrient: true, failOn: 'truncated' });
  const inputSize = (await image.metadata()).autoOrient;
  assertMinimumSize(inputSize);
  image.resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const bytes = await encodePoster(image).catch((cause: unknown) => {
    throw new Error(`${filePath} is a damaged image`, { cause });
  });
  const { width, height } = await sharp(bytes).metadata();
  return {
    bytes,
    width,
    height,
    scale: width / inputSize.width,
    durationSeconds: null,
    frames: [bytes],
  };
}

async function probeInputVideo(filePath: string): Promise<VideoProperties> {
  const properties = await probeVideo(filePath).catch((cause: unknown) => {
    throw cause instanceof MissingFfmpegError
      ? cause
      : new Error(
          `${filePath} is not a JPEG, PNG or WebP image, or an MP4, MOV, WebM, MKV or AVI video`,
          { cause },
        );
  });
  assertMinimumSize(properties);
  const { durationSeconds } = properties;
  if (
    durationSeconds < MIN_VIDEO_SECONDS ||
    durationSeconds > MAX_VIDEO_SECONDS
  ) {
    throw new Error(
      `The video lasts ${durationSeconds} s; expected ${MIN_VIDEO_SECONDS} to ${MAX_VIDEO_SECONDS} s`,
    );
  }
  return properties;
}

async function normalizeVideo(filePath: string): Promise<NormalizedFile> {
  const { width, height } = await probeInputVideo(filePath);
  const scale = Math.min(
    1,
    MAX_VIDEO_LONG_SIDE_PIXELS / Math.max(width, height),
    MAX_VIDEO_SHORT_SIDE_PIXELS / Math.min(width, height),
  );
  // ffmpeg applies a phone's rotation before the filters, and yuv420p needs even dimensions.
  const resizeFilter = `scale=round(iw*sar*${scale}/2)*2:round(ih*${scale}/2)*2,setsar=1`;
  return withTemporaryDirectory(async directory => {
    const outputPath = path.join(directory, 'video.mp4');
    await runFfmpeg(
      [
        ['-xerror', '-i', `file:${filePath}`],
        ['-map', '0:V:0', '-map', '0:a:0?', '-map_metadata', '-1'],
        ['-vf', `fps=30,${resizeFilter},${BT709_FILTER}`],
        H264_OUTPUT_ARGUMENTS,
        ['-preset', 'fast', '-crf', '21'],
        AAC_OUTPUT_ARGUMENTS,
        ['-movflags', '+faststart', outputPath],
      ].flat(),
    ).catch((cause: unknown) => {
      throw new Error(`${filePath} is a damaged video`, { cause });
    });
    const output = await probeVideo(outputPath);
    const frames = await Promise.all(
      SAMPLE_POSITIONS.map(position =>
        extractFrame(outputPath, position * output.durationSeconds),
      ),
    );
    // A position is past the last frame when the audio is longer than the video.
    return {
      ...output,
      scale,
      bytes: await readFile(outputPath),
      frames: frames.filter(frame => frame.length > 0),
    };
  });
}

/** Converts an editor's file to a template's format. The content decides the type, not the extension. */
export async function normalizeFile(filePath: string): Promise<NormalizedFile> {
  if (!(await hasFile(filePath))) {
    throw new Error(`${filePath} is not a file`);
  }
  const metadata = await sharp(filePath)
    .metadata()
    .catch(() => null);
  return metadata && IMAGE_FORMATS.has(metadata.format)
    ? normalizeImage(filePath)
    : normalizeVideo(filePath);
}
