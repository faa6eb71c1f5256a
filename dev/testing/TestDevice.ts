import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { commitAction } from '../../src/database/commitAction';
import type { LocalStore } from '../../src/database/LocalStore';
import type { RowChange } from '../../src/domain/entities';
import type { Session } from '../../src/sync/Session';
import { SessionManager } from '../../src/sync/SessionManager';
import type { SyncNotice } from '../../src/sync/types';
import { createNodeAdapters, type NodeAdapters } from '../node/createNodeAdapters';
import { CrashableProcess } from './CrashableProcess';
import { importFileBytes } from './importFileBytes';

/** The app's storage and sync code on a temporary directory. Its sync engine runs only when told to. */
export class TestDevice {
  readonly adapters: NodeAdapters;
  /** Of all runs of the app. */
  readonly notices: SyncNotice[] = [];
  clockOffsetMs = 0;
  process!: CrashableProcess;
  manager!: SessionManager;

  private constructor(
    private readonly directory: string,
    private readonly serverUrl: string,
    private readonly timeoutMs: number | undefined,
  ) {
    this.adapters = createNodeAdapters(directory);
  }

  static async create(serverUrl: string, timeoutMs?: number): Promise<TestDevice> {
    const device = new TestDevice(await mkdtemp(join(tmpdir(), 'spikebook-device-')), serverUrl, timeoutMs);
    await device.launchApp();
    return device;
  }

  get session(): Session {
    const { session } = this.manager.state.getState();
    if (!session) throw new Error('the test device is signed out');
    return session;
  }

  get store(): LocalStore {
    return this.session.store;
  }

  commitChanges(productionId: string, ...changes: RowChange[]): Promise<void> {
    return commitAction(this.store, { productionId, undoScope: 'charts', changes });
  }

  /** Returns the file key. */
  importFile(productionId: string, content: Uint8Array | string): Promise<string> {
    return importFileBytes(this.session, productionId, content);
  }

  syncRows(): Promise<void> {
    return this.session.syncEngine.syncNow();
  }

  async syncRowsAndFiles(): Promise<void> {
    await this.syncRows();
    await this.session.syncEngine.transferFilesNow();
  }

  /** Kills the app, and launches it again with only what it had stored. */
  async restartApp(): Promise<void> {
    this.process.scheduleCrash(0);
    await this.manager.close();
    await this.launchApp();
  }

  async destroy(): Promise<void> {
    await this.manager.close();
    await rm(this.directory, { recursive: true, force: true });
  }

  private async launchApp(): Promise<void> {
    this.process = new CrashableProcess(this.adapters);
    this.manager = new SessionManager({
      adapters: this.process.adapters,
      serverUrl: this.serverUrl,
      timeoutMs: this.timeoutMs,
      getDeviceTime: () => Date.now() + this.clockOffsetMs,
    });
    this.manager.state.subscribe(({ session }, previous) => {
      if (session === previous.session) return;
      session?.syncEngine.subscribeToNotices((notice) => this.notices.push(notice));
    });
    await this.manager.restore();
  }
}
