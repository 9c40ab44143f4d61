import { Linking as NativeLinking } from 'react-native';
import type { Linking } from '../types';

let hasReadInitialUrl = false;

export const linking: Linking = {
  // iOS rejects the probe for a scheme that LSApplicationQueriesSchemes lacks.
  canOpenUrl: url => NativeLinking.canOpenURL(url).catch(() => false),
  async openUrl(url) {
    await NativeLinking.openURL(url);
  },
  openSettings: () => NativeLinking.openSettings(),
  subscribeToLinks(listener) {
    // The system returns the same initial URL for the life of the process.
    if (!hasReadInitialUrl) {
      hasReadInitialUrl = true;
      NativeLinking.getInitialURL().then(url => url && listener(url));
    }
    const subscription = NativeLinking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
