import { getAccountPath } from '../../storage/mediaStorage.js';
import type { VideoKey } from './schemas.js';

/** Relative to MEDIA_DIRECTORY. */
interface VideoPaths {
  directory: string;
  /** Holds the inputs and partial outputs, and is removed when the render ends. */
  workDirectory: string;
  overlay: string;
  endFrame: string;
  output: string;
}

export function getVideoPaths({ accountId, id }: VideoKey): VideoPaths {
  const directory = getAccountPath(accountId, 'videos', id);
  const workDirectory = `${directory}/work`;
  return {
    directory,
    workDirectory,
    overlay: `${workDirectory}/overlay.png`,
    endFrame: `${workDirectory}/end-frame.png`,
    output: `${directory}/video.mp4`,
  };
}
