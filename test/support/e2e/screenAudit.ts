import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_SIZE = 48;

const CONTROL_SELECTOR =
  'input, textarea, [tabindex="0"], [role=button], [role=link], [role=radio], [role=checkbox], [role=tab]';

// These are native views on the phone, so the preview does not show their touch area.
const NATIVE_CONTROL_SELECTOR =
  '[role=switch], [data-testid^="system-"] *, [data-testid^="system-"]';

const UNRESOLVED_TEXT_PATTERN =
  /\{\{|\bundefined\b|\bNaN\b|\bInfinity\b|\[object /;

interface ElementMeasurement {
  text: string;
  label: string;
  hasRole: boolean;
  width: number;
  height: number;
  /** Extends past the left or right edge of the window, and no ancestor scrolls or crops it. */
  isOverflowing: boolean;
}

/** Measures the matches of `selector` that a screen reader can reach. */
function measureElements(
  page: Page,
  selector: string,
): Promise<ElementMeasurement[]> {
  return page.locator(selector).evaluateAll(elements =>
    elements
      .filter(
        element =>
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[aria-hidden=true]'),
      )
      .map(element => {
        const { left, right, width, height } = element.getBoundingClientRect();
        let isOverflowing = left < -1 || right > window.innerWidth + 1;
        for (
          let parent = element.parentElement;
          parent && isOverflowing;
          parent = parent.parentElement
        ) {
          isOverflowing = getComputedStyle(parent).overflowX !== 'auto';
        }
        const text = element.textContent.trim();
        return {
          text,
          label: element.getAttribute('aria-label') ?? text,
          hasRole: element.matches('[role], input, textarea'),
          width: Math.round(width),
          height: Math.round(height),
          isOverflowing,
        };
      }),
  );
}

/** Lists small, unlabelled and overflowing controls, and overflowing or unresolved text. */
export async function listLayoutProblems(page: Page): Promise<string[]> {
  const controls = await measureElements(
    page,
    `:is(${CONTROL_SELECTOR}):not(${NATIVE_CONTROL_SELECTOR})`,
  );
  const texts = await measureElements(page, '[dir=auto]');
  return [
    ...controls
      .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE)
      .map(
        ({ label, width, height }) =>
          `touch target is ${width}x${height}: ${label}`,
      ),
    ...controls
      .filter(({ label }) => label === '')
      .map(({ width, height }) => `control of ${width}x${height} has no label`),
    ...controls
      .filter(({ hasRole }) => !hasRole)
      .map(({ label }) => `control has no role: ${label}`),
    ...[...controls, ...texts]
      .filter(({ isOverflowing }) => isOverflowing)
      .map(({ label }) => `horizontal overflow: ${label}`),
    ...texts
      .filter(({ text }) => UNRESOLVED_TEXT_PATTERN.test(text))
      .map(({ text }) => `unresolved text: ${text}`),
  ];
}

/** Lists text below the WCAG AA contrast ratio. */
export async function listContrastProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules('color-contrast')
    .exclude('[aria-hidden=true]')
    // axe cannot see the artwork behind a poster's text.
    .exclude('[role=img]')
    // One evaluation instead of a second page; the app has no frames.
    .setLegacyMode()
    .analyze();
  return violations
    .flatMap(({ nodes }) => nodes)
    .map(
      ({ html, any }) => `${any[0]?.message}: ${html.replace(/<[^>]*>/g, '')}`,
    );
}
