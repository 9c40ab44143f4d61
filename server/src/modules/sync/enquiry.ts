import { randomUUID } from 'node:crypto';

import type { Database } from '../../database/connection.js';
import type { Language } from '../../schemas/common.js';
import { parseMutation, type IncomingChange } from './changes.js';
import type { Entity } from './recordSchemas.js';
import { lockRevision, selectClientsByPhone } from './repository.js';
import { writeChanges } from './push.js';

export interface Enquiry {
  /** At most 100 graphemes. */
  name: string;
  /** E.164. */
  phone: string;
  language: Language | null;
  /** At most 120 graphemes. */
  taskTitle: string;
}

function createChange(entity: Entity, fields: object): IncomingChange {
  const parsed = parseMutation({
    entity,
    record: {
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
      ...fields,
    },
  });
  if ('rejection' in parsed) {
    throw new Error(
      `Enquiry has an invalid ${entity}.${parsed.rejection.field}: ${parsed.rejection.message}`,
    );
  }
  return { ...parsed.change, mutationId: randomUUID() };
}

/**
 * Writes a task that is due now, and a prospect unless a client has that phone number.
 * A visitor cannot change an existing client. Phones receive both with their next pull.
 */
export async function recordEnquiry(
  database: Database,
  accountId: string,
  enquiry: Enquiry,
): Promise<void> {
  const { name, phone, language, taskTitle } = enquiry;
  await database.transaction().execute(async transaction => {
    const lastRevision = await lockRevision(transaction, accountId);
    const clients = await selectClientsByPhone(transaction, accountId, phone);
    const knownClient =
      clients.find(
        client => client.name.toLowerCase() === name.toLowerCase(),
      ) ?? clients[0];
    const prospect = createChange('client', {
      name,
      phone,
      language,
      pipelineStage: 'prospect',
    });
    const task = createChange('task', {
      title: taskTitle,
      clientId: knownClient?.id ?? prospect.record.id,
      due: new Date().toISOString(),
      done: false,
      source: 'enquiry',
    });
    await writeChanges(
      transaction,
      accountId,
      lastRevision,
      knownClient ? [task] : [prospect, task],
    );
  });
}
