import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { defaultSettings } from '../storedValues';
import { Phone, type PhoneSettings } from './phone';
import { TestServer } from './testServer';

interface Fixtures {
  /** Defaults of `phone.open`, changed with `test.use`. */
  phoneSettings: Partial<PhoneSettings>;
  server: TestServer;
  phone: Phone;
  /** Another phone with its own storage, which has not been opened yet. */
  createPhone(): Promise<Phone>;
  attachPhone(page: Page): Phone;
}

function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set: the global setup did not run`);
  }
  return value;
}

export const test = base.extend<Fixtures>({
  phoneSettings: [{}, { option: true }],

  baseURL: ({}, provide) => provide(readVariable('PREVIEW_URL')),

  server: ({}, provide) =>
    provide(
      new TestServer(
        readVariable('TEST_API_URL'),
        readVariable('TEST_DATABASE_URL'),
      ),
    ),

  async attachPhone({ server, phoneSettings }, provide) {
    const pageErrors: string[] = [];
    await provide(page => {
      page.on('pageerror', error =>
        pageErrors.push(error.stack || error.message),
      );
      return new Phone(page, server.apiUrl, {
        ...defaultSettings,
        fontScale: 1,
        ...phoneSettings,
      });
    });
    expect(pageErrors, 'Uncaught errors in the page').toEqual([]);
  },

  phone: ({ page, attachPhone }, provide) => provide(attachPhone(page)),

  async createPhone({ browser, attachPhone }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return attachPhone(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
