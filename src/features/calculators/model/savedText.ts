// Type guards for the outputs of a saved calculation, which another version of the app may have written.
import { isValid } from 'date-fns';
import { i18n } from '../../../i18n';
import { parseCalendarDate } from '../../../utils/dates';
import { DATE_STYLES, UNITS, type DisplayText } from './displayText';
import type { Figure } from './result';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isKnownKey(key: unknown): boolean {
  return typeof key === 'string' && i18n.exists(key, { ns: 'calculators' });
}

export function isDisplayText(text: unknown): text is DisplayText {
  if (!isObject(text)) {
    return isKnownKey(text);
  }
  if ('unit' in text) {
    return (
      UNITS.some(unit => unit === text.unit) && Number.isFinite(text.amount)
    );
  }
  if ('date' in text) {
    return (
      typeof text.date === 'string' &&
      isValid(parseCalendarDate(text.date)) &&
      DATE_STYLES.some(style => style === text.style)
    );
  }
  if ('literal' in text) {
    return typeof text.literal === 'string';
  }
  return (
    isKnownKey(text.key) &&
    isObject(text.values) &&
    Object.values(text.values).every(isDisplayText)
  );
}

export function isFigure(figure: unknown): figure is Figure {
  return (
    isObject(figure) &&
    isDisplayText(figure.label) &&
    isDisplayText(figure.value)
  );
}
