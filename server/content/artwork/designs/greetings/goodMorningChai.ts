import { drawDaisy, drawLeaf, drawSprig } from '../../motifs/flowers.js';
import { drawBackground, drawGlow, drawRays } from '../../motifs/light.js';
import { drawDotRing } from '../../motifs/ornaments.js';
import { drawBirds, drawRipples, drawWaveBand } from '../../motifs/scenery.js';
import {
  createLinearGradient,
  drawAt,
  getCyclicItem,
  mirrorShape,
  repeatShape,
  SQUARE,
  svg,
} from '../../pipeline/index.js';
import { defineGreeting } from '../../typography/greeting.js';

function drawTeacup(): string {
  return svg`
    <path d="M-40-210c-34-40 30-60 0-110M10-206c-40-56 40-80 4-150M56-210c-26-34 24-50 2-90" fill="none" stroke="#FFFFFF" stroke-opacity="0.85" stroke-width="11"/>
    <ellipse cy="-6" rx="200" ry="26" fill="#C8DCE8"/><ellipse cy="-14" rx="200" ry="24" fill="#FFFFFF" stroke="#1D4E9E" stroke-width="5"/>
    <path d="M124-146C210-166 204-64 98-62" fill="none" stroke="#1D4E9E" stroke-width="20"/>
    <path d="M-138-176C-138-80-100-28-56-16H56C100-28 138-80 138-176Z" fill="${createLinearGradient(['#2E6BC6', '#173F85'], 'right')}"/>
    ${drawAt(0, -86, drawDaisy('#FFFFFF'), 0.8)}
    ${mirrorShape([drawAt(42, -76, drawLeaf('#8FD8F5'), 0.5, 70), drawAt(96, -116, drawDaisy('#FFFFFF', '#FFB020', 6), 0.36)])}
    <ellipse cy="-176" rx="138" ry="28" fill="#FFFFFF"/><ellipse cy="-173" rx="124" ry="20" fill="#C9823F"/><ellipse cx="-20" cy="-175" rx="60" ry="8" fill="#E0A566"/>`;
}

function drawBiscuit(): string {
  return svg`${drawDotRing(18, 42, 8, '#DB9A45')}<circle r="43" fill="#EDB663"/>${drawDotRing(8, 24, 3, '#B9742A')}<circle r="3" fill="#B9742A"/>`;
}

function drawSparrow(): string {
  return svg`
    <path d="M-4 0V-18M10 0V-18" stroke="#F2B56B" stroke-width="3"/>
    <path d="M-30-34L-84-62L-76-42L-30-20Z" fill="#6B3A1A"/>
    <path d="M-44-40Q-10-54 6-70A24 24 0 0 1 46-58Q48-14 2-14Q-30-14-44-40Z" fill="#F6E2C0"/>
    <path d="M-46-42Q-10-54 4-72A24 24 0 0 1 46-66Q22-68 18-48Q6-20-46-42Z" fill="#A3602B"/>
    <path d="M45-68L62-60L45-55Z" fill="#FF9F1C"/><circle cx="33" cy="-64" r="3.5" fill="#2B1608"/>
    <path d="M-24-42Q-6-42 4-52M-14-36Q2-36 10-46" fill="none" stroke="#6B3A1A" stroke-width="3"/>`;
}

export const goodMorningChai = defineGreeting({
  id: 'good-morning-chai',
  format: SQUARE,
  tags: ['good-morning', 'tea', 'chai', 'suprabhat', 'चाय', 'ચા'],
  copy: {
    en: { name: 'Good\nMorning', wish: 'A warm cup and a bright new day' },
    hi: { name: 'सुप्रभात', wish: 'चाय की चुस्की के साथ\nआपका दिन शुभ हो' },
    gu: { name: 'સુપ્રભાત', wish: 'ચાની ચૂસકી સાથે\nતમારો દિવસ મંગલમય રહે' },
  },
  draw: ({ drawGreeting }) => [
    drawBackground(
      createLinearGradient(['#FFF6D8', ['#FFD98F', 0.36], ['#FFAE6B', 0.56]]),
    ),
    drawAt(800, 380, [
      drawRays(1100, 16, '#FFFFFF', 0.22),
      drawGlow(330, '#FF8A3D', 0.6),
      '<circle r="170" fill="#FF9640"/>',
    ]),
    drawAt(690, 130, drawBirds('#9C4A1A'), 0.9),
    drawWaveBand(500, 30, 900, '#A9C96B', 420),
    drawWaveBand(560, 26, 760, '#62A850', 60),
    repeatShape(3, row =>
      repeatShape(
        24,
        column =>
          svg`<ellipse cx="${column * 48 + (row % 2) * 24}" cy="${594 + row * 24 + Math.sin(column / 2.6) * 10}" rx="30" ry="19" fill="${getCyclicItem(['#4A9646', '#36823E', '#276D36'], row)}"/>`,
      ),
    ),
    svg`<rect y="650" width="1080" height="430" fill="${createLinearGradient(['#8A4A22', ['#5E2F14', 0.3]])}"/>`,
    repeatShape(
      5,
      index =>
        svg`<path d="M0 ${690 + index * (56 + index * 9)}H1080" stroke="#45200C" stroke-width="3"/>`,
    ),
    drawRipples([0, 670, 1080, 400], 30, '#B9742A', 0.2),
    drawAt(1090, -10, drawSprig('#3C9A3F'), 0.95, -128),
    drawAt(1090, 20, drawSprig('#276D36'), 0.9, -166),
    drawAt(790, 698, drawTeacup(), 1.14),
    drawAt(470, 650, drawBiscuit(), 0.95),
    drawAt(400, 660, drawBiscuit(), 0.9),
    drawAt(200, 692, drawSparrow(), 1.45),
    drawGreeting({
      box: [54, 60, 560, 390],
      font: 'festive',
      align: 'left',
      fill: '#9C2F0E',
      accentFill: '#9C2F0E',
      wishFill: '#4A2410',
      wishLineCount: 2,
      shadow: { color: '#FFFFFF', offset: 6 },
    }),
  ],
});
