import type { Stroke } from '../../domain/entities';
import type { LocalStore } from '../LocalStore';
import { commitChartAction } from './placements';

export function createStrokes(
  store: LocalStore,
  productionId: string,
  strokes: readonly Stroke[],
): Promise<void> {
  return commitChartAction(
    store,
    productionId,
    strokes.map(({ id, ...fields }) => ({ entity: 'stroke', id, op: 'create', fields })),
  );
}

export function deleteStrokes(
  store: LocalStore,
  productionId: string,
  ids: readonly string[],
): Promise<void> {
  return commitChartAction(
    store,
    productionId,
    ids.map((id) => ({ entity: 'stroke', id, op: 'delete' })),
  );
}
