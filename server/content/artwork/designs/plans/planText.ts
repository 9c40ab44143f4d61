import {
  type Box,
  type DrawingContext,
  getCyclicItem,
  type Language,
  type Localized,
  svg,
  type TextOptions,
} from '../../pipeline/index.js';
import { getDisplayLineHeight } from '../../typography/headline.js';

interface PlanFact {
  label: string;
  value: string;
}

interface PlanCopy {
  name: string;
  /** The plan number and type. */
  subtitle: string;
  facts: PlanFact[];
}

type PlanContext = Pick<
  DrawingContext<PlanCopy>,
  'copy' | 'drawText' | 'language'
>;

interface PlanTextStyle {
  /** The colours of the large text and of the small text. */
  colors: readonly [string, string];
  align?: NonNullable<TextOptions['align']>;
}

/** IRDAI requires the insurer's registered name on an agent's advertisement. */
const INSURER_NAME: Localized<string> = {
  en: 'Life Insurance Corporation of India',
  hi: 'भारतीय जीवन बीमा निगम',
  gu: 'ભારતીય જીવન વીમા નિગમ',
};

export const FACT_LABELS = {
  en: {
    entryAge: 'Entry age',
    term: 'Policy term',
    minimumCover: 'Min. sum assured',
  },
  hi: {
    entryAge: 'प्रवेश आयु',
    term: 'पॉलिसी अवधि',
    minimumCover: 'न्यूनतम बीमा राशि',
  },
  gu: {
    entryAge: 'પ્રવેશ ઉંમર',
    term: 'પોલિસી મુદત',
    minimumCover: 'લઘુતમ વીમા રકમ',
  },
};

/** Returns the three facts that most plans state, labelled in `language`. */
export function createPlanFacts(
  language: Language,
  entryAge: string,
  term: string,
  minimumCover: string,
): PlanFact[] {
  const labels = FACT_LABELS[language];
  return [
    { label: labels.entryAge, value: entryAge },
    { label: labels.term, value: term },
    { label: labels.minimumCover, value: minimumCover },
  ];
}

/** Draws the insurer's name, the plan's name and its subtitle from the top of `box` to its bottom. */
export function drawPlanTitle(
  { copy, drawText, language }: PlanContext,
  [x, y, width, height]: Box,
  {
    colors: [nameColor, fill],
    align = 'left',
    font,
  }: PlanTextStyle & Pick<TextOptions, 'font'>,
): string {
  return svg`
    ${drawText(INSURER_NAME[language], { box: [x, y, width, 42], font: 'sansBold', size: 32, fill, align })}
    ${drawText(copy.name, { box: [x, y + 56, width, height - 112], font, fill: nameColor, align, lineHeight: getDisplayLineHeight(font, language) })}
    ${drawText(copy.subtitle, { box: [x, y + height - 42, width, 42], font: 'sans', size: 30, fill, align })}`;
}

/** Draws the label of `copy.facts[index]` above its value; `box` is about 90 high. */
export function drawPlanFact(
  { copy, drawText }: PlanContext,
  index: number,
  [x, y, width, height]: Box,
  { colors: [valueColor, labelColor], align = 'center' }: PlanTextStyle,
): string {
  const { label, value } = getCyclicItem(copy.facts, index);
  return svg`
    ${drawText(label, { box: [x, y, width, height * 0.38], font: 'sans', size: height * 0.28, fill: labelColor, align })}
    ${drawText(value, { box: [x, y + height * 0.42, width, height * 0.58], font: 'sansHeavy', size: height * 0.44, fill: valueColor, align })}`;
}
