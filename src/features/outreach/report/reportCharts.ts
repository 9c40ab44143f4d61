import {
  buildBarPath,
  PLOT_WIDTH,
  stackSegments,
} from '../../../components/charts';
import {
  lightChartColors,
  type SeriesColorName,
} from '../../../theme/chartColors';
import type {
  ChartDescription,
  PlotDescription,
  RingDescription,
} from '../../calculators';
import { html, type Html } from './html';

interface LegendItem {
  label: string;
  color: SeriesColorName;
}

const RING_RADIUS = 50;
const PLOT_HEIGHT = 80;
const LINE_WIDTH = 2;

/** Emerald becomes the agent's colour. That may be blue, so blue becomes slate. */
function getColor(name: SeriesColorName, brandColor: string): string {
  return name === 'emerald'
    ? brandColor
    : lightChartColors.series[name === 'blue' ? 'slate' : name];
}

function renderLegend(items: LegendItem[], brandColor: string): Html {
  return html`<div>
    ${items.map(({ label, color }) => html`<span class="legend"><i style="background: ${getColor(color, brandColor)}"></i>${label}</span>`)}
  </div>`;
}

export function renderRing(
  { center, segments }: Pick<RingDescription, 'center' | 'segments'>,
  brandColor: string,
): Html {
  const circumference = 2 * Math.PI * RING_RADIUS;
  const totalSize = segments.reduce((sum, { size }) => sum + size, 0) || 1;
  let offset = 0;
  const arcs = segments.map(({ color, size }) => {
    const length = (circumference * size) / totalSize;
    offset += length;
    return html`<circle
      cx="60"
      cy="60"
      r="${RING_RADIUS}"
      stroke="${getColor(color, brandColor)}"
      stroke-dasharray="${length} ${circumference}"
      stroke-dashoffset="${length - offset}"
    />`;
  });
  // The caption is HTML, because SVG text does not wrap.
  return html`<div class="ring">
    <svg viewBox="0 0 120 120">
      <g fill="none" stroke-width="14" transform="rotate(-90 60 60)">${arcs}</g>
    </svg>
    <b>${center.value}</b><span class="note">${center.label}</span>
  </div>`;
}

function renderBars({ series }: PlotDescription, brandColor: string): Html[] {
  const seriesSegments = stackSegments(
    series.map(({ values }) => values),
    PLOT_HEIGHT,
  );
  // A lower segment is drawn later, over the bottom of the one above it.
  return series
    .map(
      ({ color }, index) =>
        html`<path
          d="${buildBarPath(seriesSegments[index] ?? [])}"
          fill="${getColor(color, brandColor)}"
        />`,
    )
    .reverse();
}

function renderLines({ series }: PlotDescription, brandColor: string): Html[] {
  const maxValue = Math.max(1, ...series.flatMap(({ values }) => values));
  const scale = (PLOT_HEIGHT - LINE_WIDTH) / maxValue;
  return series.map(({ color, values }) => {
    const step = PLOT_WIDTH / Math.max(1, values.length - 1);
    const points = values.map(
      (value, index) => `${index * step},${-value * scale}`,
    );
    return html`<polyline
      points="${points.join(' ')}"
      fill="none"
      stroke-width="${LINE_WIDTH}"
      stroke="${getColor(color, brandColor)}"
    />`;
  });
}

/** Labelled bars each get their text; any other axis names its two ends. */
function renderAxis({ labels, valueLabels }: PlotDescription): Html {
  return valueLabels
    ? html`<div class="axis slots note">
        ${labels.map((label, index) => html`<span><b>${valueLabels[index]}</b><br />${label}</span>`)}
      </div>`
    : html`<div class="axis note">
        <span>${labels[0]}</span
        ><span>${labels.length > 1 && labels.at(-1)}</span>
      </div>`;
}

function renderPlot(plot: PlotDescription, brandColor: string): Html {
  return html`<svg
      width="${PLOT_WIDTH}"
      height="${PLOT_HEIGHT}"
      viewBox="0 ${-PLOT_HEIGHT} ${PLOT_WIDTH} ${PLOT_HEIGHT}"
    >
      ${plot.kind === 'bars' ? renderBars(plot, brandColor) : renderLines(plot, brandColor)}
    </svg>
    ${renderAxis(plot)} `;
}

function listLegendItems(chart: ChartDescription): LegendItem[] {
  const items = chart.kind === 'ring' ? chart.segments : chart.series;
  return items.length > 1 ? items.filter(item => item.label !== '') : [];
}

export function renderChart(chart: ChartDescription, brandColor: string): Html {
  return html`<div class="chart" style="width: ${PLOT_WIDTH}px">
    <div class="heading">
      <b class="note">${chart.title}</b
      >${renderLegend(listLegendItems(chart), brandColor)}
    </div>
    ${chart.kind === 'ring' ? renderRing(chart, brandColor) : renderPlot(chart, brandColor)}
  </div>`;
}
