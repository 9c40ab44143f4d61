import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/common';
import { useAccountGate } from '../auth';

/** Opens the task form, after sign-in for a visitor. */
export function useAddTaskAction(): Action {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { requireAccount } = useAccountGate();
  return {
    label: t('add'),
    async onPress() {
      if (await requireAccount()) {
        navigation.navigate('TaskForm');
      }
    },
  };
}
