import notifee, { AlarmType, EventType } from 'react-native-notify-kit';
import { setOperatingSystem } from '../../../test/support/setOperatingSystem';
import { createNotifications } from './notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const library = jest.mocked(notifee);
const notification = { id: 'today', data: { link: 'pehchaan://today' } };

function buildReminder(minuteCount: number, title = 'Today') {
  return {
    id: String(minuteCount),
    title,
    body: 'Two birthdays',
    link: 'pehchaan://today',
    triggerTime: Date.now() + minuteCount * 60_000,
  };
}

function listScheduledIds() {
  return library.createTriggerNotification.mock.calls.map(([{ id }]) => id);
}

function pressInBackground() {
  return library.onBackgroundEvent.mock.lastCall?.[0]({
    type: EventType.PRESS,
    detail: { notification },
  });
}

async function subscribeToPresses(notifications = createNotifications()) {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  await new Promise(resolve => setTimeout(resolve, 0));
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  setOperatingSystem('android');
  library.getInitialNotification.mockResolvedValue(null);
});

it('replaces the schedule with inexact alarms that carry their link', async () => {
  const reminder = buildReminder(5);

  await createNotifications().replaceSchedule([reminder], 'Reminders');

  expect(library.cancelTriggerNotifications).toHaveBeenCalled();
  expect(library.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ data: { link: reminder.link } }),
    expect.objectContaining({
      timestamp: reminder.triggerTime,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }),
  );
});

it('skips a past time, which the library rejects', async () => {
  await createNotifications().replaceSchedule(
    [buildReminder(-1), buildReminder(1)],
    'Reminders',
  );

  expect(listScheduledIds()).toEqual(['1']);
});

it('keeps the 64 earliest notifications', async () => {
  const reminders = Array.from({ length: 70 }, (_value, index) =>
    buildReminder(70 - index),
  );

  await createNotifications().replaceSchedule(reminders, 'Reminders');

  expect(listScheduledIds()).toEqual(
    Array.from({ length: 64 }, (_value, index) => String(index + 1)),
  );
});

it.each([
  ['android', 'A &amp; B &lt;b>'],
  ['ios', 'A & B <b>'],
] as const)("keeps the user's text literal on %s", async (name, title) => {
  setOperatingSystem(name);

  await createNotifications().replaceSchedule(
    [buildReminder(1, 'A & B <b>')],
    'Reminders',
  );

  expect(library.createTriggerNotification.mock.lastCall?.[0].title).toBe(
    title,
  );
});

it.each([
  [-1, 'denied'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'reports the authorization status %s as %s',
  async (authorizationStatus, status) => {
    (library.requestPermission as jest.Mock).mockResolvedValueOnce({
      authorizationStatus,
    });

    expect(await createNotifications().requestPermission()).toBe(status);
  },
);

it('reports the press that launched the app', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });

  expect((await subscribeToPresses()).mock.calls).toEqual([
    ['pehchaan://today'],
  ]);
});

it('reports a press once when it arrives both as an early event and as the launch', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
  const notifications = createNotifications();
  await pressInBackground();

  expect((await subscribeToPresses(notifications)).mock.calls).toEqual([
    ['pehchaan://today'],
  ]);
});

it('reports a press while the app is in the background', async () => {
  const listener = await subscribeToPresses();

  await pressInBackground();

  expect(listener).toHaveBeenCalledWith('pehchaan://today');
});
