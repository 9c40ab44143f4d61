import type { Page } from '@playwright/test';
import path from 'node:path';
import { rootDirectory } from '../../../dev/processes/childProcess';
import { expect, test } from './fixtures';
import type { PhoneSettings } from './phone';
import { listContrastProblems, listLayoutProblems } from './screenAudit';

// Longer than the app's transitions, which JavaScript drives and Playwright cannot fast-forward.
const TRANSITION_DURATION_MS = 450;
const IMAGE_TIMEOUT_MS = 5000;

const standardViewport = { width: 390, height: 844 };

// The other variants have the colours of `light`.
const CONTRAST_VARIANT_NAMES = ['light', 'dark'];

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

export function waitForTransition(page: Page): Promise<void> {
  return page.waitForTimeout(TRANSITION_DURATION_MS);
}

/**
 * Writes screenshots/<variant>/<name>.png once images have loaded and transitions have ended.
 * An accessibility or layout problem on the screen fails the test after its remaining captures.
 */
export async function takeScreenshot(page: Page, name: string): Promise<void> {
  const variantName =
    test.info().annotations.find(({ type }) => type === 'variant')
      ?.description ?? 'light';
  await page.mouse.move(0, 0);
  await waitForTransition(page);
  await page
    .waitForFunction(
      () => [...document.images].every(image => image.complete),
      undefined,
      { timeout: IMAGE_TIMEOUT_MS },
    )
    // A loading state is captured with its requests still pending.
    .catch(() => undefined);
  await page.screenshot({
    path: path.join(rootDirectory, 'screenshots', variantName, `${name}.png`),
    animations: 'disabled',
  });
  const problems = await listLayoutProblems(page);
  if (CONTRAST_VARIANT_NAMES.includes(variantName)) {
    problems.push(...(await listContrastProblems(page)));
  }
  expect.soft(problems, `Problems in ${variantName}/${name}`).toEqual([]);
}
