import type { FileSystem } from './fileSystem';
import type {
  Clipboard,
  Contacts,
  DocumentPicker,
  ImagePicker,
  Linking,
  MediaLibrary,
  NetworkStatus,
  Notifications,
  Printer,
  ShareSheet,
  StoreReview,
  ViewCapture,
} from './device';
import type { KeyValueStorage, SqlDriver, TokenStorage } from './storage';
import type { PlatformViews } from './views';

export type * from './device';
export type * from './fileSystem';
export type * from './storage';
export type * from './views';

/** Everything that the app needs from native code. The entry point supplies the implementation. */
export interface PlatformServices {
  sqlDriver: SqlDriver;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  viewCapture: ViewCapture;
  shareSheet: ShareSheet;
  mediaLibrary: MediaLibrary;
  linking: Linking;
  clipboard: Clipboard;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  contacts: Contacts;
  printer: Printer;
  storeReview: StoreReview;
  views: PlatformViews;
  hideSplashScreen(): Promise<void>;
}
