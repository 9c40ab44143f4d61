import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { getRouteName } from '../../../../dev/navigateToRoute';
import {
  buildClient,
  buildPolicy,
} from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';
import type { Policy } from '../../../database/records';

const client = buildClient();

function renderForm(policy?: Policy) {
  return renderScreen('PolicyForm', {
    isSignedIn: true,
    params: { clientId: client.id, policyId: policy?.id },
    records: { client: [client], policy: policy ? [policy] : [] },
  });
}

async function pickDate(label: RegExp, localDate: string) {
  await userEvent.press(await screen.findByRole('button', { name: label }));
  fireEvent(
    screen.getByTestId('system-date-picker'),
    'confirm',
    new Date(`${localDate}T02:06`),
  );
}

// The start dates are far ahead, so that the suggestions do not depend on today's date.
it('suggests the next due date from the start date and the mode', async () => {
  await renderForm();

  await pickDate(/^Start date/, '2099-01-31');
  await userEvent.press(screen.getByRole('radio', { name: 'Monthly' }));

  expect(
    await screen.findByRole('button', { name: 'Next due date: 28 Feb 2099' }),
  ).toBeVisible();
});

it('keeps a due date that the agent picked, and offers the suggestion', async () => {
  await renderForm();

  await pickDate(/^Start date/, '2099-01-31');
  await pickDate(/^Next due date/, '2099-06-10');
  await userEvent.press(screen.getByRole('radio', { name: 'Monthly' }));

  expect(
    screen.getByRole('button', { name: 'Next due date: 10 Jun 2099' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Use 28 Feb 2099' })).toBeVisible();
});

it('requires the insurer, plan, amounts and start date of a new policy', async () => {
  await renderForm();

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findAllByText('Fill this in')).toHaveLength(5);
});

it('saves an imported policy that has gaps', async () => {
  await renderForm(
    buildPolicy({
      clientId: client.id,
      insurer: '',
      planName: '',
      premium: 0,
      sumAssured: 0,
      startDate: null,
    }),
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getRouteName()).toBe('Home'));
});

it('deletes an edited policy without also asking about the unsaved input', async () => {
  await renderForm(buildPolicy({ clientId: client.id }));
  fireEvent.changeText(await screen.findByLabelText('Nominee'), 'Kiran');

  await userEvent.press(screen.getByRole('button', { name: 'Delete policy' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(getRouteName()).toBe('Home'));
});
