import { v5 } from 'uuid';
import { Api } from '../api/Api';
import type { Authenticator } from '../api/Authenticator';
import { createHttpClient, type ServerOptions } from '../api/httpClient';
import { LocalStore } from '../database/LocalStore';
import { ACCOUNT_SCOPE, readSetting, writeSetting } from '../database/settings';
import { createId } from '../domain/ids';
import { FileApi } from './files/FileApi';
import { FileStore } from './files/FileStore';
import { SyncEngine } from './SyncEngine';
import type { SyncAdapters } from './types';

const DEVICE_ID_KEY = 'deviceId';

/** The signed-in account's data on this device, and its connection to the server. */
export interface Session {
  userId: string;
  store: LocalStore;
  api: Api;
  syncEngine: SyncEngine;
  files: FileStore;
}

export interface SessionEnvironment {
  adapters: SyncAdapters;
  server: ServerOptions;
  getDeviceTime(): number;
}

/** Each server and user has its own database and files, so no user can push another's pending changes. */
function getAccountKey({ serverUrl }: ServerOptions, userId: string): string {
  return v5(`${serverUrl}/users/${userId}`, v5.URL);
}

async function loadDeviceId(store: LocalStore): Promise<string> {
  const storedId = await readSetting<string>(store, ACCOUNT_SCOPE, DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = createId();
  await store.runTransaction((transaction) =>
    writeSetting(transaction, ACCOUNT_SCOPE, DEVICE_ID_KEY, deviceId),
  );
  return deviceId;
}

/** Needs no network. */
export async function openSession(
  { adapters, server, getDeviceTime }: SessionEnvironment,
  authenticator: Authenticator,
): Promise<Session> {
  const userId = authenticator.getCredentials().user.id;
  const accountKey = getAccountKey(server, userId);
  const store = await LocalStore.open(adapters.database, `${accountKey}.db`, getDeviceTime);
  const deviceId = await loadDeviceId(store).catch(async (error: unknown) => {
    await store.close();
    throw error;
  });
  const api = new Api(createHttpClient(server), authenticator);
  const fileApi = new FileApi(server, authenticator, adapters.fileTransfer);
  const files = new FileStore(store, adapters.fileStorage, accountKey);
  // The production must open even if the clean-up fails, as on a full disk. The next launch repeats it.
  await files.deleteUnusedFiles().catch(() => undefined);
  const { network } = adapters;
  const syncEngine = new SyncEngine({ store, api, fileApi, files, authenticator, network, server, deviceId });
  return { userId, store, api, syncEngine, files };
}

export async function closeSession({ syncEngine, store }: Session): Promise<void> {
  await syncEngine.stop();
  await store.close();
}

/** `session` must be closed. */
export async function deleteSessionData(
  { adapters, server }: SessionEnvironment,
  session: Session,
): Promise<void> {
  await adapters.database.delete(`${getAccountKey(server, session.userId)}.db`);
  await session.files.deleteAllFiles();
}
