import { lightChartColors } from '../../../theme/chartColors';
import type { GrowthPoint } from '../../../utils/finance';
import { html, type Html } from './html';

const RING_RADIUS = 50;
const PLOT = { width: 300, height: 90 };
const MAX_BAR_WIDTH = 36;

export const REMAINDER_COLOR = lightChartColors.series.amber;

export function renderRing(
  percent: number,
  caption: string,
  color: string,
): Html {
  const circumference = 2 * Math.PI * RING_RADIUS;
  return html`<svg width="130" height="130" viewBox="0 0 120 120">
    <g fill="none" stroke-width="14" transform="rotate(-90 60 60)">
      <circle
        cx="60"
        cy="60"
        r="${RING_RADIUS}"
        stroke="${percent < 100 ? REMAINDER_COLOR : color}"
      />
      <circle
        cx="60"
        cy="60"
        r="${RING_RADIUS}"
        stroke="${color}"
        stroke-dasharray="${(circumference * percent) / 100} ${circumference}"
      />
    </g>
    <g text-anchor="middle" fill="${lightChartColors.text}">
      <text x="60" y="62" font-size="22" font-weight="800">${percent}%</text>
      <text x="60" y="78" font-size="11">${caption}</text>
    </g>
  </svg>`;
}

/** One bar per year: the invested amount in `color` under its growth. */
export function renderGrowthBars(
  points: readonly GrowthPoint[],
  color: string,
): Html {
  const maxValue = Math.max(1, ...points.map(point => point.value));
  const slotWidth = PLOT.width / points.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.72);
  const renderBar = (index: number, amount: number, fill: string): Html => {
    const height = (amount / maxValue) * PLOT.height;
    const x = (index + 0.5) * slotWidth - barWidth / 2;
    return html`<rect
      x="${x}"
      y="${PLOT.height - height}"
      width="${barWidth}"
      height="${height}"
      fill="${fill}"
    />`;
  };
  return html`<svg width="${PLOT.width}" height="${PLOT.height}">
    ${points.map((point, index) => [renderBar(index, point.value, REMAINDER_COLOR), renderBar(index, point.investedAmount, color)])}
  </svg>`;
}

export function renderLegendItem(label: string, color: string): Html {
  return html`<span class="legend"
    ><i style="background: ${color}"></i>${label}</span
  >`;
}
