import { drawCityRow, drawHouse } from '../../motifs/buildings.js';
import { drawBackground } from '../../motifs/light.js';
import { drawFamily } from '../../motifs/people/index.js';
import { drawCoconutPalm, drawShrub, drawTree } from '../../motifs/plants.js';
import { drawBirds, drawCloud } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  type Format,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline } from '../../typography/headline.js';

/** Phones crop about 270 px from each side, and the avatar covers the bottom edge. */
const FORMAT: Format = {
  width: 1640,
  height: 624,
  safeZone: { x: 290, y: 252, w: 540, h: 225 },
};

export const facebookCover = defineDesign({
  id: 'cover-facebook',
  category: 'cover',
  format: FORMAT,
  tags: ['facebook', 'cover', 'banner', 'family'],
  copy: {
    en: {
      title: 'Facebook cover',
      lead: 'You worked hard for it.',
      accent: 'Keep it protected.',
    },
    hi: {
      title: 'फ़ेसबुक कवर',
      lead: 'जो मेहनत से बनाया है,',
      accent: 'उसे सुरक्षित रखें',
    },
    gu: {
      title: 'ફેસબુક કવર',
      lead: 'જે મહેનતથી બનાવ્યું છે,',
      accent: 'તેને સલામત રાખો',
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#053B3F', '#0B6B62'], 'right'), 624, 1640)}${drawAt(0, 580, drawCityRow(1000, '#0A5554', '#0F6662'))}
    <circle cx="1370" cy="400" r="490" fill="#1A9A84" opacity=".5"/><circle cx="1370" cy="400" r="450" fill="${createLinearGradient(['#9FDEF5', '#FFF1C9'])}"/>
    <circle cx="1540" cy="150" r="56" fill="#FFD45C"/>${drawAt(1500, 200, drawCloud(), 0.7)}${drawAt(1330, 70, drawBirds('#2C6A8A'), 0.6)}
    ${drawAt(1610, 570, drawTree('#3FAE6B'), 0.7)}${drawAt(1440, 570, drawHouse('#FFFDF6', '#D9532B', '#0F8B80'), 0.76)}
    <path d="M0 570Q820 530 1640 566V624H0Z" fill="#04292C"/>${drawAt(1130, 606, drawFamily(), 0.8)}
    ${drawAt(110, 580, drawCoconutPalm('#12806E', '#0C6258'), 0.8, -6)}${drawAt(30, 600, drawShrub('#1A9A84'), 0.7)}${drawAt(900, 590, drawShrub('#1A9A84'), 0.45)}
    ${drawHeadline(context, { box: [290, 50, 600, 176], font: 'rounded', colors: ['#FFFFFF', '#FFD45C'] })}`,
});
