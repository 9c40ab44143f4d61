import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressButton';
import { buildTask } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';

const overdueTask = buildTask({ due: '2020-01-01T04:30:00.000Z' });
const renderTasks = () =>
  renderScreen('Tasks', { isSignedIn: true, records: { task: [overdueTask] } });

it('lists a new task under Upcoming', async () => {
  await renderScreen('Tasks', { isSignedIn: true });

  await pressButton('Add task');
  fireEvent.changeText(
    await screen.findByLabelText('What needs doing?'),
    'Visit the branch',
  );
  await userEvent.press(screen.getByRole('radio', { name: 'In a week' }));
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'Upcoming' }),
  ).toBeVisible();
  expect(screen.getByText('Visit the branch')).toBeVisible();
});

it('moves a completed task to Done', async () => {
  await renderTasks();

  await userEvent.press(
    await screen.findByRole('checkbox', { name: overdueTask.title }),
  );
  await userEvent.press(screen.getByRole('radio', { name: 'Done' }));

  expect(
    await screen.findByRole('checkbox', {
      name: overdueTask.title,
      checked: true,
    }),
  ).toBeVisible();
});

it('undoes a completion', async () => {
  await renderTasks();

  await userEvent.press(
    await screen.findByRole('checkbox', { name: overdueTask.title }),
  );
  await waitFor(() => expect(screen.queryByText(overdueTask.title)).toBeNull());
  await pressButton('Undo');

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeVisible();
});

it('deletes a task after confirmation', async () => {
  await renderTasks();

  await pressButton(/^Collect KYC papers/);
  await pressButton('Delete task');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Add task' })).toBeVisible();
  expect(screen.queryByText(overdueTask.title)).toBeNull();
});
