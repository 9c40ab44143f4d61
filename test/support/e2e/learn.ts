import { expect, type Page } from '@playwright/test';
import type { Schemas } from '../../../src/api/types';
import type { Phone } from './phone';

export const LIFE_EXAM = { route: 'Exam', params: { exam: 'life' } };

export async function startMockTest({ page, translate }: Phone) {
  await page
    .getByRole('button', { name: translate('learn:start.action') })
    .click();
  await page
    .getByRole('button', {
      name: translate('learn:start.confirm'),
      exact: true,
    })
    .click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Finds the question on the screen in the server's key, and chooses the correct option or a wrong one. */
export async function answerQuestion(
  page: Page,
  questionsUrl: string,
  outcome: 'correct' | 'wrong',
) {
  const text = await page
    .getByTestId('question-text')
    .filter({ visible: true })
    .innerText();
  const { items }: Schemas['QuestionPage'] = await (
    await page.request.get(questionsUrl)
  ).json();
  const question = items.find(item => item.text === text);
  if (!question) {
    throw new Error(`${questionsUrl} has no question "${text}"`);
  }
  const index =
    (question.answer + Number(outcome === 'wrong')) % question.options.length;
  await page
    .getByRole('radio', { name: question.options[index], exact: true })
    .click();
  return question;
}
