import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => ({ getAllKeys: async () => ['settings'] })),
}));

it('uses a named storage instead of the size-limited legacy one', async () => {
  expect(createAsyncStorage).toHaveBeenCalledWith('pehchaan');
  expect(await keyValueStorage.getAllKeys()).toEqual(['settings']);
});
