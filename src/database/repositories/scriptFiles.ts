import type { AnchorLocation } from '../../domain/anchors/anchorLocations';
import type { RowChange, ScriptFile } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { TEXT_LIMITS } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import { commitAction } from '../commitAction';
import { getFileRecord } from '../fileRecords';
import type { LocalStore, SqlReader } from '../LocalStore';
import { FILES_TOPIC, getEntityTopics } from '../topics';
import { getRow, listRows } from '../visibleRows';
import { buildPositionChange } from './anchors';

const MAX_PAGE_LABEL_LENGTH = 40;

export type NewScriptFile = Omit<ScriptFile, 'id' | 'uploadedAt'>;

export interface Draft {
  scriptFile: ScriptFile;
  /** Whether the PDF is on this device. */
  isLocal: boolean;
}

/** The topics that `listDrafts` depends on. */
export const DRAFT_TOPICS = [...getEntityTopics('production'), ...getEntityTopics('scriptFile'), FILES_TOPIC];

/** The current draft first, then the others from newest to oldest. */
export async function listDrafts(reader: SqlReader, productionId: string): Promise<Draft[]> {
  const production = await getRow(reader, 'production', productionId, productionId);
  const scriptFiles = await listRows(reader, 'scriptFile', productionId);
  const getRank = ({ id }: ScriptFile): number => (id === production?.currentScriptFileId ? 0 : 1);
  scriptFiles.sort((a, b) => getRank(a) - getRank(b) || b.uploadedAt - a.uploadedAt);
  return Promise.all(
    scriptFiles.map(async (scriptFile) => {
      const { isLocal } = await getFileRecord(reader, { productionId, fileKey: scriptFile.fileKey });
      return { scriptFile, isLocal };
    }),
  );
}

function buildCurrentDraftChange(productionId: string, scriptFileId: string): RowChange {
  return {
    entity: 'production',
    id: productionId,
    op: 'update',
    fields: { currentScriptFileId: scriptFileId },
  };
}

/** Adds a draft with the anchors' locations in it, and makes it the current one. Returns its id. */
export async function addScriptFile(
  store: LocalStore,
  productionId: string,
  { fileKey, fileName, pageCount, pageLabels }: NewScriptFile,
  locations: AnchorLocation[] = [],
): Promise<string> {
  const scriptFileId = createId();
  const fields = {
    fileKey,
    fileName: truncateText(fileName, TEXT_LIMITS.scriptFile.fileName),
    pageCount,
    // Some PDF writers end a label with a NUL character, which the server refuses.
    pageLabels:
      pageLabels?.map((label) => truncateText(label.replaceAll('\0', ''), MAX_PAGE_LABEL_LENGTH)) ?? null,
    uploadedAt: store.getDeviceTime(),
  };
  await commitAction(store, {
    productionId,
    changes: [
      { entity: 'scriptFile', id: scriptFileId, op: 'create', fields },
      ...locations.map((location) => buildPositionChange(location.anchorId, { ...location, scriptFileId })),
      // Last, so that no other device switches to the draft before it has every position.
      buildCurrentDraftChange(productionId, scriptFileId),
    ],
  });
  return scriptFileId;
}

export function setCurrentScriptFile(
  store: LocalStore,
  productionId: string,
  scriptFileId: string,
): Promise<void> {
  return commitAction(store, {
    productionId,
    changes: [buildCurrentDraftChange(productionId, scriptFileId)],
  });
}

/** Cannot be undone, because the server then frees the PDF. */
export function deleteScriptFile(
  store: LocalStore,
  productionId: string,
  scriptFileId: string,
): Promise<void> {
  return commitAction(store, {
    productionId,
    changes: [{ entity: 'scriptFile', id: scriptFileId, op: 'delete' }],
  });
}
