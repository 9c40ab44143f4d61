import { formatNumber } from '../../../utils/money';
import { parseNumberText } from './fieldRules';
import type { Field, Fields } from './fields';

/** What the form holds: the typed or chosen text of each field. */
export type InputTexts = Record<string, string>;

const MAX_INPUT_FRACTION_DIGITS = 4;

export function formatInputNumber(value: number): string {
  return formatNumber(value, MAX_INPUT_FRACTION_DIGITS);
}

function getInitialText(field: Field, override: unknown): string {
  switch (field.kind) {
    case 'number':
      return formatInputNumber(
        typeof override === 'number' ? override : field.defaultValue,
      );
    case 'fund':
      return typeof override === 'number' ? String(override) : '';
    default:
      return typeof override === 'string' ? override : field.defaultValue;
  }
}

/** `overrides` are the inputs of a saved calculation or a client's details; one of the wrong type is ignored. */
export function buildInitialTexts(
  fields: Fields,
  overrides: Record<string, unknown> = {},
): InputTexts {
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      getInitialText(field, overrides[name]),
    ]),
  );
}

/** The texts that change when the choice `fieldName` switches to another unit. Unreadable text counts as its default. */
export function convertTexts(
  fields: Fields,
  texts: InputTexts,
  fieldName: string,
  unit: string,
): InputTexts {
  const choice = fields[fieldName];
  if (
    choice?.kind !== 'choice' ||
    !choice.convertValues ||
    texts[fieldName] === unit
  ) {
    return {};
  }
  const values: Record<string, number> = {};
  for (const [name, field] of Object.entries(fields)) {
    if (field.kind === 'number') {
      values[name] =
        parseNumberText(field, texts[name] ?? '') ?? field.defaultValue;
    }
  }
  return Object.fromEntries(
    Object.entries(choice.convertValues(unit, values)).map(([name, value]) => [
      name,
      formatInputNumber(value),
    ]),
  );
}

export function listVisibleFields(
  fields: Fields,
  texts: InputTexts,
): [string, Field][] {
  return Object.entries(fields).filter(
    ([, { visibleWhen }]) =>
      !visibleWhen ||
      visibleWhen.values.includes(texts[visibleWhen.name] ?? ''),
  );
}
