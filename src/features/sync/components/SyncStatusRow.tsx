import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common';
import { useSyncState } from '../hooks/useSyncState';

/** A menu row that shows the state of sync and opens its screen. */
export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { state, icon } = useSyncState();
  return (
    <ListRow
      icon={icon}
      accent={state === 'rejected' ? 'red' : 'cyan'}
      title={t('title')}
      subtitle={t(`states.${state}`)}
      subtitleTone={state === 'rejected' ? 'danger' : 'textSecondary'}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
