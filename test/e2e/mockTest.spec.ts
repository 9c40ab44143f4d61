import type { Page } from '@playwright/test';
import { expect, test } from '../support/e2e';
import { answerQuestion, LIFE_EXAM, startMockTest } from '../support/e2e/learn';
import type { Phone } from '../support/e2e/phone';
import { getButton } from '../support/e2e/pressButton';
import type { TestServer } from '../support/e2e/testServer';

const parseTime = (time: string) => new Date(`2027-01-08T${time}+05:30`);
const getMockRows = (page: Page) =>
  getButton(page, /^Mock test · Life insurance/);

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Timers stay paused until `page.clock.resume()`. */
async function leaveApp(page: Page, time: string) {
  await page.clock.setSystemTime(parseTime(time).getTime() - 5000);
  await page.clock.pauseAt(parseTime(time));
  await setVisibility(page, 'hidden');
}

async function returnToApp(page: Page, time: string) {
  await page.clock.setSystemTime(parseTime(time));
  await setVisibility(page, 'visible');
  // A query notifies its components from a zero-delay timer.
  await page.clock.runFor(1);
}

/** As on a locked phone, no timer runs in between. */
async function lockPhone(page: Page, lockTime: string, unlockTime: string) {
  await leaveApp(page, lockTime);
  await returnToApp(page, unlockTime);
}

test.describe('a mock test started at 10:00', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: parseTime('09:55') });
  });

  /** Starts at exactly 10:00 and answers two questions correctly and one wrongly. */
  async function startAndAnswer(phone: Phone, server: TestServer) {
    const { page } = phone;
    const account = await server.createAccount();
    await phone.open({ account, ...LIFE_EXAM });
    await page.clock.setFixedTime(parseTime('10:00'));
    await startMockTest(phone);
    for (const [index, outcome] of (
      ['correct', 'wrong', 'correct'] as const
    ).entries()) {
      await answerQuestion(
        page,
        `${server.apiUrl}/questions?exam=life`,
        outcome,
      );
      await getButton(page, 'Next').click();
      await expect(page.getByText(`Question ${index + 2} of 50`)).toBeVisible();
    }
    return account;
  }

  const timedOutAttempt = {
    mode: 'mock',
    score: 2,
    total: 50,
    startedAt: parseTime('10:00').toISOString(),
    finishedAt: parseTime('11:00').toISOString(),
  };

  test('acceptance check 9: auto-submits at 60:00 and appears in history with its score', async ({
    page,
    phone,
    server,
  }) => {
    const account = await startAndAnswer(phone, server);
    await lockPhone(page, '10:59:59', '10:59:59');
    await expect(page.getByRole('timer')).toContainText('00:01');

    await page.clock.resume();

    await expect(
      page.getByText('Time ran out, so the test was submitted automatically.'),
    ).toBeVisible();
    await expect(page.getByLabel('Time: 60:00')).toBeVisible();
    await getButton(page, 'History').click();
    await expect(getMockRows(page)).toHaveText([/2\/50/]);
    await expect
      .poll(() => account.listRecords('attempt'))
      .toMatchObject([timedOutAttempt]);
  });

  test('has 20:00 left at 10:40 after the phone was locked at 10:10', async ({
    page,
    phone,
    server,
  }) => {
    await startAndAnswer(phone, server);

    await lockPhone(page, '10:10', '10:40');

    await expect(page.getByRole('timer')).toContainText('20:00');
  });

  test('counts the five minutes in which the clock was set back from another app', async ({
    page,
    phone,
    server,
  }) => {
    await startAndAnswer(phone, server);
    await leaveApp(page, '10:40');

    await page.clock.setSystemTime(parseTime('08:00'));
    await page.clock.fastForward('05:00');
    await returnToApp(page, '08:05');

    await expect(page.getByRole('timer')).toContainText('15:00');
  });

  test('is submitted once, finished at 11:00, when the phone is unlocked at 11:05', async ({
    page,
    phone,
    server,
  }) => {
    const account = await startAndAnswer(phone, server);

    await lockPhone(page, '10:10', '11:05');
    await page.clock.resume();

    await expect(page.getByLabel('2 of 50 correct')).toBeVisible();
    await phone.restart();
    await phone.navigate('AttemptHistory');
    await expect(getMockRows(page)).toHaveCount(1);
    await expect
      .poll(() => account.listRecords('attempt'))
      .toMatchObject([timedOutAttempt]);
  });

  test('continues with its answers and deadline after a restart', async ({
    page,
    phone,
    server,
  }) => {
    await startAndAnswer(phone, server);
    await page.clock.setFixedTime(parseTime('10:30'));

    await phone.restart();
    await phone.navigate('Learn');
    await getButton(page, 'Continue test').click();

    await expect(page.getByText('Question 4 of 50')).toBeVisible();
    await lockPhone(page, '10:40', '10:40');
    await expect(page.getByRole('timer')).toContainText('20:00');
    await page.clock.resume();
    await getButton(page, 'All questions').click();
    await expect(getButton(page, /· Answered$/)).toHaveCount(3);
  });

  test('is submitted at the next launch when the app was closed at the deadline', async ({
    page,
    phone,
    server,
  }) => {
    const account = await startAndAnswer(phone, server);
    await lockPhone(page, '10:10', '10:10');
    await page.goto('about:blank');
    await page.clock.setSystemTime(parseTime('15:00'));
    await page.clock.resume();

    await page.goto('/');
    await getButton(page, 'Result').click();

    await expect(page.getByLabel('2 of 50 correct')).toBeVisible();
    await expect
      .poll(() => account.listRecords('attempt'))
      .toMatchObject([timedOutAttempt]);
  });

  test('closes an open question about leaving when the time runs out', async ({
    page,
    phone,
    server,
  }) => {
    await startAndAnswer(phone, server);
    await phone.pressBack();
    await expect(page.getByText('Leave the test?')).toBeVisible();

    await page.clock.setFixedTime(parseTime('11:00'));

    await expect(page.getByLabel('2 of 50 correct')).toBeVisible();
    await expect(page.getByText('Leave the test?')).toHaveCount(0);
  });

  test('stays open when Android’s Back is not confirmed', async ({
    page,
    phone,
    server,
  }) => {
    await startAndAnswer(phone, server);

    await phone.pressBack();
    await getButton(page, 'Keep going').click();

    await expect(page.getByText('Question 4 of 50')).toBeVisible();
  });

  test('leaves no attempt once discarded, even after its deadline', async ({
    page,
    phone,
    server,
  }) => {
    await startAndAnswer(phone, server);

    await phone.pressBack();
    await getButton(page, 'Discard').click();

    await expect(getButton(page, 'Start mock test')).toBeVisible();
    await page.clock.setFixedTime(parseTime('11:05'));
    await phone.restart();
    await phone.navigate('AttemptHistory');
    await expect(page.getByText('No results yet')).toBeVisible();
  });
});
