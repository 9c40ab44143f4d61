import {
  enqueueMutations,
  selectRejectedMutations,
} from '../../database/outboxTable';
import { upsertRecords } from '../../database/recordTable';
import { writeRecords } from '../../database/recordWriter';
import { getRecordKey, type RecordChange } from '../../database/records';
import type { SqlExecutor } from '../../platform/storage';

/** Restores the last version that the server had, or deletes a record that never reached it. */
export async function discardRejectedMutation(
  transaction: SqlExecutor,
  mutationId: string,
  currentTime: number,
): Promise<RecordChange[]> {
  const mutation = (await selectRejectedMutations(transaction)).find(
    ({ id }) => id === mutationId,
  );
  if (!mutation) {
    return [];
  }
  const { entity, serverRecord } = mutation;
  if (!serverRecord) {
    return writeRecords(
      transaction,
      { removals: [getRecordKey(mutation)] },
      currentTime,
    );
  }
  const changes = [{ entity, record: serverRecord }];
  await upsertRecords(transaction, changes);
  // Sending it with its old `updatedAt` makes the server answer with any newer version.
  await enqueueMutations(transaction, [
    { ...getRecordKey(mutation), serverRecord },
  ]);
  return changes;
}
