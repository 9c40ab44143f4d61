import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../../components/records';
import type { ScreenProps } from '../../../navigation/types';
import { GoalForm } from '../components/GoalForm';

export default function GoalFormScreen({
  route,
}: ScreenProps<'GoalForm'>): ReactElement {
  const { t } = useTranslation('goals');
  const { goalId, clientId, type } = route.params ?? {};
  if (!goalId) {
    return <GoalForm goal={{ clientId, type }} />;
  }
  return (
    <RecordFormLoader entity="goal" id={goalId} title={t('editTitle')}>
      {goal => <GoalForm goal={goal} />}
    </RecordFormLoader>
  );
}
