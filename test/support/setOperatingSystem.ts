import { Platform } from 'react-native';

/** Jest's default is iOS. The setting lasts until the next call in the same test file. */
export function setOperatingSystem(
  name: 'android' | 'ios',
  version = 36,
): void {
  Object.defineProperties(Platform, {
    OS: { value: name, configurable: true },
    Version: { value: version, configurable: true },
  });
}
