import { drawBackground, drawGlow } from '../../motifs/light.js';
import { drawPerson, GRANDFATHER } from '../../motifs/people/index.js';
import { drawGroundShadow } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  defineDesign,
  drawAt,
  getCyclicItem,
  repeatShape,
  scatterShapes,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { drawBody, drawHeadline } from '../../typography/headline.js';
import { drawAgencyTerms } from './terms.js';

const CRICKET_BAT = drawAt(
  0,
  0,
  '<path d="M0 24V-50" stroke="#C81E2E" stroke-width="13"/><path d="M-8-46L-22-70V-226Q0-242 22-226V-70L8-46Z" fill="#F3D3A5"/><path d="M0-70V-226" stroke="#DDB578" stroke-width="6"/><path d="M-22-110H22V-84H-22Z" fill="#2F6FDE"/>',
  1,
  16,
);

export const secondInnings = defineDesign({
  id: 'recruitment-second-innings',
  category: 'recruitment',
  format: SQUARE,
  tags: ['agent', 'retired', 'cricket', 'रिटायर', 'નિવૃત્ત'],
  copy: {
    en: {
      title: 'Start your second innings',
      lead: 'Retired? Time for a',
      accent: 'second\ninnings!',
      body: 'Put your experience to work\nas an insurance agent.',
    },
    hi: {
      title: 'दूसरी पारी शुरू करें',
      lead: 'रिटायर हुए? अब खेलिए',
      accent: 'दूसरी\nपारी!',
      body: 'बीमा एजेंट बनकर\nअपना अनुभव काम में लाइए।',
    },
    gu: {
      title: 'બીજી ઇનિંગ શરૂ કરો',
      lead: 'નિવૃત્ત થયા? હવે રમો',
      accent: 'બીજી\nઇનિંગ!',
      body: 'વીમા એજન્ટ બનીને\nતમારો અનુભવ કામે લગાડો.',
    },
  },
  draw: context => svg`
    ${drawBackground(createLinearGradient(['#071A45', '#1C56B0']), 600)}
    ${drawAt(1010, 70, [drawGlow(260, '#FFFFFF', 0.55), '<path d="M0 0V420" stroke="#12306B" stroke-width="12"/><rect x="-56" y="-36" width="112" height="72" rx="8" fill="#12306B"/><path d="M-36-16H40M-36 16H40" stroke="#FFFFFF" stroke-width="20" stroke-dasharray="0 24"/>'])}
    <path d="M0 420Q540 520 1080 400V600H0Z" fill="#0C2459"/>
    ${scatterShapes({ box: [0, 480, 1080, 70], count: 240 }, index => svg`<circle r="5" fill="${getCyclicItem(['#FF9F43', '#8FD0F2', '#FFFFFF', '#FF7BAE'], index)}" opacity=".6"/>`)}
    <path d="M0 556H1080V1080H0Z" fill="#116B38"/>${repeatShape(6, index => svg`<path d="M${index * 200 - 20} 556h100L${index * 400 - 380} 1080h-200Z" fill="#0D5C30"/>`)}
    <path d="M0 558H1080" stroke="#FFFFFF" stroke-width="6"/><path d="M640 640H1080V712H580Z" fill="#D9B982"/>
    <path d="M960 560V690M986 560V690M1012 560V690M956 554h26M990 554h26" stroke="#FFE9A8" stroke-width="10"/>
    ${drawGroundShadow(760, 700, 110)}
    ${drawAt(750, 700, drawPerson({ ...GRANDFATHER, outfit: 'shirt', topColor: '#FFFFFF', bottomColor: '#F3EADB', stance: 'striding', leftArm: 'hip', rightArm: 'grip', rightItem: CRICKET_BAT, gaze: -0.5 }), 0.98)}
    ${drawAt(612, 684, '<circle r="20" fill="#D92D3A"/><path d="M-8-17Q8 0-8 17" fill="none" stroke="#FFFFFF" stroke-width="3" stroke-dasharray="2 5"/>')}
    ${drawHeadline(context, { box: [56, 40, 540, 370], font: 'festive', colors: ['#FFFFFF', '#FFD45C'] })}
    ${drawBody(context, [56, 578, 500, 88], '#FFFFFF', 'left', 33)}
    ${drawAgencyTerms(context, [56, 676, 500, 32], '#D9F5E5')}`,
});
