import { buildQuestion } from '../../../test/support/attemptBuilders';
import { UNANSWERED } from './attempts';
import {
  advanceTime,
  answerCurrentQuestion,
  createMockSession,
  finishMockSession,
  formatClock,
  formatTimeTaken,
  getRemainingMs,
  hasTimedOut,
} from './mockSession';

const parseTime = (time: string) => Date.parse(`2027-01-11T${time}+05:30`);
const session = createMockSession(
  'life',
  [buildQuestion('q0'), buildQuestion('q1')],
  parseTime('10:00:00'),
);

/** The session after the phone's clock showed each of `times` in turn. */
const getSessionAt = (...times: string[]) =>
  times.map(parseTime).reduce(advanceTime, session);

describe('a mock test started at 10:00', () => {
  it.each([
    ['10:00:00', '60:00'],
    ['10:40:00', '20:00'],
    ['10:59:59.999', '00:01'],
    ['11:00:00', '00:00'],
    ['11:05:00', '00:00'],
  ])('at %s has %s left', (time, clock) => {
    expect(formatClock(getRemainingMs(getSessionAt(time)))).toBe(clock);
  });

  it('records an answer for the current question only', () => {
    expect(
      answerCurrentQuestion({ ...getSessionAt('10:59:59'), currentIndex: 1 }, 3)
        .answers,
    ).toEqual([UNANSWERED, 3]);
  });

  it('ignores an answer at the deadline', () => {
    expect(answerCurrentQuestion(getSessionAt('11:00:00'), 0).answers).toEqual([
      UNANSWERED,
      UNANSWERED,
    ]);
  });

  it.each([
    ['10:25:00', '10:25:00'],
    ['11:05:00', '11:00:00'],
  ])('submitted at %s is finished at %s', (submitTime, finishTime) => {
    expect(
      Date.parse(finishMockSession(getSessionAt(submitTime)).finishedAt),
    ).toBe(parseTime(finishTime));
  });

  it.each([
    ['10:59:59', false],
    ['11:05:00', true],
  ])('submitted at %s has timed out: %s', (time, isTimedOut) => {
    expect(hasTimedOut(finishMockSession(getSessionAt(time)))).toBe(isTimedOut);
  });
});

describe('a clock that is set back', () => {
  it.each([
    [['10:40:00', '10:05:00'], '20:00'],
    [['10:40:00', '08:00:00'], '20:00'],
    [['10:40:00', '08:00:00', '10:41:00'], '19:00'],
    [['11:05:00', '10:05:00'], '00:00'],
  ])('after the readings %j leaves %s', (times, clock) => {
    expect(formatClock(getRemainingMs(getSessionAt(...times)))).toBe(clock);
  });

  it('does not shorten the time taken', () => {
    const attempt = finishMockSession(getSessionAt('10:40:00', '08:00:00'));

    expect(formatTimeTaken(attempt)).toBe('40:00');
  });
});
