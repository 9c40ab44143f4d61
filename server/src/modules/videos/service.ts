import { randomUUID } from 'node:crypto';
import { addHours, isPast, subHours, subMinutes } from 'date-fns';

import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError, HttpError } from '../../http/problem.js';
import { addJob } from '../../jobs/task.js';
import { enqueueImageOperation } from '../../utils/imageQueue.js';
import { lockAccount } from '../account/repository.js';
import { findTemplateRow, type TemplateRow } from '../templates/repository.js';
import { getVideoPaths } from './paths.js';
import { RENDER_VIDEO_TASK } from './renderJob.js';
import {
  countUnfinishedVideos,
  deleteVideoRow,
  findVideoRow,
  insertVideoRow,
  listVideosCreatedBefore,
  UNFINISHED_STATES,
  type VideoRow,
} from './repository.js';
import type { Video, VideoKey } from './schemas.js';
import { normalizeUploads, type VideoUploads } from './uploads.js';

export const MAX_UNFINISHED_VIDEO_COUNT = 2;
export const DAILY_VIDEO_LIMIT = {
  name: 'videos',
  maxCount: 50,
  windowSeconds: 24 * 60 * 60,
};
export const RETENTION_HOURS = 24;
/** An unfinished video of this age counts as failed: a process killed in the last attempt records nothing. */
export const COMPLETION_TIMEOUT_MINUTES = 20;
export const MAX_ATTEMPT_COUNT = 3;
const BUSY_RETRY_AFTER_SECONDS = 10;

function getCompletionCutoff(): Date {
  return subMinutes(new Date(), COMPLETION_TIMEOUT_MINUTES);
}

function toVideo({ id, state, progress, createdAt }: VideoRow): Video {
  const hasTimedOut =
    UNFINISHED_STATES.includes(state) && createdAt <= getCompletionCutoff();
  return {
    id,
    state: hasTimedOut ? 'failed' : state,
    progress,
    expiresAt: addHours(createdAt, RETENTION_HOURS).toISOString(),
  };
}

async function getVideoTemplate(
  { database }: Dependencies,
  templateId: string,
): Promise<TemplateRow> {
  const template = await findTemplateRow(database, templateId);
  if (template?.mediaType !== 'video') {
    throw createNotFoundError(
      `No published video template has the id "${templateId}"`,
    );
  }
  return template;
}

/** The row and the job commit together, after the inputs have been written. */
async function queueVideo(
  { database, mediaStorage }: Dependencies,
  key: VideoKey,
  templateId: string,
  { overlay, endFrame }: VideoUploads,
): Promise<VideoRow> {
  const paths = getVideoPaths(key);
  return database.transaction().execute(async transaction => {
    // The lock makes the count exact when several processes serve the account.
    await lockAccount(transaction, key.accountId);
    const unfinishedCount = await countUnfinishedVideos(
      transaction,
      key.accountId,
      getCompletionCutoff(),
    );
    if (unfinishedCount >= MAX_UNFINISHED_VIDEO_COUNT) {
      throw new HttpError(
        429,
        'too_many_videos',
        `An account may have ${MAX_UNFINISHED_VIDEO_COUNT} unfinished videos`,
        { retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS },
      );
    }
    await mediaStorage.writeFile(paths.overlay, overlay);
    await mediaStorage.writeFile(paths.endFrame, endFrame);
    await addJob(transaction, RENDER_VIDEO_TASK, key, {
      maxAttempts: MAX_ATTEMPT_COUNT,
    });
    return insertVideoRow(transaction, { ...key, templateId });
  });
}

export async function createVideo(
  dependencies: Dependencies,
  accountId: string,
  templateId: string,
  uploads: VideoUploads,
): Promise<Video> {
  const { mediaStorage, rateLimiter } = dependencies;
  const template = await getVideoTemplate(dependencies, templateId);
  const images = await enqueueImageOperation(() =>
    normalizeUploads(uploads, template),
  );
  const key = { accountId, id: randomUUID() };
  await rateLimiter.consume(DAILY_VIDEO_LIMIT, accountId);
  try {
    return toVideo(await queueVideo(dependencies, key, templateId, images));
  } catch (error) {
    await mediaStorage.removePath(getVideoPaths(key).directory);
    await rateLimiter.refund(DAILY_VIDEO_LIMIT, accountId);
    throw error;
  }
}

/** Another account's video and an expired one are reported like a missing one. */
export async function getVideo(
  { database }: Dependencies,
  key: VideoKey,
): Promise<Video> {
  const row = await findVideoRow(database, key);
  const video = row && toVideo(row);
  if (!video || isPast(video.expiresAt)) {
    throw createNotFoundError(`The account has no video "${key.id}"`);
  }
  return video;
}

export async function getVideoFilePath(
  dependencies: Dependencies,
  key: VideoKey,
): Promise<string> {
  const { state } = await getVideo(dependencies, key);
  if (state !== 'ready') {
    throw new HttpError(
      409,
      'video_not_ready',
      `The state of video "${key.id}" is ${state}; expected ready`,
    );
  }
  return dependencies.mediaStorage.getAbsolutePath(getVideoPaths(key).output);
}

async function removeRowAndFiles(
  { database, mediaStorage }: Dependencies,
  key: VideoKey,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    // The row commits last, so files that could not be removed now are removed on expiry.
    await deleteVideoRow(transaction, key);
    await mediaStorage.removePath(getVideoPaths(key).directory);
  });
}

/** Also cancels a render: its job stops when it finds the row gone. */
export async function deleteVideo(
  dependencies: Dependencies,
  key: VideoKey,
): Promise<void> {
  await getVideo(dependencies, key);
  await removeRowAndFiles(dependencies, key);
}

export async function removeExpiredVideos(
  dependencies: Dependencies,
): Promise<void> {
  const expiredKeys = await listVideosCreatedBefore(
    dependencies.database,
    subHours(new Date(), RETENTION_HOURS),
  );
  for (const key of expiredKeys) {
    await removeRowAndFiles(dependencies, key);
  }
}
