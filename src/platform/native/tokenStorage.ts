import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../types';

const service = 'com.pehchaan.app.session';

export const tokenStorage: TokenStorage = {
  async getToken() {
    // Android can invalidate a keystore key. An unreadable token means signing in again.
    const credentials = await Keychain.getGenericPassword({ service }).catch(
      () => null,
    );
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await Keychain.setGenericPassword('session', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error('The keystore did not store the session token');
    }
  },
  async removeToken() {
    await Keychain.resetGenericPassword({ service });
  },
};
