import { expect, type Page, type Request } from '@playwright/test';
import { readSignInCode, type ApiAccount } from '../../../dev/api/apiAccount';
import { storageKeys } from '../../../dev/preview/browser/storageKeys';
import type {} from '../../../dev/preview/phoneControls';
import {
  defaultSwitches,
  type DeviceState,
  type DeviceSwitches,
  type OutputFile,
  type OutputFileList,
} from '../../../dev/stand-ins/deviceStore';
import type { PhoneContact } from '../../../src/platform/types';
import { createStoredValues, type StoredSettings } from '../storedValues';
import { createTranslator, type Translator } from './translator';

const LAUNCH_TIMEOUT_MS = 60_000;

export interface PhoneSettings extends StoredSettings {
  fontScale: number;
}

interface OpenOptions extends Partial<PhoneSettings> {
  /** Starts signed in to this account. */
  account?: ApiAccount;
  route?: string;
  params?: object;
  switches?: Partial<DeviceSwitches>;
}

export type ReceivedFile = Omit<OutputFile, 'blob'> & { bytes: Buffer };

export interface InputFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type DeviceValue = Exclude<keyof DeviceState, OutputFileList>;

/** Drives the phone around the app. Use `page` for the app's own screens. */
export class Phone {
  /** The app's text for `namespace:key`, in the language that the phone was opened with. */
  translate: Translator;

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
    private readonly settings: PhoneSettings,
  ) {
    this.translate = createTranslator(settings.language ?? 'en');
  }

  /** Installs and launches the app. Call it once for each phone. */
  async open({
    account,
    route,
    params,
    switches,
    ...changes
  }: OpenOptions = {}): Promise<void> {
    const settings = { ...this.settings, ...changes };
    this.translate = createTranslator(settings.language ?? 'en');
    const appValues = Object.entries(createStoredValues(settings, account));
    await this.presetStorage({
      ...Object.fromEntries(
        appValues.map(([key, value]) => [storageKeys.appPrefix + key, value]),
      ),
      ...(account && { [storageKeys.token]: account.token }),
      [storageKeys.apiBaseUrl]: this.apiUrl,
      [storageKeys.fontScale]: String(settings.fontScale),
      [storageKeys.device]: JSON.stringify({
        switches: { ...defaultSwitches, ...switches },
      }),
    });
    // Sign-in ends with the profile stored, so a signed-in test must not start before that.
    const profileRequest =
      account && switches?.isOnline !== false && this.waitForProfileRequest();
    await this.page.goto('/');
    await Promise.all([this.waitForLaunch(), profileRequest]);
    await this.flushDatabases();
    if (route) {
      await this.navigate(route, params);
    }
  }

  /** Kills and relaunches the app. Storage, switches and pending notifications survive. */
  async restart(): Promise<void> {
    await this.flushDatabases();
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Completes the open sign-in screen with the code that the server sends to `phoneNumber`. */
  async signIn(phoneNumber: string): Promise<void> {
    const { page, translate } = this;
    await page
      .getByRole('textbox', { name: translate('auth:phone.label') })
      .fill(phoneNumber);
    await page
      .getByRole('button', { name: translate('auth:sendCode') })
      .click();
    const codeField = page.getByRole('textbox', {
      name: translate('auth:codeLabel'),
    });
    await codeField.waitFor();
    await codeField.fill(await readSignInCode(this.apiUrl, phoneNumber));
    await codeField.waitFor({ state: 'hidden' });
  }

  /** Revokes the token of `account`. Reconnecting then starts a sync, which gets a 401. */
  async expireSession(account: ApiAccount): Promise<void> {
    await this.setSwitches({ isOnline: false });
    await account.apiClient.post('/auth/logout');
    await this.setSwitches({ isOnline: true });
  }

  async navigate(route: string, params?: object): Promise<void> {
    await expect.poll(() => this.getRouteName()).toBeDefined();
    await this.page.evaluate(
      ([name, values]) => window.phoneControls.navigate(name, values),
      [route, params] as const,
    );
  }

  getRouteName(): Promise<string | undefined> {
    return this.page.evaluate(() => window.phoneControls.getRouteName());
  }

  setSwitches(changes: Partial<DeviceSwitches>): Promise<void> {
    return this.page.evaluate(
      values => window.phoneControls.setSwitches(values),
      changes,
    );
  }

  setContacts(contacts: PhoneContact[]): Promise<void> {
    return this.page.evaluate(
      values => window.phoneControls.store.setState({ contacts: values }),
      contacts,
    );
  }

  pressBack(): Promise<void> {
    return this.page.evaluate(() => window.phoneControls.pressBack());
  }

  pressNotification(link: string): Promise<void> {
    return this.page.evaluate(
      value => window.phoneControls.pressNotification(value),
      link,
    );
  }

  /** Answers the next image or document picker. Call it before the press that opens the picker. */
  supplyFile(file: InputFile): void {
    this.page.once('filechooser', chooser => chooser.setFiles(file));
  }

  /** Confirms the open system picker with `YYYY-MM-DD` or `HH:mm`. */
  async pickDate(value: string): Promise<void> {
    const picker = this.page.getByTestId('system-date-picker');
    await picker.locator('input').fill(value);
    await picker.getByRole('button', { name: 'OK' }).click();
  }

  /** The current value, oldest entry first. Wrap it in `expect.poll` to wait for a change. */
  readDevice<Key extends DeviceValue>(key: Key): Promise<DeviceState[Key]> {
    return this.page.evaluate(
      name => window.phoneControls.store.getState()[name],
      key as DeviceValue,
    ) as Promise<DeviceState[Key]>;
  }

  /** Waits until `list` has an entry at `index`, and returns it. */
  async waitForFile(list: OutputFileList, index = 0): Promise<ReceivedFile> {
    await expect
      .poll(() => this.countFiles(list), {
        message: `${list}[${index}]`,
        timeout: 60_000,
      })
      .toBeGreaterThan(index);
    const { dataUrl, ...fields } = await this.page.evaluate(
      async ([name, fileIndex]) => {
        const files = window.phoneControls.store.getState()[name];
        const { blob, ...file } = files[fileIndex] as OutputFile;
        const reader = new FileReader();
        reader.readAsDataURL(blob);
        await new Promise(resolve => reader.addEventListener('load', resolve));
        return { ...file, dataUrl: String(reader.result) };
      },
      [list, index] as const,
    );
    return {
      ...fields,
      bytes: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64'),
    };
  }

  countFiles(list: OutputFileList): Promise<number> {
    return this.page.evaluate(
      name => window.phoneControls.store.getState()[name].length,
      list,
    );
  }

  /** The request fails when a 401 on another one closes the account first. */
  private waitForProfileRequest(): Promise<Request> {
    const options = {
      predicate: (request: Request) =>
        request.url() === `${this.apiUrl}/profile`,
      timeout: LAUNCH_TIMEOUT_MS,
    };
    return Promise.race([
      this.page.waitForEvent('requestfinished', options),
      this.page.waitForEvent('requestfailed', options),
    ]);
  }

  private flushDatabases(): Promise<void> {
    return this.page.evaluate(() => window.phoneControls.flushDatabases());
  }

  private async presetStorage(values: Record<string, string>): Promise<void> {
    await this.page.addInitScript(initialValues => {
      if (location.protocol === 'http:' && localStorage.length === 0) {
        Object.assign(localStorage, initialValues);
      }
    }, values);
  }

  private async waitForLaunch(): Promise<void> {
    let handleError: (error: Error) => void = () => undefined;
    const launchFailure = new Promise((_resolve, reject) => {
      handleError = reject;
    });
    this.page.on('pageerror', handleError);
    await Promise.race([
      this.page
        .locator('#splash')
        .waitFor({ state: 'detached', timeout: LAUNCH_TIMEOUT_MS }),
      launchFailure,
    ]);
    this.page.off('pageerror', handleError);
  }
}
