import { isValid } from 'date-fns';
import type { CalcRun } from '../../../database/records';
import { i18n } from '../../../i18n';
import type { Language } from '../../../i18n/languages';
import { parseCalendarDate } from '../../../utils/dates';
import { isCalculatorId } from '../catalog';
import { DATE_STYLES, UNITS, type DisplayText } from './displayText';
import type { Calculation } from './evaluate';
import { formatFigure, formatText, type FormattedFigure } from './formatText';
import type { Figure } from './result';

export interface CalcRunDescription {
  title: string;
  inputs: FormattedFigure[];
  /** The first is the headline. */
  results: FormattedFigure[];
}

/** The outputs keep the figures as they were shown, whatever rates or NAVs apply later. */
export function buildCalcRunFields({
  inputs,
  inputFigures,
  result,
}: Calculation): Pick<CalcRun, 'inputs' | 'outputs'> {
  return {
    inputs,
    outputs: {
      inputFigures,
      resultFigures: [result.headline, ...result.statistics],
    },
  };
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isKnownKey(key: unknown): boolean {
  return typeof key === 'string' && i18n.exists(key, { ns: 'calculators' });
}

function isDisplayText(text: unknown): text is DisplayText {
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

function isFigure(figure: unknown): figure is Figure {
  return (
    isObject(figure) &&
    isDisplayText(figure.label) &&
    isDisplayText(figure.value)
  );
}

/** Omits any figure that this version cannot read, because another version may have saved the record. */
export function describeCalcRun(
  { calcType, outputs }: Pick<CalcRun, 'calcType' | 'outputs'>,
  language: Language,
): CalcRunDescription {
  const formatFigures = (figures: unknown): FormattedFigure[] =>
    Array.isArray(figures)
      ? figures.filter(isFigure).map(figure => formatFigure(figure, language))
      : [];
  return {
    title: formatText(
      isCalculatorId(calcType) ? `names.${calcType}` : 'saved.unknown',
      language,
    ),
    inputs: formatFigures(outputs.inputFigures),
    results: formatFigures(outputs.resultFigures),
  };
}
