import type { Page } from '@playwright/test';

/** Presses the last button with that name, which is the one on the topmost screen or dialog. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
