import type { View } from 'react-native';
import type { FilePath } from './fileSystem';

export type Unsubscribe = () => void;
export type PermissionStatus = 'granted' | 'denied';

export interface PixelSize {
  width: number;
  height: number;
}

export type ImageSource = 'camera' | 'gallery';

export interface PickedImage extends PixelSize {
  uri: string;
  mimeType: string;
  byteCount: number;
}

export interface PickImageRequest {
  source: ImageSource;
  /** `square` opens the crop screen. `original` keeps the aspect ratio and a PNG's alpha channel. */
  shape: 'square' | 'original';
  /** A larger image is scaled down to this width and height. */
  maxPixelLength: number;
  /** Title of the crop screen. */
  cropTitle: string;
}

export type PickImageResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ImagePicker {
  /** The image is an upright JPEG or PNG in a temporary file. */
  pickImage(request: PickImageRequest): Promise<PickImageResult>;
}

export interface PickedDocument {
  uri: string;
  fileName: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Lets the user store a copy outside the app. Resolves to false when the user cancels. */
  saveDocument(file: SharedFile): Promise<boolean>;
}

export interface ViewCapture {
  /** Writes `view` to `path` as a PNG of exactly `size` pixels, keeping transparency. */
  captureView(view: View, size: PixelSize, path: FilePath): Promise<void>;
}

export interface SharedFile {
  path: FilePath;
  mimeType: string;
}

/** Both methods resolve when the user cancels, and neither reports delivery. */
export interface ShareSheet {
  /** False where messengers drop the file or the caption when given both. */
  supportsCaption: boolean;
  shareFile(file: SharedFile, caption?: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface MediaLibrary {
  saveFile(file: SharedFile): Promise<'saved' | 'denied'>;
}

export interface Linking {
  /** False also when the system rejects the probe. */
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Reports `pehchaan://` links that other apps open, including the one that launched the app. */
  subscribeToLinks(listener: (link: string) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state and on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  triggerTime: number;
  /** The `pehchaan://` link that a press opens. */
  link: string;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces every pending notification. `channelName` is shown in Android's settings. */
  replaceSchedule(
    notifications: ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Cancels pending notifications and removes displayed ones. */
  cancelAll(): Promise<void>;
  /** Reports presses, including the one that launched the app. */
  subscribeToPresses(listener: (link: string) => void): Unsubscribe;
}

export interface PhoneContact {
  id: string;
  name: string;
  phoneNumbers: string[];
  city: string | null;
  /** `YYYY-MM-DD`; null when the contact has no birthday or no birth year. */
  birthDate: string | null;
}

export interface Contacts {
  /** Asks for permission first. */
  listContacts(): Promise<PhoneContact[] | 'denied'>;
}

export interface Printer {
  /** Renders self-contained HTML to an A4 PDF at `path`. */
  createPdf(html: string, path: FilePath): Promise<void>;
  printPdf(path: FilePath): Promise<void>;
}

export interface StoreReview {
  /** Asks the system for its rating dialog, which it may decline to show. */
  requestReview(): Promise<void>;
  openStorePage(): Promise<void>;
}
