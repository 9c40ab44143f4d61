import { format } from 'date-fns';
import fc from 'fast-check';
import { parseDate } from './dateParser';

const OPTIONS = { dateOrder: 'dayFirst', latestYear: 2027 } as const;

it.each([
  '05/06/1990',
  '5-6-90',
  '05.06.1990',
  '1990-06-05',
  '19900605',
  '1990-06-05T00:00:00',
  '05/06/1990 12:00:00 AM',
  '5-Jun-90',
  '05JUN1990',
  '5th of June, 1990',
  'Tuesday, June 5, 1990',
  '५ जून १९९०',
  '૫ જૂન ૧૯૯૦',
  '33029',
])('reads %s as 5 June 1990', text => {
  expect(parseDate(text, OPTIONS)).toBe('1990-06-05');
});

it.each([
  '31/04/1990',
  '29/02/1900',
  '12/25/1990',
  '5 June',
  '06/1990',
  '1990',
  '05/06/199',
  '05/06/2090',
  'soon',
])('refuses %s', text => {
  expect(parseDate(text, OPTIONS)).toBeNull();
});

it('reads the month first on request', () => {
  expect(parseDate('05/06/1990', { ...OPTIONS, dateOrder: 'monthFirst' })).toBe(
    '1990-05-06',
  );
});

it('puts a two-digit year in the latest century that latestYear allows', () => {
  expect(['1/1/27', '1/1/28'].map(text => parseDate(text, OPTIONS))).toEqual([
    '2027-01-01',
    '1928-01-01',
  ]);
});

it('reads back any date in any common pattern', () => {
  const dates = fc.date({
    min: new Date(1950, 0, 1),
    max: new Date(2027, 11, 31),
    noInvalidDate: true,
  });
  const patterns = fc.constantFrom(
    'd/M/yyyy',
    'dd-MM-yy',
    'do MMMM yyyy',
    'MMM d, yyyy',
    'EEE, dd-MMM-yy',
    'yyyy/MM/dd HH:mm',
  );

  fc.assert(
    fc.property(dates, patterns, (date, pattern) => {
      expect(parseDate(format(date, pattern), OPTIONS)).toBe(
        format(date, 'yyyy-MM-dd'),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
