import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '../../../api/endpoints/questions';
import { RowGroup, Section } from '../../../components/common';
import type { ScoredAttempt } from '../attempts';
import { AttemptRow } from './AttemptRow';

const MAX_ROW_COUNT = 3;

interface RecentResultsProps {
  /** Newest first. */
  attempts: ScoredAttempt[];
  exam?: Exam;
}

export function RecentResults({
  attempts,
  exam,
}: RecentResultsProps): ReactElement | null {
  const { t } = useTranslation(['learn', 'common']);
  const navigation = useNavigation();
  if (attempts.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('history.recent')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => navigation.navigate('AttemptHistory', { exam }),
      }}
    >
      <RowGroup>
        {attempts.slice(0, MAX_ROW_COUNT).map(attempt => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      </RowGroup>
    </Section>
  );
}
