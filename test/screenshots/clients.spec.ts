import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { seedClientBook } from '../../dev/demo/clients';
import {
  expect,
  forEachVariant,
  takeScreenshot,
  test,
  type Phone,
} from '../support/e2e';

function getButton(page: Page, phone: Phone, key: string): Locator {
  return page.getByRole('button', { name: phone.translate(key), exact: true });
}

forEachVariant(() => {
  test('empty client book', async ({ page, phone }) => {
    await phone.open({ route: 'Clients' });
    await expect(
      page.getByText(phone.translate('clients:empty.title')),
    ).toBeVisible();
    await takeScreenshot(page, 'clients-empty');
    await phone.navigate('Goals');
    await expect(
      page.getByText(phone.translate('goals:empty.title')),
    ).toBeVisible();
    await takeScreenshot(page, 'goals-empty');
    await phone.navigate('Tasks');
    await expect(
      page.getByText(phone.translate('tasks:empty.title')),
    ).toBeVisible();
    await takeScreenshot(page, 'tasks-empty');
  });

  test('clients', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await seedClientBook(account);
    await phone.open({ account, route: 'Clients' });
    const ashaRow = page.getByRole('button', { name: /^Asha Patel · 5/ });
    await expect(ashaRow).toBeVisible();
    await takeScreenshot(page, 'clients-list');

    await getButton(page, phone, 'clients:add').click();
    await page
      .getByLabel(phone.translate('clients:form.name'))
      .fill('Asha Patel');
    await page.getByLabel(phone.translate('clients:form.phone')).fill('12345');
    await page.getByLabel(phone.translate('clients:form.phone')).blur();
    await takeScreenshot(page, 'clients-form-invalid');
    await getButton(page, phone, 'common:actions.cancel').click();
    await getButton(page, phone, 'common:unsaved.discard').click();

    await ashaRow.click();
    await expect(page.getByText('New Jeevan Anand')).toBeVisible();
    await takeScreenshot(page, 'clients-detail');
    await page
      .getByText('Diya’s college')
      .evaluate(row => row.scrollIntoView({ block: 'center' }));
    await takeScreenshot(page, 'clients-detail-middle');
    await getButton(page, phone, 'clients:delete.action').click();
    await takeScreenshot(page, 'clients-delete');
    await getButton(page, phone, 'common:actions.cancel').click();

    await page.getByText('New Jeevan Anand').click();
    await expect(
      page.getByLabel(phone.translate('clients:policy.insurer')),
    ).toBeVisible();
    await takeScreenshot(page, 'clients-policy-form');
  });

  test('client deleted under an open form', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    const { asha } = await seedClientBook(account);
    await phone.open({
      account,
      route: 'ClientForm',
      params: { clientId: asha },
    });
    await page.getByLabel(phone.translate('clients:form.name')).fill('Asha');
    await phone.setSwitches({ isOnline: false });
    const record = {
      id: asha,
      updatedAt: new Date().toISOString(),
      deleted: true,
    };
    await account.apiClient.post('/sync', {
      cursor: 0,
      mutations: [{ id: randomUUID(), entity: 'client', record }],
    });
    await phone.setSwitches({ isOnline: true });
    await expect(
      getButton(page, phone, 'clients:record.restore'),
    ).toBeVisible();
    await takeScreenshot(page, 'clients-form-deleted');
  });

  test('needs analysis', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    const { asha } = await seedClientBook(account);
    await phone.open({
      account,
      route: 'ClientDetail',
      params: { clientId: asha },
    });
    await getButton(page, phone, 'clients:needs.start').click();
    await expect(
      page.getByLabel(phone.translate('clients:needs.income')),
    ).toBeVisible();
    await takeScreenshot(page, 'clients-needs-form');
    await getButton(page, phone, 'common:actions.continue').click();
    await getButton(page, phone, 'common:actions.continue').click();
    await getButton(page, phone, 'clients:needs.showResult').click();
    await expect(
      getButton(page, phone, 'clients:needs.shareReport'),
    ).toBeVisible();
    await takeScreenshot(page, 'clients-needs-result');
  });

  test('goals and tasks', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await seedClientBook(account);
    await phone.open({ account, route: 'Goals' });
    await expect(page.getByText('New office')).toBeVisible();
    await takeScreenshot(page, 'goals-list');
    await page.getByText('Diya’s college').click();
    await expect(getButton(page, phone, 'goals:update')).toBeVisible();
    await takeScreenshot(page, 'goals-detail');
    await getButton(page, phone, 'goals:update').click();
    await expect(page.getByLabel(phone.translate('goals:years'))).toBeVisible();
    await takeScreenshot(page, 'goals-form');

    await phone.navigate('Tasks');
    await expect(page.getByText('Order visiting cards')).toBeAttached();
    await takeScreenshot(page, 'tasks-list');
    await getButton(page, phone, 'tasks:add').click();
    await expect(
      page.getByLabel(phone.translate('tasks:form.title')),
    ).toBeVisible();
    await takeScreenshot(page, 'tasks-form');
    await page
      .getByRole('button', { name: phone.translate('clients:picker.title') })
      .click();
    await takeScreenshot(page, 'clients-picker');
  });
});
