import { createStore, del, entries, set } from 'idb-keyval';
import type {
  FilePath,
  KeyValueStorage,
  TokenStorage,
} from '../../../src/platform/types';
import {
  createBlobFileSystem,
  type BlobFileSystem,
  type StoredFile,
} from '../../stand-ins/blobFileSystem';
import {
  createDeviceStore,
  type DeviceStore,
} from '../../stand-ins/deviceStore';
import { storageKeys } from './storageKeys';

const { appPrefix } = storageKeys;

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(appPrefix + key),
  setItem: async (key, value) => localStorage.setItem(appPrefix + key, value),
  removeItem: async key => localStorage.removeItem(appPrefix + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(appPrefix))
      .map(key => key.slice(appPrefix.length)),
};

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(storageKeys.token),
  setToken: async token => localStorage.setItem(storageKeys.token, token),
  removeToken: async () => localStorage.removeItem(storageKeys.token),
};

/** Switches and pending notifications survive a reload, as they survive an app restart. */
export function loadDeviceStore(): DeviceStore {
  const store = createDeviceStore(
    JSON.parse(localStorage.getItem(storageKeys.device) ?? '{}'),
  );
  store.subscribe(({ switches, notifications }) =>
    localStorage.setItem(
      storageKeys.device,
      JSON.stringify({ switches, notifications }),
    ),
  );
  return store;
}

export async function loadFileSystem(
  store: DeviceStore,
): Promise<BlobFileSystem> {
  const fileStore = createStore('files', 'files');
  return createBlobFileSystem({
    store,
    initialFiles: await entries<FilePath, StoredFile>(fileStore),
    createUri: (_path, blob) => URL.createObjectURL(blob),
    fetchUrl: (url, init) => fetch(url, init),
    persistFile: (path, file) =>
      file ? set(path, file, fileStore) : del(path, fileStore),
  });
}
