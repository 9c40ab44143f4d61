import { drawCheckMark, drawShield } from '../../motifs/emblems.js';
import { drawBackground } from '../../motifs/light.js';
import { FATHER, YOUNG_WOMAN } from '../../motifs/people/index.js';
import { drawTree } from '../../motifs/plants.js';
import {
  drawBirds,
  drawCloud,
  drawGroundShadow,
} from '../../motifs/scenery.js';
import { drawCar } from '../../motifs/vehicles.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawHeadline, drawLabel } from '../../typography/headline.js';

export const motorRoadTrip = defineDesign({
  id: 'motor-road-trip',
  category: 'marketing',
  format: SQUARE,
  regulation: { category: 'insurance' },
  tags: ['motor', 'car', 'vehicle', 'गाड़ी', 'ગાડી'],
  copy: {
    en: {
      title: 'Motor insurance for every journey',
      label: 'MOTOR INSURANCE',
      lead: 'Bags packed. Tank full.',
      accent: 'Policy valid?',
    },
    hi: {
      title: 'हर सफ़र के लिए वाहन बीमा',
      label: 'वाहन बीमा',
      lead: 'सामान तैयार, टंकी फ़ुल…',
      accent: 'और बीमा?',
    },
    gu: {
      title: 'દરેક સફર માટે વાહન વીમો',
      label: 'વાહન વીમો',
      lead: 'સામાન તૈયાર, ટાંકી ફુલ…',
      accent: 'અને વીમો?',
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#6EC8F5', '#E5F7FF']), 600)}
    <circle cx="950" cy="130" r="92" fill="#FFF3B8" opacity=".5"/><circle cx="950" cy="130" r="64" fill="#FFE066"/>
    ${drawAt(900, 196, drawCloud('#FFFFFF'), 0.8)}${drawAt(770, 70, drawBirds('#1D4F7A'), 0.55)}
    <path d="M-40 520L130 340L250 450L400 350L560 470L800 250L920 370L1000 310L1140 470V620H-40Z" fill="#8FB4DE"/>
    <path d="M800 250l62 62l-36-8l-20 30l-24-34l-46 10ZM130 340l44 40l-30-2l-16 20l-14-22l-22 4Z" fill="#FFFFFF"/>
    <path d="M0 500Q160 430 380 500T760 490T1080 470V620H0Z" fill="#6CC17B"/><path d="M0 560Q300 510 560 556T1080 540V640H0Z" fill="#3D9E63"/>
    ${drawAt(70, 590, drawTree('#1F8557'), 0.42)}${drawAt(1020, 590, drawTree('#1F8557'), 0.5)}
    <rect y="590" width="1080" height="490" fill="#262B40"/><path d="M0 596H1080" stroke="#FFFFFF" stroke-width="16"/><path d="M0 596H1080" stroke="#FFC533" stroke-width="16" stroke-linecap="butt" stroke-dasharray="60 60"/>
    <path d="M0 850H1080" stroke="#4A5170" stroke-width="14" stroke-linecap="butt" stroke-dasharray="110 70"/>
    ${drawAt(920, 588, ['<path d="M-46 0V-84a46 46 0 0 1 92 0V0Z" fill="#FFFFFF"/><path d="M-46-84a46 46 0 0 1 92 0Z" fill="#FFC533"/>', drawAt(0, -42, drawShield('#12A06F', '#12A06F', drawCheckMark('#FFFFFF')), 0.27)])}
    <path d="M60 630h110M20 656h130" stroke="#FFFFFF" stroke-width="6" opacity=".5"/>${drawGroundShadow(510, 666, 320)}
    ${drawAt(510, 666, ['<path d="M-180-262H40" stroke="#262B40" stroke-width="9"/><rect x="-170" y="-318" width="120" height="52" rx="10" fill="#F6A623"/><rect x="-44" y="-304" width="76" height="38" rx="10" fill="#0F8B80"/><path d="M-140-316v48M-80-316v48M-6-302v34" stroke="#5B2F27" stroke-width="6"/>', drawCar('#E5323E', FATHER, YOUNG_WOMAN)], 1.06)}
    ${drawLabel(context, [56, 46], ['#FFFFFF', '#12305C'])}
    ${drawHeadline(context, { box: [56, 104, 680, 200], font: 'sansHeavy', colors: ['#12305C', '#C4162A'] })}`,
});
