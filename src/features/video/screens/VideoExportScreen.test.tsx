import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  defineFakeRoute,
  FakeProblem,
} from '../../../../dev/fake-server/fakeRoute';
import { buildTemplate } from '../../../../dev/fake-server/fixtures/templates';
import { buildVideo } from '../../../../dev/fake-server/routes/videos';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../../../test/support/fakePlatform';
import { renderScreen } from '../../../../test/support/renderScreen';
import type { Template } from '../../../api/endpoints/templates';
import type { Video } from '../../../api/endpoints/videos';
import { navigationRef } from '../../../navigation/navigationRef';

const POLLING = { timeout: 10_000 };

async function shareVideo(
  platform: FakePlatform,
  changes: Partial<Template> = {},
) {
  const template = buildTemplate({
    mediaType: 'video',
    durationSeconds: 10,
    ...changes,
  });
  await renderScreen('Editor', {
    platform,
    isSignedIn: true,
    profile: { arn: null, photoUri: null, logoUri: null },
    params: { template },
  });
  await userEvent.paste(await screen.findByLabelText('Heading'), 'Dear Asha');
  await userEvent.press(screen.getByRole('button', { name: 'Share' }));
}

function answerPolls(platform: FakePlatform, changes: Partial<Video>) {
  return platform.server.overrideRoute(
    defineFakeRoute('get', '/videos/{id}', () => buildVideo(changes)),
  );
}

function countRequests({ server }: FakePlatform, method: string) {
  return server.requests.filter(
    request => request.method === method && request.path.startsWith('/videos'),
  ).length;
}

function waitForRoute(name: string) {
  return waitFor(
    () => expect(navigationRef.getCurrentRoute()?.name).toBe(name),
    POLLING,
  );
}

async function pressRetry() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }, POLLING),
  );
}

it('shows the server’s progress', async () => {
  const platform = createFakePlatform();
  answerPolls(platform, { state: 'rendering', progress: 0.6 });

  await shareVideo(platform);

  expect(await screen.findByText('59%')).toBeVisible();
});

it('frees the server’s copy once the video is stored', async () => {
  const platform = createFakePlatform();

  await shareVideo(platform);

  await waitForRoute('Share');
  await waitFor(() => expect(countRequests(platform, 'delete')).toBe(1));
});

it('uploads again after a failed render', async () => {
  const platform = createFakePlatform();
  const restoreRoute = answerPolls(platform, { state: 'failed' });
  await shareVideo(platform);
  await screen.findByText(/couldn’t make this video/);

  restoreRoute();
  await pressRetry();

  await waitForRoute('Share');
  expect(countRequests(platform, 'post')).toBe(2);
});

it('starts another render when the interrupted one has expired', async () => {
  const platform = createFakePlatform();
  const restoreRoute = platform.server.failRoute('get', '/videos/{id}/file');
  await shareVideo(platform);
  await screen.findByText(/didn’t reach your phone/, {}, POLLING);
  restoreRoute();
  const restorePollRoute = platform.server.overrideRoute(
    defineFakeRoute('get', '/videos/{id}', () => {
      restorePollRoute();
      throw new FakeProblem(404, 'not_found');
    }),
  );

  await pressRetry();

  await waitForRoute('Share');
  expect(countRequests(platform, 'post')).toBe(2);
});

it.each([
  ['/videos/{id}/file', /didn’t reach your phone/],
  ['/videos/{id}', /Our server has a problem/],
] as const)(
  'resumes the same render after %s failed',
  async (path, message) => {
    const platform = createFakePlatform();
    const restoreRoute = platform.server.failRoute('get', path);
    await shareVideo(platform);
    await screen.findByText(message, {}, POLLING);

    restoreRoute();
    await pressRetry();

    await waitForRoute('Share');
    expect(countRequests(platform, 'post')).toBe(1);
  },
);

it('continues after one failed poll', async () => {
  const platform = createFakePlatform();
  const restoreRoute = platform.server.overrideRoute(
    defineFakeRoute('get', '/videos/{id}', () => {
      restoreRoute();
      throw new FakeProblem(503, 'unavailable');
    }),
  );

  await shareVideo(platform);

  await waitForRoute('Share');
  expect(countRequests(platform, 'post')).toBe(1);
});

it.each([
  [429, 'too_many_videos', /still being made/, true],
  [429, 'rate_limited', /today’s limit/, false],
  [404, 'not_found', /no longer available/, false],
])('explains the refusal %i %s', async (status, code, message, canRetry) => {
  const platform = createFakePlatform();
  platform.server.failRoute('post', '/videos', new FakeProblem(status, code));

  await shareVideo(platform);

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' }) !== null).toBe(
    canRetry,
  );
});

it('uploads no fund video without an ARN', async () => {
  const platform = createFakePlatform();

  await shareVideo(platform, { regulatoryCategory: 'fund' });

  await screen.findByText('Your video isn’t ready');
  expect(countRequests(platform, 'post')).toBe(0);
});

it('still guards the editor’s text after a cancelled export', async () => {
  const platform = createFakePlatform();
  answerPolls(platform, { state: 'queued', progress: 0 });
  await shareVideo(platform);
  await userEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  await waitForRoute('Editor');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('lets the editor close without a question after a finished export', async () => {
  await shareVideo(createFakePlatform());
  await screen.findByLabelText(/Caption/, {}, POLLING);
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitForRoute('Editor');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitForRoute('Home');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
