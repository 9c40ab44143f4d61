import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';
import type { ApiAccount } from '../../../dev/api/apiAccount';
import {
  getOccasions,
  type Template,
} from '../../../src/api/endpoints/templates';
import type { Phone } from './phone';

export async function fetchTemplate(
  account: ApiAccount,
  templateId: string,
): Promise<Template> {
  return (await account.apiClient.get<Template>(`/templates/${templateId}`))
    .data;
}

export async function fetchArtwork(
  account: ApiAccount,
  template: Template,
): Promise<Buffer> {
  return (
    await account.apiClient.get<Buffer>(template.mediaUrl, {
      responseType: 'arraybuffer',
    })
  ).data;
}

/** Fixes the phone's clock `dayCount` days before the server's first occasion, which depends on the day of the run. */
export async function setClockBeforeOccasion(
  page: Page,
  account: ApiAccount,
  dayCount: number,
): Promise<void> {
  const [occasion] = await getOccasions(account.apiClient);
  await page.clock.setFixedTime(
    subDays(`${occasion?.date}T09:00:00+05:30`, dayCount),
  );
}

/** Presses Save in the open editor and returns the file that reaches the gallery. */
export async function savePoster(page: Page, phone: Phone): Promise<Buffer> {
  const savedCount = await phone.countFiles('savedFiles');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  return (await phone.waitForFile('savedFiles', savedCount)).bytes;
}
