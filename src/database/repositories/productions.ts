import type { NumberLine, Production } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { commitAction } from '../commitAction';
import type { LocalStore, SqlReader } from '../LocalStore';
import { buildSelectList } from '../rowCodec';

export type ProductionDetails = Pick<Production, 'title' | 'venueNote' | 'unit'>;

/** Round sizes in each unit: 10 × 8 m with a mark every metre, and 32 × 24 ft with one every 2 ft. */
const DEFAULT_STAGES = {
  m: { stageWidth: 10, stageDepth: 8, spacing: 1, labelStep: 1 },
  ft: { stageWidth: 9.7536, stageDepth: 7.3152, spacing: 0.6096, labelStep: 2 },
};

export function listProductions(reader: SqlReader): Promise<Production[]> {
  return reader.query(
    `SELECT ${buildSelectList('production')} FROM visible_productions ORDER BY title COLLATE NOCASE, id`,
    [],
  );
}

/** Creates a production and its ground plan, which share the returned id. */
export async function createProduction(store: LocalStore, details: ProductionDetails): Promise<string> {
  const id = createId();
  const { stageWidth, stageDepth, spacing, labelStep } = DEFAULT_STAGES[details.unit];
  const numberLine: NumberLine = { zeroX: 0, spacing, labelStep, labelStyle: 'signed', visible: true };
  await commitAction(store, {
    productionId: id,
    changes: [
      {
        entity: 'production',
        id,
        op: 'create',
        fields: { ...details, stageWidth, stageDepth, currentScriptFileId: null },
      },
      {
        entity: 'groundPlan',
        id,
        op: 'create',
        fields: { backdropFileKey: null, backdropTransform: null, numberLine },
      },
    ],
  });
  return id;
}

export function updateProduction(
  store: LocalStore,
  productionId: string,
  fields: Partial<ProductionDetails>,
): Promise<void> {
  return commitAction(store, {
    productionId,
    changes: [{ entity: 'production', id: productionId, op: 'update', fields }],
  });
}

export function deleteProduction(store: LocalStore, productionId: string): Promise<void> {
  return commitAction(store, {
    productionId,
    changes: [{ entity: 'production', id: productionId, op: 'delete' }],
  });
}
