import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../types';
import { getFileUri } from './filePaths';

/** The library's result is ignored, because Android's success flag is unreliable. */
export const shareSheet: ShareSheet = {
  // WhatsApp for iOS keeps only one of a file and a text.
  get supportsCaption() {
    return Platform.OS === 'android';
  },
  async shareFile({ path, mimeType }, caption) {
    await Share.open({
      url: getFileUri(path),
      type: mimeType,
      failOnCancel: false,
      ...(caption ? { message: caption } : {}),
    });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
