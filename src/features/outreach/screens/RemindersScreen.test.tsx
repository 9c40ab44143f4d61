import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { getRouteName } from '../../../../dev/navigateToRoute';
import type { FakePlatform } from '../../../../test/support/fakePlatform';
import { buildTask } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';

const task = buildTask({
  title: 'Call Asha Patel',
  due: addDays(new Date(), 2).toISOString(),
});
const taskLink = `pehchaan://tasks/${task.id}`;
const options = { isSignedIn: true, records: { task: [task] } };

function expectScheduledLinks(platform: FakePlatform, expectedLinks: string[]) {
  return waitFor(() =>
    expect(
      platform.store
        .getState()
        .notifications.map(({ link }) => link)
        .sort(),
    ).toEqual(expectedLinks),
  );
}

it('schedules a summary and a task alert without client details', async () => {
  const platform = await renderScreen('Reminders', options);

  await expectScheduledLinks(platform, [taskLink, 'pehchaan://today']);

  expect(JSON.stringify(platform.store.getState().notifications)).not.toContain(
    'Asha',
  );
});

it('moves the summary to the chosen time', async () => {
  const platform = await renderScreen('Reminders', options);

  await userEvent.press(
    await screen.findByRole('button', { name: /^Summary time/ }),
  );
  fireEvent(
    screen.getByTestId('system-date-picker'),
    'confirm',
    new Date('2027-01-10T07:15'),
  );

  const expectedTime = new Date(task.due!).setHours(7, 15, 0, 0);
  await waitFor(() =>
    expect(platform.store.getState().notifications).toContainEqual(
      expect.objectContaining({ triggerTime: expectedTime }),
    ),
  );
});

it('cancels the reminders of a completed task', async () => {
  const platform = await renderScreen('Tasks', options);
  await expectScheduledLinks(platform, [taskLink, 'pehchaan://today']);

  await userEvent.press(screen.getByRole('checkbox', { name: task.title }));

  await expectScheduledLinks(platform, []);
});

it.each([
  [taskLink, 'TaskForm'],
  ['pehchaan://today', 'Today'],
  ['pehchaan://unknown', 'Home'],
])('opens %s at %s', async (link, expectedRouteName) => {
  const platform = await renderScreen('Home', options);

  await act(async () => platform.pressNotification(link));

  expect(getRouteName()).toBe(expectedRouteName);
});

it('offers the system settings after the permission is refused', async () => {
  const platform = await renderScreen('Reminders', {
    ...options,
    switches: { isNotificationsAllowed: false },
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Turn on reminders' }),
  );
  await userEvent.press(
    await screen.findByRole('button', { name: 'Open Settings' }),
  );

  expect(platform.store.getState().openedLinks).toEqual(['app-settings:']);
});
