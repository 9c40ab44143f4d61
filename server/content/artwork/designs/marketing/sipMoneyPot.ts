import { drawBackground } from '../../motifs/light.js';
import { drawCoin, drawCoinStack, drawMoneyPot } from '../../motifs/money.js';
import {
  createBandhaniPattern,
  createJaliPattern,
  drawMandala,
  getArchPath,
} from '../../motifs/ornaments.js';
import { BOY, drawPerson, MOTHER } from '../../motifs/people/index.js';
import { defineDesign, drawAt, SQUARE, svg } from '../../pipeline/index.js';
import { drawBody, drawHeadline } from '../../typography/headline.js';

export const sipMoneyPot = defineDesign({
  id: 'sip-money-pot',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'fund' },
  tags: ['sip', 'mutual fund', 'savings', 'म्यूचुअल फंड', 'મ્યુચ્યુઅલ ફંડ'],
  copy: {
    en: {
      title: 'From gullak to SIP',
      lead: 'Loved your gullak?',
      accent: 'Meet\nthe SIP.',
      body: 'Invest a little, every month.',
    },
    hi: {
      title: 'गुल्लक से SIP तक',
      lead: 'गुल्लक वाली आदत,',
      accent: 'अब SIP\nके साथ',
      body: 'हर महीने थोड़ा-थोड़ा निवेश करें।',
    },
    gu: {
      title: 'ગલ્લાથી SIP સુધી',
      lead: 'ગલ્લાવાળી ટેવ,',
      accent: 'હવે SIP\nસાથે',
      body: 'દર મહિને થોડું થોડું રોકાણ કરો.',
    },
  },
  draw: context => svg`
    ${drawBackground('#9C0F4E')}${drawBackground(createBandhaniPattern('#FFC2DA', 0.13))}
    <path d="${getArchPath([556, 104, 490, 560])}" fill="#FFE7C2" stroke="#FFB627" stroke-width="10"/>
    ${drawAt(800, 470, drawMandala('#E79A4B', 0.35), 0.76)}
    ${drawAt(930, 740, drawPerson({ ...MOTHER, topColor: '#0F8B80', accentColor: '#F2600C', gaze: -1, headTiltDegrees: -7, leftArm: { elbow: [44, 66], wrist: [118, 30], hand: 'relaxed' }, rightArm: 'chest' }), 0.84)}
    ${drawAt(756, 398, drawCoin(), 0.56, -14)}
    ${drawAt(748, 632, drawMoneyPot('#D9622B'), 0.84)}
    ${drawAt(600, 650, drawPerson({ ...BOY, topColor: '#2F6FDE', accentColor: '#FFFFFF', gaze: 1, expression: 'laugh', leftArm: 'cheer', rightArm: 'present' }), 0.78)}
    <rect y="628" width="1080" height="452" fill="#4D0829"/><path d="M0 630H1080" stroke="#FFB627" stroke-width="8"/>
    <rect y="650" width="1080" height="430" fill="${createJaliPattern('#FF7BAE', 0.14)}"/>
    ${drawAt(110, 616, drawCoinStack(3), 0.8)}${drawAt(216, 616, drawCoinStack(3), 0.8)}${drawAt(322, 616, drawCoinStack(3), 0.8)}${drawAt(420, 590, drawCoin(), 0.7, 12)}
    ${drawHeadline(context, { box: [56, 110, 470, 320], font: 'rounded', colors: ['#FFFFFF', '#FFD45C'] })}
    ${drawBody(context, [56, 466, 460, 50], '#FFFFFF')}`,
});
