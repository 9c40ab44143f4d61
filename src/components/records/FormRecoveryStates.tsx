import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createId, type RecordOf } from '../../database/records';
import { useSaveRecord } from '../../hooks/api/useRecords';
import { useAccountGetter } from '../../services/account';
import { EmptyState, showSaveError } from '../common';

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
  const getAccount = useAccountGetter();
  // A repeated press saves the same copy again, rather than a second one.
  const [copyId] = useState(createId);

  async function restoreRecord(): Promise<void> {
    const copy = { ...record, id: copyId };
    if ('clientId' in copy && copy.clientId) {
      // The server deletes a record that arrives for a deleted client.
      const client = await getAccount().repositories.client.get(
        clientId ?? copy.clientId,
      );
      copy.clientId = client?.id ?? null;
    }
    await saveRecord.mutateAsync(copy);
    onRestored(copyId);
  }

  return (
    <EmptyState
      icon="trash-outline"
      accent="amber"
      title={t(`record.deletedTitles.${entity}`)}
      message={t('record.restoreMessage')}
      action={{
        label: t('record.restore'),
        onPress: () => restoreRecord().catch(showSaveError),
      }}
    />
  );
}
