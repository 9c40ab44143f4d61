import { useEffect, useState } from 'react';
import { useApiClient } from '../../../api/client';
import { useLatest } from '../../../hooks/useLatest';
import { usePlatform } from '../../../platform/context';
import type { SharedFile } from '../../../platform/types';
import { useAccountGetter } from '../../../services/account';
import { createExportPath } from '../../../services/exportFiles';
import { useIsOnline } from '../../../store/connectionStore';
import { useCreationWriter } from '../../posters';
import type { VideoDraft } from '../routes';
import { createVideoExporter, type VideoProgress } from '../videoExporter';
import { useFrameCapture } from './useFrameCapture';

const INITIAL_PROGRESS: VideoProgress = { stage: 'uploading', fraction: 0 };

interface VideoExport {
  progress: VideoProgress;
  error: Error | null;
  isWaitingForNetwork: boolean;
  retryExport(): void;
}

/**
 * Exports while the component is mounted and the phone is online, and stores the result as the
 * Creation. Unmounting cancels the render.
 */
export function useVideoExport(
  draft: VideoDraft,
  onStored: (file: SharedFile) => void,
): VideoExport {
  const { creationId, template, settings } = draft;
  const apiClient = useApiClient();
  const { fileSystem } = usePlatform();
  const getAccount = useAccountGetter();
  const captureFrames = useFrameCapture(draft);
  const writeCreation = useCreationWriter();
  const isOnline = useIsOnline();
  const [exporter] = useState(() =>
    createVideoExporter({ apiClient, fileSystem, templateId: template.id }),
  );
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  const exportVideoRef = useLatest(async (signal: AbortSignal) => {
    const path = await createExportPath(fileSystem, getAccount(), 'mp4');
    try {
      await exporter.runExport({
        captureFrames,
        outputPath: path,
        onProgress: setProgress,
        signal,
      });
      const file = await writeCreation(
        { id: creationId, base: { template }, settings },
        { path, mimeType: 'video/mp4' },
      );
      if (!signal.aborted) {
        onStored(file);
      }
    } finally {
      await fileSystem.removePath(path);
    }
  });

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    exportVideoRef.current(signal).catch((cause: Error) => {
      if (!signal.aborted) {
        setError(cause);
      }
    });
    return () => {
      abortController.abort();
      setError(null);
    };
  }, [attemptCount, exportVideoRef, isOnline]);

  useEffect(() => exporter.discardRender, [exporter]);

  return {
    progress,
    error,
    isWaitingForNetwork: !isOnline,
    retryExport: () => setAttemptCount(count => count + 1),
  };
}
