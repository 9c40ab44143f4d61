import {
  getScorePercent,
  hasPassed,
  listAnsweredQuestions,
  type AttemptQuestion,
  type Outcome,
  type ScoredAttempt,
} from './attempts';

/** Question id to the outcome of its latest answer. A question that was never answered is absent. */
export type LatestOutcomes = ReadonlyMap<string, Outcome>;

export interface MockSummary {
  testCount: number;
  passCount: number;
  bestPercent: number;
  averagePercent: number;
}

/** `attempts` is newest first. Skipping a question leaves its earlier outcome in place. */
export function getLatestOutcomes(
  attempts: readonly ScoredAttempt[],
): LatestOutcomes {
  const outcomes = new Map<string, Outcome>();
  for (const { question, outcome } of attempts.flatMap(listAnsweredQuestions)) {
    if (outcome !== 'skipped' && !outcomes.has(question.id)) {
      outcomes.set(question.id, outcome);
    }
  }
  return outcomes;
}

export function filterByOutcome(
  questions: AttemptQuestion[],
  outcomes: LatestOutcomes,
  outcome: Outcome | undefined,
): AttemptQuestion[] {
  return questions.filter(question => outcomes.get(question.id) === outcome);
}

export function filterMockTests(
  attempts: readonly ScoredAttempt[],
): ScoredAttempt[] {
  return attempts.filter(attempt => attempt.mode === 'mock');
}

/** Null when `attempts` has no mock test. */
export function summarizeMockTests(
  attempts: readonly ScoredAttempt[],
): MockSummary | null {
  const mockTests = filterMockTests(attempts);
  if (mockTests.length === 0) {
    return null;
  }
  const percents = mockTests.map(getScorePercent);
  return {
    testCount: mockTests.length,
    passCount: mockTests.filter(hasPassed).length,
    bestPercent: Math.max(...percents),
    averagePercent: Math.round(
      percents.reduce((sum, percent) => sum + percent) / percents.length,
    ),
  };
}
