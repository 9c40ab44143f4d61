import type { AxiosInstance } from 'axios';
import {
  createVideo,
  deleteVideo,
  getVideo,
  getVideoFileUrl,
} from '../../api/endpoints/videos';
import { getResponseStatus, isTransientError } from '../../api/errors';
import type { FilePath, FileSystem } from '../../platform/types';
import { downloadFile } from '../../services/downloadFile';
import { useSessionStore } from '../../store/sessionStore';

const POLL_INTERVAL_MS = 700;
const MAX_POLL_FAILURE_COUNT = 3;

export interface VideoProgress {
  stage: 'uploading' | 'queued' | 'rendering' | 'downloading';
  /** Of the stage, from 0 to 1. */
  fraction: number;
}

export interface VideoFrames {
  overlay: FilePath;
  endFrame: FilePath;
}

/** The server gave up on the render, or no longer has it. */
export class RenderFailedError extends Error {}

interface VideoExporterOptions {
  apiClient: AxiosInstance;
  fileSystem: FileSystem;
  templateId: string;
  /** A render that the first run resumes. */
  videoId?: string;
}

interface VideoRun {
  captureFrames(): Promise<VideoFrames>;
  outputPath: FilePath;
  onRenderStarted(videoId: string): Promise<void>;
  onProgress(progress: VideoProgress): void;
  signal: AbortSignal;
}

interface VideoExporter {
  /**
   * Writes the MP4 to `outputPath`. After a failure or an abort, the next call resumes the same
   * render, or starts another if the server no longer has it.
   */
  runExport(run: VideoRun): Promise<void>;
  /** Cancels the render or frees its result. Without a network, the server's expiry does that. */
  discardRender(): void;
}

export function createVideoExporter({
  apiClient,
  fileSystem,
  templateId,
  videoId: resumedVideoId,
}: VideoExporterOptions): VideoExporter {
  let videoId = resumedVideoId ?? null;

  async function startRender({
    captureFrames,
    onProgress,
    signal,
  }: VideoRun): Promise<string> {
    onProgress({ stage: 'uploading', fraction: 0 });
    const frames = await captureFrames();
    const form = new FormData();
    form.append('templateId', templateId);
    for (const name of ['overlay', 'endFrame'] as const) {
      await fileSystem.appendFormFile(form, {
        name,
        path: frames[name],
        mimeType: 'image/png',
      });
    }
    onProgress({ stage: 'uploading', fraction: 0.5 });
    return (await createVideo(apiClient, form, signal)).id;
  }

  /** Resolves to false when the server has no result and will make none. */
  async function waitForRender(
    id: string,
    { onProgress, signal }: VideoRun,
  ): Promise<boolean> {
    let failureCount = 0;
    while (true) {
      try {
        const { state, progress } = await getVideo(apiClient, id, signal);
        if (state === 'ready' || state === 'failed') {
          return state === 'ready';
        }
        failureCount = 0;
        onProgress({ stage: state, fraction: progress });
      } catch (error) {
        if (getResponseStatus(error) === 404) {
          return false;
        }
        failureCount += 1;
        if (
          signal.aborted ||
          !isTransientError(error) ||
          failureCount >= MAX_POLL_FAILURE_COUNT
        ) {
          throw error;
        }
      }
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  async function downloadVideo(
    id: string,
    { outputPath, onProgress, signal }: VideoRun,
  ): Promise<void> {
    const reportProgress = (fraction: number): void =>
      onProgress({ stage: 'downloading', fraction });
    reportProgress(0);
    await downloadFile(fileSystem, {
      url: getVideoFileUrl(apiClient, id),
      path: outputPath,
      headers: {
        Authorization: `Bearer ${useSessionStore.getState().session?.token}`,
      },
      onProgress: reportProgress,
      signal,
    });
  }

  function discardRender(): void {
    if (videoId) {
      deleteVideo(apiClient, videoId).catch(() => undefined);
      videoId = null;
    }
  }

  /** Resolves to the id of a render that is ready. */
  async function finishRender(run: VideoRun): Promise<string> {
    const previousId = videoId;
    if (previousId && (await waitForRender(previousId, run))) {
      return previousId;
    }
    discardRender();
    const id = await startRender(run);
    videoId = id;
    await run.onRenderStarted(id);
    if (!(await waitForRender(id, run))) {
      discardRender();
      throw new RenderFailedError(
        `The render of video ${id} failed or expired`,
      );
    }
    return id;
  }

  return {
    discardRender,
    runExport: async run => downloadVideo(await finishRender(run), run),
  };
}
