import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '../../../api/endpoints/questions';
import { IconButton } from '../../../components/common';

export function HistoryButton({ exam }: { exam?: Exam }): ReactElement {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="stats-chart-outline"
      label={t('history.title')}
      onPress={() => navigation.navigate('AttemptHistory', { exam })}
    />
  );
}
