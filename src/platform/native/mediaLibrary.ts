import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import type { MediaLibrary } from '../types';
import { getFileUri } from './filePaths';
import { requestCapability } from './permissions';

export const mediaLibrary: MediaLibrary = {
  async saveFile({ path, mimeType }) {
    if (!(await requestCapability('gallerySave'))) {
      return 'denied';
    }
    await CameraRoll.saveAsset(getFileUri(path), {
      type: mimeType.startsWith('video/') ? 'video' : 'photo',
      // Albums cannot be created with limited access on iOS.
      album: Platform.OS === 'android' ? 'Pehchaan' : undefined,
    });
    return 'saved';
  },
};
