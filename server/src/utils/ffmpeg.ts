import { execFile } from 'node:child_process';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { z } from 'zod';

const execFileAsync = promisify(execFile);
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const processErrorSchema = z.object({
  code: z.unknown(),
  stderr: z.instanceof(Buffer),
});

/** Converts to the pixel format and colour matrix that H264_OUTPUT_ARGUMENTS declares. */
export const BT709_FILTER =
  'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p';

/** H.264 that every phone decodes. */
export const H264_OUTPUT_ARGUMENTS = [
  ['-c:v', 'libx264'],
  ['-pix_fmt', 'yuv420p'],
  ['-colorspace', 'bt709'],
  ['-color_primaries', 'bt709'],
  ['-color_trc', 'bt709'],
].flat();

/** Stereo AAC at 44.1 kHz. */
export const AAC_OUTPUT_ARGUMENTS = ['-c:a', 'aac', '-ac', '2', '-ar', '44100'];

export class MissingFfmpegError extends Error {}

function describeFailure(program: string, error: unknown): unknown {
  const { data: failure } = processErrorSchema.safeParse(error);
  if (!failure) {
    return error;
  }
  return failure.code === 'ENOENT'
    ? new MissingFfmpegError(`${program} is not on PATH; install ffmpeg`)
    : new Error(
        `${program} failed: ${failure.stderr.toString().trim().split('\n').slice(-3).join('; ')}`,
      );
}

async function runProgram(
  program: string,
  args: string[],
  stdinChunks: AsyncIterable<Buffer> | Buffer[],
): Promise<Buffer> {
  const execution = execFileAsync(program, ['-v', 'error', ...args], {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  const { stdin } = execution.child;
  const [exit, input] = await Promise.allSettled([
    execution,
    stdin && pipeline(Readable.from(stdinChunks), stdin),
  ]);
  if (exit.status === 'rejected') {
    throw describeFailure(program, exit.reason);
  }
  // A program that does not read its input may close the pipe first.
  if (input.status === 'rejected' && !Array.isArray(stdinChunks)) {
    throw input.reason;
  }
  return exit.value.stdout;
}

/** Runs ffmpeg and returns its standard output. `stdinChunks` is the input `pipe:0`. */
export function runFfmpeg(
  args: string[],
  stdinChunks?: AsyncIterable<Buffer>,
): Promise<Buffer> {
  return runProgram('ffmpeg', ['-nostdin', '-y', ...args], stdinChunks ?? []);
}

const probeSchema = z.object({
  format: z.object({ duration: z.coerce.number().positive() }),
  streams: z.tuple([z.object({ width: z.number(), height: z.number() })]),
});

export interface VideoProperties {
  width: number;
  height: number;
  durationSeconds: number;
}

/** Reads an MP4, MOV, WebM, MKV or AVI file. Other formats, such as playlists that name URLs, are refused. */
export async function probeVideo(filePath: string): Promise<VideoProperties> {
  const output = await runProgram(
    'ffprobe',
    [
      ['-format_whitelist', 'mov,matroska,avi'],
      ['-select_streams', 'V:0'],
      ['-show_entries', 'stream=width,height:format=duration'],
      ['-of', 'json'],
      `file:${filePath}`,
    ].flat(),
    [],
  );
  const { data: probe } = probeSchema.safeParse(JSON.parse(output.toString()));
  if (!probe) {
    throw new Error('The file has no video stream with a duration');
  }
  const [{ width, height }] = probe.streams;
  return { width, height, durationSeconds: probe.format.duration };
}

export async function hasAudioStream(filePath: string): Promise<boolean> {
  const output = await runProgram(
    'ffprobe',
    [
      ['-select_streams', 'a:0'],
      ['-show_entries', 'stream=index', '-of', 'csv'],
      `file:${filePath}`,
    ].flat(),
    [],
  );
  return output.toString().trim() !== '';
}

/** Returns the frame at `timeSeconds` as a PNG. */
export function extractFrame(
  filePath: string,
  timeSeconds: number,
): Promise<Buffer> {
  return runFfmpeg(
    [
      ['-ss', String(timeSeconds)],
      ['-i', `file:${filePath}`],
      ['-frames:v', '1'],
      ['-c:v', 'png', '-compression_level', '0'],
      ['-f', 'image2pipe', 'pipe:1'],
    ].flat(),
  );
}
