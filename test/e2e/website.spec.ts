import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from '../support/e2e';
import { pressButton } from '../support/e2e/pressButton';
import {
  createSlug,
  publishWebsite,
  saveWebsiteDraft,
} from '../support/e2e/website';

async function sendEnquiry(sitePage: Page, phoneNumber: string) {
  await sitePage.getByLabel('Your name').fill('Kiran Desai');
  await sitePage.getByLabel('Mobile number').fill(phoneNumber);
  await sitePage
    .getByLabel('I am interested in')
    .selectOption('Term insurance');
  await sitePage.getByRole('checkbox').check();
  await pressButton(sitePage, 'Send enquiry');
}

test('acceptance check 11: publishing with a taken slug suggests an alternative, and the state stays draft', async ({
  page,
  phone,
  server,
}) => {
  const slug = createSlug();
  await publishWebsite(await server.createAccount(), slug);
  const account = await server.createAccount();
  await phone.open({ account, route: 'Website' });
  await pressButton(page, 'Create my website');
  await page.getByRole('textbox', { name: 'Website address' }).fill(slug);
  await pressButton(page, 'Save draft');

  await pressButton(page, 'Publish');

  await expect(page.getByText(`“${slug}-2” is free`)).toBeVisible();
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  expect((await account.apiClient.get('/website')).data.state).toBe('draft');

  await pressButton(page, `Publish as ${slug}-2`);
  await expect(page.getByText(`/site/${slug}-2`)).toBeVisible();
});

test('the published page shows what the builder was given', async ({
  page,
  phone,
  server,
  context,
}) => {
  const slug = createSlug();
  await phone.open({ account: await server.createAccount(), route: 'Website' });
  await pressButton(page, 'Create my website');
  const slugField = page.getByRole('textbox', { name: 'Website address' });
  await expect(slugField).toHaveValue('priya-shah');
  await slugField.fill(slug);
  await page
    .getByRole('textbox', { name: 'About you' })
    .fill('सूरत में <b>बारह</b> साल');
  await pressButton(page, 'Add a plan');
  await page.getByLabel('Search plans', { exact: true }).fill('715');
  await pressButton(page, /^New Jeevan Anand/);
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Open in browser');

  await expect
    .poll(() => phone.readDevice('openedLinks'))
    .toEqual([`${server.apiUrl}/site/${slug}`]);
  const sitePage = await context.newPage();
  await sitePage.goto(`${server.apiUrl}/site/${slug}`);
  await expect(sitePage.getByText('सूरत में <b>बारह</b> साल')).toBeVisible();
  await expect(
    sitePage.getByRole('heading', { name: /जीवन आनंद/ }),
  ).toBeVisible();
});

test('a Gujarati website shows a plan that was found by its English name in Gujarati', async ({
  page,
  phone,
  server,
  request,
}) => {
  const account = await server.createAccount();
  const slug = createSlug();
  await saveWebsiteDraft(account, slug, { language: 'gu', planIds: [] });
  await phone.open({ account, route: 'Website' });
  await pressButton(page, /^Edit website/);
  await pressButton(page, 'Add a plan');
  await page.getByLabel('Search plans', { exact: true }).fill('jeevan labh');
  await pressButton(page, /^જીવન લાભ/);
  await pressButton(page, 'Save draft');

  await pressButton(page, 'Publish');

  await expect(page.getByText('Published', { exact: true })).toBeVisible();
  const response = await request.get(`${server.apiUrl}/site/${slug}`);
  expect(await response.text()).toContain('16, 21 કે 25 વર્ષ');
});

test('Preview shows an edit that the live page does not have yet', async ({
  page,
  phone,
  server,
  request,
}) => {
  const account = await server.createAccount();
  const publicUrl = await publishWebsite(account);
  await phone.open({ account, route: 'WebsiteForm' });
  await page.getByRole('textbox', { name: 'About you' }).fill('An edited bio');

  await pressButton(page, 'Preview');

  await expect.poll(() => phone.readDevice('openedLinks')).toHaveLength(1);
  const [previewUrl = ''] = await phone.readDevice('openedLinks');
  expect(await (await request.get(previewUrl)).text()).toContain(
    'An edited bio',
  );
  expect(await (await request.get(publicUrl)).text()).not.toContain(
    'An edited bio',
  );
});

test('an enquiry sent without JavaScript reaches the app as a prospect with a task', async ({
  page,
  phone,
  server,
  browser,
}) => {
  const account = await server.createAccount();
  const visitorContext = await browser.newContext({
    javaScriptEnabled: false,
    reducedMotion: 'reduce',
  });
  const sitePage = await visitorContext.newPage();
  await sitePage.goto(await publishWebsite(account));

  await sendEnquiry(sitePage, '98250 12345');

  await expect(
    sitePage.getByText('Your enquiry has reached Priya Shah.'),
  ).toBeInViewport();
  await visitorContext.close();
  await phone.open({ account, route: 'Clients' });
  await pressButton(page, /^Kiran Desai · 98250 12345 · Prospect/);
  await expect(
    page.getByRole('checkbox', { name: 'Website enquiry: Term insurance' }),
  ).toBeVisible();
});

test('the shared QR code holds the public address', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const publicUrl = await publishWebsite(account);
  await phone.open({ account, route: 'Website' });

  await pressButton(page, 'Share QR code');

  const { bytes } = await phone.waitForFile('sharedFiles');
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
    publicUrl,
  );
});

test('the address can be shared when the server is unreachable after a restart', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const publicUrl = await publishWebsite(account);
  await phone.open({ account, route: 'Website' });
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
  await page.route(`${server.apiUrl}/**`, route => route.abort());
  await phone.restart();
  await phone.navigate('Website');

  await pressButton(page, 'Share my website');

  await expect
    .poll(() => phone.readDevice('sharedTexts'))
    .toEqual([expect.stringContaining(publicUrl)]);
});

test('unpublishing takes the page down', async ({
  page,
  phone,
  server,
  request,
}) => {
  const account = await server.createAccount();
  const publicUrl = await publishWebsite(account);
  await phone.open({ account, route: 'Website' });

  await pressButton(page, 'Unpublish website');
  await pressButton(page, 'Unpublish');

  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  expect((await request.get(publicUrl)).status()).toBe(404);
});

test('a failed save keeps the typed bio', async ({ page, phone, server }) => {
  const account = await server.createAccount();
  await saveWebsiteDraft(account, createSlug());
  await phone.open({ account, route: 'WebsiteForm' });
  const bioField = page.getByRole('textbox', { name: 'About you' });
  await bioField.fill('Typed on a bad network');
  await page.route(`${server.apiUrl}/website/*`, route => route.abort());

  await pressButton(page, 'Save draft');

  await expect(page.getByText('Couldn’t connect.')).toBeVisible();
  await expect(bioField).toHaveValue('Typed on a bad network');
});

test.describe('the public page', () => {
  async function listProblems(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const hasOverflow = await page.evaluate(
      () => document.documentElement.scrollWidth > window.innerWidth,
    );
    return [
      ...violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      ...(hasOverflow ? ['horizontal overflow'] : []),
    ];
  }

  for (const design of ['classic', 'elegant', 'modern'] as const) {
    test(`has no accessibility, layout or policy violation in the ${design} design`, async ({
      page,
      server,
    }) => {
      const policyErrors: string[] = [];
      page.on(
        'console',
        message =>
          message.text().includes('Content Security Policy') &&
          policyErrors.push(message.text()),
      );
      await page.emulateMedia({ reducedMotion: 'reduce' });
      const account = await server.createAccount({
        brandKit: {
          name: 'Venkatanarasimharajuvaripeta Subrahmanyam',
          brandColor: '#FDE047',
          arn: 'ARN-123456',
          email: 'venkatanarasimha.subrahmanyam@example.com',
        },
      });
      await page.goto(await publishWebsite(account, createSlug(), { design }));
      expect(policyErrors).toEqual([]);
      await sendEnquiry(page, '12345');
      await expect(page.getByRole('alert')).toHaveText(
        'Enter a 10-digit mobile number.',
      );

      for (const width of [320, 1366]) {
        await page.setViewportSize({ width, height: 800 });
        expect(await listProblems(page)).toEqual([]);
      }
    });
  }

  test('has no accessibility violation when the slug is unknown', async ({
    page,
    server,
  }) => {
    await page.goto(`${server.apiUrl}/site/nobody-here`);

    expect(await listProblems(page)).toEqual([]);
  });
});
