import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressButton';
import { buildGoal } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';

it('plans a goal without a client', async () => {
  await renderScreen('Goals', { isSignedIn: true });

  await pressButton('Add goal');
  fireEvent.changeText(await screen.findByLabelText('Cost today'), '25 lakh');
  fireEvent.changeText(screen.getByLabelText('Saved so far'), '6,00,000');
  await pressButton('Save');

  expect(await screen.findByText(/^My own goal · Planned on/)).toBeVisible();
  expect(screen.getByText('₹12,282')).toBeVisible();
});

it('totals the SIPs of the listed goals', async () => {
  const amounts = { targetToday: 2_500_000, savedNow: 600_000 };
  await renderScreen('Goals', {
    isSignedIn: true,
    records: { goal: [buildGoal(amounts), buildGoal(amounts)] },
  });

  expect(await screen.findByText('₹24,564')).toBeVisible();
});

it('starts a new goal with the type of the filter', async () => {
  await renderScreen('Goals', {
    isSignedIn: true,
    records: { goal: [buildGoal()] },
  });
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Retirement' }),
  );

  await userEvent.press(
    screen.getAllByRole('button', { name: 'Add goal' })[0]!,
  );

  expect(await screen.findByLabelText('Years to go')).toHaveDisplayValue('25');
});

it('needs no SIP when the savings cover the goal', async () => {
  const goal = buildGoal({ savedNow: 5_000_000 });
  await renderScreen('GoalDetail', {
    isSignedIn: true,
    params: { goalId: goal.id },
    records: { goal: [goal] },
  });

  expect(await screen.findByText('Savings already cover it')).toBeVisible();
  expect(screen.getByText('100%')).toBeVisible();
});

it('changes only the untouched assumptions with the type', async () => {
  await renderScreen('GoalForm', { isSignedIn: true });

  fireEvent.changeText(await screen.findByLabelText('Years to go'), '2');
  await userEvent.press(screen.getByRole('radio', { name: 'Short-term' }));

  expect(screen.getByLabelText('Years to go')).toHaveDisplayValue('2');
  expect(
    screen.getByLabelText('Expected return (% a year)'),
  ).toHaveDisplayValue('7');
});

it('links a client who is added from the picker', async () => {
  await renderScreen('GoalForm', { isSignedIn: true });

  await pressButton('Client: Choose a client');
  await pressButton('Add client');
  fireEvent.changeText(
    await screen.findByLabelText('Full name'),
    'Rohit Desai',
  );
  fireEvent.changeText(screen.getByLabelText('Phone number'), '9123456789');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Client: Rohit Desai' }),
  ).toBeVisible();
});
