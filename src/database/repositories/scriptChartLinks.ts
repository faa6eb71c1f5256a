import { createId } from '../../domain/ids';
import type { LocalStore, SqlReader } from '../LocalStore';
import { buildAnchorChanges, commitScriptAction, reanchorRow, type AnchorTarget } from './anchors';

export async function hasScriptChartLinks(reader: SqlReader, productionId: string): Promise<boolean> {
  const links = await reader.query(
    'SELECT id FROM visible_chart_links WHERE production_id = ? AND anchor_id IS NOT NULL LIMIT 1',
    [productionId],
  );
  return links.length > 0;
}

export async function linkChartToScript(
  store: LocalStore,
  productionId: string,
  chartId: string,
  target: AnchorTarget,
): Promise<string> {
  const id = createId();
  const { anchorId, changes } = buildAnchorChanges(target);
  await commitScriptAction(store, productionId, [
    ...changes,
    { entity: 'chartLink', id, op: 'create', fields: { chartId, anchorId, scoreCellRange: null } },
  ]);
  return id;
}

export function moveScriptChartLink(
  store: LocalStore,
  productionId: string,
  id: string,
  target: AnchorTarget,
): Promise<void> {
  return reanchorRow(store, productionId, { entity: 'chartLink', id }, target);
}

export function deleteScriptChartLink(store: LocalStore, productionId: string, id: string): Promise<void> {
  return commitScriptAction(store, productionId, [{ entity: 'chartLink', id, op: 'delete' }]);
}
