import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApiClient } from '../../../api/client';
import { useLatest } from '../../../hooks/useLatest';
import { usePlatform } from '../../../platform/context';
import type { SharedFile } from '../../../platform/types';
import { useAccountGetter } from '../../../services/account';
import { createExportPath } from '../../../services/exportFiles';
import { useIsOnline } from '../../../store/connectionStore';
import { useCreationWriter } from '../../posters';
import type { VideoExportRequest } from '../routes';
import { createVideoExporter, type VideoProgress } from '../videoExporter';
import { useFrameCapture } from './useFrameCapture';
import { useUnfinishedExport } from './useUnfinishedExport';

const INITIAL_PROGRESS: VideoProgress = { stage: 'uploading', fraction: 0 };

interface VideoExport {
  progress: VideoProgress;
  error: Error | null;
  isWaitingForNetwork: boolean;
  retryExport(): void;
}

/**
 * Exports while the component is mounted and the phone is online, and stores the result as the
 * Creation. Leaving the screen cancels the render; a kill of the app leaves it to be resumed.
 */
export function useVideoExport(
  request: VideoExportRequest,
  onStored: (file: SharedFile) => void,
): VideoExport {
  const { creationId, template, settings, videoId } = request;
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const { fileSystem } = usePlatform();
  const getAccount = useAccountGetter();
  const captureFrames = useFrameCapture(request);
  const writeCreation = useCreationWriter();
  const { storeRequest } = useUnfinishedExport();
  const isOnline = useIsOnline();
  const [exporter] = useState(() =>
    createVideoExporter({
      apiClient,
      fileSystem,
      templateId: template.id,
      videoId,
    }),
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
        onRenderStarted: id => storeRequest({ ...request, videoId: id }),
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

  useEffect(() => {
    storeRequest(request);
    // Not on unmount: Android also unmounts the app when it destroys the activity.
    return navigation.addListener('beforeRemove', () => {
      exporter.discardRender();
      storeRequest(null);
    });
  }, [exporter, navigation, request, storeRequest]);

  return {
    progress,
    error,
    isWaitingForNetwork: !isOnline,
    retryExport: () => setAttemptCount(count => count + 1),
  };
}
