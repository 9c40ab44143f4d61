import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { lightColors } from '../../theme';
import { createOperationQueue } from '../../utils/operationQueue';
import type {
  Notifications,
  PermissionStatus,
  ScheduledNotification,
} from '../types';
import { listenToPresses } from './notificationPresses';

const CHANNEL_ID = 'reminders';
// iOS keeps this many pending notifications and drops the rest.
const MAX_PENDING_COUNT = 64;

function convertSettings({
  authorizationStatus,
}: NotificationSettings): PermissionStatus {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

// The library parses Android's title and body as HTML.
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

async function scheduleNotification({
  id,
  title,
  body,
  link,
  triggerTime,
}: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title: formatText(title),
      body: formatText(body),
      data: { link },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightColors.primary,
        pressAction: { id: 'default' },
        ...(body
          ? { style: { type: AndroidStyle.BIGTEXT, text: formatText(body) } }
          : {}),
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerTime,
      // The default is an exact alarm, which needs a permission that the manifest removes.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceSchedule(
  notifications: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.cancelTriggerNotifications();

  const earliestNotifications = notifications
    .filter(({ triggerTime }) => triggerTime > Date.now())
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .slice(0, MAX_PENDING_COUNT);
  await Promise.all(earliestNotifications.map(scheduleNotification));
}

export function createNotifications(): Notifications {
  const enqueueOperation = createOperationQueue();

  return {
    getPermission: async () =>
      convertSettings(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      convertSettings(await notifee.requestPermission()),
    replaceSchedule: (notifications, channelName) =>
      enqueueOperation(() => replaceSchedule(notifications, channelName)),
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToPresses: listenToPresses(),
  };
}
