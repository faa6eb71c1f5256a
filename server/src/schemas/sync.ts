import { z } from 'zod';
import { entityFieldSchemas, type EntityName } from './entityFields.js';
import { completeFileSchema } from './files.js';
import { memberSchema, roleSchema } from './members.js';
import { idSchema, timestampSchema } from './primitives.js';

const MAX_PUSH_CHANGE_COUNT = 500;
const MIN_PAGE_BYTES = 16 * 1024;
export const MAX_PAGE_BYTES = 1024 * 1024;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;

/** The status of each per-change result. The push itself answers HTTP 200. */
export const changeStatuses = {
  applied: 200,
  membership_removed: 403,
  production_deleted: 403,
  role_read_only: 403,
  owner_required: 403,
  production_not_found: 404,
  superseded: 409,
  entity_deleted: 409,
  reset_required: 409,
  invalid_change: 422,
} as const;

export type ChangeCode = keyof typeof changeStatuses;

const entityNameSchema = z.enum(Object.keys(entityFieldSchemas) as EntityName[]).meta({ id: 'EntityName' });

const fieldsSchema = z.record(z.string(), z.unknown());

const cursorListSchema = z
  .string()
  .regex(/^([\w-]{40}(,[\w-]{40})*)?$/)
  .meta({ description: 'Opaque per-production cursors, joined by commas.' });

export const changeSchema = z
  .object({
    id: idSchema,
    actionId: z.string().optional().meta({ description: 'Groups changes on the device; not stored.' }),
    productionId: idSchema,
    entity: entityNameSchema,
    entityId: idSchema,
    op: z.enum(['create', 'update', 'delete', 'restore']),
    fields: fieldsSchema.meta({ description: 'See EntityFields. Empty for delete and restore.' }),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Change' });

export const changeTargetSchema = changeSchema.pick({
  id: true,
  productionId: true,
  entity: true,
  entityId: true,
});

export const pushRequestSchema = z
  .object({
    deviceId: z.string().regex(/^[\w-]{1,64}$/),
    cursor: cursorListSchema.meta({
      description: 'The pulled and the acknowledged cursors, joined by commas. Only verified.',
    }),
    changes: z.array(changeSchema).max(MAX_PUSH_CHANGE_COUNT),
  })
  .meta({ id: 'PushRequest' });

/** Leaves each change to be validated alone, so that an invalid one does not fail the batch. */
export const pushEnvelopeSchema = z.object({
  ...pushRequestSchema.shape,
  changes: z.array(z.looseObject({ id: z.string() })).max(MAX_PUSH_CHANGE_COUNT),
});

const serverRowSchema = z
  .object({
    entity: entityNameSchema,
    id: idSchema,
    version: z.int(),
    updatedAt: timestampSchema,
    isDeleted: z.boolean(),
    fields: fieldsSchema,
  })
  .meta({ id: 'ServerRow' });

const changeResultSchema = z
  .object({
    changeId: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(changeStatuses) as ChangeCode[]).meta({ id: 'ChangeCode' }),
    message: z.string().optional().meta({ description: 'The cause of invalid_change, for developers.' }),
    row: serverRowSchema.nullable().meta({
      description:
        'The row after the whole batch, or null if the server has none. Always null, and meaningless, with ' +
        'membership_removed, production_deleted, production_not_found and reset_required.',
    }),
  })
  .meta({ id: 'ChangeResult' });

const pushedCursorSchema = z
  .object({
    productionId: idSchema,
    cursor: z.string().meta({
      description: 'The latest cursor. Send it back as acknowledged, unless previousCursor is your since.',
    }),
    previousCursor: z.string().optional().meta({
      description: 'A sent cursor from which only the rows of results have changed. cursor can replace it.',
    }),
  })
  .meta({ id: 'PushedCursor' });

export const pushResponseSchema = z
  .object({
    results: z.array(changeResultSchema).meta({ description: 'One per change, in request order.' }),
    cursors: z.array(pushedCursorSchema),
    serverTime: timestampSchema,
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: cursorListSchema.optional(),
  acknowledged: cursorListSchema.optional().meta({
    description: 'Cursors from push responses that no pull has reached yet. Only verified.',
  }),
  maxBytes: z.coerce.number().int().min(MIN_PAGE_BYTES).max(MAX_PAGE_BYTES).optional().meta({
    description: 'A smaller page for a slow link. A page ends with the row that reaches this size.',
  }),
});

const pulledTableSchema = z
  .object({
    entity: entityNameSchema,
    fieldNames: z.array(z.string()),
    rows: z
      .array(z.array(z.unknown()))
      .meta({ description: 'Each row is [id, version, updatedAt, isDeleted, ...values of fieldNames].' }),
  })
  .meta({ id: 'PulledTable' });

const pulledProductionSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    createdAt: timestampSchema,
    cursor: z.string().meta({ description: 'Store it in the same transaction as the rows.' }),
    version: z.int().meta({ description: 'The version of cursor. Progress is version / latestVersion.' }),
    latestVersion: z.int(),
    members: z.array(memberSchema).nullable().meta({ description: 'The whole list; null if unchanged.' }),
    files: z.array(completeFileSchema).nullable().meta({ description: 'The whole list; null if unchanged.' }),
    tables: z.array(pulledTableSchema),
  })
  .meta({ id: 'PulledProduction' });

const removedProductionSchema = z
  .object({ id: idSchema, code: z.enum(['membership_removed', 'production_deleted']) })
  .meta({ id: 'RemovedProduction' });

export const pullResponseSchema = z
  .object({
    productions: z.array(pulledProductionSchema).meta({
      description: 'When hasMore is false, every production that the user can read and that needs no reset.',
    }),
    removedProductions: z.array(removedProductionSchema),
    resetProductions: z
      .array(z.object({ id: idSchema, code: z.literal('reset_required') }))
      .meta({ description: 'Productions whose cursor the server never issued, as after a restore.' }),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'PullResponse' });

export type Change = z.infer<typeof changeSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type ServerRow = z.infer<typeof serverRowSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type PushedCursor = z.infer<typeof pushedCursorSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PulledTable = z.infer<typeof pulledTableSchema>;
export type PulledProduction = z.infer<typeof pulledProductionSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
