import { formatDialNumber, getBankMonogram } from './bankLabels';

it.each([
  ['State Bank of India', ['भारतीय स्टेट बैंक', 'SBI'], 'SBI'],
  ['IDFC FIRST Bank', [], 'IDFC'],
  ['Canara Bank', ['Syndicate Bank'], 'C'],
])('abbreviates %s with the aliases %j as %s', (name, aliases, expected) => {
  expect(getBankMonogram({ name, aliases })).toBe(expected);
});

it.each([
  ['18002703333', '1800\u00A0270\u00A03333'],
  ['09223766666', '092237\u00A066666'],
  ['9594612612', '95946\u00A012612'],
  ['5676766', '5676766'],
])('formats %s as %s', (number, expected) => {
  expect(formatDialNumber(number)).toBe(expected);
});
