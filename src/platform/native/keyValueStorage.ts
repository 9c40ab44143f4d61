import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

// A named storage, because the default export is the legacy one, limited to 6 MB on Android.
export const keyValueStorage: KeyValueStorage = createAsyncStorage('pehchaan');
