import { drawBackground } from '../../motifs/light.js';
import { drawClipboard } from '../../motifs/objects.js';
import {
  createBandhaniPattern,
  createJaliPattern,
  drawMandala,
  getArchPath,
} from '../../motifs/ornaments.js';
import { drawPerson, MOTHER, SKIN_COLORS } from '../../motifs/people/index.js';
import { drawShrub } from '../../motifs/plants.js';
import { defineDesign, drawAt, SQUARE, svg } from '../../pipeline/index.js';
import {
  drawChecklist,
  drawHeadline,
  drawLabel,
} from '../../typography/headline.js';
import { drawAgencyTerms } from './terms.js';

export const ownIdentity = defineDesign({
  id: 'recruitment-own-identity',
  category: 'recruitment',
  format: SQUARE,
  tags: ['agent', 'women', 'homemaker', 'महिला', 'મહિલા'],
  copy: {
    en: {
      title: 'A career for homemakers',
      label: 'A CAREER AS AN AGENT',
      lead: 'You run a home.',
      accent: 'Now make\nyour name.',
      points: ['Work near home', 'Hours that suit your family'],
    },
    hi: {
      title: 'गृहिणियों के लिए करियर',
      label: 'महिलाएँ बनें बीमा एजेंट',
      lead: 'घर भी सँभालें,',
      accent: 'अपनी पहचान\nभी बनाएँ',
      points: ['घर के पास काम', 'अपनी सुविधा का समय'],
    },
    gu: {
      title: 'ગૃહિણીઓ માટે કારકિર્દી',
      label: 'બહેનો, વીમા એજન્ટ બનો',
      lead: 'ઘર પણ સાચવો,',
      accent: 'પોતાની ઓળખ\nપણ બનાવો',
      points: ['ઘરની નજીક કામ', 'તમને અનુકૂળ સમય'],
    },
  },
  draw: context => svg`
    ${drawBackground('#FFF3DC')}<rect width="500" height="720" fill="#F2A413"/><rect width="500" height="720" fill="${createJaliPattern('#FFF3DC', 0.5)}"/>
    <path d="${getArchPath([50, 50, 400, 680])}" fill="#0B6E6E" stroke="#FFF3DC" stroke-width="14"/>${drawAt(250, 330, drawMandala('#5BE3D0', 0.3), 0.62)}
    ${drawAt(236, 900, drawPerson({ ...MOTHER, skinColor: SKIN_COLORS.medium, topColor: '#E23464', accentColor: '#FFC533', gaze: 0.6, headTiltDegrees: 4, leftArm: 'chest', leftItem: drawAt(-10, -30, drawClipboard('#4338CA'), 0.38, -8), rightArm: 'wave' }), 1.22)}
    ${drawAt(40, 716, drawShrub('#1F9D62'), 0.8)}${drawAt(440, 716, drawShrub('#1F9D62'), 0.6)}
    ${drawAt(1080, 0, drawMandala('#F2A413', 0.35), 0.6)}
    <rect y="690" width="1080" height="390" fill="#073F44"/><rect y="690" width="1080" height="390" fill="${createBandhaniPattern('#5BE3D0', 0.14)}"/><path d="M0 694H1080" stroke="#E23464" stroke-width="22" stroke-dasharray="0 24"/>
    ${drawLabel(context, [548, 66], ['#FFFFFF', '#0B6E6E'])}
    ${drawHeadline(context, { box: [548, 130, 490, 320], font: 'serif', colors: ['#073F44', '#C4164E'] })}
    ${drawChecklist(context, [548, 476, 490, 120], ['#073F44', '#E08A00'])}
    ${drawAgencyTerms(context, [548, 622, 490, 34], '#3F4A4C')}`,
});
