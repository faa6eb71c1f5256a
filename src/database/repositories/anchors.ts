import type { ScriptSelection } from '../../domain/anchors/anchorLocations';
import type { RowChange } from '../../domain/entities';
import { createId, getAnchorPositionId } from '../../domain/ids';
import { TEXT_LIMITS } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import { commitAction } from '../commitAction';
import type { LocalStore } from '../LocalStore';

/** A selection in one draft. */
export interface AnchorTarget extends ScriptSelection {
  scriptFileId: string;
  /** Defaults to false. */
  needsReview?: boolean;
}

export function buildPositionChange(anchorId: string, target: AnchorTarget): RowChange {
  const { scriptFileId, page, rect, needsReview = false } = target;
  const quoteText = truncateText(target.quoteText, TEXT_LIMITS.anchorPosition.quoteText);
  return {
    entity: 'anchorPosition',
    id: getAnchorPositionId(anchorId, scriptFileId),
    op: 'create',
    fields: { anchorId, scriptFileId, page, rect, quoteText, needsReview },
  };
}

/** Returns the changes that create an anchor at `target`. */
export function buildAnchorChanges(target: AnchorTarget): { anchorId: string; changes: RowChange[] } {
  const anchorId = createId();
  return {
    anchorId,
    changes: [
      { entity: 'scriptAnchor', id: anchorId, op: 'create', fields: {} },
      buildPositionChange(anchorId, target),
    ],
  };
}

export function commitScriptAction(
  store: LocalStore,
  productionId: string,
  changes: RowChange[],
): Promise<void> {
  return commitAction(store, { productionId, undoScope: 'script', changes });
}

/** Gives one row a new anchor at `target`, so that whatever shares its old anchor stays where it is. */
export function reanchorRow(
  store: LocalStore,
  productionId: string,
  row: { entity: 'cue' | 'note' | 'chartLink'; id: string },
  target: AnchorTarget,
): Promise<void> {
  const { anchorId, changes } = buildAnchorChanges(target);
  return commitScriptAction(store, productionId, [
    ...changes,
    { ...row, op: 'update', fields: { anchorId } },
  ]);
}

/** Moves an anchor with everything on it, and clears its review mark. */
export function moveAnchor(
  store: LocalStore,
  productionId: string,
  anchorId: string,
  target: AnchorTarget,
): Promise<void> {
  return commitScriptAction(store, productionId, [buildPositionChange(anchorId, target)]);
}
