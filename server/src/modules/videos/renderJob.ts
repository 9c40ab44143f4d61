import { randomUUID } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Dependencies } from '../../dependencies.js';
import { findTemplateRow } from '../templates/repository.js';
import { encodeVideo } from './encoder.js';
import { getVideoPaths } from './paths.js';
import { updateUnfinishedVideo, type VideoRow } from './repository.js';
import type { VideoKey } from './schemas.js';

export const RENDER_VIDEO_TASK = 'renderVideo';

const ATTEMPT_TIMEOUT_MS = 5 * 60_000;
const PROGRESS_INTERVAL_MS = 300;

/** Returns the absolute path of the template's video. An editor's URL is downloaded to `downloadPath`. */
async function resolveTemplateFile(
  { mediaStorage }: Dependencies,
  mediaPath: string,
  downloadPath: string,
  signal: AbortSignal,
): Promise<string> {
  if (!/^https?:\/\//.test(mediaPath)) {
    return mediaStorage.getAbsolutePath(mediaPath);
  }
  const response = await fetch(mediaPath, { signal });
  if (!response.ok || !response.body) {
    throw new Error(`GET ${mediaPath} has status ${response.status}`);
  }
  await writeFile(downloadPath, response.body);
  return downloadPath;
}

/** Renders into a file of this attempt's own, because the ffmpeg of a killed process may still run. */
async function renderAttempt(
  dependencies: Dependencies,
  video: VideoRow,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<string> {
  const { database, mediaStorage } = dependencies;
  const template = await findTemplateRow(database, video.templateId);
  if (!template) {
    throw new Error(`Template "${video.templateId}" has been withdrawn`);
  }
  const paths = getVideoPaths(video);
  const pathPrefix = path.join(
    mediaStorage.getAbsolutePath(paths.workDirectory),
    randomUUID(),
  );
  const outputPath = `${pathPrefix}-output.mp4`;
  await encodeVideo(
    {
      width: template.width,
      height: template.height,
      templatePath: await resolveTemplateFile(
        dependencies,
        template.mediaPath,
        `${pathPrefix}-template`,
        signal,
      ),
      overlayPath: mediaStorage.getAbsolutePath(paths.overlay),
      endFramePath: mediaStorage.getAbsolutePath(paths.endFrame),
      outputPath,
    },
    { onProgress, signal },
  );
  return outputPath;
}

/** Stores the progress at intervals, and aborts the attempt when the video no longer needs it. */
async function renderWithProgress(
  dependencies: Dependencies,
  video: VideoRow,
): Promise<string> {
  const { database, logger } = dependencies;
  const abortController = new AbortController();
  let progress = 0;
  let pendingUpdate: Promise<void> | null = null;

  async function storeProgress(): Promise<void> {
    try {
      const change = { state: 'rendering', progress } as const;
      if (!(await updateUnfinishedVideo(database, video.id, change))) {
        abortController.abort();
      }
    } catch (error) {
      logger.warn({ error }, 'Video progress update failed');
    }
    pendingUpdate = null;
  }

  const progressTimer = setInterval(() => {
    pendingUpdate ??= storeProgress();
  }, PROGRESS_INTERVAL_MS);
  const timeoutTimer = setTimeout(
    () => abortController.abort(),
    ATTEMPT_TIMEOUT_MS,
  );
  try {
    return await renderAttempt(
      dependencies,
      video,
      fraction => (progress = fraction),
      abortController.signal,
    );
  } finally {
    clearInterval(progressTimer);
    clearTimeout(timeoutTimer);
    await Promise.resolve(pendingUpdate);
  }
}

/** The update locks the row, so neither a deletion nor another attempt interleaves with the rename. */
async function publishOutput(
  { database, mediaStorage }: Dependencies,
  key: VideoKey,
  attemptPath: string,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const change = { state: 'ready', progress: 1 } as const;
    if (await updateUnfinishedVideo(transaction, key.id, change)) {
      await rename(
        attemptPath,
        mediaStorage.getAbsolutePath(getVideoPaths(key).output),
      );
    }
  });
}

/** Idempotent: for a finished or deleted video it only removes what an earlier attempt left. */
export async function runRenderJob(
  dependencies: Dependencies,
  key: VideoKey,
  isLastAttempt: boolean,
): Promise<void> {
  const { database, logger, mediaStorage } = dependencies;
  const video = await updateUnfinishedVideo(database, key.id, {
    state: 'rendering',
    progress: 0,
  });
  try {
    if (video) {
      const attemptPath = await renderWithProgress(dependencies, video);
      await publishOutput(dependencies, key, attemptPath);
    }
  } catch (error) {
    const remainingVideo = await updateUnfinishedVideo(database, key.id, {
      state: isLastAttempt ? 'failed' : 'queued',
      progress: 0,
    });
    if (remainingVideo?.state === 'queued') {
      throw error;
    }
    if (remainingVideo) {
      logger.error({ error, videoId: key.id }, 'Video render failed');
    }
  }
  await mediaStorage.removePath(getVideoPaths(key).workDirectory);
}
