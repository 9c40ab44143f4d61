import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  PhoneContact,
  ScheduledNotification,
} from '../../src/platform/types';
import { sampleContacts } from './sampleContacts';

/** The conditions that the preview's panel and the tests can change. */
export interface DeviceSwitches {
  isOnline: boolean;
  isWhatsAppInstalled: boolean;
  isCameraAllowed: boolean;
  isGalleryAllowed: boolean;
  isGallerySaveAllowed: boolean;
  isContactsAllowed: boolean;
  isNotificationsAllowed: boolean;
  /** False reproduces iOS, where a file is shared without its caption. */
  supportsCaption: boolean;
  /** True makes every file write fail. */
  isStorageFull: boolean;
}

/** A copy of a file that left the app. */
export interface OutputFile {
  fileName: string;
  mimeType: string;
  caption: string | null;
  blob: Blob;
}

export type OutputFileList = 'sharedFiles' | 'savedFiles' | 'printedFiles';
export type OutputTextList = 'sharedTexts' | 'copiedTexts' | 'openedLinks';

export interface DeviceState
  extends
    Record<OutputFileList, OutputFile[]>,
    Record<OutputTextList, string[]> {
  switches: DeviceSwitches;
  contacts: PhoneContact[];
  notifications: ScheduledNotification[];
  reviewRequestCount: number;
}

export type DeviceStore = StoreApi<DeviceState>;

export const defaultSwitches: DeviceSwitches = {
  isOnline: true,
  isWhatsAppInstalled: true,
  isCameraAllowed: true,
  isGalleryAllowed: true,
  isGallerySaveAllowed: true,
  isContactsAllowed: true,
  isNotificationsAllowed: true,
  supportsCaption: true,
  isStorageFull: false,
};

export function createDeviceStore(
  initialState: Partial<DeviceState> = {},
): DeviceStore {
  return createStore<DeviceState>(() => ({
    switches: defaultSwitches,
    contacts: sampleContacts,
    notifications: [],
    sharedFiles: [],
    savedFiles: [],
    printedFiles: [],
    sharedTexts: [],
    copiedTexts: [],
    openedLinks: [],
    reviewRequestCount: 0,
    ...initialState,
  }));
}

export function setSwitches(
  store: DeviceStore,
  changes: Partial<DeviceSwitches>,
): void {
  store.setState(state => ({ switches: { ...state.switches, ...changes } }));
}
