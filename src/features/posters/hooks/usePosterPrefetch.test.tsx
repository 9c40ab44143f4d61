import { waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/support/fakePlatform';
import { renderWithProviders } from '../../../../test/support/renderScreen';
import { usePosterPrefetch } from './usePosterPrefetch';

function PosterPrefetcher() {
  usePosterPrefetch();
  return null;
}

it('downloads the later files after one download fails', async () => {
  const platform = createFakePlatform();
  const downloadFile = jest
    .spyOn(platform.fileSystem, 'downloadFile')
    .mockRejectedValueOnce(new Error('Download has status 404'));

  await renderWithProviders(<PosterPrefetcher />, {
    platform,
    isSignedIn: true,
  });

  await waitFor(() =>
    expect(downloadFile.mock.calls.length).toBeGreaterThan(1),
  );
});
