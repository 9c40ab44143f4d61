import { Platform } from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { Notifications } from '../types';

/**
 * Registers the library's event handlers, which must exist before the first render, and returns
 * the subscribe function. A press that arrives without a subscriber waits for the next one.
 */
export function listenToPresses(): Notifications['subscribeToPresses'] {
  const listeners = new Set<(link: string) => void>();
  let pendingLink: string | null = null;
  let lastPressedId: string | undefined;

  function reportLink(link: string): void {
    pendingLink = listeners.size === 0 ? link : null;
    listeners.forEach(listener => listener(link));
  }

  function reportPress({ id, data }: Notification): void {
    lastPressedId = id;
    if (typeof data?.link === 'string') {
      reportLink(data.link);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  // iOS reports the launching press as a foreground event. Android may or may not send an event too.
  async function reportLaunchingPress(): Promise<void> {
    const launch =
      Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    if (launch && launch.notification.id !== lastPressedId) {
      reportPress(launch.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (pendingLink) {
      reportLink(pendingLink);
    }
    reportLaunchingPress();
    return () => listeners.delete(listener);
  };
}
