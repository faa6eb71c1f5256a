import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkAdapter } from '../adapters/network';
import type { Api } from '../api/Api';
import { ApiError, hasErrorCode, isConnectionError } from '../api/ApiError';
import type { Authenticator } from '../api/Authenticator';
import type { ServerOptions } from '../api/httpClient';
import { FILE_STATE_TOPICS } from '../database/fileRecords';
import type { ChangedTopics, LocalStore } from '../database/LocalStore';
import { MEMBERS_TOPIC, PENDING_CHANGES_TOPIC } from '../database/topics';
import { BackgroundTask } from './BackgroundTask';
import type { FileApi } from './files/FileApi';
import { FileDownloader } from './files/FileDownloader';
import type { FileStore } from './files/FileStore';
import { FileUploader } from './files/FileUploader';
import type { PullOutcome } from './storePulledPage';
import { RealtimeConnection } from './RealtimeConnection';
import { SyncCycle } from './SyncCycle';
import type { SyncContext, SyncNotice, SyncStatus } from './types';
import { wipeProduction } from './wipeProduction';

const POLL_INTERVAL_MS = 60_000;
/** A connected socket can miss an event too, as when the server loses its database connection. */
const CONNECTED_POLL_INTERVAL_MS = 300_000;

/** The first member list follows a production's acknowledgement, which its uploads wait for. */
const TRANSFER_TOPICS = [...FILE_STATE_TOPICS, MEMBERS_TOPIC];

interface SyncEngineOptions {
  store: LocalStore;
  api: Api;
  fileApi: FileApi;
  files: FileStore;
  authenticator: Authenticator;
  network: NetworkAdapter;
  server: ServerOptions;
  deviceId: string;
}

/** Decides when to push, pull and transfer files. It does nothing by itself until `start`. */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    isRealtimeConnected: false,
    failure: null,
    hasPulled: false,
    firstPullProgress: {},
  }));

  private readonly noticeListeners = new Set<(notice: SyncNotice) => void>();
  private readonly leftProductionIds = new Set<string>();
  private readonly context: SyncContext;
  private readonly cycle: SyncCycle;
  private readonly realtime: RealtimeConnection;
  private readonly syncTask: BackgroundTask;
  private readonly transferTasks: BackgroundTask[];
  private unsubscribeCallbacks: (() => void)[] = [];
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;
  private isForeground = true;
  private hasNetwork = true;

  constructor(private readonly options: SyncEngineOptions) {
    const { store, api, fileApi, files, authenticator, server, deviceId } = options;
    this.context = {
      store,
      api,
      files,
      leftProductionIds: this.leftProductionIds,
      emitNotice: (notice) => this.emitNotice(notice),
    };
    this.cycle = new SyncCycle(this.context, deviceId, (outcome) => this.handlePulledPage(outcome));
    this.realtime = new RealtimeConnection(server, {
      getAccessToken: () => authenticator.getCredentials().accessToken,
      onConnectionChange: (isRealtimeConnected) => {
        this.status.setState({ isRealtimeConnected });
        this.schedulePoll();
      },
      onPullNeeded: () => this.requestSync(),
      onChange: (cursor) => {
        this.cycle.requireCursor(cursor);
        this.syncTask.request();
      },
      onMembershipChange: () => this.emitNotice({ type: 'invitationsChanged' }),
    });
    const isEnabled = (): boolean => this.isStarted && this.hasNetwork && !authenticator.getIsExpired();
    const uploader = new FileUploader(store, fileApi, files);
    const downloader = new FileDownloader(store, fileApi, files);
    this.syncTask = new BackgroundTask((signal) => this.runCycle(signal), isEnabled);
    this.transferTasks = [
      new BackgroundTask((signal) => uploader.uploadAll(signal), isEnabled),
      new BackgroundTask((signal) => downloader.downloadAll(signal), isEnabled),
    ];
  }

  /** From now on, syncs after each edit, socket event, reconnection and return to the foreground. */
  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.unsubscribeCallbacks = [
      this.options.store.subscribe((changedTopics) => this.handleCommit(changedTopics)),
      this.options.network.subscribe((hasNetwork) => this.handleNetworkChange(hasNetwork)),
    ];
    this.resume();
  }

  /** Aborts the requests in flight, and resolves when nothing uses the store any more. */
  async stop(): Promise<void> {
    this.isStarted = false;
    for (const unsubscribe of this.unsubscribeCallbacks.splice(0)) unsubscribe();
    this.updateRealtime();
    await this.cancelTasks();
  }

  /** Pushes and pulls, even if the engine is stopped or the device reports no network. Rejects on failure. */
  syncNow(): Promise<void> {
    this.cycle.requirePull();
    return this.syncTask.run();
  }

  /** Uploads and downloads what the last sync has left to transfer. Rejects on failure. */
  async transferFilesNow(): Promise<void> {
    await Promise.all(this.transferTasks.map((task) => task.run()));
  }

  /** Like `syncNow`, for a caller that does not wait. Failures show in `status`, and are retried. */
  requestSync(): void {
    this.cycle.requirePull();
    this.syncTask.request();
  }

  /** Reads the network state, which the system does not always report, then reconnects and retries at once. */
  resume(): void {
    void this.options.network
      .getIsConnected()
      .catch(() => true)
      .then((hasNetwork) => this.handleNetworkChange(hasNetwork));
  }

  /** In the background the socket and the poll stop, while pushes and transfers go on as long as they can. */
  setIsForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    if (isForeground) this.resume();
    else this.updateRealtime();
  }

  /** Leaves the production and removes it from the device, with its pending changes and without a notice. */
  async leaveProduction(productionId: string): Promise<void> {
    this.leftProductionIds.add(productionId);
    try {
      await this.options.api.leaveProduction(productionId).catch((error: unknown) => {
        const removalCodes = ['production_not_found', 'membership_removed', 'production_deleted'] as const;
        if (!hasErrorCode(error, ...removalCodes)) throw error;
      });
      await this.syncTask.runExclusively(() => wipeProduction(this.context, productionId, null));
    } finally {
      this.leftProductionIds.delete(productionId);
    }
  }

  /** Returns a function that removes the listener. */
  subscribeToNotices(listener: (notice: SyncNotice) => void): () => void {
    this.noticeListeners.add(listener);
    return () => void this.noticeListeners.delete(listener);
  }

  private async cancelTasks(): Promise<void> {
    await Promise.all([this.syncTask, ...this.transferTasks].map((task) => task.cancel()));
  }

  private emitNotice(notice: SyncNotice): void {
    for (const listener of this.noticeListeners) listener(notice);
  }

  private async runCycle(signal: AbortSignal): Promise<void> {
    this.status.setState({ isSyncing: true });
    try {
      await this.cycle.run(signal);
    } catch (error) {
      if (!signal.aborted) this.status.setState(describeFailure(error));
      throw error;
    } finally {
      this.status.setState({ isSyncing: false });
    }
  }

  private handlePulledPage({ hasMore, productionIds, firstPullProgress }: PullOutcome): void {
    const hasPulled = this.status.getState().hasPulled || !hasMore;
    this.status.setState({ isOnline: this.hasNetwork, failure: null, hasPulled, firstPullProgress });
    if (hasMore) return;
    this.updateRealtime();
    this.realtime.joinRooms(productionIds);
  }

  private handleCommit(changedTopics: ChangedTopics): void {
    const hasTopic = (topic: string): boolean =>
      [...changedTopics.values()].some((topics) => topics.has(topic));
    if (hasTopic(PENDING_CHANGES_TOPIC)) this.syncTask.request();
    if (TRANSFER_TOPICS.some(hasTopic)) for (const task of this.transferTasks) task.request();
  }

  private handleNetworkChange(hasNetwork: boolean): void {
    if (hasNetwork !== this.hasNetwork) {
      this.hasNetwork = hasNetwork;
      this.status.setState({ isOnline: hasNetwork });
      // A request on a lost network would hold up the next one until its timeout.
      if (!hasNetwork) void this.cancelTasks();
    }
    this.updateRealtime();
    this.cycle.requirePull();
    for (const task of [this.syncTask, ...this.transferTasks]) task.restart();
  }

  private updateRealtime(): void {
    const isNeeded = this.isStarted && this.isForeground && this.hasNetwork;
    if (isNeeded && !this.options.authenticator.getIsExpired()) this.realtime.connect();
    else this.realtime.disconnect();
    this.schedulePoll();
  }

  private schedulePoll(): void {
    clearTimeout(this.pollTimer);
    if (!this.isStarted || !this.isForeground) return;
    const { isRealtimeConnected } = this.status.getState();
    const intervalMs = isRealtimeConnected ? CONNECTED_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    this.pollTimer = setTimeout(() => this.resume(), intervalMs);
  }
}

function describeFailure(error: unknown): Partial<SyncStatus> {
  if (isConnectionError(error)) return { isOnline: false, failure: null };
  return error instanceof ApiError ? { isOnline: true, failure: 'server' } : { failure: 'storage' };
}
