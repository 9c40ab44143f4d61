import { Platform } from 'react-native';
import InAppReview from 'react-native-in-app-review';
import type { StoreReview } from '../types';
import { linking } from './linking';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.pehchaan.app';

async function requestReview(): Promise<void> {
  if (InAppReview.isAvailable()) {
    // It rejects on a phone without the Play Store, which is one more way of declining.
    await InAppReview.RequestInAppReview().catch(() => undefined);
  }
}

/** Apple assigns `appStoreId` when the app is registered. Without it, iOS has no store page to open. */
export function createStoreReview(appStoreId: string | undefined): StoreReview {
  return {
    requestReview,
    openStorePage() {
      if (Platform.OS === 'android') {
        return linking.openUrl(PLAY_STORE_URL);
      }
      return appStoreId
        ? linking.openUrl(
            `https://apps.apple.com/app/id${appStoreId}?action=write-review`,
          )
        : requestReview();
    },
  };
}
