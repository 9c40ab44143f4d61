import type { ParseKeys } from 'i18next';
import type { CalendarDate } from '../../../utils/dates';

export type TextKey = ParseKeys<'calculators'>;

export const UNITS = [
  'rupees',
  'rupeesInWords',
  'rupeesPerUnit',
  'percent',
  'years',
  'months',
  'days',
  /** A number of months, shown as years and months. */
  'duration',
  'kilograms',
  'centimetres',
  'feet',
  'inches',
  'number',
] as const;

export type Unit = (typeof UNITS)[number];

export const DATE_STYLES = [
  'date',
  'dayMonth',
  'month',
  'shortMonthYear',
] as const;

export type DateStyle = (typeof DATE_STYLES)[number];

export interface Quantity {
  unit: Unit;
  amount: number;
}

/**
 * Text that is not yet in any language. It is plain JSON, so a saved
 * calculation can be shown later in the agent's or the client's language.
 */
export type DisplayText =
  | TextKey
  | { key: TextKey; values: Record<string, DisplayText> }
  | Quantity
  | { date: CalendarDate; style: DateStyle }
  | { literal: string };

export function toPhrase(
  key: TextKey,
  values: Record<string, DisplayText>,
): DisplayText {
  return { key, values };
}

export function toQuantity(unit: Unit, amount: number): Quantity {
  return { unit, amount };
}

export function toRupees(amount: number): Quantity {
  return toQuantity('rupees', amount);
}

export function toPercent(amount: number): Quantity {
  return toQuantity('percent', amount);
}

export function toYears(amount: number): Quantity {
  return toQuantity('years', amount);
}

export function toDuration(monthCount: number): Quantity {
  return toQuantity('duration', monthCount);
}

export function toNumber(amount: number): Quantity {
  return toQuantity('number', amount);
}

export function toDate(
  date: CalendarDate,
  style: DateStyle = 'date',
): DisplayText {
  return { date, style };
}

/** For text that has no translation, such as the name of a fund. */
export function toLiteral(literal: string): DisplayText {
  return { literal };
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
