import type {
  Box,
  DrawingContext,
  Localized,
  TextOptions,
} from '../../pipeline/index.js';

const AGENCY_TERMS: Localized<string> = {
  en: 'Commission-based, not salaried. Exam required.',
  hi: 'आय कमीशन से, वेतन नहीं। परीक्षा ज़रूरी।',
  gu: 'આવક કમિશનથી, પગાર નહીં. પરીક્ષા જરૂરી.',
};

/** Draws the line that keeps a recruitment poster from reading as an offer of employment. */
export function drawAgencyTerms(
  {
    language,
    drawText,
  }: Pick<DrawingContext<unknown>, 'language' | 'drawText'>,
  box: Box,
  fill: string,
  align: NonNullable<TextOptions['align']> = 'left',
): string {
  return drawText(AGENCY_TERMS[language], {
    box,
    font: 'sans',
    size: box[3] * 0.7,
    fill,
    align,
  });
}
