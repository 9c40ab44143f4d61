import { createPhoneNumber, expect, test } from '../support/e2e';
import { answerQuestion, LIFE_EXAM, startMockTest } from '../support/e2e/learn';
import { getButton } from '../support/e2e/pressButton';

test('a visitor’s mock test starts after sign-in', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open(LIFE_EXAM);

  await getButton(page, 'Start mock test').click();
  await phone.signIn(account.identifier);
  await getButton(page, 'Begin').click();

  await expect(page.getByText('Question 1 of 50')).toBeVisible();
});

test('a visitor’s unfinished practice survives a restart and moves into the account', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open(LIFE_EXAM);
  await getButton(page, /^Quick practice/).click();
  await answerQuestion(page, `${server.apiUrl}/questions?exam=life`, 'correct');
  await phone.pressBack();
  await expect(getButton(page, /^Practice · Life insurance/)).toBeVisible();
  await phone.restart();
  await phone.navigate('AttemptHistory');

  await getButton(page, 'Sign in').click();
  await phone.signIn(account.identifier);

  await expect
    .poll(() => account.listRecords('attempt'))
    .toMatchObject([{ mode: 'practice', score: 1, total: 1 }]);
  await expect(getButton(page, /^Practice · Life insurance/)).toHaveCount(1);
});

test('a mistake stays in My mistakes until it is answered correctly', async ({
  page,
  phone,
  server,
}) => {
  const questionsUrl = `${server.apiUrl}/questions?exam=life`;
  await phone.open({ account: await server.createAccount(), ...LIFE_EXAM });
  await getButton(page, /^Underwriting/).click();
  const missedQuestion = await answerQuestion(page, questionsUrl, 'wrong');
  await phone.pressBack();

  await getButton(page, 'My mistakes · 1 question to try again').click();
  expect(await answerQuestion(page, questionsUrl, 'correct')).toEqual(
    missedQuestion,
  );
  await getButton(page, 'See result').click();
  await expect(page.getByLabel('1 of 1 correct')).toBeVisible();
  await phone.pressBack();

  await expect(
    getButton(page, 'My mistakes · Questions you get wrong collect here'),
  ).toBeVisible();
});

test('an exam opened once runs offline in another language after a restart', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({ account: await server.createAccount(), ...LIFE_EXAM });
  await expect(getButton(page, 'Start mock test')).toBeVisible();
  await phone.setSwitches({ isOnline: false });
  await phone.restart();
  await phone.navigate(LIFE_EXAM.route, LIFE_EXAM.params);

  await page.getByRole('radio', { name: 'ગુજરાતી' }).click();
  await startMockTest(phone);
  await answerQuestion(
    page,
    `${server.apiUrl}/questions?exam=life&language=gu`,
    'correct',
  );
  await getButton(page, 'All questions').click();
  await getButton(page, 'Submit test').click();
  await getButton(page, 'Submit').click();

  await expect(page.getByLabel('1 of 50 correct')).toBeVisible();
});

test('an editor’s changes reach the app and leave an old attempt’s review as it was', async ({
  page,
  phone,
  server,
}) => {
  const id = `editor-${createPhoneNumber()}`;
  const getChapterRow = (title: string) =>
    getButton(page, new RegExp(`^${title}`));
  /** Retries, because an exam that opens during an earlier request gets that request's response. */
  const reopenExamUntilListed = (chapterTitle: string, rowCount: number) =>
    expect(async () => {
      await phone.navigate('Home');
      await phone.navigate('Exam', { exam: 'banking' });
      await expect(getButton(page, 'Start mock test')).toBeVisible();
      await expect(getChapterRow(chapterTitle)).toHaveCount(rowCount, {
        timeout: 5000,
      });
    }).toPass();
  await phone.open({
    account: await server.createAccount(),
    route: 'Exam',
    params: { exam: 'banking' },
  });
  await expect(getButton(page, 'Start mock test')).toBeVisible();

  await server.runSql(
    `insert into exam_chapters (exam, id, title_en) values ('banking', $1, $1)`,
    [id],
  );
  await server.runSql(
    `insert into questions values ($1, 'banking', $1, 'What is the limit?', array['One', 'Two', 'Three', 'Four'], 0, 'It is one.')`,
    [id],
  );
  await reopenExamUntilListed(id, 1);
  await getChapterRow(id).click();
  await page.getByRole('radio', { name: 'One' }).click();

  await server.runSql(
    `update questions set text = 'What is the new limit?', answer = 1 where id = $1`,
    [id],
  );
  const editedTitle = `${id} edited`;
  await server.runSql('update exam_chapters set title_en = $2 where id = $1', [
    id,
    editedTitle,
  ]);
  await reopenExamUntilListed(editedTitle, 1);
  await getChapterRow(editedTitle).click();
  await expect(page.getByText('What is the new limit?')).toBeVisible();

  await server.runSql('update questions set is_hidden = true where id = $1', [
    id,
  ]);
  await reopenExamUntilListed(id, 0);

  await getButton(page, /^Practice · Banking/).click();
  await getButton(page, 'Review answers').click();
  await expect(page.getByText('What is the limit?')).toBeVisible();
  await expect(page.getByLabel('One · Your answer')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Correct 1' })).toBeVisible();
});
