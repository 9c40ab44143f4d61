import { getFileName } from '../../src/platform/fileSystem';
import type {
  ImageSource,
  Linking,
  Notifications,
  PermissionStatus,
  PlatformServices,
  SharedFile,
} from '../../src/platform/types';
import type { BlobFileSystem } from './blobFileSystem';
import type {
  DeviceStore,
  OutputFileList,
  OutputTextList,
} from './deviceStore';

/** The services that need neither a browser nor a phone. They record their effects in the store. */
export interface DeviceServices extends Pick<
  PlatformServices,
  | 'shareSheet'
  | 'mediaLibrary'
  | 'linking'
  | 'clipboard'
  | 'networkStatus'
  | 'notifications'
  | 'contacts'
  | 'storeReview'
> {
  saveDocument: PlatformServices['documentPicker']['saveDocument'];
  printPdf: PlatformServices['printer']['printPdf'];
  isImageSourceAllowed(source: ImageSource): boolean;
  pressNotification(link: string): void;
}

export function createDeviceServices(
  store: DeviceStore,
  fileSystem: BlobFileSystem,
): DeviceServices {
  const pressListeners = new Set<(link: string) => void>();

  function recordText(list: OutputTextList, text: string): void {
    store.setState(state => ({ [list]: [...state[list], text] }));
  }

  function recordFile(
    list: OutputFileList,
    { path, mimeType }: SharedFile,
    caption: string | null = null,
  ): void {
    const blob = new Blob([fileSystem.readBlob(path)], { type: mimeType });
    const file = { fileName: getFileName(path), mimeType, caption, blob };
    store.setState(state => ({ [list]: [...state[list], file] }));
  }

  async function getNotificationPermission(): Promise<PermissionStatus> {
    const { isNotificationsAllowed } = store.getState().switches;
    return isNotificationsAllowed ? 'granted' : 'denied';
  }

  const linking: Linking = {
    canOpenUrl: async url =>
      !url.startsWith('whatsapp:') ||
      store.getState().switches.isWhatsAppInstalled,
    async openUrl(url) {
      if (!(await linking.canOpenUrl(url))) {
        throw new Error(`No installed app handles ${url}`);
      }
      recordText('openedLinks', url);
    },
    openSettings: async () => recordText('openedLinks', 'app-settings:'),
    // No other app runs beside this one. `pressNotification` opens the same links.
    subscribeToLinks: () => () => undefined,
  };

  const notifications: Notifications = {
    getPermission: getNotificationPermission,
    requestPermission: getNotificationPermission,
    replaceSchedule: async schedule =>
      store.setState({ notifications: schedule }),
    cancelAll: async () => store.setState({ notifications: [] }),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };

  return {
    linking,
    notifications,
    shareSheet: {
      get supportsCaption() {
        return store.getState().switches.supportsCaption;
      },
      shareFile: async (file, caption) =>
        recordFile('sharedFiles', file, caption),
      shareText: async text => recordText('sharedTexts', text),
    },
    mediaLibrary: {
      async saveFile(file) {
        if (!store.getState().switches.isGallerySaveAllowed) {
          return 'denied';
        }
        recordFile('savedFiles', file);
        return 'saved';
      },
    },
    clipboard: { copyText: text => recordText('copiedTexts', text) },
    networkStatus: {
      subscribe(listener) {
        listener(store.getState().switches.isOnline);
        return store.subscribe(({ switches }, previous) => {
          if (switches.isOnline !== previous.switches.isOnline) {
            listener(switches.isOnline);
          }
        });
      },
    },
    contacts: {
      async listContacts() {
        const { switches, contacts } = store.getState();
        return switches.isContactsAllowed ? contacts : 'denied';
      },
    },
    storeReview: {
      requestReview: async () =>
        store.setState(state => ({
          reviewRequestCount: state.reviewRequestCount + 1,
        })),
      openStorePage: () =>
        linking.openUrl('market://details?id=com.pehchaan.app'),
    },
    async saveDocument(file) {
      recordFile('savedFiles', file);
      return true;
    },
    printPdf: async path =>
      recordFile('printedFiles', { path, mimeType: 'application/pdf' }),
    isImageSourceAllowed(source) {
      const { isCameraAllowed, isGalleryAllowed } = store.getState().switches;
      return source === 'camera' ? isCameraAllowed : isGalleryAllowed;
    },
    pressNotification: link =>
      pressListeners.forEach(listener => listener(link)),
  };
}
