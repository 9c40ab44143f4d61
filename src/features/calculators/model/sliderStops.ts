/** The round numbers of one decade, in tenths. */
const DECADE_STOPS = [
  10, 12, 15, 18, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90,
];
const AMOUNT_SLIDER_RATIO = 1000;

export function listLinearStops(
  min: number,
  max: number,
  step: number,
): number[] {
  const stepCount = Math.round((max - min) / step);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    Number((min + index * step).toFixed(2)),
  );
}

/** Round amounts over the three decades below `max`, so that small and large sums are equally easy to reach. */
export function listAmountStops(
  min: number,
  max: number,
  multipleOf = 1,
): number[] {
  const lowestStop = Math.max(min, max / AMOUNT_SLIDER_RATIO);
  const stops = min === 0 ? [0] : [];
  for (let scale = 1; scale < max; scale *= 10) {
    stops.push(
      ...DECADE_STOPS.map(stop => stop * scale).filter(
        stop => stop >= lowestStop && stop < max && stop % multipleOf === 0,
      ),
    );
  }
  return [...stops, max];
}

export function findNearestStopIndex(stops: number[], value: number): number {
  const distances = stops.map(stop => Math.abs(stop - value));
  return distances.indexOf(Math.min(...distances));
}
