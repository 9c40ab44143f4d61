import { drawArcade } from '../../motifs/architecture.js';
import { drawBackground } from '../../motifs/light.js';
import { drawCoin } from '../../motifs/money.js';
import {
  BOY,
  type Character,
  FATHER,
  GRANDMOTHER,
  MOTHER,
  SIKH_MAN,
} from '../../motifs/people/index.js';
import { drawRoundTree } from '../../motifs/plants.js';
import { drawCloud, drawWaveBand } from '../../motifs/scenery.js';
import { drawOccupant, drawWheel } from '../../motifs/vehicles.js';
import {
  BRASS,
  createLinearGradient,
  darkenColor,
  defineDesign,
  drawAt,
  lightenColor,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawBody, drawHeadline } from '../../typography/headline.js';

const RAIL_Y = 596;
const TRAIN_COLOR = '#1F5FD0';

/** A carriage 270 long whose wheels stand on the origin. */
function drawCarriage(color: string, passengers: Character[]): string {
  return svg`
    <path d="M130-48H170" stroke="#241F33" stroke-width="10"/>
    <rect x="-135" y="-204" width="270" height="170" rx="12" fill="#FFF1D6"/>
    ${passengers.map((passenger, index) => {
      const x = index * 124 - 62;
      return svg`<rect x="${x - 52}" y="-190" width="104" height="96" rx="14" fill="#A8DDF2"/>${drawAt(x, 90, drawOccupant(passenger, 0), 1.22)}`;
    })}
    <path d="M-135-96H135V-34H-135Z" fill="${color}"/><path d="M-135-78H135" stroke="#FFD45C" stroke-width="5" stroke-linecap="butt"/>
    <path d="M-146-200Q0-236 146-200Z" fill="${darkenColor(color, 0.3)}" stroke="${darkenColor(color, 0.3)}" stroke-width="10"/>
    ${drawWheel(-84, 26)}${drawWheel(84, 26)}`;
}

/** A steam engine 330 long that faces right, whose wheels stand on the origin. */
function drawEngine(): string {
  return svg`
    <path d="M74-150L64-226H122L112-150Z" fill="#241F33"/><path d="M60-226H126" stroke="#F6BE3A" stroke-width="12"/>
    <path d="M-10-150a28 40 0 0 1 56 0Z" fill="${BRASS}"/>
    <rect x="-60" y="-156" width="212" height="104" rx="40" fill="${createLinearGradient([lightenColor(TRAIN_COLOR, 0.25), darkenColor(TRAIN_COLOR, 0.2)])}"/>
    <path d="M-4-156V-52M58-156V-52M116-156V-52" stroke="#F6BE3A" stroke-width="6" stroke-linecap="butt"/><circle cx="156" cy="-112" r="15" fill="#FFF1B8"/>
    <rect x="-156" y="-208" width="122" height="160" fill="${TRAIN_COLOR}"/><rect x="-142" y="-190" width="94" height="90" rx="12" fill="#A8DDF2"/>
    ${drawAt(-96, 66, drawOccupant(SIKH_MAN, 0), 1.1)}
    <path d="M-168-212H-22" stroke="#241F33" stroke-width="16"/>
    <path d="M-160-62H152L190-8H136L128-38H-160Z" fill="#D6284B"/>
    ${drawWheel(-92, 42)}${drawWheel(6, 32)}${drawWheel(84, 32)}<path d="M-92-30H84" stroke="#F6BE3A" stroke-width="8"/>`;
}

/** A puff of steam that carries one payout. */
const PAYOUT = [
  drawAt(0, 44, drawCloud(), 0.74),
  drawAt(0, 0, drawCoin(), 0.84),
];

export const moneyBack = defineDesign({
  id: 'plan-money-back',
  category: 'plan',
  format: SQUARE,
  regulation: { category: 'plan', notes: ['bonus', 'guarantee'] },
  tags: ['money back', 'savings', 'private insurer'],
  copy: {
    en: {
      title: 'Money-back plan',
      lead: 'Money-back plan',
      accent: 'Payouts along the way',
      body: 'Part of the sum assured at set\nintervals, with life cover all along.',
    },
    hi: {
      title: 'मनी बैक प्लान',
      lead: 'मनी बैक प्लान',
      accent: 'हर पड़ाव पर साथ',
      body: 'तय अंतराल पर बीमा राशि का हिस्सा,\nऔर पूरी अवधि जीवन बीमा।',
    },
    gu: {
      title: 'મની બેક પ્લાન',
      lead: 'મની બેક પ્લાન',
      accent: 'દરેક પડાવે સાથ',
      body: 'નક્કી સમયે વીમા રકમનો હિસ્સો,\nઅને આખી મુદત જીવન વીમો.',
    },
  },
  draw: context => [
    drawBackground(createLinearGradient(['#FFF4DD', '#FFD3B8']), RAIL_Y),
    '<circle cx="960" cy="330" r="210" fill="#FFC56B" opacity=".6"/>',
    drawWaveBand(410, 44, 620, '#E9B4C8', 420),
    drawWaveBand(500, 30, 820, '#B793D6', 80),
    [20, 330, 640, 1040].map(x =>
      drawAt(x, RAIL_Y, drawRoundTree('#7C5CD6'), 1.1),
    ),
    svg`<rect y="${RAIL_Y}" width="1080" height="484" fill="#3D2780"/>`,
    drawAt(540, 1080, drawArcade(5, 240, 420, '#251656')),
    svg`<path d="M0 ${RAIL_Y + 18}H1080" stroke="#6B4FC4" stroke-width="22" stroke-dasharray="26 14" stroke-linecap="butt"/><path d="M0 ${RAIL_Y + 3}H1080" stroke="#FFF1D6" stroke-width="8"/>`,
    drawAt(178, RAIL_Y, drawCarriage('#0F9B8E', [GRANDMOTHER, BOY])),
    drawAt(476, RAIL_Y, drawCarriage('#E23464', [MOTHER, FATHER])),
    drawAt(800, RAIL_Y, drawEngine()),
    drawAt(896, 346, drawCloud(), 0.3),
    drawAt(790, 270, PAYOUT, 0.9),
    drawAt(962, 196, PAYOUT, 0.9),
    drawAt(858, 76, PAYOUT, 0.9),
    drawHeadline(context, {
      box: [52, 30, 690, 176],
      font: 'rounded',
      colors: ['#C4164E', '#33206B'],
    }),
    drawBody(context, [52, 236, 600, 92], '#33206B', 'left', 34),
  ],
});
