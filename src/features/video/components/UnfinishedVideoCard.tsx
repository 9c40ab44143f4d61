import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components/common';
import { useUnfinishedExport } from '../hooks/useUnfinishedExport';

/** Reopens the export that a kill of the app interrupted. Absent when there is none. */
export function UnfinishedVideoCard(): ReactElement | null {
  const { t } = useTranslation('video');
  const navigation = useNavigation();
  const { request } = useUnfinishedExport();
  return (
    request && (
      <Card isPadded={false}>
        <ListRow
          icon="videocam-outline"
          accent="violet"
          title={t('resume')}
          subtitle={request.template.title}
          onPress={() => navigation.navigate('VideoExport', request)}
        />
      </Card>
    )
  );
}
