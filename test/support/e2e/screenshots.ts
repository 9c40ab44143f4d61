import type { Page } from '@playwright/test';
import path from 'node:path';
import { rootDirectory } from '../../../dev/processes/childProcess';
import { test } from './fixtures';
import type { PhoneSettings } from './phone';

// Longer than the app's transitions, which JavaScript drives and Playwright cannot fast-forward.
const TRANSITION_DURATION_MS = 450;
const IMAGE_TIMEOUT_MS = 5000;

const standardViewport = { width: 390, height: 844 };

const variants = {
  light: { phoneSettings: {} },
  dark: { phoneSettings: { themeMode: 'dark' } },
  hi: { phoneSettings: { language: 'hi' } },
  gu: { phoneSettings: { language: 'gu' } },
  narrow: { phoneSettings: {}, viewport: { width: 320, height: 640 } },
  'large-font': { phoneSettings: { fontScale: 2 } },
} satisfies Record<
  string,
  { phoneSettings: Partial<PhoneSettings>; viewport?: object }
>;

/** Declares the tests in `declareTests` once for each variant, or for those in VARIANTS, such as `light,hi`. */
export function forEachVariant(declareTests: () => void): void {
  const selectedNames = process.env.VARIANTS?.split(',');
  for (const [name, options] of Object.entries(variants)) {
    if (!selectedNames || selectedNames.includes(name)) {
      test.describe(
        name,
        { annotation: { type: 'variant', description: name } },
        () => {
          test.use({ viewport: standardViewport, ...options });
          declareTests();
        },
      );
    }
  }
}

/** Writes screenshots/<variant>/<name>.png once images have loaded and transitions have ended. */
export async function takeScreenshot(page: Page, name: string): Promise<void> {
  const variant = test
    .info()
    .annotations.find(({ type }) => type === 'variant');
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page
    .waitForFunction(
      () => [...document.images].every(image => image.complete),
      undefined,
      { timeout: IMAGE_TIMEOUT_MS },
    )
    // A loading state is captured with its requests still pending.
    .catch(() => undefined);
  await page.screenshot({
    path: path.join(
      rootDirectory,
      'screenshots',
      variant?.description ?? 'light',
      `${name}.png`,
    ),
    animations: 'disabled',
  });
}
