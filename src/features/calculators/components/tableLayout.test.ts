import { getColumnWidths, isLastColumnVisible } from './tableLayout';

const rows = [['5', '₹6,00,000', '₹2,24,864', '₹8,24,864']];

it('fits four usual columns on the narrowest phone', () => {
  expect(isLastColumnVisible(getColumnWidths(rows, 1), 320)).toBe(true);
});

it('reports a last column that twice the font size pushes off the screen', () => {
  expect(isLastColumnVisible(getColumnWidths(rows, 2), 390)).toBe(false);
});
