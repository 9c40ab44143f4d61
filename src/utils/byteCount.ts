import { formatNumber } from './money';

const UNITS = [
  { name: 'GB', byteCount: 1e9 },
  { name: 'MB', byteCount: 1e6 },
];

/** Returns a size such as `850 KB` or `12.4 MB`, in the decimal units that phones display. */
export function formatByteCount(byteCount: number): string {
  const unit = UNITS.find(candidate => byteCount >= candidate.byteCount);
  return unit
    ? `${formatNumber(byteCount / unit.byteCount, 1)} ${unit.name}`
    : `${Math.ceil(byteCount / 1000)} KB`;
}
