import type { RequestListener, ServerResponse } from 'node:http';
import type { MembershipRecord } from '../../server/src/database/productionTypes';
import type { Repositories } from '../../server/src/database/types';
import type { Stamp, StoredRow } from '../../server/src/merge/storedRow';
import type { ErrorBody } from '../../server/src/schemas/errors';

/**
 * service_unavailable (503): every request fails.
 * membership_removed, role_read_only (403): every member reads as removed, or as a viewer.
 * superseded (409): every edit of an existing row loses to a later one.
 */
const FAILURES = [
  'none',
  'service_unavailable',
  'membership_removed',
  'role_read_only',
  'superseded',
] as const;

const CONTROL_PATH = '/fake/faults';
const LATEST_STAMP: Stamp = [Number.MAX_SAFE_INTEGER, ''];

export interface Faults {
  /** Added before every HTTP request is handled. */
  delayMs: number;
  failure: (typeof FAILURES)[number];
}

export const NO_FAULTS: Faults = { delayMs: 0, failure: 'none' };

/** Alters what the services read, so that they produce the 403 and 409 answers themselves. */
export function injectDataFaults(repositories: Repositories, faults: Faults): Repositories {
  const { productions, memberships, rows } = repositories;

  function alterAccess<Access extends Pick<MembershipRecord, 'role' | 'status'>>(access: Access): Access {
    if (faults.failure === 'membership_removed') return { ...access, status: 'removed' };
    if (faults.failure === 'role_read_only') return { ...access, role: 'viewer' };
    return access;
  }

  function alterRow(row: StoredRow): StoredRow {
    if (faults.failure !== 'superseded') return row;
    return { ...row, fieldStamps: { created: LATEST_STAMP, isDeleted: LATEST_STAMP } };
  }

  return {
    ...repositories,
    productions: {
      ...productions,
      listByUser: async (userId, cursors) => (await productions.listByUser(userId, cursors)).map(alterAccess),
    },
    memberships: {
      ...memberships,
      async findByUser(productionId, userId) {
        const membership = await memberships.findByUser(productionId, userId);
        return membership && alterAccess(membership);
      },
    },
    rows: {
      ...rows,
      findByIds: async (productionId, entity, ids) =>
        (await rows.findByIds(productionId, entity, ids)).map(alterRow),
    },
  };
}

function sendJson(response: ServerResponse, status: number, body: Faults | ErrorBody): void {
  response.writeHead(status, { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' });
  response.end(JSON.stringify(body));
}

function handleControlRequest(query: URLSearchParams, response: ServerResponse, faults: Faults): void {
  const delayMs = Number(query.get('delayMs'));
  const failure = FAILURES.find((name) => name === (query.get('failure') ?? 'none'));
  if (failure && delayMs >= 0) {
    sendJson(response, 200, Object.assign(faults, { delayMs, failure }));
  } else {
    const message = `delayMs must be at least 0, and failure one of ${FAILURES.join(', ')}`;
    sendJson(response, 400, { code: 'invalid_request', message });
  }
}

/** Delays or fails requests, and serves `POST /fake/faults?delayMs=&failure=`, which replaces `faults`. */
export function injectHttpFaults(handleRequest: RequestListener, faults: Faults): RequestListener {
  return (request, response) => {
    const [path, query] = (request.url ?? '').split('?');
    if (request.method === 'POST' && path === CONTROL_PATH) {
      handleControlRequest(new URLSearchParams(query), response, faults);
    } else if (request.method === 'OPTIONS') {
      handleRequest(request, response);
    } else {
      setTimeout(() => {
        if (faults.failure !== 'service_unavailable') handleRequest(request, response);
        else sendJson(response, 503, { code: 'service_unavailable', message: 'Injected failure' });
      }, faults.delayMs);
    }
  };
}
