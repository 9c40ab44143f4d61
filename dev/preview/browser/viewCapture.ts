import { toBlob } from 'html-to-image';
import type { ViewCapture } from '../../../src/platform/types';
import type { BlobFileSystem } from '../../stand-ins/blobFileSystem';

export function createViewCapture(fileSystem: BlobFileSystem): ViewCapture {
  return {
    async captureView(view, size, path) {
      if (!(view instanceof HTMLElement)) {
        throw new Error('captureView needs a mounted view');
      }
      const { width, height } = getComputedStyle(view);
      const blob = await toBlob(view, {
        ...size,
        pixelRatio: 1,
        style: {
          // A native capture ignores the view's own position and transform.
          position: 'relative',
          inset: '0',
          transform: 'none',
          width,
          height,
          // Unlike a scaled canvas, zoom lays the view out on the output's pixel grid, as a phone does.
          zoom: String(size.width / parseFloat(width)),
        },
      });
      if (!blob) {
        throw new Error(`Capture of ${size.width}x${size.height} is empty`);
      }
      await fileSystem.writeBlob(path, blob);
    },
  };
}
