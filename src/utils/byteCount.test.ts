import { formatByteCount } from './byteCount';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [850_000, '850 KB'],
  [12_440_000, '12.4 MB'],
  [2_000_000_000, '2 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
