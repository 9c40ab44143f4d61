import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { getRouteName, navigateToRoute } from './navigateToRoute';
import { apiBaseUrl } from './preview/browser/apiBaseUrl';
import { installBackButton, pressBack } from './preview/browser/backButton';
import { createBrowserPlatform } from './preview/browser/createBrowserPlatform';
import { loadFonts } from './preview/browser/fonts';
import { installFontScale } from './preview/browser/fontScale';
import { installNetworkSwitch } from './preview/browser/networkSwitch';
import './preview/browser/phone.css';
import { storageKeys } from './preview/browser/storageKeys';
import { flushDatabases } from './preview/browser/wasmSqlDriver';
import { loadDeviceStore } from './preview/browser/webStorage';
import { phoneReadyMessage } from './preview/phoneControls';
import { setSwitches } from './stand-ins/deviceStore';

/** The preview's counterpart of index.js: renders the app with stand-ins for the native adapters. */
export async function mountPhone(container: HTMLElement): Promise<void> {
  const store = loadDeviceStore();
  const [platform] = await Promise.all([
    createBrowserPlatform(store),
    loadFonts(),
  ]);
  installNetworkSwitch(store);
  installBackButton();
  installFontScale(Number(localStorage.getItem(storageKeys.fontScale) ?? 1));

  window.phoneControls = {
    store,
    platform,
    pressBack,
    pressNotification: platform.pressNotification,
    setSwitches: changes => setSwitches(store, changes),
    navigate: navigateToRoute,
    flushDatabases,
    getRouteName,
  };
  window.parent.postMessage(phoneReadyMessage, location.origin);

  // An error that reaches an error boundary also counts as a page error, which fails a test.
  createRoot(container, { onCaughtError: error => reportError(error) }).render(
    <App platform={platform} apiBaseUrl={apiBaseUrl} />,
  );
}
