import type { PlatformServices } from '../../../src/platform/types';
import {
  createDeviceServices,
  type DeviceServices,
} from '../../stand-ins/deviceServices';
import type { DeviceStore } from '../../stand-ins/deviceStore';
import { keyboardViews } from '../../stand-ins/keyboardViews';
import { createPickers } from './pickers';
import { createViewCapture } from './viewCapture';
import { DatePicker } from './views/DatePicker';
import { PdfView } from './views/PdfView';
import { Slider } from './views/Slider';
import { VideoView } from './views/VideoView';
import { wasmSqlDriver } from './wasmSqlDriver';
import { keyValueStorage, loadFileSystem, tokenStorage } from './webStorage';

async function renderPdf(html: string): Promise<Blob> {
  const response = await fetch('/preview/pdf', { method: 'POST', body: html });
  if (!response.ok) {
    throw new Error(`PDF rendering failed: ${await response.text()}`);
  }
  return response.blob();
}

export async function createBrowserPlatform(
  store: DeviceStore,
): Promise<PlatformServices & DeviceServices> {
  const fileSystem = await loadFileSystem(store);
  const services = createDeviceServices(store, fileSystem);

  return {
    ...services,
    ...createPickers(fileSystem, services),
    sqlDriver: wasmSqlDriver,
    keyValueStorage,
    tokenStorage,
    fileSystem,
    viewCapture: createViewCapture(fileSystem),
    printer: {
      createPdf: async (html, path) =>
        fileSystem.writeBlob(path, await renderPdf(html)),
      printPdf: services.printPdf,
    },
    views: { DatePicker, Slider, PdfView, VideoView, ...keyboardViews },
    hideSplashScreen: async () => document.getElementById('splash')?.remove(),
  };
}
