import {
  type Box,
  createPattern,
  darkenColor,
  drawAt,
  getCyclicItem,
  getPolarPoint,
  lightenColor,
  mirrorShape,
  repeatAround,
  repeatShape,
  svg,
} from '../pipeline/index.js';

/** Path data of a pointed petal that extends upwards from `innerRadius` to `outerRadius`. */
export function getPetalPath(
  innerRadius: number,
  outerRadius: number,
  halfWidth: number,
): string {
  const length = outerRadius - innerRadius;
  const waistY = -innerRadius - length * 0.45;
  const shoulderY = -innerRadius - length * 0.75;
  return svg`M0 ${-innerRadius}C${-halfWidth * 2} ${waistY} ${-halfWidth / 2} ${shoulderY} 0 ${-outerRadius}C${halfWidth / 2} ${shoulderY} ${halfWidth * 2} ${waistY} 0 ${-innerRadius}Z`;
}

export function drawPetalRing(
  count: number,
  innerRadius: number,
  outerRadius: number,
  halfWidth: number,
  fill: string,
): string {
  return svg`<g fill="${fill}">${repeatAround(count, svg`<path d="${getPetalPath(innerRadius, outerRadius, halfWidth)}"/>`)}</g>`;
}

export function drawDotRing(
  count: number,
  radius: number,
  dotRadius: number,
  fill: string,
): string {
  return repeatShape(count, index => {
    const [x, y] = getPolarPoint(radius, (360 * index) / count);
    return svg`<circle cx="${x}" cy="${y}" r="${dotRadius}" fill="${fill}"/>`;
  });
}

/** A line-art mandala of radius 300 around the origin. */
export function drawMandala(color: string, opacity: number): string {
  return svg`
    <g fill="none" stroke="${color}" stroke-width="2" opacity="${opacity}">
      ${drawPetalRing(24, 222, 300, 27, 'none')}${drawPetalRing(24, 238, 278, 10, color)}
      <circle r="222"/><circle r="204"/>${drawDotRing(72, 213, 2, color)}
      ${drawPetalRing(16, 118, 202, 30, 'none')}${drawPetalRing(16, 136, 182, 13, 'none')}
      <circle r="118"/>${drawDotRing(32, 106, 6, 'none')}
      ${drawPetalRing(12, 30, 96, 17, 'none')}<circle r="30"/><circle r="14" fill="${color}"/>
    </g>`;
}

/** A filled rangoli of radius 300 around the origin, coloured from the outer ring inwards. */
export function drawRangoli(
  colors: readonly string[],
  outlineColor = '#FFF3C4',
): string {
  const getColor = (index: number): string => getCyclicItem(colors, index);
  return svg`
    ${drawAt(0, 0, drawDotRing(20, 284, 8, getColor(1)), 1, 9)}
    <g stroke="${outlineColor}" stroke-width="3">
      ${drawPetalRing(20, 190, 300, 40, getColor(0))}${drawPetalRing(20, 214, 272, 17, getColor(1))}
      <circle r="222" fill="${getColor(2)}"/>${drawDotRing(48, 207, 3, outlineColor)}
      ${drawPetalRing(12, 84, 194, 42, getColor(1))}${drawPetalRing(12, 110, 170, 19, getColor(0))}
      <circle r="116" fill="${getColor(3)}"/>
      ${drawPetalRing(8, 14, 106, 30, getColor(0))}<circle r="34" fill="${getColor(1)}"/>
    </g>
    ${drawDotRing(8, 68, 7, outlineColor)}`;
}

/** A horizontal ornament 300 wide around the origin. */
export function drawDivider(color: string): string {
  return svg`
    <path d="M0-11L11 0L0 11L-11 0Z" fill="${color}"/>
    ${mirrorShape(svg`<path d="M20 0Q36-15 54 0Q36 15 20 0ZM62-2L150 0L62 2Z" fill="${color}"/>`)}`;
}

/** A lattice of quatrefoils, as a `fill` value. */
export function createJaliPattern(color: string, opacity: number): string {
  return createPattern(
    72,
    72,
    svg`
    <g fill="none" stroke="${color}" stroke-width="2" opacity="${opacity}">
      <path d="M36 0Q54 4 52 20Q68 18 72 36Q68 54 52 52Q54 68 36 72Q18 68 20 52Q4 54 0 36Q4 18 20 20Q18 4 36 0Z"/>
      <path d="M36 28L44 36L36 44L28 36Z" fill="${color}"/>
    </g>`,
  );
}

/** Tie-dye dots, as a `fill` value. */
export function createBandhaniPattern(color: string, opacity: number): string {
  return createPattern(
    52,
    52,
    svg`<g opacity="${opacity}">${drawAt(26, 26, drawDotRing(6, 9, 2.4, color))}<circle cx="26" cy="26" r="2.4" fill="${color}"/></g>`,
    45,
  );
}

/** Path data of a cusped palace arch that fills `box`. */
export function getArchPath([x, y, width, height]: Box): string {
  const unit = width / 100;
  const getPoint = (column: number, row: number): string =>
    svg`${x + column * unit} ${y + row * unit}`;
  return svg`M${x} ${y + height}V${y + 46 * unit}Q${getPoint(-1, 35)} ${getPoint(7, 32)}Q${getPoint(6, 20)} ${getPoint(18, 19)}Q${getPoint(21, 8)} ${getPoint(34, 10)}Q${getPoint(43, 8)} ${getPoint(50, 0)}Q${getPoint(57, 8)} ${getPoint(66, 10)}Q${getPoint(79, 8)} ${getPoint(82, 19)}Q${getPoint(94, 20)} ${getPoint(93, 32)}Q${getPoint(101, 35)} ${getPoint(100, 46)}V${y + height}Z`;
}

/** An embroidered band across the canvas, 44 high plus scallops, whose top edge is at `y`. */
export function drawTextileBorder(
  y: number,
  color: string,
  accentColor: string,
): string {
  return svg`
    ${repeatShape(31, index => svg`<circle cx="${index * 36}" cy="${y + 44}" r="17" fill="${darkenColor(color, 0.15)}"/><circle cx="${index * 36}" cy="${y + 52}" r="3.5" fill="${accentColor}"/>`)}
    <rect y="${y}" width="1080" height="44" fill="${color}"/>
    <path d="M0 ${y + 3}H1080M0 ${y + 41}H1080" stroke="${accentColor}" stroke-width="3"/>
    ${repeatShape(31, index => drawAt(index * 36, y + 22, svg`<path d="M0-12L12 0L0 12L-12 0Z" fill="${accentColor}"/><circle r="4" fill="${color}"/><circle cx="18" r="3" fill="${lightenColor(accentColor, 0.6)}"/>`))}`;
}
