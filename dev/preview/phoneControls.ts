import type { PlatformServices } from '../../src/platform/types';
import type { DeviceStore, DeviceSwitches } from '../stand-ins/deviceStore';

/** What the side panel and Playwright can do to the previewed phone. */
export interface PhoneControls {
  store: DeviceStore;
  platform: PlatformServices;
  setSwitches(changes: Partial<DeviceSwitches>): void;
  pressBack(): void;
  pressNotification(link: string): void;
  navigate(routeName: string, params?: object): void;
  flushDatabases(): Promise<void>;
  /** Undefined until the navigator has mounted. */
  getRouteName(): string | undefined;
}

export const phoneReadyMessage = 'phone-ready';

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}
