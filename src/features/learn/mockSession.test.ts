import { buildQuestion } from '../../../test/support/attemptBuilders';
import { UNANSWERED } from './attempts';
import {
  answerCurrentQuestion,
  createMockSession,
  finishMockSession,
  formatClock,
  getRemainingMs,
  hasTimedOut,
} from './mockSession';

const parseTime = (time: string) => Date.parse(`2027-01-11T${time}+05:30`);
const session = createMockSession(
  'life',
  [buildQuestion('q0'), buildQuestion('q1')],
  parseTime('10:00:00'),
);

describe('a mock test started at 10:00', () => {
  it.each([
    ['10:00:00', '60:00'],
    ['10:40:00', '20:00'],
    ['10:59:59.999', '00:01'],
    ['11:00:00', '00:00'],
    ['11:05:00', '00:00'],
    ['08:00:00', '60:00'],
  ])('at %s has %s left', (time, clock) => {
    expect(formatClock(getRemainingMs(session, parseTime(time)))).toBe(clock);
  });

  it('records an answer for the current question only', () => {
    expect(
      answerCurrentQuestion(
        { ...session, currentIndex: 1 },
        3,
        parseTime('10:59:59'),
      ).answers,
    ).toEqual([UNANSWERED, 3]);
  });

  it('ignores an answer at the deadline', () => {
    expect(answerCurrentQuestion(session, 0, parseTime('11:00:00'))).toBe(
      session,
    );
  });

  it.each([
    ['10:25:00', '10:25:00'],
    ['11:05:00', '11:00:00'],
    ['08:00:00', '10:00:00'],
  ])('submitted at %s is finished at %s', (submitTime, finishTime) => {
    expect(
      Date.parse(finishMockSession(session, parseTime(submitTime)).finishedAt),
    ).toBe(parseTime(finishTime));
  });

  it.each([
    ['10:59:59', false],
    ['11:05:00', true],
  ])('submitted at %s has timed out: %s', (time, isTimedOut) => {
    expect(hasTimedOut(finishMockSession(session, parseTime(time)))).toBe(
      isTimedOut,
    );
  });
});
