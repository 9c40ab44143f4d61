import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressButton';
import {
  buildClient,
  buildNeedsAnalysis,
  buildPolicy,
} from '../../../../test/support/recordBuilders';
import {
  renderScreen,
  type RenderOptions,
} from '../../../../test/support/renderScreen';

const asha = buildClient({ dob: '1990-01-01' });

function renderDetail(records: RenderOptions['records'] = {}) {
  return renderScreen('ClientDetail', {
    isSignedIn: true,
    params: { clientId: asha.id },
    records: { client: [asha], ...records },
  });
}

it('explains that a deleted client is gone', async () => {
  await renderDetail({ client: [] });

  expect(await screen.findByText('This is no longer here')).toBeVisible();
});

it('adds a call to the contact history', async () => {
  await renderDetail();

  await pressButton('Call');

  expect(await screen.findByText(/Phone opened$/)).toBeVisible();
});

it('keeps the client when the deletion is cancelled', async () => {
  await renderDetail();

  await pressButton('Delete client');
  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Asha Patel' })).toBeVisible();
});

describe('family', () => {
  it('adds a new member who shares the phone number', async () => {
    await renderDetail();

    await pressButton(/^Add family member/);
    await pressButton('Someone new');
    fireEvent.changeText(
      await screen.findByLabelText('Full name'),
      'Diya Patel',
    );
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Diya Patel · 98765 43210' }),
    ).toBeVisible();
  });

  it('links a saved client', async () => {
    await renderDetail({
      client: [asha, buildClient({ name: 'Kiran Patel' })],
    });

    await pressButton(/^Add family member/);
    await pressButton('Someone already saved');
    await pressButton(/^Kiran Patel/);

    expect(
      await screen.findByRole('button', {
        name: 'Remove Kiran Patel from the family',
      }),
    ).toBeVisible();
  });

  it('undoes the removal of a member', async () => {
    const family = [asha, buildClient({ name: 'Kiran Patel' })].map(client => ({
      ...client,
      householdId: asha.id,
    }));
    await renderDetail({ client: family });

    await pressButton('Remove Kiran Patel from the family');
    await waitFor(() => expect(screen.queryByText('Kiran Patel')).toBeNull());
    await pressButton('Undo');

    expect(await screen.findByText('Kiran Patel')).toBeVisible();
  });
});

describe('needs analysis', () => {
  it('keeps the earlier analysis beside a new one that counts only active life cover', async () => {
    const policy = [
      {},
      { status: 'lapsed' as const },
      { policyType: 'health' as const },
    ].map(fields => buildPolicy({ clientId: asha.id, ...fields }));
    await renderDetail({
      policy,
      needsAnalysis: [buildNeedsAnalysis({ clientId: asha.id })],
    });

    await pressButton('Start a needs analysis');
    await pressButton('Continue');
    await screen.findByLabelText('Age now');
    await pressButton('Continue');
    expect(
      await screen.findByLabelText('Present life cover'),
    ).toHaveDisplayValue('10,00,000');
    await pressButton('Show result');
    await screen.findByText('How it adds up');
    await pressButton('Back');

    expect(await screen.findAllByText(/more needed$/)).toHaveLength(2);
  });

  it('stays on a step whose input is invalid', async () => {
    await renderDetail();

    await pressButton(/^Start a needs analysis/);
    fireEvent.changeText(
      await screen.findByLabelText('Yearly income'),
      '500000',
    );
    fireEvent.changeText(
      screen.getByLabelText('Own yearly spending'),
      '600000',
    );
    await pressButton('Continue');

    expect(await screen.findByText('Enter less than the income')).toBeVisible();
  });
});
