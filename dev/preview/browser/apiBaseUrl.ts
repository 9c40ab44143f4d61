import { storageKeys } from './storageKeys';

/** Tests store an address, so that one preview build serves any number of API servers. */
export const apiBaseUrl: string =
  localStorage.getItem(storageKeys.apiBaseUrl) ??
  import.meta.env.VITE_API_BASE_URL;
