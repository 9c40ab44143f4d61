import { useCallback } from 'react';
import { useAccountValue } from '../../../hooks/api/useAccountValue';
import type { VideoExportRequest } from '../routes';

interface UnfinishedExport {
  request: VideoExportRequest | null;
  /** Null removes it. */
  storeRequest(request: VideoExportRequest | null): Promise<void>;
}

/** The export that is in progress, stored so that it outlasts a kill of the app. */
export function useUnfinishedExport(): UnfinishedExport {
  const { value, setValue } = useAccountValue<VideoExportRequest>(
    'unfinishedVideoExport',
  );
  return {
    request: value,
    storeRequest: useCallback(
      // A failed write loses only the offer to resume, so it does not fail the export.
      request => setValue(request).catch(() => undefined),
      [setValue],
    ),
  };
}
