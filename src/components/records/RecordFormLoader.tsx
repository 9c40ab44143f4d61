import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordOf } from '../../database/records';
import { useRecord } from '../../hooks/api/useRecords';
import { useAccount } from '../../services/account';
import { Screen } from '../common';
import {
  DeletedRecordState,
  OtherAccountState,
  type FormEntity,
} from './FormRecoveryStates';
import type { RecordLoaderProps } from './RecordLoader';
import { RecordPlaceholder } from './RecordPlaceholder';
import { useRecordDeletion } from './useRecordDeletion';

interface RecordFormLoaderProps<
  E extends FormEntity,
> extends RecordLoaderProps<E> {
  /** The client of a restored copy. The default is the deleted record's own. */
  clientId?: string;
}

interface Snapshot<E extends FormEntity> {
  record: RecordOf<E>;
  userId: string;
}

/**
 * Renders the form of one record. When a 401 or a deletion takes the record away, the form is hidden but
 * stays mounted, so it keeps its input and still asks before it is closed.
 */
export function RecordFormLoader<E extends FormEntity>({
  entity,
  id,
  title,
  clientId,
  children,
}: RecordFormLoaderProps<E>): ReactElement {
  const account = useAccount();
  const [copyId, setCopyId] = useState<string | null>(null);
  const recordId = copyId ?? id;
  const query = useRecord(entity, recordId);
  const { deleteRecord, isDeleting, isDeleted } = useRecordDeletion(
    entity,
    recordId,
  );

  const [snapshot, setSnapshot] = useState<Snapshot<E> | null>(null);
  const isOtherAccount =
    snapshot !== null && snapshot.userId !== account?.userId;
  const record = isOtherAccount || isDeleted ? null : query.data;
  if (account && record && record !== snapshot?.record) {
    setSnapshot({ record, userId: account.userId });
  }

  function renderMissingState(): ReactElement | undefined {
    if (!snapshot) {
      return undefined;
    }
    return isOtherAccount ? (
      <OtherAccountState />
    ) : (
      <DeletedRecordState
        entity={entity}
        record={snapshot.record}
        clientId={clientId}
        onRestored={setCopyId}
      />
    );
  }

  return (
    <>
      {snapshot && !isDeleted && (
        <View style={record ? styles.form : styles.hiddenForm}>
          {children(snapshot.record, deleteRecord)}
        </View>
      )}
      {!record && (
        <Screen kind="modal" title={title}>
          <RecordPlaceholder
            query={query}
            isClosing={isDeleting || isDeleted}
            missingState={renderMissingState()}
          />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  hiddenForm: { display: 'none' },
});
