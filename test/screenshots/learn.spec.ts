import type { Route } from '@playwright/test';
import { seedDemoData } from '../../dev/demo/exams';
import { LANGUAGE_NAMES, LANGUAGES } from '../../src/i18n/languages';
import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';
import { answerQuestion, LIFE_EXAM, startMockTest } from '../support/e2e/learn';
import type { Phone } from '../support/e2e/phone';
import { getButton } from '../support/e2e/pressButton';

async function readQuestionLanguage({ page }: Phone) {
  const name = await page
    .getByRole('radio', { checked: true })
    .getAttribute('aria-label');
  return LANGUAGES.find(language => LANGUAGE_NAMES[language] === name);
}

function pressLearnButton({ page, translate }: Phone, key: string) {
  return page
    .getByRole('button', { name: translate(`learn:${key}`) })
    .last()
    .click();
}

forEachVariant(() => {
  test('learn as a visitor', async ({ page, phone, server }) => {
    await phone.open({ route: 'Learn' });
    await expect(
      page.getByText(phone.translate('learn:chooseExam')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn');
    await pressLearnButton(phone, 'history.title');
    await expect(
      page.getByText(phone.translate('learn:history.emptyTitle')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn-history-empty');
    await phone.navigate(LIFE_EXAM.route, LIFE_EXAM.params);
    const questionsUrl = `${server.apiUrl}/questions?exam=life&language=${await readQuestionLanguage(phone)}`;
    await takeScreenshot(page, 'learn-exam');
    await pressLearnButton(phone, 'practice.mistakes');
    await expect(
      page.getByText(phone.translate('learn:noMistakes.title')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn-mistakes-empty');
    await phone.pressBack();
    await pressLearnButton(phone, 'practice.quick');
    await answerQuestion(page, questionsUrl, 'wrong');
    await takeScreenshot(page, 'learn-practice-wrong');
    for (let index = 1; index < 10; index += 1) {
      await pressLearnButton(phone, 'practice.next');
      await answerQuestion(page, questionsUrl, 'correct');
    }
    await takeScreenshot(page, 'learn-practice-correct');
    await pressLearnButton(phone, 'practice.finish');
    await expect(
      page.getByText(phone.translate('learn:result.practised')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn-practice-result');
  });

  test('mock test', async ({ page, phone, server }) => {
    await page.clock.install();
    await phone.open({ account: await server.createAccount(), ...LIFE_EXAM });
    const questionsUrl = `${server.apiUrl}/questions?exam=life&language=${await readQuestionLanguage(phone)}`;
    await pressLearnButton(phone, 'start.action');
    await takeScreenshot(page, 'learn-mock-rules');
    await getButton(page, phone.translate('actions.cancel')).click();
    await startMockTest(phone);
    for (let index = 0; index < 6; index += 1) {
      await getButton(page, phone.translate('learn:mock.next')).click();
      await expect(
        page.getByText(
          phone.translate('learn:question.position', {
            number: index + 2,
            total: 50,
          }),
        ),
      ).toBeVisible();
      await answerQuestion(page, questionsUrl, 'correct');
      if (index % 3 === 2) {
        await page.getByRole('checkbox').click();
      }
    }
    await takeScreenshot(page, 'learn-mock');
    await pressLearnButton(phone, 'palette.title');
    await takeScreenshot(page, 'learn-mock-palette');
    await pressLearnButton(phone, 'mock.submit');
    await takeScreenshot(page, 'learn-mock-submit');
    await pressLearnButton(phone, 'mock.keepGoing');
    await page.clock.setSystemTime(Date.now() + 56 * 60_000);
    await phone.pressBack();
    await expect(
      page.getByRole('timer', { includeHidden: true }),
    ).toContainText(/0[34]:/);
    await takeScreenshot(page, 'learn-mock-leave');
    await phone.restart();
    await phone.navigate('Learn');
    await expect(
      getButton(page, phone.translate('learn:resume.action')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn-resume');
    await pressLearnButton(phone, 'resume.action');
    await expect(
      page.getByText(phone.translate('learn:monitor.running.message')),
    ).not.toBeInViewport({ timeout: 15_000 });
    await page.clock.setSystemTime(Date.now() + 61 * 60_000);
    await expect(
      page.getByText(phone.translate('learn:result.timedOut')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn-result-timeout');
  });

  test('results and history', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await phone.open({ account, ...LIFE_EXAM });
    await seedDemoData(account, await readQuestionLanguage(phone));
    await phone.restart();
    await phone.navigate('Learn');
    await expect(
      page.getByText(phone.translate('learn:history.recent')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn-progress');
    await pressLearnButton(phone, 'history.title');
    await expect(
      page.getByText(phone.translate('learn:history.score')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn-history');
    await getButton(page, /36\/50/).click();
    await expect(
      page.getByText(phone.translate('learn:result.chapters')),
    ).toBeVisible();
    await takeScreenshot(page, 'learn-result');
    await pressLearnButton(phone, 'review.title');
    await page
      .getByRole('radio', { name: phone.translate('learn:outcomes.wrong') })
      .click();
    await takeScreenshot(page, 'learn-review');
    await phone.navigate(LIFE_EXAM.route, LIFE_EXAM.params);
    await page.getByRole('progressbar').nth(4).scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'learn-chapters');
  });

  test('exam while loading, after a failure and offline', async ({
    page,
    phone,
    server,
  }) => {
    const heldRequests: Route[] = [];
    await page.route(`${server.apiUrl}/questions?exam=mf*`, route =>
      heldRequests.push(route),
    );
    await phone.open({ route: 'Exam', params: { exam: 'mf' } });
    await expect.poll(() => heldRequests).toHaveLength(1);
    await takeScreenshot(page, 'learn-exam-loading');
    await heldRequests[0]?.fulfill({ status: 500 });
    await expect(page.getByText(phone.translate('errors.title'))).toBeVisible();
    await takeScreenshot(page, 'learn-exam-error');
    await phone.navigate('Exam', { exam: 'banking' });
    await expect(
      getButton(page, phone.translate('learn:start.action')),
    ).toBeVisible();
    await phone.setSwitches({ isOnline: false });
    await takeScreenshot(page, 'learn-exam-offline');
  });
});
