import { z } from 'zod';
import { errorBodySchema } from './errors.js';
import { roleSchema } from './members.js';
import { idSchema } from './primitives.js';

export const MAX_EVENT_ENTITY_ID_COUNT = 50;

export const joinRequestSchema = z.object({ productionId: idSchema }).meta({
  id: 'JoinRequest',
  description: 'Client event `join`: enters the room production:<id>. Acknowledged with JoinResult.',
});

export const joinResultSchema = z.object({ error: errorBodySchema.nullable() }).meta({ id: 'JoinResult' });

export const changeEventSchema = z
  .object({
    productionId: idSchema,
    entityIds: z.array(idSchema).max(MAX_EVENT_ENTITY_ID_COUNT),
    cursor: z.string(),
  })
  .meta({ id: 'ChangeEvent', description: 'Server event `change`: rows, members or files changed.' });

export const membershipEventSchema = z
  .object({ productionId: idSchema, status: z.enum(['invited', 'active', 'removed']), role: roleSchema })
  .meta({
    id: 'MembershipEvent',
    description: "Server event `membership`: the user's own membership changed. It needs no join.",
  });

export type JoinResult = z.infer<typeof joinResultSchema>;
export type ChangeEvent = z.infer<typeof changeEventSchema>;
export type MembershipEvent = z.infer<typeof membershipEventSchema>;
