import { createId, type Attempt } from '../../src/database/records';
import {
  scoreAttempt,
  type AttemptQuestion,
} from '../../src/features/learn/attempts';

/** Option 0 is correct. */
export function buildQuestion(
  id: string,
  chapter: string | null = 'Claims',
): AttemptQuestion {
  return {
    id,
    chapter,
    text: `Question ${id}?`,
    options: ['A', 'B', 'C', 'D'].map(letter => `${id} ${letter}`),
    answer: 0,
    explanation: `Explanation of ${id}.`,
  };
}

/** A scored life mock test with one question per answer, whose ids are `q0`, `q1` and so on. */
export function buildAttempt(
  answers: number[],
  overrides: Partial<Attempt> = {},
): Attempt {
  const finishedAt = '2027-01-05T05:00:00.000Z';
  return {
    createdAt: finishedAt,
    updatedAt: finishedAt,
    ...scoreAttempt({
      id: createId(),
      exam: 'life',
      mode: 'mock',
      answers,
      questions: answers.map((_answer, index) => buildQuestion(`q${index}`)),
      startedAt: '2027-01-05T04:30:00.000Z',
      finishedAt,
      ...overrides,
    }),
  };
}
