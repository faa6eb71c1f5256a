import type { UserProduction } from '../database/productionTypes.js';
import type { Repositories } from '../database/types.js';
import { decodeCursors, encodeCursor, type Cursor } from '../merge/cursor.js';
import type { CompleteFile } from '../schemas/files.js';
import { MAX_PAGE_BYTES, type PulledProduction, type PullQuery, type PullResponse } from '../schemas/sync.js';
import { getRemovalCode } from './access.js';
import type { ServiceContext } from './context.js';
import { listMembers } from './memberships.js';
import { readRowPage } from './rowPages.js';

interface PullPlan {
  /** Holds everything that is known without reading an entity table. */
  response: PullResponse;
  /** The productions with something to send, the smallest backlog first so that none waits for a large one. */
  backlogs: { production: UserProduction; afterVersion: number }[];
}

function describeUnchanged(production: UserProduction, cursor: Cursor): PulledProduction {
  return {
    id: production.id,
    role: production.role,
    createdAt: production.createdAt,
    cursor: encodeCursor(cursor),
    version: cursor.version,
    latestVersion: production.version,
    members: null,
    files: null,
    tables: [],
  };
}

async function planPull(repositories: Repositories, userId: string, query: PullQuery): Promise<PullPlan> {
  const sinceCursors = decodeCursors(query.since);
  const allCursors = [...sinceCursors, ...decodeCursors(query.acknowledged)];
  const productions = await repositories.productions.listByUser(userId, allCursors);
  const resetIds = new Set(allCursors.map((cursor) => cursor.productionId));
  const response: PullResponse = {
    productions: [],
    removedProductions: [],
    resetProductions: [],
    hasMore: false,
    serverTime: Date.now(),
  };
  const backlogs: PullPlan['backlogs'] = [];

  for (const production of productions) {
    const isActive = production.status === 'active';
    if (isActive && production.hasUnknownCursor) continue;
    resetIds.delete(production.id);
    const cursor = sinceCursors.find(({ productionId }) => productionId === production.id);
    if (!isActive) response.removedProductions.push({ id: production.id, code: getRemovalCode(production) });
    else if (cursor?.version === production.version)
      response.productions.push(describeUnchanged(production, cursor));
    else backlogs.push({ production, afterVersion: cursor?.version ?? 0 });
  }
  response.resetProductions = [...resetIds].map((id) => ({ id, code: 'reset_required' }));
  backlogs.sort(
    (left, right) =>
      left.production.version - left.afterVersion - (right.production.version - right.afterVersion),
  );
  return { response, backlogs };
}

async function listCompleteFiles(repositories: Repositories, productionId: string): Promise<CompleteFile[]> {
  const files = await repositories.files.listByProduction(productionId);
  return files.flatMap(({ key, totalBytes, md5, contentType }) =>
    contentType === null ? [] : [{ fileKey: key, totalBytes, md5, contentType }],
  );
}

async function readBacklogs(
  repositories: Repositories,
  { response, backlogs }: PullPlan,
  maxBytes: number,
): Promise<PullResponse> {
  const productions = [...response.productions];
  let remainingBytes = maxBytes;
  for (const { production, afterVersion } of backlogs) {
    if (remainingBytes <= 0) return { ...response, productions, hasMore: true };
    const { id: productionId, version: untilVersion } = production;
    const page = await readRowPage(
      repositories.rows,
      { productionId, afterVersion, untilVersion },
      remainingBytes,
    );
    remainingBytes -= page.byteCount;
    const hasMemberChanges = afterVersion === 0 || production.membersVersion > afterVersion;
    const hasFileChanges = afterVersion === 0 || production.filesVersion > afterVersion;
    productions.push({
      ...describeUnchanged(production, await repositories.productions.getCursor(productionId, page.version)),
      members: hasMemberChanges ? await listMembers(repositories, productionId) : null,
      files: hasFileChanges ? await listCompleteFiles(repositories, productionId) : null,
      tables: page.tables,
    });
  }
  const hasMore = productions.some(({ version, latestVersion }) => version < latestVersion);
  return { ...response, productions, hasMore };
}

/** A pull with nothing new is one statement. Otherwise it is planned again, in the snapshot that it reads. */
export async function pullChanges(
  { database }: ServiceContext,
  userId: string,
  query: PullQuery,
): Promise<PullResponse> {
  const { response, backlogs } = await planPull(database, userId, query);
  if (backlogs.length === 0) return response;
  return database.runInSnapshot(async (repositories) =>
    readBacklogs(repositories, await planPull(repositories, userId, query), query.maxBytes ?? MAX_PAGE_BYTES),
  );
}
