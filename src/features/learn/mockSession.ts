import type { Exam } from '../../api/endpoints/questions';
import { createId } from '../../database/records';
import {
  scoreAttempt,
  UNANSWERED,
  type AttemptQuestion,
  type ScoredAttempt,
} from './attempts';

export const MOCK_DURATION_MINUTES = 60;
const MOCK_DURATION_MS = MOCK_DURATION_MINUTES * 60_000;

/** A mock test in progress. Times are epoch milliseconds. */
export interface MockSession {
  /** Becomes the attempt's id, which makes a repeated submission detectable. */
  attemptId: string;
  exam: Exam;
  questions: AttemptQuestion[];
  answers: number[];
  markedIndexes: number[];
  currentIndex: number;
  startTime: number;
  deadline: number;
  /** Never decreases, even when the phone's clock is set back. */
  currentTime: number;
}

export function createMockSession(
  exam: Exam,
  questions: AttemptQuestion[],
  now: number,
): MockSession {
  return {
    attemptId: createId(),
    exam,
    questions,
    answers: questions.map(() => UNANSWERED),
    markedIndexes: [],
    currentIndex: 0,
    startTime: now,
    deadline: now + MOCK_DURATION_MS,
    currentTime: now,
  };
}

export function advanceTime(session: MockSession, time: number): MockSession {
  return { ...session, currentTime: Math.max(session.currentTime, time) };
}

export function getRemainingMs({ deadline, currentTime }: MockSession): number {
  return Math.max(deadline - currentTime, 0);
}

/** Ignores an answer given at or after the deadline. */
export function answerCurrentQuestion(
  session: MockSession,
  answer: number,
): MockSession {
  if (getRemainingMs(session) === 0) {
    return session;
  }
  return {
    ...session,
    answers: session.answers.map((previous, index) =>
      index === session.currentIndex ? answer : previous,
    ),
  };
}

/** A session submitted after its deadline is recorded as finished at the deadline. */
export function finishMockSession(session: MockSession): ScoredAttempt {
  return scoreAttempt({
    id: session.attemptId,
    exam: session.exam,
    mode: 'mock',
    questions: session.questions,
    answers: session.answers,
    startedAt: new Date(session.startTime).toISOString(),
    finishedAt: new Date(
      Math.min(session.currentTime, session.deadline),
    ).toISOString(),
  });
}

function getDurationMs({ startedAt, finishedAt }: ScoredAttempt): number {
  return Math.max(Date.parse(finishedAt) - Date.parse(startedAt), 0);
}

export function hasTimedOut(attempt: ScoredAttempt): boolean {
  return attempt.mode === 'mock' && getDurationMs(attempt) >= MOCK_DURATION_MS;
}

/** Formats as `mm:ss`, rounding up so that `00:00` appears only at the deadline. */
export function formatClock(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / 1000);
  return [Math.floor(secondCount / 60), secondCount % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function formatTimeTaken(attempt: ScoredAttempt): string {
  return formatClock(getDurationMs(attempt));
}
