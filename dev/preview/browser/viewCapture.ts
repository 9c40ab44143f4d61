import { toBlob } from 'html-to-image';
import type { ViewCapture } from '../../../src/platform/types';
import type { BlobFileSystem } from '../../stand-ins/blobFileSystem';

export function createViewCapture(fileSystem: BlobFileSystem): ViewCapture {
  return {
    async captureView(view, size, path) {
      if (!(view instanceof HTMLElement)) {
        throw new Error('captureView needs a mounted view');
      }
      const blob = await toBlob(view, {
        canvasWidth: size.width,
        canvasHeight: size.height,
        pixelRatio: 1,
        // A native capture ignores the view's own position and transform.
        style: { position: 'relative', inset: '0', transform: 'none' },
      });
      if (!blob) {
        throw new Error(`Capture of ${size.width}x${size.height} is empty`);
      }
      await fileSystem.writeBlob(path, blob);
    },
  };
}
