import type { RecordStore } from '../../database/recordStore';
import { writeRecords, type RecordSave } from '../../database/recordWriter';
import {
  createId,
  getRecordKey,
  type RecordChange,
  type RecordKey,
} from '../../database/records';
import { createValueStore } from '../../database/valueStore';
import { groupItems } from '../../utils/collections';
import type { ImportPlan, PlannedClient } from './importPlan';
import { processInChunks } from './processInChunks';

export const LAST_IMPORT_KEY = 'import.last';
const IMPORTED_KEYS_KEY = 'import.recordKeys';
const RECORDS_PER_CHUNK = 2000;

export interface ImportSummary {
  importedAt: string;
  clientCount: number;
  policyCount: number;
}

/** A family keeps the id of a member who is already saved. A label with one member makes no family. */
function assignHouseholdIds(
  clients: PlannedClient[],
): Map<string | null, string> {
  const householdIds = new Map<string | null, string>();
  for (const [label, members] of groupItems(
    clients,
    ({ client }) => client.householdLabel,
  )) {
    if (label !== null && members.length > 1) {
      const savedId = members
        .map(member => member.savedClient?.householdId)
        .find(Boolean);
      householdIds.set(label, savedId ?? createId());
    }
  }
  return householdIds;
}

function listSaves({ clients }: ImportPlan): RecordSave[] {
  const householdIds = assignHouseholdIds(clients);
  return clients.flatMap(
    ({ client: { householdLabel, ...fields }, savedClient, newPolicies }) => {
      const clientId = savedClient?.id ?? createId();
      const policySaves = newPolicies.map((policy): RecordSave => ({
        entity: 'policy',
        draft: { ...policy, clientId },
      }));
      const draft = {
        ...fields,
        id: clientId,
        householdId: householdIds.get(householdLabel) ?? null,
      };
      return savedClient
        ? policySaves
        : [{ entity: 'client' as const, draft }, ...policySaves];
    },
  );
}

/** Writes the records, their outbox rows and the undo list in one transaction: a kill or a full disk leaves none of them. */
export async function commitImport(
  recordStore: RecordStore,
  plan: ImportPlan,
  onProgress?: (fraction: number) => void,
): Promise<ImportSummary> {
  const summary = {
    importedAt: new Date().toISOString(),
    clientCount: plan.newClientCount,
    policyCount: plan.newPolicyCount,
  };
  const saves = listSaves(plan);
  await recordStore.commit('local', async (transaction, currentTime) => {
    const changes: RecordChange[] = [];
    await processInChunks(
      saves,
      RECORDS_PER_CHUNK,
      async chunk => {
        changes.push(
          ...(await writeRecords(transaction, { saves: chunk }, currentTime)),
        );
      },
      onProgress,
    );
    const values = createValueStore(transaction);
    await values.setValue(LAST_IMPORT_KEY, summary);
    await values.setValue(IMPORTED_KEYS_KEY, changes.map(getRecordKey));
    return changes;
  });
  return summary;
}

/** Deletes what the last import created, including anything since saved under those clients. */
export async function undoLastImport(recordStore: RecordStore): Promise<void> {
  await recordStore.commit('local', async (transaction, currentTime) => {
    const values = createValueStore(transaction);
    const removals =
      (await values.getValue<RecordKey[]>(IMPORTED_KEYS_KEY)) ?? [];
    await values.setValue(LAST_IMPORT_KEY, null);
    await values.setValue(IMPORTED_KEYS_KEY, null);
    return writeRecords(transaction, { removals }, currentTime);
  });
}
