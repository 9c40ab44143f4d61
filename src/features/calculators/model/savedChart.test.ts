import { addCalendarDays } from '../../../utils/dates';
import { toLiteral } from './displayText';
import { describeSavedChart, toSavedChart } from './savedChart';

const title = toLiteral('NAV');

it('keeps both ends of a long line in 100 points', () => {
  const values = Array.from({ length: 5000 }, (_, index) => index);
  const savedChart = toSavedChart({
    kind: 'line',
    title,
    yUnit: 'rupeesPerUnit',
    dates: values.map(index => addCalendarDays('2010-01-01', index)),
    series: [{ label: title, color: 'emerald', values }],
  });

  expect(describeSavedChart(savedChart, 'en')).toMatchObject({
    labels: ['Jan 2010', 'Sep 2023'],
    series: [{ values: [0, ...Array(98).fill(expect.any(Number)), 4999] }],
  });
});

it.each([
  undefined,
  { kind: 'pie', title, labels: [], series: [] },
  {
    kind: 'bars',
    title,
    labels: [],
    series: [{ label: title, color: 'pink', values: [] }],
  },
  {
    kind: 'bars',
    title,
    labels: [],
    series: [{ label: title, color: 'red', values: ['1'] }],
  },
  { kind: 'ring', title, center: null, segments: [] },
])('omits the unreadable chart %j', chart => {
  expect(describeSavedChart(chart, 'en')).toBeNull();
});
