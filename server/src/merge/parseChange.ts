import { z } from 'zod';
import { entityFieldSchemas, type EntityName } from '../schemas/entityFields.js';
import { describeIssues } from '../schemas/primitives.js';
import { changeSchema, changeTargetSchema, type Change } from '../schemas/sync.js';
import { entities, entityNames } from './entities.js';

export interface ParsedChange {
  /** The change's position in the request. */
  index: number;
  /** With a defect, only its ids and entity are meaningful and its fields are empty. */
  change: Change;
  /** Why the change can never be applied, whatever the stored rows. */
  defect: string | null;
}

const compiledChangeSchema = z.compile(changeSchema);

const fieldSchemas = Object.fromEntries(
  entityNames.map((entity) => {
    const schema: z.ZodObject = entityFieldSchemas[entity];
    return [entity, { create: z.compile(schema), update: z.compile(schema.partial()) }];
  }),
) as Record<EntityName, Record<'create' | 'update', z.ZodObject>>;

function findDefect({ entity, op, fields }: Change): string | null {
  const { ops, coupledFields = [] } = entities[entity];
  if (!ops.includes(op)) return `op ${op} is not allowed on ${entity}`;
  if (op === 'delete' || op === 'restore') return null;

  const { error } = fieldSchemas[entity][op].safeParse(fields);
  if (error) return describeIssues(error);

  const coupledFieldCount = coupledFields.filter((name) => name in fields).length;
  if (coupledFieldCount > 0 && coupledFieldCount < coupledFields.length) {
    return `${coupledFields.join(', ')} must be sent together`;
  }
  const { countStart, countEnd } = fields;
  if (typeof countStart === 'number' && typeof countEnd === 'number' && countStart > countEnd) {
    return `countStart ${countStart} exceeds countEnd ${countEnd}`;
  }
  return null;
}

/** Returns only the defect when `input` does not even name a row. */
export function parseChange(input: unknown, index: number): ParsedChange | string {
  const { data: change, error } = compiledChangeSchema.safeParse(input);
  if (error) {
    const target = changeTargetSchema.safeParse(input).data;
    const defect = describeIssues(error);
    return target ? { index, change: { ...target, op: 'update', fields: {}, updatedAt: 0 }, defect } : defect;
  }
  const defect = findDefect(change);
  const hasFields = defect === null && (change.op === 'create' || change.op === 'update');
  return { index, change: hasFields ? change : { ...change, fields: {} }, defect };
}
