import { Linking } from 'react-native';
import InAppReview from 'react-native-in-app-review';
import { setOperatingSystem } from '../../../test/support/setOperatingSystem';
import { createStoreReview } from './storeReview';

jest.mock('react-native-in-app-review', () => ({
  isAvailable: () => true,
  RequestInAppReview: jest.fn(),
}));

beforeEach(() =>
  jest
    .mocked(InAppReview.RequestInAppReview)
    .mockReset()
    .mockRejectedValue(new Error('No Play Store')),
);

it('resolves when the system declines the rating dialog', async () => {
  await expect(
    createStoreReview(undefined).requestReview(),
  ).resolves.toBeUndefined();
});

it.each([
  ['android', 'https://play.google.com/store/apps/details?id=com.pehchaan.app'],
  ['ios', 'https://apps.apple.com/app/id123?action=write-review'],
] as const)('opens the store page on %s', async (name, url) => {
  setOperatingSystem(name);

  await createStoreReview('123').openStorePage();

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

it('falls back to the rating dialog on iOS without an App Store id', async () => {
  setOperatingSystem('ios');

  await createStoreReview(undefined).openStorePage();

  expect(InAppReview.RequestInAppReview).toHaveBeenCalled();
});
