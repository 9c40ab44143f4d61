import {
  createClipPath,
  createLinearGradient,
  darkenColor,
  lightenColor,
  mirrorShape,
  repeatShape,
  svg,
} from '../pipeline/index.js';
import { drawPetalRing } from './ornaments.js';

export type KitePattern = 'quarters' | 'stripes' | 'moon' | 'chevron';

const SAIL_PATH = 'M0-100L100-6L0 100L-100-6Z';

function drawSailPattern(pattern: KitePattern, color: string): string {
  const patterns = {
    quarters:
      '<path d="M0-100L100-6H0ZM0 100L-100-6H0Z"/><circle cy="-6" r="22" fill="#FFFFFF"/><circle cy="-6" r="11"/>',
    stripes:
      '<path d="M-100-62H100V-38H-100ZM-100-14H100V10H-100ZM-100 34H100V58H-100Z"/>',
    moon: '<circle r="46" fill="#FFFFFF"/><circle r="34"/><path d="M-100-6L-70-40V30ZM100-6L70-40V30ZM0-100L34-68H-34Z"/>',
    chevron:
      '<path d="M-100-70L0 10L100-70V-34L0 46L-100-34Z"/><path d="M-100-104L0-24L100-104V-86L0-6L-100-86Z" fill="#FFFFFF"/>',
  };
  return svg`<g fill="${color}" clip-path="${createClipPath(`<path d="${SAIL_PATH}"/>`)}">${patterns[pattern]}</g>`;
}

/** An Indian fighter kite 200 wide around the origin. */
export function drawKite(
  color: string,
  accentColor: string,
  pattern: KitePattern,
): string {
  return svg`
    <path d="M0 84L32 138Q0 128-32 138Z" fill="${accentColor}"/>
    <path d="${SAIL_PATH}" fill="${color}"/>${drawSailPattern(pattern, accentColor)}
    <path d="M0-100L100-6L0 100Z" fill="#00000012"/>
    <path d="M0-100V130M-100-6Q0-104 100-6" fill="none" stroke="#3B1405" stroke-opacity="0.5" stroke-width="2.5"/>`;
}

/** A spool of kite line 330 long, lying horizontally around the origin. */
export function drawSpool(threadColor: string, discColor: string): string {
  return svg`
    <path d="M-165 0H165" stroke="#F2C078" stroke-width="16"/>
    ${mirrorShape(svg`<path d="M112 0H150" stroke="${discColor}" stroke-width="17" stroke-dasharray="7 7" stroke-linecap="butt"/>`)}
    <ellipse cx="-66" rx="19" ry="66" fill="${darkenColor(discColor, 0.2)}"/>
    <path d="M-62-46Q0-54 66-46V46Q0 54-62 46Q-76 0-62-46Z" fill="${createLinearGradient([lightenColor(threadColor, 0.3), threadColor, darkenColor(threadColor, 0.3)])}"/>
    ${repeatShape(11, index => svg`<path d="M${index * 11 - 54} -47q-12 47 0 94" fill="none" stroke="#FFFFFF55" stroke-width="1.5"/>`)}
    <g transform="translate(66 0) scale(0.32 1)"><circle r="66" fill="${discColor}"/>${drawPetalRing(10, 14, 60, 12, '#FFF3C4')}</g>
    <path d="M70 0H108" stroke="#F2C078" stroke-width="16"/>`;
}
