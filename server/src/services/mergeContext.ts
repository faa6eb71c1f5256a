import type { Repositories } from '../database/types.js';
import { groupBy } from '../groupBy.js';
import { getFileKey, listOptionalReferences, listParents, listSubjectCandidates } from '../merge/entities.js';
import type { MergeContext } from '../merge/mergeChange.js';
import { formatRowKey, type RowKey, type RowMap } from '../merge/storedRow.js';
import type { Change } from '../schemas/sync.js';

/** Reads the rows and then their parents, with one statement per entity and generation. */
async function loadRows(repositories: Repositories, productionId: string, keys: RowKey[]): Promise<RowMap> {
  const rows: RowMap = new Map();
  let pendingKeys = keys;
  while (pendingKeys.length > 0) {
    const reads = [...groupBy(pendingKeys, (key) => key.entity)].map(([entity, entityKeys]) =>
      repositories.rows.findByIds(productionId, entity, [...new Set(entityKeys.map((key) => key.id))]),
    );
    const foundRows = (await Promise.all(reads)).flat();
    for (const row of foundRows) rows.set(formatRowKey(row), row);
    pendingKeys = foundRows
      .flatMap((row) => listParents(row.entity, row.fields))
      .filter((key) => !rows.has(formatRowKey(key)));
  }
  return rows;
}

async function findForeignFileKeys(
  repositories: Repositories,
  productionId: string,
  changes: Change[],
): Promise<Set<string>> {
  const fileKeys = changes.flatMap(({ entity, fields }) => getFileKey(entity, fields) ?? []);
  const files = fileKeys.length > 0 ? await repositories.files.findByKeys(fileKeys) : [];
  return new Set(files.filter((file) => file.productionId !== productionId).map((file) => file.key));
}

async function findAuthorIds(
  repositories: Repositories,
  { productionId, userId }: PushOrigin,
  changes: Change[],
): Promise<Set<string>> {
  const hasOtherAuthor = changes.some(({ fields }) => fields.authorId && fields.authorId !== userId);
  if (!hasOtherAuthor) return new Set([userId]);
  const memberships = await repositories.memberships.listByProduction(productionId);
  return new Set(memberships.flatMap((membership) => membership.userId ?? []));
}

interface PushOrigin {
  productionId: string;
  userId: string;
  deviceId: string;
}

/** Reads everything that merging `changes` needs. Their fields have been validated. */
export async function loadMergeContext(
  repositories: Repositories,
  origin: PushOrigin,
  changes: Change[],
): Promise<MergeContext> {
  const keys = changes.flatMap(({ entity, entityId, fields }) => [
    { entity, id: entityId },
    ...listParents(entity, fields),
    ...listOptionalReferences(entity, fields),
    ...listSubjectCandidates(entity, fields),
  ]);
  return {
    rows: await loadRows(repositories, origin.productionId, keys),
    foreignFileKeys: await findForeignFileKeys(repositories, origin.productionId, changes),
    authorIds: await findAuthorIds(repositories, origin, changes),
    deviceId: origin.deviceId,
    now: Date.now(),
  };
}
