import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSection } from '../../../components/records';
import type { Goal } from '../../../database/records';
import { sortNewestFirst } from '../../../utils/collections';
import { GoalRow } from './GoalRow';

/** One client's goals. */
export function GoalsSection({
  clientId,
  goals,
}: {
  clientId: string;
  goals: readonly Goal[];
}): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  return (
    <RecordSection
      title={t('title')}
      emptyHint={t('emptyHint')}
      addAction={{
        label: t('add'),
        onPress: () => navigation.navigate('GoalForm', { clientId }),
      }}
    >
      {sortNewestFirst(goals).map(goal => (
        <GoalRow key={goal.id} goal={goal} />
      ))}
    </RecordSection>
  );
}
