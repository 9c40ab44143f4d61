import { format } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseAmountCell, parseDateCell } from './cells.js';

describe('parseDateCell', () => {
  it('reads every day in each supported format', () => {
    const patterns = [
      'yyyy-MM-dd',
      'yyyy/MM/dd',
      'dd-MMM-yyyy',
      'd-MMM-yy',
      'd MMMM yyyy',
      'MMM d, yyyy',
      'dd/MM/yyyy',
      'yyyy-MM-dd HH:mm:ss',
    ];
    fc.assert(
      fc.property(
        fc.nat(20_000),
        fc.constantFrom(...patterns),
        (dayIndex, pattern) => {
          const date = new Date(1980, 0, 1 + dayIndex);
          expect(parseDateCell(format(date, pattern), 'day-first')).toBe(
            format(date, 'yyyy-MM-dd'),
          );
        },
      ),
      { seed: 1 },
    );
  });

  it('applies the date order to a numeric date', () => {
    expect(parseDateCell('01/02/2024', 'month-first')).toBe('2024-01-02');
  });

  it('ignores the date order when the month is a name', () => {
    expect(parseDateCell('01-Feb-2024', 'month-first')).toBe('2024-02-01');
  });

  it.each([
    '',
    '30-Feb-2024',
    '2024-13-01',
    '05-Nov-202',
    '45231',
    '1-Ju-2024',
  ])('rejects "%s"', text => {
    expect(parseDateCell(text, 'day-first')).toBeNull();
  });
});

describe('parseAmountCell', () => {
  it.each([
    ['31.3281', 31.3281],
    ['10.', 10],
    ['1,635.0518', 1635.0518],
    ['₹ 12.5', 12.5],
  ])('reads "%s"', (text, expectedAmount) => {
    expect(parseAmountCell(text)).toBe(expectedAmount);
  });

  it.each(['', 'N.A.', '0.0000', '-4', '23,992', '1.635,05', '1e400'])(
    'rejects "%s"',
    text => {
      expect(parseAmountCell(text)).toBeNull();
    },
  );
});
