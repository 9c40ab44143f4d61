import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, showToast } from '../../../components/common';
import { useIsDownloaded, useRemoveDownload } from '../hooks/useReferenceFiles';
import type { ReferenceItem } from '../kinds';

interface FileActionsProps {
  item: ReferenceItem;
  fileUrl: string;
}

export function FileActions({ item, fileUrl }: FileActionsProps): ReactElement {
  const { t } = useTranslation('reference');
  const navigation = useNavigation();
  const isDownloaded = useIsDownloaded();
  const removeDownload = useRemoveDownload();
  const file = { id: item.id, fileUrl };
  const isOfficial =
    item.kind === 'circular' ||
    (item.kind === 'form' && item.details.insurer !== null);
  return (
    <ButtonRow>
      {isDownloaded(item) && (
        <Button
          label={t('file.remove')}
          variant="outline"
          onPress={() =>
            removeDownload(file).catch(() =>
              showToast(t('file.failed'), { tone: 'error' }),
            )
          }
        />
      )}
      <Button
        label={t(isOfficial ? 'file.openOfficial' : 'file.open')}
        icon="document-text-outline"
        onPress={() =>
          navigation.navigate('ReferencePdf', { ...file, title: item.title })
        }
      />
    </ButtonRow>
  );
}
