import type { ApiSchemas } from '../api/types';
import { listSyncStates, type SyncState } from '../database/syncStates';
import { AdaptiveSize } from './AdaptiveSize';
import { joinCursors } from './cursors';
import { updateClockOffset } from './serverClock';
import { buildSyncState, storePulledPage, type PullOutcome } from './storePulledPage';
import type { SyncContext } from './types';

type PullResponse = ApiSchemas['PullResponse'];

const MIN_PAGE_BYTES = 16 * 1024;
const MAX_PAGE_BYTES = 1024 * 1024;

interface PageQuery {
  since: string;
  acknowledged?: string;
}

function buildQuery(states: SyncState[]): PageQuery {
  return {
    since: joinCursors(states.map((state) => state.cursor)),
    acknowledged: joinCursors(states.map((state) => state.acknowledgedCursor)),
  };
}

/** Returns the query that follows once `response` is stored. */
function buildNextQuery(states: SyncState[], response: PullResponse): PageQuery {
  const statesById = new Map(states.map((state) => [state.productionId, state]));
  for (const pulled of response.productions) {
    statesById.set(pulled.id, buildSyncState(pulled, statesById.get(pulled.id), response.serverTime));
  }
  return buildQuery([...statesById.values()]);
}

/** Pulls page by page, and fetches each page of a long pull while the one before it is being stored. */
export class Puller {
  private readonly pageSize = new AdaptiveSize(MIN_PAGE_BYTES, MAX_PAGE_BYTES);
  private prefetch: { query: PageQuery; response: Promise<PullResponse | null> } | null = null;

  constructor(private readonly context: SyncContext) {}

  fetchPage(query: PageQuery, signal: AbortSignal): Promise<PullResponse> {
    const maxBytes = this.pageSize.getLimit();
    return this.pageSize.measureRequest(maxBytes, () =>
      this.context.api.pullChanges({ ...query, maxBytes }, signal),
    );
  }

  /** No push may run at the same time. */
  async pullPage(signal: AbortSignal): Promise<PullOutcome> {
    const { store } = this.context;
    const states = await listSyncStates(store);
    const query = buildQuery(states);
    const prefetchedResponse = await this.takePrefetch(query);
    const response = prefetchedResponse ?? (await this.fetchPage(query, signal));
    if (!prefetchedResponse) await updateClockOffset(store, response.serverTime);
    if (response.hasMore) await this.startPrefetch(buildNextQuery(states, response), signal);
    const storePage = (): Promise<PullOutcome> => storePulledPage(this.context, states, response);
    const outcome = await (response.hasMore ? store.runYieldingToReads(storePage) : storePage());
    // A prefetched page can predate a socket event that has since been handled, so it never ends a pull.
    return prefetchedResponse ? { ...outcome, hasMore: true } : outcome;
  }

  /** Resolves to null if the prefetch failed, or if the cursors are not the ones that it expected, as after a push. */
  private async takePrefetch({ since, acknowledged }: PageQuery): Promise<PullResponse | null> {
    const { prefetch } = this;
    this.prefetch = null;
    return prefetch?.query.since === since && prefetch.query.acknowledged === acknowledged
      ? prefetch.response
      : null;
  }

  private async startPrefetch(query: PageQuery, signal: AbortSignal): Promise<void> {
    this.prefetch = { query, response: this.fetchPage(query, signal).catch(() => null) };
    // Lets the request leave, and the screen draw, between parsing a page and storing it.
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
}
