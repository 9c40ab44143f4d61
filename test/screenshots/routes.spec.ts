import type { Page, Route } from '@playwright/test';
import {
  expect,
  forEachVariant,
  takeScreenshot,
  test,
  waitForTransition,
  type Phone,
  type TestServer,
} from '../support/e2e';
import {
  seedRouteSamples,
  type RouteName,
  type RouteSamples,
} from '../support/e2e/routeSamples';

const SERVER_BACKED_ROUTE_NAMES: RouteName[] = [
  'Home',
  'Posters',
  'Editor',
  'OccasionCalendar',
  'OccasionPosters',
  'TemplatePicker',
  'Wallpapers',
  'WallpaperDetail',
  'Exam',
  'Practice',
  'Reference',
  'ReferenceList',
  'ReferenceDetail',
  'ReferencePdf',
  'Banking',
  'BankDetail',
  'Website',
  'WebsiteForm',
];

const PDF_ROUTE_NAMES: RouteName[] = ['ClientReport', 'ReferencePdf'];

/** Writes `route-<route name>-<state>.png` for each route, opened from Home. */
async function captureRoutes(
  phone: Phone,
  samples: RouteSamples,
  state: 'filled' | 'visitor' | 'loading' | 'error' | 'offline',
  routeNames = Object.keys(samples) as RouteName[],
): Promise<void> {
  for (const routeName of routeNames) {
    await phone.navigate('Home');
    await phone.navigate(routeName, samples[routeName]);
    await expect.poll(() => phone.getRouteName()).toBe(routeName);
    await waitForTransition(phone.page);
    if (state !== 'loading') {
      await expect(
        phone.page.getByRole('progressbar', {
          name: phone.translate('loading'),
        }),
      ).toHaveCount(0);
    }
    if (state === 'filled' && PDF_ROUTE_NAMES.includes(routeName)) {
      await phone.page.getByTestId('pdf-page').first().waitFor();
    }
    await takeScreenshot(phone.page, `route-${routeName}-${state}`);
  }
}

/** Passes every API request to `handleRoute`, except those that restore the account. */
async function interceptContentRequests(
  page: Page,
  server: TestServer,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await page.route(`${server.apiUrl}/**`, route =>
    /\/(profile|sync)$/.test(route.request().url())
      ? route.fallback()
      : handleRoute(route),
  );
}

forEachVariant(() => {
  test.slow();

  test('every route of an agent with records', async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount();
    const samples = await seedRouteSamples(account);
    await phone.open({ account });
    await expect(page.getByText('Asha Patel').first()).toBeVisible();
    await captureRoutes(phone, samples, 'filled');
  });

  test('every route of a visitor', async ({ phone, server }) => {
    const samples = await seedRouteSamples(await server.createAccount());
    await phone.open();
    await captureRoutes(phone, samples, 'visitor');
  });

  test('server-backed routes while loading', async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount();
    const samples = await seedRouteSamples(account);
    await interceptContentRequests(page, server, () => undefined);
    await phone.open({ account });
    await captureRoutes(phone, samples, 'loading', SERVER_BACKED_ROUTE_NAMES);
  });

  test('server-backed routes after a server error', async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount();
    const samples = await seedRouteSamples(account);
    await interceptContentRequests(page, server, route =>
      route.fulfill({ status: 500 }),
    );
    await phone.open({ account });
    await captureRoutes(phone, samples, 'error', SERVER_BACKED_ROUTE_NAMES);
  });

  test('server-backed routes on an offline first launch', async ({
    phone,
    server,
  }) => {
    const samples = await seedRouteSamples(await server.createAccount());
    await phone.open({ switches: { isOnline: false } });
    await captureRoutes(phone, samples, 'offline', SERVER_BACKED_ROUTE_NAMES);
  });
});
