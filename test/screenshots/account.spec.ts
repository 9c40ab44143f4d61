import { LANGUAGE_NAMES } from '../../src/i18n/languages';
import {
  createPhoneNumber,
  expect,
  forEachVariant,
  takeScreenshot,
  test,
} from '../support/e2e';

forEachVariant(() => {
  test('first launch', async ({ page, phone, phoneSettings }) => {
    const { translate } = phone;
    await phone.open({ language: null, preferences: { isGuideEnabled: true } });
    await page
      .getByRole('radio', {
        name: LANGUAGE_NAMES[phoneSettings.language ?? 'en'],
      })
      .click();
    await takeScreenshot(page, 'language');
    await page
      .getByRole('button', { name: translate('actions.continue') })
      .click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await takeScreenshot(page, 'guide');
  });

  test('sign-in and profile setup', async ({ page, phone, server }) => {
    const { translate } = phone;
    const phoneNumber = createPhoneNumber();
    await phone.open({ switches: { isCameraAllowed: false } });
    await page.waitForLoadState('networkidle');
    await takeScreenshot(page, 'home-visitor');
    await phone.navigate('Profile');
    await takeScreenshot(page, 'profile-visitor');
    await page
      .getByRole('button', { name: translate('actions.signIn') })
      .click();
    await page.getByRole('textbox').fill(phoneNumber.slice(-10));
    await takeScreenshot(page, 'sign-in');
    await page
      .getByRole('button', { name: translate('auth:sendCode') })
      .click();
    const codeInput = page.getByRole('textbox', {
      name: translate('auth:codeLabel'),
    });
    await codeInput.fill('482');
    await takeScreenshot(page, 'sign-in-code');
    const code = await server.readSignInCode(phoneNumber);
    await codeInput.fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toBeVisible();
    await takeScreenshot(page, 'sign-in-wrong-code');
    await codeInput.fill(code);
    await expect(page.getByText(translate('brand:setupTitle'))).toBeVisible();
    await takeScreenshot(page, 'profile-setup');
    await page
      .getByRole('button', { name: translate('brand:photo.add') })
      .click();
    await takeScreenshot(page, 'profile-setup-photo');
    await page
      .getByRole('button', { name: translate('brand:image.camera') })
      .click();
    await takeScreenshot(page, 'profile-setup-camera-denied');
  });

  test('profile and menu', async ({ page, phone, server }) => {
    await phone.open({
      account: await server.createAccount(),
      route: 'Profile',
    });
    await expect(
      page.getByRole('button', { name: phone.translate('profile:editBrand') }),
    ).toBeVisible();
    await takeScreenshot(page, 'profile');
    await phone.navigate('BrandKit');
    await takeScreenshot(page, 'brand-kit');
    await page
      .getByRole('textbox', { name: phone.translate('brand:fields.arn') })
      .scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'brand-kit-end');
    await phone.pressBack();
    await page
      .getByRole('button', { name: phone.translate('actions.openMenu') })
      .click();
    await takeScreenshot(page, 'menu');
  });
});
