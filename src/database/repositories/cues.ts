import type { Cue, RowChange } from '../../domain/entities';
import { createId } from '../../domain/ids';
import type { LocalStore, SqlReader } from '../LocalStore';
import { buildAnchorChanges, commitScriptAction, reanchorRow, type AnchorTarget } from './anchors';

export type CueDetails = Pick<Cue, 'type' | 'number' | 'text' | 'standbyText' | 'isAutoFollow'>;

/** Returns an `orderKey` that sorts after every existing cue's. */
export async function readNextCueOrderKey(reader: SqlReader, productionId: string): Promise<number> {
  const [result] = await reader.query<{ orderKey: number | null }>(
    'SELECT max(order_key) AS orderKey FROM cues WHERE production_id = ?',
    [productionId],
  );
  return (result?.orderKey ?? 0) + 1;
}

export async function createCue(
  store: LocalStore,
  productionId: string,
  target: AnchorTarget,
  details: CueDetails,
): Promise<string> {
  const id = createId();
  const { anchorId, changes } = buildAnchorChanges(target);
  const orderKey = await readNextCueOrderKey(store, productionId);
  await commitScriptAction(store, productionId, [
    ...changes,
    { entity: 'cue', id, op: 'create', fields: { ...details, anchorId, standbyAnchorId: null, orderKey } },
  ]);
  return id;
}

export function updateCue(
  store: LocalStore,
  productionId: string,
  id: string,
  fields: Partial<CueDetails>,
): Promise<void> {
  return commitScriptAction(store, productionId, [{ entity: 'cue', id, op: 'update', fields }]);
}

export function placeCue(
  store: LocalStore,
  productionId: string,
  id: string,
  target: AnchorTarget,
): Promise<void> {
  return reanchorRow(store, productionId, { entity: 'cue', id }, target);
}

function buildStandbyChanges(cueIds: string[], standbyAnchorId: string | null): RowChange[] {
  return cueIds.map((id) => ({ entity: 'cue', id, op: 'update', fields: { standbyAnchorId } }));
}

/** Gives the cues one shared standby at `target`. */
export function placeStandby(
  store: LocalStore,
  productionId: string,
  cueIds: string[],
  target: AnchorTarget,
): Promise<void> {
  const { anchorId, changes } = buildAnchorChanges(target);
  return commitScriptAction(store, productionId, [...changes, ...buildStandbyChanges(cueIds, anchorId)]);
}

/** Returns the cues to a generated standby. */
export function resetStandby(store: LocalStore, productionId: string, cueIds: string[]): Promise<void> {
  return commitScriptAction(store, productionId, buildStandbyChanges(cueIds, null));
}

export function deleteCue(store: LocalStore, productionId: string, id: string): Promise<void> {
  return commitScriptAction(store, productionId, [{ entity: 'cue', id, op: 'delete' }]);
}
