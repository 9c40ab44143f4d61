import { formatDialNumber, getBankMonogram } from './bankLabels';

it.each([
  ['State Bank of India', ['भारतीय स्टेट बैंक', 'SBI'], 'SBI'],
  ['IDFC FIRST Bank', [], 'IDFC'],
  ['Canara Bank', ['Syndicate Bank'], 'C'],
])('abbreviates %s with the aliases %j as %s', (name, aliases, expected) => {
  expect(getBankMonogram({ name, aliases })).toBe(expected);
});

it.each([
  ['18002703333', '1800 270 3333'],
  ['09223766666', '092237 66666'],
  ['9594612612', '95946 12612'],
  ['5676766', '5676766'],
])('formats %s as %s', (number, expected) => {
  expect(formatDialNumber(number)).toBe(expected);
});
