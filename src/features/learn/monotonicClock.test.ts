import { createMonotonicClock } from './monotonicClock';

const MINUTE_MS = 60_000;
const parseTime = (time: string) => Date.parse(`2027-01-11T${time}+05:30`);

beforeEach(() => jest.useFakeTimers({ now: parseTime('10:40') }));
afterEach(() => jest.useRealTimers());

it('follows the phone’s clock forward, as after a sleep', () => {
  const getTime = createMonotonicClock(Date.now());

  jest.setSystemTime(parseTime('10:55'));

  expect(getTime()).toBe(parseTime('10:55'));
});

it('counts the time in which the phone’s clock was set back', () => {
  const getTime = createMonotonicClock(Date.now());

  jest.setSystemTime(parseTime('08:00'));
  jest.advanceTimersByTime(5 * MINUTE_MS);

  expect(getTime()).toBe(parseTime('10:45'));
});

it.each(['10:39', '10:40'])(
  'loses no time when a clock that was set back is corrected to %s',
  correctedTime => {
    const getTime = createMonotonicClock(Date.now());
    jest.setSystemTime(parseTime('08:00'));
    getTime();

    jest.setSystemTime(parseTime(correctedTime));

    expect(getTime()).toBe(parseTime('10:40'));
  },
);

it('continues from an initial time that is ahead of the phone’s clock', () => {
  const getTime = createMonotonicClock(parseTime('10:50'));

  jest.advanceTimersByTime(MINUTE_MS);

  expect(getTime()).toBe(parseTime('10:51'));
});
