import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../../platform/context';
import { useShareActions } from '../../share';
import {
  DOWNLOAD_DIRECTORY,
  getDownloadTarget,
  type Resolution,
  type Wallpaper,
} from '../wallpapers';

type DownloadState =
  { status: 'idle' | 'failed' } | { status: 'downloading'; fraction: number };

interface WallpaperDownload {
  state: DownloadState;
  /** Saves the file to the gallery, or shares it when that is denied. */
  startDownload(resolution: Resolution): Promise<void>;
  cancelDownload(): void;
}

/** Unmounting cancels the download. */
export function useWallpaperDownload(wallpaper: Wallpaper): WallpaperDownload {
  const { fileSystem } = usePlatform();
  const { saveToGallery } = useShareActions();
  const [state, setState] = useState<DownloadState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    state,

    async startDownload(resolution) {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const updateState = (nextState: DownloadState): void => {
        if (!signal.aborted) {
          setState(nextState);
        }
      };
      const file = getDownloadTarget(wallpaper, resolution);
      updateState({ status: 'downloading', fraction: 0 });
      try {
        // The previous file stays until now, because a receiving app may read it late.
        await fileSystem.removePath(DOWNLOAD_DIRECTORY);
        await fileSystem.downloadFile({
          url: wallpaper.details.files[resolution].url,
          path: file.path,
          onProgress: fraction =>
            updateState({ status: 'downloading', fraction }),
          signal,
        });
      } catch {
        updateState({ status: 'failed' });
        return;
      }
      if (!signal.aborted) {
        await saveToGallery(file);
      }
      updateState({ status: 'idle' });
    },

    cancelDownload() {
      abortControllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
