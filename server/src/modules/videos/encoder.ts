import { execFile } from 'node:child_process';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import {
  AAC_OUTPUT_ARGUMENTS,
  BT709_FILTER,
  H264_OUTPUT_ARGUMENTS,
  hasAudioStream,
  probeVideo,
} from '../../utils/ffmpeg.js';
import type { FrameSize } from './uploads.js';

const execFileAsync = promisify(execFile);

export const END_FRAME_SECONDS = 3;
const FADE_SECONDS = 0.4;
const FADE_FRAME_RATE = 30;
const PROGRESS_INTERVAL_SECONDS = 0.25;
const PROGRESS_LINE_PATTERN = /^out_time_us=(\d+)$/;

/**
 * `superfast` by itself disables macroblock-tree rate control, which multiplies the size of an
 * animation with a still background. A short lookahead restores it at little cost. A fixed frame
 * pattern without weighted prediction saves analysis that these videos do not benefit from.
 */
export const FAST_ENCODER_ARGUMENTS = [
  ['-preset', 'superfast'],
  ['-x264-params', 'mbtree=1:rc-lookahead=10:b-adapt=0:scenecut=0:weightp=0'],
  ['-crf', '22'],
].flat();

/** Paths are absolute. Both images have the size `width` x `height`. */
export interface EncodeRequest extends FrameSize {
  templatePath: string;
  overlayPath: string;
  endFramePath: string;
  outputPath: string;
}

interface EncodeOptions {
  encoderArguments?: string[];
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Input 0 is the template, 1 the overlay and 2 the end frame. Both outputs are endless; `-t` ends them. */
function buildFilterGraph(
  { width, height }: FrameSize,
  templateSeconds: number,
  hasAudio: boolean,
): string {
  // yuv420p needs even dimensions.
  const size = `${width - (width % 2)}:${height - (height % 2)}`;
  const convert = `scale=${size},setsar=1,${BT709_FILTER}`;
  const convertWithAlpha = convert.replace('yuv420p', 'yuva420p');
  const fadeFrameCount = Math.ceil(FADE_SECONDS * FADE_FRAME_RATE) + 1;
  return [
    `[0:V:0]${convert}[template]`,
    `[1]${convertWithAlpha}[overlay]`,
    '[template][overlay]overlay,tpad=stop_mode=clone:stop=-1[branded]',
    // The end frame is decoded once. The overlay filter repeats the last frame of its fade.
    `[2]${convertWithAlpha},loop=${fadeFrameCount}:1,fade=in:d=${FADE_SECONDS}:alpha=1,setpts=PTS+${templateSeconds}/TB[endFrame]`,
    '[branded][endFrame]overlay[video]',
    // WhatsApp may send an MP4 without an audio track as a GIF.
    hasAudio
      ? `[0:a:0]afade=out:st=${Math.max(0, templateSeconds - FADE_SECONDS)}:d=${FADE_SECONDS},apad[audio]`
      : 'anullsrc[audio]',
  ].join(';');
}

/** Draws the overlay on the template and appends the end frame, in one ffmpeg pass. */
export async function encodeVideo(
  request: EncodeRequest,
  {
    encoderArguments = FAST_ENCODER_ARGUMENTS,
    onProgress,
    signal,
  }: EncodeOptions = {},
): Promise<void> {
  const { templatePath, overlayPath, endFramePath, outputPath } = request;
  const { durationSeconds } = await probeVideo(templatePath);
  const hasAudio = await hasAudioStream(templatePath);
  const outputSeconds = durationSeconds + END_FRAME_SECONDS;
  const execution = execFileAsync(
    'ffmpeg',
    [
      ['-v', 'error', '-nostdin', '-y'],
      ['-progress', 'pipe:1', '-stats_period', `${PROGRESS_INTERVAL_SECONDS}`],
      ['-i', `file:${templatePath}`],
      ['-i', `file:${overlayPath}`],
      ['-framerate', `${FADE_FRAME_RATE}`, '-i', `file:${endFramePath}`],
      ['-filter_complex', buildFilterGraph(request, durationSeconds, hasAudio)],
      ['-map', '[video]', '-map', '[audio]', '-map_metadata', '-1'],
      ['-t', `${outputSeconds}`],
      H264_OUTPUT_ARGUMENTS,
      encoderArguments,
      AAC_OUTPUT_ARGUMENTS,
      ['-movflags', '+faststart', `file:${outputPath}`],
    ].flat(),
    { signal, killSignal: 'SIGKILL' },
  );
  const { stdout } = execution.child;
  if (stdout && onProgress) {
    createInterface(stdout).on('line', line => {
      const microseconds = PROGRESS_LINE_PATTERN.exec(line)?.[1];
      if (microseconds) {
        onProgress(Math.min(1, Number(microseconds) / 1e6 / outputSeconds));
      }
    });
  }
  await execution;
}
