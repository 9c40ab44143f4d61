import { useMemo } from 'react';
import type { Exam } from '../../../api/endpoints/questions';
import { useQuestionBank } from '../../../hooks/api/useQuestions';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePreference } from '../../../hooks/usePreference';
import type { Language } from '../../../i18n/languages';
import type { ScoredAttempt } from '../attempts';
import { getLatestOutcomes, type LatestOutcomes } from '../progress';
import { buildSyllabus, type Syllabus } from '../syllabus';
import { useAttempts } from './useAttempts';

export interface ExamProgress {
  syllabus: Syllabus;
  /** This exam's attempts, newest first. */
  attempts: ScoredAttempt[];
  outcomes: LatestOutcomes;
}

interface ExamProgressQuery {
  data: ExamProgress | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Follows the app's language until the user chooses another for questions. */
export function useQuestionLanguage(): [
  Language,
  (language: Language) => void,
] {
  return usePreference('questionLanguage', useLanguage());
}

export function useExamProgress(exam: Exam): ExamProgressQuery {
  const appLanguage = useLanguage();
  const [questionLanguage] = useQuestionLanguage();
  const bankQuery = useQuestionBank(exam);
  const attemptsQuery = useAttempts();
  const data = useMemo(() => {
    if (!bankQuery.data || !attemptsQuery.data) {
      return undefined;
    }
    const attempts = attemptsQuery.data.filter(
      attempt => attempt.exam === exam,
    );
    return {
      syllabus: buildSyllabus(bankQuery.data, questionLanguage, appLanguage),
      attempts,
      outcomes: getLatestOutcomes(attempts),
    };
  }, [appLanguage, attemptsQuery.data, bankQuery.data, exam, questionLanguage]);
  return {
    data,
    error: bankQuery.error ?? attemptsQuery.error,
    refetch: () => Promise.all([bankQuery.refetch(), attemptsQuery.refetch()]),
  };
}
