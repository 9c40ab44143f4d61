import type { QuestionBank } from '../../api/endpoints/questions';
import { LANGUAGES, type Language } from '../../i18n/languages';
import { groupItems } from '../../utils/collections';
import type { AttemptQuestion } from './attempts';

export interface Chapter {
  id: string;
  title: string;
  questions: AttemptQuestion[];
}

/** One exam's questions in one language. */
export interface Syllabus {
  chapters: Chapter[];
  questions: AttemptQuestion[];
  language: Language;
  availableLanguages: Language[];
}

/** Falls back to English questions when the bank lacks `questionLanguage`. */
export function buildSyllabus(
  { chapters, questionsByLanguage }: QuestionBank,
  questionLanguage: Language,
  titleLanguage: Language,
): Syllabus {
  const preferredQuestions = questionsByLanguage[questionLanguage];
  const questionsByChapter = groupItems(
    preferredQuestions ?? questionsByLanguage.en,
    question => question.chapter,
  );
  const titledChapters = chapters.map((chapter): Chapter => {
    const title = chapter.titles[titleLanguage];
    const questions = (questionsByChapter.get(chapter.id) ?? []).map(
      ({ id, text, options, answer, explanation }) => ({
        id,
        text,
        options,
        answer,
        explanation,
        chapter: title,
      }),
    );
    return { id: chapter.id, title, questions };
  });
  return {
    chapters: titledChapters,
    questions: titledChapters.flatMap(chapter => chapter.questions),
    language: preferredQuestions ? questionLanguage : 'en',
    availableLanguages: LANGUAGES.filter(
      language => questionsByLanguage[language],
    ),
  };
}
