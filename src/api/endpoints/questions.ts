import type { AxiosInstance } from 'axios';
import type { Language } from '../../i18n/languages';
import type { Schemas } from '../types';

export type Exam = Schemas['Exam'];
export type Question = Schemas['Question'];

export interface QuestionBank {
  chapters: Schemas['ExamChapter'][];
  /** English, and each language that has at least one translation. */
  questionsByLanguage: { en: Question[] } & Partial<
    Record<Language, Question[]>
  >;
}

async function getQuestionPage(
  apiClient: AxiosInstance,
  exam: Exam,
  language: Language,
): Promise<Schemas['QuestionPage']> {
  const response = await apiClient.get<Schemas['QuestionPage']>('/questions', {
    params: { exam, language },
  });
  return response.data;
}

/** Downloads every language of `exam`, so that the language can be changed offline. */
export async function getQuestionBank(
  apiClient: AxiosInstance,
  exam: Exam,
): Promise<QuestionBank> {
  const { items, chapters, languages } = await getQuestionPage(
    apiClient,
    exam,
    'en',
  );
  const translations = await Promise.all(
    languages
      .filter(language => language !== 'en')
      .map(async language => {
        const page = await getQuestionPage(apiClient, exam, language);
        return [language, page.items] as const;
      }),
  );
  return {
    chapters,
    questionsByLanguage: { en: items, ...Object.fromEntries(translations) },
  };
}
