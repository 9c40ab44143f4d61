import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createId,
  type RecordDraft,
  type RecordOf,
} from '../../database/records';
import { useRecord, useSaveRecord } from '../../hooks/api/useRecords';
import { Button, EmptyState, showSaveError } from '../common';

export type FormEntity = 'client' | 'policy' | 'goal' | 'task';

export function OtherAccountState(): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      accent="slate"
      title={t('record.otherAccountTitle')}
      message={t('record.otherAccountMessage')}
      action={{
        label: t('record.switchAccount'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}

interface DeletedRecordStateProps {
  entity: FormEntity;
  /** The last version before the deletion. */
  record: RecordOf<FormEntity>;
  clientId?: string;
  onRestored: (copyId: string) => void;
}

/** A deletion is final, so restoring stores a copy under a new id. */
export function DeletedRecordState({
  entity,
  record,
  clientId,
  onRestored,
}: DeletedRecordStateProps): ReactElement {
  const { t } = useTranslation('clients');
  const saveRecord = useSaveRecord(entity);
  // A repeated press saves the same copy again, rather than a second one.
  const [copyId] = useState(createId);
  const linkedClientId = 'clientId' in record ? record.clientId : null;
  const clientQuery = useRecord('client', clientId ?? linkedClientId);

  function restoreRecord(): void {
    // The server deletes a record that arrives for a deleted client.
    const link = linkedClientId
      ? { clientId: clientQuery.data?.id ?? null }
      : {};
    saveRecord.mutate(
      { ...record, ...link, id: copyId } as RecordDraft<FormEntity>,
      {
        onSuccess: () => onRestored(copyId),
        onError: showSaveError,
      },
    );
  }

  return (
    <EmptyState
      icon="trash-outline"
      accent="amber"
      title={t(`record.deletedTitles.${entity}`)}
      message={t('record.restoreMessage')}
    >
      <Button
        icon="arrow-undo-outline"
        label={t('record.restore')}
        isLoading={clientQuery.isPending || saveRecord.isPending}
        onPress={restoreRecord}
      />
    </EmptyState>
  );
}
