import { fireEvent, screen } from '@testing-library/react-native';
import {
  createWebsiteRoutes,
  fakeWebsite,
} from '../../../../dev/fake-server/routes/website';
import { createFakePlatform } from '../../../../test/support/fakePlatform';
import { renderScreen } from '../../../../test/support/renderScreen';
import type { Website } from '../../../api/endpoints/website';

function renderWebsite(fields: Partial<Website>) {
  const platform = createFakePlatform();
  createWebsiteRoutes({ ...fakeWebsite, ...fields }).forEach(route =>
    platform.server.overrideRoute(route),
  );
  return renderScreen('Website', { platform, isSignedIn: true });
}

const findButton = (name: string) => screen.findByRole('button', { name });

it('asks a visitor to sign in before the builder opens', async () => {
  await renderScreen('Website');

  fireEvent.press(await findButton('Create my website'));

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('offers Share only once the draft is published', async () => {
  await renderWebsite({});
  const publishButton = await findButton('Publish');
  expect(screen.queryByText('Share my website')).toBeNull();

  fireEvent.press(publishButton);

  expect(await findButton('Share my website')).toBeOnTheScreen();
});

it('says when the live page lacks the latest edits', async () => {
  await renderWebsite({
    state: 'published',
    publicUrl: 'https://pehchaan.test/site/priya-shah',
    hasUnpublishedChanges: true,
  });

  expect(await findButton('Publish changes')).toBeOnTheScreen();
  expect(
    screen.getByText(/Visitors still see the earlier version/),
  ).toBeOnTheScreen();
});
