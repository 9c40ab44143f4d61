import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the last button with that name, which is the one on the topmost screen or dialog. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).last().click();
}
