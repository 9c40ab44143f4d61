import type { CalcRun } from '../../../database/records';
import type { Language } from '../../../i18n/languages';
import { isCalculatorId } from '../catalog';
import type { Calculation } from './evaluate';
import { formatFigure, formatText, type FormattedFigure } from './formatText';
import {
  describeSavedChart,
  toSavedChart,
  type ChartDescription,
} from './savedChart';
import { isFigure } from './savedText';

export interface CalcRunDescription {
  title: string;
  inputs: FormattedFigure[];
  /** The first is the headline. */
  results: FormattedFigure[];
  chart: ChartDescription | null;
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
      chart: toSavedChart(result.charts[0]),
    },
  };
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
    chart: describeSavedChart(outputs.chart, language),
  };
}
