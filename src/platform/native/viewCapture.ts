import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../types';
import { moveFile } from './fileSystem';

export const viewCapture: ViewCapture = {
  async captureView(view, { width, height }, path) {
    const temporaryUri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width,
      height,
      // Without a unit, iOS reads the size as points and multiplies it by the pixel ratio.
      sizeUnit: 'px',
    });
    // The library deletes its temporary files when the app closes.
    await moveFile(temporaryUri, path);
  },
};
