import type { AttemptQuestion } from './attempts';
import { filterByOutcome, type LatestOutcomes } from './progress';
import type { Chapter, Syllabus } from './syllabus';

export const MOCK_QUESTION_COUNT = 50;
export const QUICK_QUESTION_COUNT = 10;
const MAX_PRACTICE_QUESTION_COUNT = 20;

export type PracticeScope =
  | { kind: 'quick' }
  | { kind: 'mistakes' }
  | { kind: 'chapter'; chapterId: string };

/** Returns a number from 0 up to but excluding 1, like `Math.random`. */
type Random = () => number;

function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/**
 * Takes evenly spaced questions from the shuffled chapters laid end to end, so that each chapter's
 * count is within one of its proportional share. A smaller bank is used whole.
 */
export function selectMockQuestions(
  chapters: Chapter[],
  random: Random = Math.random,
): AttemptQuestion[] {
  const questions = chapters.flatMap(chapter =>
    shuffleItems(chapter.questions, random),
  );
  const offset = Math.floor(random() * questions.length);
  const selectedQuestions = questions.filter(
    (_question, index) =>
      (offset + index * MOCK_QUESTION_COUNT) % questions.length <
      MOCK_QUESTION_COUNT,
  );
  return shuffleItems(selectedQuestions, random);
}

/** Prefers questions never answered, then those last answered wrongly. */
export function selectPracticeQuestions(
  syllabus: Syllabus,
  scope: PracticeScope,
  outcomes: LatestOutcomes,
  random: Random = Math.random,
): AttemptQuestion[] {
  const candidates =
    scope.kind === 'chapter'
      ? (syllabus.chapters.find(chapter => chapter.id === scope.chapterId)
          ?.questions ?? [])
      : syllabus.questions;
  const preferredOutcomes =
    scope.kind === 'mistakes'
      ? (['wrong'] as const)
      : ([undefined, 'wrong', 'correct'] as const);
  return preferredOutcomes
    .flatMap(outcome =>
      shuffleItems(filterByOutcome(candidates, outcomes, outcome), random),
    )
    .slice(
      0,
      scope.kind === 'quick'
        ? QUICK_QUESTION_COUNT
        : MAX_PRACTICE_QUESTION_COUNT,
    );
}
