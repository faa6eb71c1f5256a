import { PAGE_ONLY_RECT } from '../../domain/cueLists/pendingPlacement';
import type { CueImportChange } from '../../domain/cueLists/planCueImport';
import type { RowChange } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { commitAction } from '../commitAction';
import type { LocalStore } from '../LocalStore';
import { buildAnchorChanges } from './anchors';
import { readNextCueOrderKey } from './cues';

function buildRowChanges(
  change: CueImportChange,
  scriptFileId: string | null,
  orderKey: number,
): RowChange[] {
  if (change.kind === 'missing') return [{ entity: 'cue', id: change.cue.id, op: 'delete' }];
  const { page } = change;
  const anchor =
    page === null || scriptFileId === null
      ? null
      : buildAnchorChanges({ scriptFileId, page, rect: PAGE_ONLY_RECT, quoteText: '', needsReview: true });
  const anchorChanges = anchor?.changes ?? [];
  if (change.kind === 'relabelled') {
    const fields = anchor ? { ...change.fields, anchorId: anchor.anchorId } : change.fields;
    return [...anchorChanges, { entity: 'cue', id: change.cue.id, op: 'update', fields }];
  }
  const fields = { ...change.cue, anchorId: anchor?.anchorId ?? null, standbyAnchorId: null, orderKey };
  return [...anchorChanges, { entity: 'cue', id: createId(), op: 'create', fields }];
}

/** Applies the chosen changes of an import plan as one undo step. Their pages are those of `scriptFileId`. */
export async function importCues(
  store: LocalStore,
  productionId: string,
  scriptFileId: string | null,
  importChanges: readonly CueImportChange[],
): Promise<void> {
  const firstOrderKey = await readNextCueOrderKey(store, productionId);
  const changes = importChanges.flatMap((change, index) =>
    buildRowChanges(change, scriptFileId, firstOrderKey + index),
  );
  await commitAction(store, { productionId, undoScope: 'cueList', changes });
}
