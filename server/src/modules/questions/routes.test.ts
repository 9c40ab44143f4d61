import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import { SERVER_DIRECTORY } from '../../paths.js';
import { EXAMS, questionPageSchema } from './schemas.js';
import { seedQuestions } from './seed.js';

const server = await startTestServer();
const runSql = (statements: string) =>
  server.dependencies.pool.query(statements);

async function getPage(exam: string, language?: string) {
  const response = await server.request
    .get('/questions')
    .query({ exam, language })
    .expect(200);
  return questionPageSchema.parse(response.body);
}

async function findLifeQuestion(id: string, language?: string) {
  return (await getPage('life', language)).items.find(
    question => question.id === id,
  );
}

beforeAll(() => seedQuestions(server.seedContext));

describe('GET /questions', () => {
  test.each(EXAMS)('serves only the questions of %s', async exam => {
    const { items } = await getPage(exam);

    expect(items.length).toBeGreaterThanOrEqual(100);
    expect(new Set(items.map(question => question.exam))).toEqual(
      new Set([exam]),
    );
  });

  test('serves a translation under the English id and key', async () => {
    const question = await findLifeQuestion('life-ulip-lock-in', 'gu');

    expect(question?.language).toBe('gu');
    expect(question?.options[question.answer]).toBe('5 વર્ષ');
  });

  test('falls back to English for an exam without translations', async () => {
    expect(await getPage('mf', 'hi')).toEqual(await getPage('mf'));
  });

  test.each([
    ['life', ['en', 'hi', 'gu']],
    ['banking', ['en']],
  ])('lists the languages of %s', async (exam, languages) => {
    expect((await getPage(exam)).languages).toEqual(languages);
  });

  test('omits a chapter whose questions are all withdrawn', async () => {
    await runSql(
      `update questions set is_hidden = true where exam = 'mf' and chapter = 'taxation'`,
    );

    expect(
      (await getPage('mf')).chapters.map(chapter => chapter.id),
    ).not.toContain('taxation');
  });

  test('changes its ETag when a question is edited', async () => {
    const { etag = '' } = (await server.request.get('/questions?exam=health'))
      .headers;
    await server.request
      .get('/questions?exam=health')
      .set('If-None-Match', etag)
      .expect(304);

    await runSql(
      `update questions set explanation = 'Revised.' where id = 'health-bmi'`,
    );

    await server.request
      .get('/questions?exam=health')
      .set('If-None-Match', etag)
      .expect(200);
  });

  test.each(['', '?exam=motor', '?exam=life&language=ta'])(
    'rejects the query "%s"',
    async query => {
      const response = await server.request
        .get(`/questions${query}`)
        .expect(400);

      expect(response.body).toMatchObject({ code: 'validation_failed' });
    },
  );
});

describe('an edit', () => {
  test('of the answer retires the translations', async () => {
    await runSql(
      `update questions set answer = (answer + 1) % 4 where id = 'life-pooling'`,
    );

    expect(await findLifeQuestion('life-pooling', 'hi')).toMatchObject({
      language: 'en',
    });
  });

  test('of the explanation keeps the translations', async () => {
    await runSql(
      `update questions set explanation = 'Revised.' where id = 'life-hazard'`,
    );

    expect(await findLifeQuestion('life-hazard', 'hi')).toMatchObject({
      language: 'hi',
    });
  });

  test.each([
    ['three options', `options = array['a', 'b', 'c']`],
    ['no options', `options = '{}'`],
    ['a null option', `options = array['a', 'b', 'c', null]`],
    ['a blank option', `options = array['a', 'b', 'c', ' ']`],
    ['a repeated option', `options = array['a', 'b', 'c', 'a ']`],
    ['nested options', `options = '{{a,b},{c,d}}'`],
    ['a fifth option', `options[5] = 'e'`],
    ['an answer of 4', 'answer = 4'],
    ['blank text', `text = ' '`],
    ['a text too long for an attempt', `text = repeat('क', 1200)`],
    ['another exam’s chapter', `chapter = 'motor'`],
    ['an id with a space', `id = 'life kyc'`],
  ])('with %s is refused', async (_description, assignment) => {
    await expect(
      runSql(`update questions set ${assignment} where id = 'life-kyc'`),
    ).rejects.toThrow(/violates .* constraint/);
  });

  test('of a translation with three options is refused', async () => {
    await expect(
      runSql(`update question_translations set options = options[1:3]`),
    ).rejects.toThrow('has_four_distinct_options');
  });
});

describe('seeding again', () => {
  test('keeps an edit', async () => {
    await runSql(
      `update questions set text = 'Edited?' where id = 'life-keyman'`,
    );

    await seedQuestions(server.seedContext);

    expect(await findLifeQuestion('life-keyman')).toMatchObject({
      text: 'Edited?',
    });
  });

  test('does not restore a deleted question', async () => {
    await runSql(`delete from questions where id = 'life-lien'`);

    await seedQuestions(server.seedContext);

    expect(await findLifeQuestion('life-lien')).toBeUndefined();
  });
});

describe('the SQL in docs/exams.md', () => {
  beforeAll(async () => {
    const guide = await readFile(
      path.join(SERVER_DIRECTORY, '../docs/exams.md'),
      'utf8',
    );
    for (const [, statements = ''] of guide.matchAll(/```sql\n(.*?)```/gs)) {
      await runSql(statements);
    }
  });

  test('adds the chapter at its sort order', async () => {
    expect((await getPage('life')).chapters[5]?.id).toBe('micro-insurance');
  });

  test('adds the translated question', async () => {
    const question = await findLifeQuestion('life-micro-purpose', 'hi');

    expect(question?.options[question.answer]).toBe('कम आय वाले परिवार');
  });

  test.each([
    ['en', '5 days'],
    ['hi', '5 दिन'],
    ['gu', '5 days'],
  ])('edits the option that %s readers see', async (language, option) => {
    expect(
      (await findLifeQuestion('life-free-look', language))?.options[0],
    ).toBe(option);
  });

  test('withdraws the question with its translations', async () => {
    expect(
      await findLifeQuestion('life-nationalisation', 'gu'),
    ).toBeUndefined();
  });
});
