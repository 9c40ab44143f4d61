import { fitText, type TextLayout } from '../../../components/capture';
import type { IconName } from '../../../components/common';
import { i18n } from '../../../i18n';
import type { Language } from '../../../i18n/languages';
import { FUND_BAND_HEIGHT } from '../../brand';
import { CATALOG, type CalculatorId } from '../catalog';
import { DEFINITIONS } from '../definitions';
import type { DisplayText } from '../model/displayText';
import type { Calculation } from '../model/evaluate';
import { listRegulatoryLines } from '../model/finePrint';
import {
  formatFigure,
  formatText,
  formatWordsNote,
  type FormattedFigure,
} from '../model/formatText';
import type { ChartModel } from '../model/result';

// Every size is in image pixels.
export const POSTER_WIDTH = 1080;
export const POSTER_MARGIN = 48;
export const CONTENT_WIDTH = POSTER_WIDTH - 2 * POSTER_MARGIN;
export const BLOCK_GAP = 32;
export const CARD_CONTENT_WIDTH = CONTENT_WIDTH - 2 * BLOCK_GAP;
export const BLOCK_HEIGHTS = {
  hero: 610,
  chart: 430,
  inputRow: 100,
  brand: 168,
} as const;
export const INPUT_PADDING = 10;

const PARAGRAPH_FONT_SIZE = 25;
const MAX_PARAGRAPH_HEIGHT = 400;
/** A label or value longer than this needs half of the width, and twice as long needs all of it. */
const MAX_NARROW_TEXT_LENGTH = 24;

export interface PosterContent {
  height: number;
  hasFundIdentity: boolean;
  icon: IconName;
  title: string;
  subtitle: string;
  headline: FormattedFigure & { note?: string };
  statistics: FormattedFigure[];
  inputRows: FormattedFigure[][];
  chart: ChartModel;
  /** Warnings and next steps. */
  remarks: TextLayout | null;
  /** Assumptions and the disclaimer. */
  finePrint: TextLayout;
  regulatoryLines: TextLayout | null;
}

function layOutParagraph(sentences: string[]): TextLayout {
  return fitText(sentences.join(' '), {
    width: CARD_CONTENT_WIDTH,
    maxHeight: MAX_PARAGRAPH_HEIGHT,
    maxFontSize: PARAGRAPH_FONT_SIZE,
  });
}

/** Gives a fund's name a row of its own, and spreads the other inputs over two or three columns. */
function arrangeInputs(inputs: FormattedFigure[]): FormattedFigure[][] {
  const wideInputs = inputs.filter(
    ({ value }) => value.length > MAX_NARROW_TEXT_LENGTH,
  );
  const otherInputs = inputs.filter(input => !wideInputs.includes(input));
  const hasLongLabel = otherInputs.some(
    ({ label }) => label.length > MAX_NARROW_TEXT_LENGTH,
  );
  const columnCount = hasLongLabel || otherInputs.length === 4 ? 2 : 3;
  const rows = wideInputs.map(input => [input]);
  for (let index = 0; index < otherInputs.length; index += columnCount) {
    rows.push(otherInputs.slice(index, index + columnCount));
  }
  return rows;
}

interface PosterRequest {
  calculatorId: CalculatorId;
  calculation: Calculation;
  language: Language;
  hasArn: boolean;
}

/** Lays out the text first, so that the poster grows with its content instead of shrinking the fine print. */
export function buildPosterContent({
  calculatorId,
  calculation,
  language,
  hasArn,
}: PosterRequest): PosterContent {
  const { result, inputFigures } = calculation;
  const definition = DEFINITIONS[calculatorId];
  const formatTexts = (texts: DisplayText[]): string[] =>
    texts.map(text => formatText(text, language));
  const layOutOptional = (texts: DisplayText[]): TextLayout | null =>
    texts.length > 0 ? layOutParagraph(formatTexts(texts)) : null;

  const hasFundIdentity = hasArn && definition.isFundMaterial === true;
  const inputRows = arrangeInputs(
    inputFigures.map(figure => formatFigure(figure, language)),
  );
  const remarks = layOutOptional([
    ...(result.warnings ?? []),
    ...(result.nextSteps ?? []),
  ]);
  const finePrint = layOutParagraph([
    ...formatTexts(result.assumptions),
    i18n.t('disclaimer', { lng: language }),
  ]);
  const regulatoryLines = layOutOptional(listRegulatoryLines(definition));
  const bodyHeights = [
    inputRows.length * BLOCK_HEIGHTS.inputRow + 2 * INPUT_PADDING,
    BLOCK_HEIGHTS.chart,
    BLOCK_HEIGHTS.brand,
    ...[remarks, finePrint, regulatoryLines].flatMap(
      layout => layout?.height ?? [],
    ),
  ];
  // One gap above the card, and its padding at both ends.
  const spacingHeight = 3 * BLOCK_GAP;
  const bodyHeight =
    spacingHeight +
    bodyHeights.reduce((sum, height) => sum + height + BLOCK_GAP, 0);

  return {
    height: Math.ceil(
      (hasFundIdentity ? FUND_BAND_HEIGHT : 0) +
        BLOCK_HEIGHTS.hero +
        bodyHeight,
    ),
    hasFundIdentity,
    icon: CATALOG[calculatorId].icon,
    title: formatText(`names.${calculatorId}`, language),
    subtitle: formatText(`descriptions.${calculatorId}`, language),
    headline: {
      ...formatFigure(result.headline, language),
      note: formatWordsNote(result.headline.value, language),
    },
    statistics: result.statistics.map(figure => formatFigure(figure, language)),
    inputRows,
    chart: result.charts[0],
    remarks,
    finePrint,
    regulatoryLines,
  };
}
