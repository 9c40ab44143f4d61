import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { PlatformServices } from '../types';
import { clipboard } from './clipboard';
import { contacts } from './contacts';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imagePicker } from './imagePicker';
import { keyValueStorage } from './keyValueStorage';
import { linking } from './linking';
import { mediaLibrary } from './mediaLibrary';
import { createNetworkStatus } from './networkStatus';
import { createNotifications } from './notifications';
import { printer } from './printer';
import { shareSheet } from './shareSheet';
import { hideSplashScreen } from './splashScreen';
import { sqlDriver } from './sqlDriver';
import { createStoreReview } from './storeReview';
import { tokenStorage } from './tokenStorage';
import { viewCapture } from './viewCapture';
import { DatePicker } from './views/DatePicker';
import { InputScrollView } from './views/InputScrollView';
import { KeyboardAvoidingView } from './views/KeyboardAvoidingView';
import { PdfView } from './views/PdfView';
import { Slider } from './views/Slider';
import { VideoView } from './views/VideoView';

export function createNativePlatform({
  appStoreId,
}: {
  appStoreId?: string;
}): PlatformServices {
  return {
    sqlDriver,
    keyValueStorage,
    tokenStorage,
    fileSystem,
    imagePicker,
    documentPicker,
    viewCapture,
    shareSheet,
    mediaLibrary,
    linking,
    contacts,
    printer,
    clipboard,
    networkStatus: createNetworkStatus(),
    notifications: createNotifications(),
    storeReview: createStoreReview(appStoreId),
    views: {
      DatePicker,
      Slider,
      PdfView,
      VideoView,
      KeyboardProvider,
      KeyboardAvoidingView,
      InputScrollView,
    },
    hideSplashScreen,
  };
}
