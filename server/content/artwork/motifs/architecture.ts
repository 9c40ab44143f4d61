import {
  createClipPath,
  createRandom,
  darkenColor,
  drawAt,
  getCyclicItem,
  lightenColor,
  mirrorShape,
  repeatShape,
  svg,
} from '../pipeline/index.js';

/** A pointed opening whose bottom centre is at the origin. */
export function drawOpening(
  width: number,
  height: number,
  fill: string,
): string {
  const half = width / 2;
  return svg`<path d="M${-half} 0V${half * 1.2 - height}Q${-half} ${half * 0.4 - height} 0 ${-height}Q${half} ${half * 0.4 - height} ${half} ${half * 1.2 - height}V0Z" fill="${fill}"/>`;
}

/** `count` openings, `spacing` apart, centred on the origin. */
export function drawArcade(
  count: number,
  spacing: number,
  height: number,
  fill: string,
): string {
  return repeatShape(count, index =>
    drawAt(
      (index - (count - 1) / 2) * spacing,
      0,
      drawOpening(spacing * 0.62, height, fill),
    ),
  );
}

/** An onion dome 110 wide and 140 high, with its finial, whose base is at the origin. */
export function drawDome(fill: string, ribColor = '#00000022'): string {
  return svg`
    <path d="M0-96V-140" stroke="#E5A93A" stroke-width="3"/><circle cy="-112" r="6" fill="#E5A93A"/><circle cy="-124" r="4" fill="#E5A93A"/>
    <path d="M-42 0C-72-40-42-72-14-88Q-4-94 0-104Q4-94 14-88C42-72 72-40 42 0Z" fill="${fill}"/>
    ${mirrorShape(svg`<path d="M2-94C44-62 44-30 28 0M1-94C16-62 16-30 10 0" fill="none" stroke="${ribColor}" stroke-width="1.6"/>`)}
    <rect x="-46" y="-5" width="92" height="7" rx="3" fill="${fill}"/>`;
}

/** A domed pavilion 120 wide and 180 high whose base is at the origin. */
export function drawChhatri(color: string, domeFill: string): string {
  return svg`
    ${drawAt(0, -70, drawDome(domeFill), 0.8)}
    <path d="M-38 0V-60M-13 0V-60M13 0V-60M38 0V-60" stroke="${color}" stroke-width="8" stroke-linecap="butt"/>
    <path d="M-44-72H44L62-54H-62ZM-48-10H48V2H-48Z" fill="${color}"/>`;
}

/** A temple spire 160 wide and 330 high, with its pennant, whose base is at the origin. */
export function drawShikhara(color: string, flagColor = '#FF7A1A'): string {
  const spire =
    '<path d="M-70 0C-70-110-50-190-22-240H22C50-190 70-110 70 0Z"/>';
  return svg`
    <path d="M0-250V-330" stroke="${darkenColor(color, 0.2)}" stroke-width="3"/>
    <path d="M0-330Q26-326 52-312Q26-308 0-296Z" fill="${flagColor}"/>
    <g fill="${darkenColor(color, 0.12)}">${mirrorShape([drawAt(46, 0, spire, 0.55), drawAt(30, -60, spire, 0.5)])}</g>
    <g fill="${color}">${spire}<ellipse cy="-246" rx="30" ry="10"/><circle cy="-264" r="10"/></g>
    <g clip-path="${createClipPath(spire)}" fill="none" stroke="${darkenColor(color, 0.2)}" stroke-width="2">
      ${repeatShape(11, index => svg`<path d="M-70 ${-20 - index * 20}H70"/>`)}
      <path d="M-28 0Q-28-150-9-240M28 0Q28-150 9-240" stroke-width="3"/>
    </g>`;
}

/** A row of old-city houses across the canvas, whose roofs are at about `y`. */
export function drawRooftops(
  y: number,
  colors: readonly string[],
  windowColor: string,
  seed: number,
): string {
  const random = createRandom(seed);
  return repeatShape(9, index => {
    const color = getCyclicItem(colors, index);
    const trimColor = darkenColor(color, 0.22);
    const roofs = [
      drawAt(0, -6, drawChhatri(trimColor, lightenColor(color, 0.2)), 0.5),
      svg`<path d="M-72 0L-48-34H48L72 0Z" fill="${trimColor}"/>${repeatShape(8, tile => svg`<path d="M${tile * 12 - 42} -30l${tile * 2 - 7} 26" stroke="${color}" stroke-width="2"/>`)}`,
      svg`<path d="M-62-24H62" stroke="${trimColor}" stroke-width="5"/><path d="M-62-12H66" stroke="${trimColor}" stroke-width="24" stroke-dasharray="5 10" stroke-linecap="butt"/>`,
    ];
    return drawAt(
      index * 128 + 30,
      y + random() * 56,
      svg`
      <rect x="-65" width="130" height="400" fill="${color}"/><rect x="48" width="17" height="400" fill="#00000014"/>
      ${getCyclicItem(roofs, index + seed)}<rect x="-70" y="-5" width="140" height="11" rx="3" fill="${trimColor}"/>
      ${repeatShape(3, floor => drawAt(-5, 66 + floor * 84, svg`${drawArcade(3, 34, 40, floor === 0 ? windowColor : trimColor)}<path d="M-52 6H52" stroke="${trimColor}" stroke-width="6"/>`))}`,
    );
  });
}

/** An ogee arch whose bottom centre is at (`x`, `y`). */
export function drawArch(
  x: number,
  y: number,
  width: number,
  height: number,
  attributes: string,
): string {
  const half = width / 2;
  return `<path transform="translate(${x} ${y})" ${attributes}
    d="M${-half} 0V${half * 1.15 - height}C${-half} ${half * 0.4 - height} ${-half * 0.3} ${half * 0.35 - height} 0 ${-height}C${half * 0.3} ${half * 0.35 - height} ${half} ${half * 0.4 - height} ${half} ${half * 1.15 - height}V0Z"/>`;
}
