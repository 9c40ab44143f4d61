import { BackHandler } from 'react-native';
import { navigationRef } from '../../../src/navigation/navigationRef';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

/** Implements BackHandler, which React Native Web lacks. */
export function installBackButton(): void {
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** Android's order: an open Modal, then the newest BackHandler listener, then the navigator. */
export function pressBack(): void {
  // A Modal renders outside the root. The app's own overlays render inside it and use BackHandler.
  if (document.querySelector('[aria-modal="true"]:not(#root *)')) {
    // React Native Web calls a Modal's onRequestClose on Escape.
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    return;
  }
  const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
  const isHandled = [...listeners].reverse().some(listener => listener(event));
  if (!isHandled && navigationRef.canGoBack()) {
    navigationRef.goBack();
  }
}
