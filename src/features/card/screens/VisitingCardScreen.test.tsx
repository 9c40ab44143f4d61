import { screen, userEvent } from '@testing-library/react-native';
import { setSwitches } from '../../../../dev/stand-ins/deviceStore';
import { renderScreen } from '../../../../test/support/renderScreen';
import { FUND_DISTRIBUTOR_TAGLINE } from '../../brand';

const ON_CARD = { includeHiddenElements: true };

it('asks a visitor to complete the profile', async () => {
  await renderScreen('VisitingCard');

  expect(await screen.findByText('Complete your profile')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share card' })).toBeNull();
});

it('shows the ARN with the prescribed tagline in the preview and all five designs', async () => {
  await renderScreen('VisitingCard', {
    isSignedIn: true,
    profile: { arn: 'ARN-123456', agentCode: null },
  });

  expect(await screen.findAllByText('ARN-123456', ON_CARD)).toHaveLength(6);
  expect(screen.getAllByText(FUND_DISTRIBUTOR_TAGLINE, ON_CARD)).toHaveLength(
    6,
  );
});

it('has no tagline without an ARN', async () => {
  await renderScreen('VisitingCard', {
    isSignedIn: true,
    profile: { arn: null },
  });
  await screen.findByRole('button', { name: 'Share card' });

  expect(screen.queryByText(FUND_DISTRIBUTOR_TAGLINE, ON_CARD)).toBeNull();
});

it('says so when the file cannot be written', async () => {
  const platform = await renderScreen('VisitingCard', { isSignedIn: true });
  const button = await screen.findByRole('button', { name: 'Share contact' });
  setSwitches(platform.store, { isStorageFull: true });

  await userEvent.press(button);

  expect(
    await screen.findByText(/Check that your phone has free space/),
  ).toBeOnTheScreen();
});
