import { screen, userEvent } from '@testing-library/react-native';
import { getRouteName } from '../../../../dev/navigateToRoute';
import { buildClient } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';

const asha = buildClient({ tags: ['VIP'] });
const rohit = buildClient({
  name: 'Rohit Desai',
  phone: '+919123456789',
  pipelineStage: 'prospect',
});

async function renderClients() {
  const platform = await renderScreen('Clients', {
    isSignedIn: true,
    records: { client: [asha, rohit] },
  });
  await screen.findByText('2 people');
  return platform;
}

it('narrows the list while typing', async () => {
  await renderClients();

  await userEvent.type(screen.getByLabelText('Search clients'), 'roh');

  expect(await screen.findByText('1 person')).toBeVisible();
  expect(screen.queryByText('Asha Patel')).toBeNull();
});

it('combines the stage and tag filters, and resets them from the empty result', async () => {
  await renderClients();

  await userEvent.press(screen.getByRole('radio', { name: 'Prospects' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'VIP' }));
  await userEvent.press(
    await screen.findByRole('button', { name: 'Show everyone' }),
  );

  expect(await screen.findByText('2 people')).toBeVisible();
});

it('dials a client from her row', async () => {
  const platform = await renderClients();

  await userEvent.press(
    screen.getByRole('button', { name: 'Call Asha Patel' }),
  );

  expect(platform.store.getState().openedLinks).toEqual(['tel:+919876543210']);
});

it('asks a visitor to sign in before adding a client', async () => {
  await renderScreen('Clients');

  await userEvent.press(
    await screen.findByRole('button', { name: 'Add client' }),
  );

  expect(getRouteName()).toBe('SignIn');
});
