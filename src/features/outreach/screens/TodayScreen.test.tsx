import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressButton';
import {
  buildClient,
  buildPolicy,
  buildTask,
} from '../../../../test/support/recordBuilders';
import {
  renderScreen,
  type RenderOptions,
} from '../../../../test/support/renderScreen';
import { addCalendarDays, getToday } from '../../../utils/dates';

const today = getToday();
const rohit = buildClient({ name: 'Rohit Desai', language: 'hi' });
const duePolicy = buildPolicy({ clientId: rohit.id, nextDue: today });

function renderToday(
  records: RenderOptions['records'] = { client: [rohit], policy: [duePolicy] },
) {
  return renderScreen('Today', { isSignedIn: true, records });
}

it('opens WhatsApp with a reminder in the language of the client, in two taps', async () => {
  const platform = await renderToday();

  await pressButton('Remind: Rohit Desai');
  await pressButton('Message');

  const [link = ''] = platform.store.getState().openedLinks;
  expect(decodeURIComponent(link)).toMatch(
    /^https:\/\/wa.me\/919876543210\?text=प्रिय Rohit Desai, .*₹18,400/,
  );
});

it('marks the row as contacted, and undoes that', async () => {
  await renderToday();
  await pressButton('Remind: Rohit Desai');
  await pressButton('Message');
  expect(await screen.findByText('Contacted')).toBeVisible();

  await pressButton('Undo: Rohit Desai');

  expect(
    await screen.findByRole('button', { name: 'Remind: Rohit Desai' }),
  ).toBeVisible();
});

it('asks before closing an edited message', async () => {
  await renderToday();
  await pressButton('Remind: Rohit Desai');
  fireEvent.changeText(
    await screen.findByPlaceholderText('Message'),
    'Call me',
  );

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByPlaceholderText('Message')).toHaveDisplayValue(
    'Call me',
  );
});

it('moves a due date to the next one, and undoes that', async () => {
  await renderToday();
  await pressButton(/^Move to/);
  expect(await screen.findByText('Nothing for today')).toBeVisible();

  await pressButton('Undo');

  expect(await screen.findByText('₹18,400 due today')).toBeVisible();
});

it('offers a call instead of a message to a client who opted out', async () => {
  await renderToday({
    client: [{ ...rohit, isMessagingOptedOut: true }],
    policy: [duePolicy],
  });

  expect(
    await screen.findByRole('button', { name: 'Call: Rohit Desai' }),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Remind:/ })).toBeNull();
});

it('closes an enquiry after the reply', async () => {
  await renderToday({
    client: [rohit],
    task: [
      buildTask({
        source: 'enquiry',
        clientId: rohit.id,
        due: '2020-01-01T04:30:00.000Z',
      }),
    ],
  });
  await pressButton('Reply: Rohit Desai');
  await pressButton('Message');

  await pressButton('Close enquiry: Rohit Desai');

  expect(await screen.findByText('Nothing for today')).toBeVisible();
});

it('shows later dates in the 30-day view', async () => {
  await renderToday({
    client: [rohit],
    policy: [{ ...duePolicy, nextDue: addCalendarDays(today, 20) }],
  });

  await userEvent.press(
    await screen.findByRole('radio', { name: 'Next 30 days' }),
  );

  expect(await screen.findByText('Rohit Desai')).toBeVisible();
});

describe('on Home', () => {
  it('shows a hint when nothing is due', async () => {
    await renderScreen('Home');

    expect(
      await screen.findByText(
        'Birthdays, due dates and your tasks appear here.',
      ),
    ).toBeVisible();
  });

  it('completes an overdue task', async () => {
    await renderScreen('Home', {
      isSignedIn: true,
      records: { task: [buildTask({ due: '2020-01-01T04:30:00.000Z' })] },
    });

    await pressButton('Done: Collect KYC papers');

    await waitFor(() =>
      expect(screen.queryByText('Collect KYC papers')).toBeNull(),
    );
  });
});
