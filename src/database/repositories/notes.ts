import type { Note } from '../../domain/entities';
import { createId } from '../../domain/ids';
import type { LocalStore } from '../LocalStore';
import { buildAnchorChanges, commitScriptAction, reanchorRow, type AnchorTarget } from './anchors';

export async function createNote(
  store: LocalStore,
  productionId: string,
  target: AnchorTarget,
  details: Pick<Note, 'text' | 'authorId'>,
): Promise<string> {
  const id = createId();
  const { anchorId, changes } = buildAnchorChanges(target);
  await commitScriptAction(store, productionId, [
    ...changes,
    { entity: 'note', id, op: 'create', fields: { ...details, anchorId } },
  ]);
  return id;
}

export function updateNoteText(
  store: LocalStore,
  productionId: string,
  id: string,
  text: string,
): Promise<void> {
  return commitScriptAction(store, productionId, [{ entity: 'note', id, op: 'update', fields: { text } }]);
}

export function moveNote(
  store: LocalStore,
  productionId: string,
  id: string,
  target: AnchorTarget,
): Promise<void> {
  return reanchorRow(store, productionId, { entity: 'note', id }, target);
}

export function deleteNote(store: LocalStore, productionId: string, id: string): Promise<void> {
  return commitScriptAction(store, productionId, [{ entity: 'note', id, op: 'delete' }]);
}
