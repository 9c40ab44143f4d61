import { randomUUID } from 'node:crypto';
import { getQuestionBank } from '../../src/api/endpoints/questions';
import type { Language } from '../../src/i18n/languages';
import { scoreAttempt, UNANSWERED } from '../../src/features/learn/attempts';
import { selectMockQuestions } from '../../src/features/learn/questionSelection';
import { buildSyllabus } from '../../src/features/learn/syllabus';
import type { ApiAccount } from '../api/apiAccount';

const MOCK_SCORES = [16, 23, 21, 30, 36];
const ANSWERED_COUNT = 47;
const DAY_MS = 86_400_000;
const TEST_DURATION_MS = 41.5 * 60_000;

/** Life mock tests on five recent days, oldest first, with scores that mostly rise. */
export async function seedDemoData(
  account: ApiAccount,
  language: Language = 'en',
): Promise<void> {
  const { chapters } = buildSyllabus(
    await getQuestionBank(account.apiClient, 'life'),
    language,
    language,
  );
  const attempts = MOCK_SCORES.map((score, testIndex) => {
    const questions = selectMockQuestions(chapters);
    const finishTime = Date.now() - (MOCK_SCORES.length - testIndex) * DAY_MS;
    return scoreAttempt({
      id: randomUUID(),
      exam: 'life',
      mode: 'mock',
      questions,
      answers: questions.map(({ answer, options }, index) => {
        if (index >= ANSWERED_COUNT) {
          return UNANSWERED;
        }
        return index < score ? answer : (answer + 1) % options.length;
      }),
      startedAt: new Date(finishTime - TEST_DURATION_MS).toISOString(),
      finishedAt: new Date(finishTime).toISOString(),
    });
  });
  await account.pushRecords('attempt', attempts);
}
