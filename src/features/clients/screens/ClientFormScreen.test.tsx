import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressButton';
import { buildClient } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';

const asha = buildClient();

async function fillNewClient(name: string, phone: string) {
  const platform = await renderScreen('ClientForm', {
    isSignedIn: true,
    records: { client: [asha] },
  });
  fireEvent.changeText(await screen.findByLabelText('Full name'), name);
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  return platform;
}

it('shows an invalid phone number at its field and keeps the input', async () => {
  await fillNewClient('Rohit Desai', '12345');

  await pressButton('Save');

  expect(
    await screen.findByText('Enter a 10-digit phone number'),
  ).toBeVisible();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('12345');
});

it('warns about a likely duplicate', async () => {
  await fillNewClient('Ashaben Patel', '098765 43210');

  expect(
    await screen.findByText('Asha Patel is already saved with this number.'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save anyway' })).toBeEnabled();
});

it('asks before discarding unsaved input', async () => {
  await fillNewClient('Rohit Desai', '');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Rohit Desai');
});

it('saves a tag that was typed but not added', async () => {
  await fillNewClient('Rohit Desai', '9123456789');
  fireEvent.changeText(screen.getByLabelText('New tag'), ' Society ');

  await pressButton('Save');

  expect(await screen.findByText('Society')).toBeVisible();
});
