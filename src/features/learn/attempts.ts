import type { Schemas } from '../../api/types';
import type { Attempt } from '../../database/records';
import { groupItems } from '../../utils/collections';
import { getPassMark } from './exams';

/** A question as an attempt stores it. `chapter` is the chapter's title. */
export type AttemptQuestion = Schemas['AttemptQuestion'];

/** An attempt without sync metadata, which a visitor's attempts lack. */
export type ScoredAttempt = Omit<Attempt, 'createdAt' | 'updatedAt'>;

export const OUTCOMES = ['correct', 'wrong', 'skipped'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const UNANSWERED = -1;

interface AnsweredQuestion {
  question: AttemptQuestion;
  /** Zero-based position in the attempt. */
  index: number;
  answer: number;
  outcome: Outcome;
}

export interface ChapterScore {
  title: string;
  score: number;
  total: number;
}

export function getOutcome(question: AttemptQuestion, answer: number): Outcome {
  if (answer === UNANSWERED) {
    return 'skipped';
  }
  return answer === question.answer ? 'correct' : 'wrong';
}

export function listAnsweredQuestions({
  questions,
  answers,
}: Pick<ScoredAttempt, 'questions' | 'answers'>): AnsweredQuestion[] {
  return questions.map((question, index) => {
    const answer = answers[index] ?? UNANSWERED;
    return { question, index, answer, outcome: getOutcome(question, answer) };
  });
}

function countCorrect(items: AnsweredQuestion[]): number {
  return items.filter(item => item.outcome === 'correct').length;
}

export function countUnanswered(answers: number[]): number {
  return answers.filter(answer => answer === UNANSWERED).length;
}

/** One mark per correct answer, without negative marking. */
export function scoreAttempt(
  attempt: Omit<ScoredAttempt, 'score' | 'total' | 'questionIds'>,
): ScoredAttempt {
  return {
    ...attempt,
    score: countCorrect(listAnsweredQuestions(attempt)),
    total: attempt.questions.length,
    questionIds: attempt.questions.map(question => question.id),
  };
}

export function countOutcomes({
  answers,
  score,
  total,
}: ScoredAttempt): Record<Outcome, number> {
  const skipped = countUnanswered(answers);
  return {
    correct: score,
    wrong: Math.max(total - score - skipped, 0),
    skipped,
  };
}

export function getScorePercent({
  score,
  total,
}: {
  score: number;
  total: number;
}): number {
  return total > 0 ? Math.round((score / total) * 100) : 0;
}

export function hasPassed({ exam, score, total }: ScoredAttempt): boolean {
  return score >= getPassMark(exam, total);
}

/** Weakest chapter first. */
export function listChapterScores(attempt: ScoredAttempt): ChapterScore[] {
  return [
    ...groupItems(
      listAnsweredQuestions(attempt),
      item => item.question.chapter,
    ),
  ]
    .flatMap(([title, items]) =>
      title === null
        ? []
        : [{ title, score: countCorrect(items), total: items.length }],
    )
    .sort(
      (first, second) =>
        first.score / first.total - second.score / second.total ||
        second.total - first.total,
    );
}
