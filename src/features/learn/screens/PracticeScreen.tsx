import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import type { AttemptQuestion } from '../attempts';
import { PracticeRound } from '../components/PracticeRound';
import { useExamProgress } from '../hooks/useExamProgress';
import { selectPracticeQuestions } from '../questionSelection';

export default function PracticeScreen({
  route,
  navigation,
}: ScreenProps<'Practice'>): ReactElement {
  const { exam, scope } = route.params;
  const { t } = useTranslation('learn');
  const query = useExamProgress(exam);
  // Selected once: answers and refreshed content must not change a round in progress.
  const [questions, setQuestions] = useState<AttemptQuestion[] | null>(null);
  if (questions === null && query.data) {
    setQuestions(
      selectPracticeQuestions(query.data.syllabus, scope, query.data.outcomes),
    );
  }
  const title =
    scope.kind === 'chapter'
      ? (questions?.[0]?.chapter ?? t('modes.practice'))
      : t(`practice.${scope.kind}`);
  const emptyKey = scope.kind === 'mistakes' ? 'noMistakes' : 'noQuestions';

  if (questions && questions.length > 0) {
    return (
      <PracticeRound
        exam={exam}
        title={title}
        questions={questions}
        onFinish={attemptId =>
          navigation.replace('AttemptResult', { attemptId })
        }
      />
    );
  }
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={
              scope.kind === 'mistakes'
                ? 'checkmark-done-outline'
                : 'document-text-outline'
            }
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            action={{
              label: t('practice.chooseChapter'),
              onPress: () => navigation.popTo('Exam', { exam }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
