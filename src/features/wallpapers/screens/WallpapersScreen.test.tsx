import { act, screen, userEvent } from '@testing-library/react-native';
import { fakeContent } from '../../../../dev/fake-server/fixtures/content';
import { createContentRoute } from '../../../../dev/fake-server/routes/content';
import { createFakePlatform } from '../../../../test/support/fakePlatform';
import { renderScreen } from '../../../../test/support/renderScreen';
import type { DownloadRequest } from '../../../platform/types';
import type { Wallpaper } from '../wallpapers';

const wallpaper = fakeContent.find(
  ({ kind }) => kind === 'wallpaper',
) as Wallpaper;

async function renderGallery(wallpapers: Wallpaper[]) {
  const platform = createFakePlatform();
  platform.server.overrideRoute(createContentRoute(wallpapers));
  await renderScreen('Wallpapers', { platform });
}

it('has an empty state', async () => {
  await renderGallery([]);

  expect(await screen.findByText('No wallpapers yet')).toBeVisible();
});

it('shows an editor’s own category as typed', async () => {
  await renderGallery([
    { ...wallpaper, details: { ...wallpaper.details, category: 'Cricket' } },
  ]);

  expect(await screen.findByRole('radio', { name: 'Cricket' })).toBeVisible();
});

it('shows the progress of a download', async () => {
  const platform = await renderScreen('WallpaperDetail', {
    params: { wallpaper },
  });
  const button = await screen.findByRole('button', { name: /^Download/ });
  const requests: DownloadRequest[] = [];
  jest
    .spyOn(platform.fileSystem, 'downloadFile')
    .mockImplementation(request => new Promise(() => requests.push(request)));

  await userEvent.press(button);
  act(() => requests.forEach(request => request.onProgress?.(0.4)));

  expect(await screen.findByText('Downloading… 40%')).toBeVisible();
});
