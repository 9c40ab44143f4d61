import { z } from 'zod';

import {
  RECORD_SCHEMAS,
  tombstoneSchema,
  type Entity,
} from './recordSchemas.js';

const MAX_MUTATION_COUNT = 500;

export const entitySchema = z
  .enum(Object.keys(RECORD_SCHEMAS) as Entity[])
  .meta({ id: 'SyncEntity' });

/** `entity` and `record` are validated per mutation, so that an invalid one does not fail the batch. */
const mutationSchema = z
  .object({
    id: z.string().regex(/^[\w.:-]{1,100}$/),
    entity: z.string().meta({ description: 'A SyncEntity' }),
    record: z.unknown().meta({ description: 'A SyncRecord of that entity' }),
  })
  .meta({ id: 'SyncMutation' });

export const syncRequestSchema = z
  .object({
    cursor: z.int32().min(0),
    syncEpoch: z.string().max(100).optional().meta({
      description:
        'The epoch that cursor belongs to. With a stale one, the pull starts at 0',
    }),
    skipEcho: z.boolean().default(false).meta({
      description: 'Omits each change that equals a record of this request',
    }),
    mutations: z.array(mutationSchema).max(MAX_MUTATION_COUNT),
  })
  .meta({ id: 'SyncRequest' });

const rejectionSchema = z
  .object({
    code: z.enum(['invalid_field', 'unknown_entity']),
    field: z.string().nullable(),
    message: z.string(),
  })
  .meta({ id: 'SyncRejection' });

const resultSchema = z
  .object({
    id: z.string(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    reason: rejectionSchema.optional(),
  })
  .meta({ id: 'SyncResult' });

const recordSchema = z
  .union([tombstoneSchema, ...Object.values(RECORD_SCHEMAS)])
  .meta({ id: 'SyncRecord' });

const changeSchema = z
  .object({ entity: entitySchema, record: recordSchema })
  .meta({ id: 'SyncChange' });

export const syncResponseSchema = z
  .object({
    results: z.array(resultSchema),
    changes: z.array(changeSchema),
    cursor: z.int(),
    hasMore: z.boolean(),
    syncEpoch: z.string(),
  })
  .meta({ id: 'SyncResponse' });

export type Mutation = z.output<typeof mutationSchema>;
export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;
export type Rejection = z.output<typeof rejectionSchema>;
export type MutationResult = z.output<typeof resultSchema>;
export type SyncRecord = z.output<typeof recordSchema>;
export type Change = z.output<typeof changeSchema>;
