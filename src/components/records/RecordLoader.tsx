import type { ReactElement } from 'react';
import type { Entity, RecordOf } from '../../database/records';
import { useRecord } from '../../hooks/api/useRecords';
import { Screen } from '../common';
import { RecordPlaceholder } from './RecordPlaceholder';
import { useRecordDeletion, type DeleteRecord } from './useRecordDeletion';

export interface RecordLoaderProps<E extends Entity> {
  entity: E;
  id: string;
  /** The header while there is no record to show. */
  title: string;
  children: (record: RecordOf<E>, deleteRecord: DeleteRecord) => ReactElement;
}

/** Renders the screen of one record, or its placeholder. A form uses `RecordFormLoader`. */
export function RecordLoader<E extends Entity>({
  entity,
  id,
  title,
  children,
}: RecordLoaderProps<E>): ReactElement {
  const query = useRecord(entity, id);
  const { deleteRecord, isDeleting, isDeleted } = useRecordDeletion(entity, id);

  return query.data && !isDeleted ? (
    children(query.data, deleteRecord)
  ) : (
    <Screen title={title}>
      <RecordPlaceholder query={query} isClosing={isDeleting || isDeleted} />
    </Screen>
  );
}
