import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entity } from '../../database/records';
import { useDeleteRecord } from '../../hooks/api/useRecords';
import { showSaveError, showToast, useConfirmation } from '../common';

/** Asks for confirmation, deletes the record and leaves the screen. */
export type DeleteRecord = (question: {
  title: string;
  message?: string;
}) => Promise<void>;

interface RecordDeletion {
  deleteRecord: DeleteRecord;
  isDeleting: boolean;
  isDeleted: boolean;
}

export function useRecordDeletion(entity: Entity, id: string): RecordDeletion {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const { mutate, isPending, isSuccess } = useDeleteRecord(entity);

  // Leaving in an effect lets a form unmount first, so that it does not ask about unsaved input.
  useEffect(() => {
    if (isSuccess) {
      showToast(t('record.deleted'));
      navigation.goBack();
    }
  }, [isSuccess, navigation, t]);

  const deleteRecord: DeleteRecord = async question => {
    const isConfirmed = await confirm({
      message: t('delete.message'),
      ...question,
      icon: 'trash-outline',
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(id, { onError: showSaveError });
    }
  };

  return { deleteRecord, isDeleting: isPending, isDeleted: isSuccess };
}
