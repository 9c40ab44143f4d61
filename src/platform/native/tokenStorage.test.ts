import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.requireMock('react-native-keychain');
const service = 'com.pehchaan.app.session';

it('stores the token for this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service });

  await tokenStorage.setToken('secret');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'secret',
    { service, accessible: 'thisDeviceOnly' },
  );
});

it('rejects when the keystore refuses the token', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.setToken('secret')).rejects.toThrow(
    'did not store',
  );
});

it.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads %j as %s', async (credentials, token) => {
  keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await tokenStorage.getToken()).toBe(token);
});

it('has no token when the keystore cannot decrypt it', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));

  expect(await tokenStorage.getToken()).toBeNull();
});

it('removes the token of the same service', async () => {
  await tokenStorage.removeToken();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
