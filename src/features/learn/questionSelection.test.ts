import fc from 'fast-check';
import { buildQuestion } from '../../../test/support/attemptBuilders';
import type { Outcome } from './attempts';
import {
  selectMockQuestions,
  selectPracticeQuestions,
  type PracticeScope,
} from './questionSelection';
import type { Syllabus } from './syllabus';

function buildSyllabus(chapterSizes: number[]): Syllabus {
  const chapters = chapterSizes.map((length, chapterIndex) => {
    const id = `c${chapterIndex}`;
    return {
      id,
      title: id,
      questions: Array.from({ length }, (_item, index) =>
        buildQuestion(`${id}-q${index}`, id),
      ),
    };
  });
  return {
    chapters,
    questions: chapters.flatMap(chapter => chapter.questions),
    language: 'en',
    availableLanguages: ['en'],
  };
}

describe('selectMockQuestions', () => {
  function assertForAnySyllabus(
    check: (syllabus: Syllabus, selection: Syllabus['questions']) => void,
  ) {
    fc.assert(
      fc.property(
        fc.array(fc.nat(30), { minLength: 1, maxLength: 15 }),
        fc.infiniteStream(fc.nat(999_999)),
        (chapterSizes, randomIntegers) => {
          const syllabus = buildSyllabus(chapterSizes);
          check(
            syllabus,
            selectMockQuestions(
              syllabus.chapters,
              () => randomIntegers.next().value / 1_000_000,
            ),
          );
        },
      ),
      { seed: 38 },
    );
  }

  it('selects 50 distinct questions, or all of a smaller bank', () => {
    assertForAnySyllabus(({ questions }, selection) => {
      expect(selection).toHaveLength(Math.min(questions.length, 50));
      expect(new Set(selection).size).toBe(selection.length);
    });
  });

  it('gives each chapter its proportional share, to within one question', () => {
    assertForAnySyllabus(({ chapters, questions }, selection) => {
      for (const chapter of chapters) {
        const share =
          (chapter.questions.length * selection.length) /
          Math.max(questions.length, 1);
        expect(
          Math.abs(
            selection.filter(question => question.chapter === chapter.id)
              .length - share,
          ),
        ).toBeLessThan(1);
      }
    });
  });
});

describe('selectPracticeQuestions', () => {
  const syllabus = buildSyllabus([3, 30]);
  const outcomes = new Map<string, Outcome>([
    ['c0-q0', 'correct'],
    ['c0-q1', 'wrong'],
    ['withdrawn', 'wrong'],
  ]);
  const selectIds = (scope: PracticeScope) =>
    selectPracticeQuestions(syllabus, scope, outcomes).map(
      question => question.id,
    );

  it('orders a chapter as new, wrong, then correct', () => {
    expect(selectIds({ kind: 'chapter', chapterId: 'c0' })).toEqual([
      'c0-q2',
      'c0-q1',
      'c0-q0',
    ]);
  });

  it('takes only the mistakes that are still published', () => {
    expect(selectIds({ kind: 'mistakes' })).toEqual(['c0-q1']);
  });

  it.each([
    [{ kind: 'quick' }, 10],
    [{ kind: 'chapter', chapterId: 'c1' }, 20],
    [{ kind: 'chapter', chapterId: 'withdrawn' }, 0],
  ] as const)('limits %j to %i questions', (scope, questionCount) => {
    expect(selectIds(scope)).toHaveLength(questionCount);
  });
});
