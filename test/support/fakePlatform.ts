import { FakeServer } from '../../dev/fake-server/fakeServer';
import { createFetch } from '../../dev/fake-server/transports';
import {
  createBlobFileSystem,
  type BlobFileSystem,
} from '../../dev/stand-ins/blobFileSystem';
import {
  createDeviceServices,
  type DeviceServices,
} from '../../dev/stand-ins/deviceServices';
import {
  createDeviceStore,
  type DeviceStore,
} from '../../dev/stand-ins/deviceStore';
import type { PlatformServices } from '../../src/platform/types';
import { fakeViews } from './fakeViews';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage';
import { createMemorySqlDriver } from './memorySqlDriver';

export interface FakePlatform extends PlatformServices, DeviceServices {
  fileSystem: BlobFileSystem;
  /** The switches, and everything that the app handed to the system. */
  store: DeviceStore;
  server: FakeServer;
  /** Makes the image and document pickers return this file. Without one they cancel. */
  supplyFile(fileName: string, content: BlobPart): Promise<void>;
}

/** PlatformServices in memory, whose downloads come from its own fake server. */
export function createFakePlatform(): FakePlatform {
  const store = createDeviceStore();
  const server = new FakeServer();
  const fileSystem = createBlobFileSystem({
    store,
    createUri: path => `file:///${path}`,
    fetchUrl: createFetch(server, store),
  });
  const services = createDeviceServices(store, fileSystem);
  let suppliedFile: {
    uri: string;
    fileName: string;
    byteCount: number;
  } | null = null;

  return {
    ...services,
    store,
    server,
    fileSystem,
    sqlDriver: createMemorySqlDriver(),
    keyValueStorage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    views: fakeViews,
    hideSplashScreen: async () => undefined,
    async supplyFile(fileName, content) {
      const blob = new Blob([content]);
      const path = `cache/picked/${fileName}` as const;
      await fileSystem.writeBlob(path, blob);
      suppliedFile = {
        uri: fileSystem.getUri(path),
        fileName,
        byteCount: blob.size,
      };
    },
    imagePicker: {
      async pickImage({ source, maxPixelLength }) {
        if (!services.isImageSourceAllowed(source)) {
          return { status: 'denied' };
        }
        if (!suppliedFile) {
          return { status: 'cancelled' };
        }
        const size = { width: maxPixelLength, height: maxPixelLength };
        const mimeType = suppliedFile.fileName.endsWith('.png')
          ? 'image/png'
          : 'image/jpeg';
        return {
          status: 'picked',
          image: { ...suppliedFile, ...size, mimeType },
        };
      },
    },
    documentPicker: {
      pickDocument: async () => suppliedFile,
      saveDocument: services.saveDocument,
    },
    viewCapture: {
      captureView: (_view, { width, height }, path) =>
        fileSystem.writeText(path, `PNG ${width}x${height}`),
    },
    printer: {
      createPdf: (html, path) => fileSystem.writeText(path, html),
      printPdf: services.printPdf,
    },
  };
}
