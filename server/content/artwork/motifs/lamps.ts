import {
  BRASS,
  createLinearGradient,
  darkenColor,
  drawAt,
  getCyclicItem,
  GOLD,
  lightenColor,
  mirrorShape,
  repeatShape,
  svg,
} from '../pipeline/index.js';
import { drawGlow } from './light.js';

/** A flame 100 high whose base is at the origin. */
export function drawFlame(): string {
  return svg`
    <path d="M0 0C-34-4-32-44-12-68Q-2-82 2-100C10-76 28-58 27-32Q25-2 0 0Z" fill="${createLinearGradient(['#FF7A1A', '#FFC533'])}"/>
    <path d="M0-2C-17-6-15-30 1-56C14-32 18-6 0-2Z" fill="#FFFBE6"/>`;
}

/** An oil lamp 200 wide; the centre of its rim is at the origin and its base at y 66. */
export function drawDiya(color = '#C2410C', isLit = true): string {
  return svg`
    ${isLit && drawAt(0, -50, drawGlow(150, '#FFB938', 0.65))}
    <path d="M-34 56H34L42 68H-42Z" fill="${darkenColor(color, 0.4)}"/>
    <path d="M-100 0C-94 44-50 62 0 62S94 44 100 0Z" fill="${createLinearGradient([lightenColor(color, 0.12), darkenColor(color, 0.3)])}"/>
    ${repeatShape(7, index => drawAt((index - 3) * 24, 22 - (index - 3) ** 2 * 1.3, svg`<path d="M-10 0Q-10 14 0 21Q10 14 10 0Z" fill="#FFD66B"/><circle cy="7" r="3.5" fill="${color}"/><circle cy="28" r="2.4" fill="#FFF3C4"/>`, 1 - Math.abs(index - 3) * 0.1, (index - 3) * 6))}
    <ellipse rx="100" ry="19" fill="${GOLD}"/>
    <ellipse cy="-1" rx="89" ry="13" fill="#6B2408"/>
    <ellipse cy="2" rx="66" ry="8" fill="#D9861C"/>
    <path d="M0 2V-12" stroke="#3B1405" stroke-width="6"/>
    ${isLit && drawAt(0, -8, drawFlame())}`;
}

/** A paper Diwali lantern 130 wide that hangs from above; its centre is at the origin. */
export function drawKandil(color: string, accentColor: string): string {
  return svg`
    ${drawGlow(170, '#FFB938', 0.5)}
    <path d="M0-900V-70" stroke="#F6C453" stroke-width="2.5"/>
    ${repeatShape(7, index => svg`<path d="M${(index - 3) * 10} 66q${index - 3} 50 ${(index - 3) * 2} ${112 - Math.abs(index - 3) * 9}" fill="none" stroke="${getCyclicItem([color, '#FFD66B', accentColor], Math.abs(index - 3))}" stroke-width="7"/>`)}
    <path d="M-34-60H34L66-22V22L34 60H-34L-66 22V-22Z" fill="${color}"/>
    ${mirrorShape(svg`<path d="M0-60H34L44 0ZM0 60H34L44 0Z" fill="${accentColor}"/><path d="M0-60L44 0L0 60M34-60L44 0L34 60M66-22L44 0L66 22" fill="none" stroke="#FFE9A8" stroke-width="2.5"/>`)}
    <path d="M0-58L42 0L0 58L-42 0Z" fill="#FFE28A"/>
    <path d="M0-32L23 0L0 32L-23 0Z" fill="#FFFBE6"/>
    <path d="M-37-72H37V-58H-37ZM-37 58H37V72H-37Z" fill="${BRASS}"/>`;
}

/** A temple bell 90 wide on a chain from above; its top is at the origin. */
export function drawBell(chainLength = 900): string {
  return svg`
    <path d="M0 0V${-chainLength}" stroke="#E5A93A" stroke-width="7" stroke-dasharray="7 10"/>
    <circle cy="100" r="11" fill="#B9741A"/>
    <circle cy="4" r="11" fill="${BRASS}"/>
    <path d="M0 12C-30 12-29 44-32 62Q-35 78-46 86H46Q35 78 32 62C29 44 30 12 0 12Z" fill="${BRASS}"/>
    <rect x="-49" y="82" width="98" height="12" rx="6" fill="${BRASS}"/>
    <path d="M-27 40H27M-31 64H31" stroke="#9A5A0E" stroke-width="2.5"/>
    <path d="M-22 52H24" stroke="#9A5A0E" stroke-width="5" stroke-dasharray="0 11"/>`;
}
