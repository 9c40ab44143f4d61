import type { Locator } from '@playwright/test';
import { expect, test } from '../support/e2e';
import { startMockTest } from '../support/e2e/learn';

/** Both presses arrive before the first one's asynchronous work has finished. */
function pressTwice(button: Locator): Promise<void> {
  return button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

test.describe('when the session expires', () => {
  test('an open record asks for sign-in and returns after it', async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount();
    const [client] = await account.pushRecords('client', [
      { name: 'Asha Patel', phone: '+915550110000' },
    ]);
    await phone.open({
      account,
      route: 'ClientDetail',
      params: { clientId: client?.id },
    });
    const deleteButton = page.getByRole('button', { name: 'Delete client' });
    await deleteButton.waitFor();

    await phone.expireSession(account);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await phone.signIn(account.identifier.slice(-10));

    await expect(deleteButton).toBeVisible();
  });

  test('a new record is saved after sign-in', async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount();
    await phone.open({ account, route: 'TaskForm' });
    await page
      .getByLabel(phone.translate('tasks:form.title'))
      .fill('Call Asha');

    await phone.expireSession(account);
    await page.getByText('Please sign in again').waitFor();
    await page.getByRole('button', { name: 'Save' }).click();
    await phone.signIn(account.identifier.slice(-10));
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Call Asha')).toBeVisible();
  });

  test('a mock test continues after sign-in', async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount();
    await phone.open({ account, route: 'Exam', params: { exam: 'life' } });
    await startMockTest(phone);
    await page.getByRole('radio').first().click();

    await phone.expireSession(account);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await phone.signIn(account.identifier.slice(-10));

    await expect(page.getByRole('timer')).toBeVisible();
    await expect(page.getByRole('radio').first()).toBeChecked();
  });
});

test.describe('a double tap', () => {
  test('on Save stores one record', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await phone.open({ account, route: 'Tasks' });
    await phone.navigate('TaskForm');
    await page
      .getByLabel(phone.translate('tasks:form.title'))
      .fill('Call Asha');

    await pressTwice(page.getByRole('button', { name: 'Save' }));

    await expect.poll(() => account.listRecords('task')).toHaveLength(1);
    expect(await phone.getRouteName()).toBe('Tasks');
  });

  test('on Open chat opens one chat', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await phone.open({ account, route: 'DirectMessage' });
    await page
      .getByLabel(phone.translate('share:direct.number'))
      .fill('9876543210');

    await pressTwice(
      page.getByRole('button', {
        name: phone.translate('share:direct.openChat'),
      }),
    );

    await expect.poll(() => account.listRecords('shareEvent')).not.toEqual([]);
    expect(await phone.readDevice('openedLinks')).toHaveLength(1);
  });
});
