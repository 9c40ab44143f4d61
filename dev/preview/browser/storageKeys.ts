/** The preview's localStorage keys. Playwright writes them before the page loads. */
export const storageKeys = {
  /** Prefix of the app's own key-value storage. */
  appPrefix: 'app:',
  token: 'preview:token',
  device: 'preview:device',
  fontScale: 'preview:fontScale',
  apiBaseUrl: 'preview:apiBaseUrl',
} as const;
