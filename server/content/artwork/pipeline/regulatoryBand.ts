import { svg } from './svg.js';
import { layoutText, type TextBlock } from './text.js';
import {
  type Format,
  type Language,
  LANGUAGES,
  type Localized,
  type Rectangle,
  type Regulation,
  type RegulatoryNote,
} from './types.js';

/** SEBI prescribes the English sentence; it must not be altered. */
const FUND_RISK_WARNING: Localized<string> = {
  en: 'Mutual Fund investments are subject to market risks, read all scheme related documents carefully.',
  hi: 'म्यूचुअल फंड निवेश बाज़ार जोखिमों के अधीन हैं, योजना से संबंधित सभी दस्तावेज़ ध्यान से पढ़ें।',
  gu: 'મ્યુચ્યુઅલ ફંડ રોકાણો બજારનાં જોખમોને આધીન છે, યોજના સંબંધિત તમામ દસ્તાવેજો ધ્યાનથી વાંચો.',
};

const BROCHURE_NOTICE: Localized<string> = {
  en: 'For risk factors, terms and conditions, read the sales brochure carefully before you buy.',
  hi: 'जोखिम कारकों, नियमों और शर्तों के लिए खरीदने से पहले सेल्स ब्रोशर ध्यान से पढ़ें।',
  gu: 'જોખમી પરિબળો, નિયમો અને શરતો માટે ખરીદતાં પહેલાં સેલ્સ બ્રોશર ધ્યાનથી વાંચો.',
};

const NOTES: Record<RegulatoryNote, Localized<string>> = {
  bonus: {
    en: 'Bonuses are not guaranteed.',
    hi: 'बोनस की गारंटी नहीं है।',
    gu: 'બોનસની ગેરંટી નથી.',
  },
  tax: {
    en: 'Tax benefits are subject to changes in tax laws.',
    hi: 'कर लाभ कर कानूनों में बदलाव के अधीन हैं।',
    gu: 'કર લાભ કર કાયદામાં થતા ફેરફારને આધીન છે.',
  },
  guarantee: { en: 'Conditions Apply.', hi: 'शर्तें लागू।', gu: 'શરતો લાગુ.' },
  'unit-linked': {
    en: 'Unit-linked plans differ from traditional plans; the policyholder bears the market risk.',
    hi: 'यूनिट-लिंक्ड प्लान पारंपरिक प्लान से अलग हैं; बाज़ार जोखिम पॉलिसीधारक का होता है।',
    gu: 'યુનિટ-લિંક્ડ પ્લાન પરંપરાગત પ્લાનથી અલગ છે; બજારનું જોખમ પોલિસીધારકનું રહે છે.',
  },
};

export function getRegulatoryLines(
  { category, planUin, notes = [] }: Regulation,
  language: Language,
): string[] {
  const mainLines =
    category === 'fund'
      ? [...new Set([FUND_RISK_WARNING[language], FUND_RISK_WARNING.en])]
      : [BROCHURE_NOTICE[language]];
  const details = [
    ...(planUin ? [`UIN: ${planUin}.`] : []),
    ...notes.map(note => NOTES[note][language]),
  ];
  return details.length > 0 ? [details.join(' '), ...mainLines] : mainLines;
}

export interface RegulatoryBand {
  bounds: Rectangle;
  textBlock: TextBlock;
  markup: string;
}

/** Lays out the fine print along the bottom edge. */
export function layoutRegulatoryBand(
  regulation: Regulation,
  language: Language,
  { width, height }: Format,
): RegulatoryBand {
  // The height is the same in every language, so that a design needs one composition.
  const lineCount = Math.max(
    ...LANGUAGES.map(other => getRegulatoryLines(regulation, other).length),
  );
  const bandHeight = 20 + 28 * lineCount;
  const top = height - bandHeight;
  const textBlock = layoutText(
    getRegulatoryLines(regulation, language).join('\n'),
    language,
    {
      box: [20, top + 7, width - 40, bandHeight - 14],
      font: 'sans',
      size: 22,
      fill: '#1E293B',
    },
  );
  return {
    bounds: { x: 0, y: top, w: width, h: bandHeight },
    textBlock,
    markup: svg`<rect y="${top}" width="${width}" height="${bandHeight}" fill="#FFFFFF"/>${textBlock.markup}`,
  };
}
