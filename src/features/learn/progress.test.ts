import { buildAttempt } from '../../../test/support/attemptBuilders';
import { UNANSWERED } from './attempts';
import { getLatestOutcomes, summarizeMockTests } from './progress';

describe('getLatestOutcomes', () => {
  it.each([
    ['clears a mistake that was later corrected', 1, 0, 'correct'],
    ['records a mistake after a correct answer', 0, 1, 'wrong'],
    ['keeps a mistake that was later skipped', 1, UNANSWERED, 'wrong'],
    [
      'has nothing for a question that was only skipped',
      UNANSWERED,
      UNANSWERED,
      undefined,
    ],
  ])('%s', (_description, olderAnswer, newerAnswer, outcome) => {
    expect(
      getLatestOutcomes([
        buildAttempt([newerAnswer]),
        buildAttempt([olderAnswer]),
      ]).get('q0'),
    ).toBe(outcome);
  });
});

describe('summarizeMockTests', () => {
  it('leaves practice out of the figures', () => {
    const attempts = [
      buildAttempt([0, 0, 0, 1]),
      buildAttempt([0, 1, 1, 1]),
      buildAttempt([0], { mode: 'practice' }),
    ];

    expect(summarizeMockTests(attempts)).toEqual({
      testCount: 2,
      passCount: 1,
      bestPercent: 75,
      averagePercent: 50,
    });
  });

  it('is null without a mock test', () => {
    expect(
      summarizeMockTests([buildAttempt([0], { mode: 'practice' })]),
    ).toBeNull();
  });
});
