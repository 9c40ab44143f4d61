import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '../../schemas/common.js';
import { EXAMS, type Exam } from './schemas.js';
import { loadStarterChapters } from './starterContent.js';

const OPTION_INDEXES = [0, 1, 2, 3];

const chapters = (await Promise.all(EXAMS.map(loadStarterChapters))).flat();
const allQuestions = chapters.flatMap(chapter => chapter.questions);

function listQuestions(exam: Exam) {
  return chapters
    .filter(chapter => chapter.exam === exam)
    .flatMap(chapter => chapter.questions);
}

const banks = EXAMS.flatMap(exam =>
  (exam === 'life' ? LANGUAGES : (['en'] as const)).map(language => ({
    exam,
    language,
    questions: listQuestions(exam).flatMap(({ answer, [language]: wording }) =>
      wording ? [{ answer, ...wording }] : [],
    ),
  })),
);

/** The chance that choosing the option of this length rank (0 is the longest) is correct. Ties are a guess. */
function getLengthGuessChance(
  { options, answer }: { options: string[]; answer: number },
  rank: number,
) {
  const lengths = options.map(option => option.length);
  const guessedLength = lengths.toSorted((first, second) => second - first)[
    rank
  ];
  return lengths[answer] === guessedLength
    ? 1 / lengths.filter(length => length === guessedLength).length
    : 0;
}

function getMean(values: number[]) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function listNumbers(text: string) {
  return (text.match(/\d+(?:[,.]\d+)*/g) ?? []).toSorted();
}

describe.each(banks)('$exam in $language', ({ questions }) => {
  test('has at least 100 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(100);
  });

  test.each(OPTION_INDEXES)(
    'has the answer at index %i about a quarter of the time',
    index => {
      const share = getMean(
        questions.map(({ answer }) => Number(answer === index)),
      );

      expect(share).toBeGreaterThanOrEqual(0.2);
      expect(share).toBeLessThanOrEqual(0.3);
    },
  );

  test.each(OPTION_INDEXES)(
    'has the answer at length rank %i about a quarter of the time',
    rank => {
      const share = getMean(
        questions.map(question => getLengthGuessChance(question, rank)),
      );

      expect(share).toBeGreaterThanOrEqual(0.15);
      expect(share).toBeLessThanOrEqual(0.33);
    },
  );

  test('explains each answer in at least a sentence', () => {
    expect(
      questions.filter(({ explanation }) => explanation.length < 40),
    ).toEqual([]);
  });
});

test('no id is repeated', () => {
  expect(new Set(allQuestions.map(question => question.id)).size).toBe(
    allQuestions.length,
  );
});

test('no question is repeated, within or across exams', () => {
  expect(new Set(allQuestions.map(question => question.en.text)).size).toBe(
    allQuestions.length,
  );
});

test('every chapter has at least five questions', () => {
  expect(chapters.filter(chapter => chapter.questions.length < 5)).toEqual([]);
});

describe.each([
  ['hi', /\p{Script=Devanagari}/u],
  ['gu', /\p{Script=Gujarati}/u],
] as const)('the life exam in %s', (language, scriptPattern) => {
  test('translates every question into its own script', () => {
    const untranslatedQuestions = listQuestions('life').filter(
      question =>
        ![question[language]?.text, question[language]?.explanation].every(
          text => scriptPattern.test(text ?? ''),
        ),
    );

    expect(untranslatedQuestions).toEqual([]);
  });

  test('keeps the figures of each question and option', () => {
    for (const { id, en, [language]: translation = en } of listQuestions(
      'life',
    )) {
      expect(
        [translation.text, ...translation.options].map(listNumbers),
        id,
      ).toEqual([en.text, ...en.options].map(listNumbers));
    }
  });
});
