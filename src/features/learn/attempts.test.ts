import {
  buildAttempt,
  buildQuestion,
} from '../../../test/support/attemptBuilders';
import {
  countOutcomes,
  getScorePercent,
  hasPassed,
  listChapterScores,
  UNANSWERED,
} from './attempts';

describe('scoring', () => {
  it('deducts nothing for a wrong or skipped answer', () => {
    expect(buildAttempt([0, 1, UNANSWERED, 0])).toMatchObject({
      score: 2,
      total: 4,
    });
  });

  it('counts outcomes without the copy of the questions', () => {
    const attempt = { ...buildAttempt([0, 1, 2, UNANSWERED]), questions: [] };

    expect(countOutcomes(attempt)).toEqual({
      correct: 1,
      wrong: 2,
      skipped: 1,
    });
  });

  it('gives an empty attempt 0 percent', () => {
    expect(getScorePercent({ score: 0, total: 0 })).toBe(0);
  });

  it.each([
    ['life', 17, false],
    ['life', 18, true],
    ['mf', 24, false],
    ['mf', 25, true],
  ] as const)(
    'judges a %s score of %i out of 50 as passed: %s',
    (exam, score, isPassed) => {
      expect(hasPassed({ ...buildAttempt([]), exam, score, total: 50 })).toBe(
        isPassed,
      );
    },
  );
});

describe('listChapterScores', () => {
  it('puts the weakest chapter first', () => {
    const questions = ['Claims', 'Pricing', 'Pricing'].map((chapter, index) =>
      buildQuestion(`q${index}`, chapter),
    );

    expect(listChapterScores(buildAttempt([0, 0, 1], { questions }))).toEqual([
      { title: 'Pricing', score: 1, total: 2 },
      { title: 'Claims', score: 1, total: 1 },
    ]);
  });

  it('omits questions without a chapter', () => {
    expect(
      listChapterScores(
        buildAttempt([0], { questions: [buildQuestion('q0', null)] }),
      ),
    ).toEqual([]);
  });
});
