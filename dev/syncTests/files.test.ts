import { createHash } from 'node:crypto';
import { getFileRecord } from '../../src/database/fileRecords';
import { createProduction } from '../../src/database/repositories/productions';
import { getSyncSummary } from '../../src/database/syncSummaries';
import { getFileStatus } from '../../src/sync/files/fileStatus';
import { waitUntil } from '../stack/waitUntil';
import { setUpSyncTests } from './setUpSyncTests';
import { addScript, createPdfBytes, startEngine } from './testEdits';

const MEGABYTE = 1024 * 1024;
const { addDevice, addOwner } = setUpSyncTests({ STORAGE_QUOTA_BYTES: String(5 * MEGABYTE) });

let owner;
let productionId;
let device;

beforeEach(async () => {
  ({ owner, productionId } = await addOwner());
  device = await addDevice({ account: owner.account });
});

const getRecord = ({ store }, fileKey) => getFileRecord(store, { productionId, fileKey });
const getStatus = async (target, fileKey) => getFileStatus(await getRecord(target, fileKey));
const getPath = ({ session }, fileKey) => session.files.getPath(productionId, fileKey);
const getSize = (target, fileKey) => target.adapters.fileStorage.getSize(getPath(target, fileKey));

/** Records the requests to /files, and cuts the connection of the one with `failedIndex`. */
function recordTransfers({ proxy }, failedIndex = -1) {
  const exchanges = [];
  proxy.setInterceptor(async (exchange) => {
    const isFailed =
      exchange.url.pathname.startsWith('/files') && exchanges.push(exchange) - 1 === failedIndex;
    return isFailed ? null : exchange.forward();
  });
  return exchanges;
}

test('a production that is created offline with a script reaches another device whole', async () => {
  const content = createPdfBytes(2.5 * MEGABYTE);
  await Promise.all([startEngine(owner), startEngine(device)]);
  owner.adapters.network.setIsConnected(false);
  productionId = await createProduction(owner.store, { title: 'Offline', venueNote: '', unit: 'm' });
  const { fileKey } = await addScript(owner, productionId, content);

  owner.adapters.network.setIsConnected(true);

  await waitUntil('the script is downloaded', async () => (await getStatus(device, fileKey)) === 'available');
  expect(await device.adapters.fileStorage.getMd5(getPath(device, fileKey))).toBe(
    createHash('md5').update(content).digest('hex'),
  );
});

test('an upload waits until the server has the production', async () => {
  productionId = await createProduction(owner.store, { title: 'Offline', venueNote: '', unit: 'm' });
  await addScript(owner, productionId);
  const transfers = recordTransfers(owner);
  await owner.session.syncEngine.transferFilesNow();
  expect(transfers).toEqual([]);
});

test('another device waits for the upload, and is ready offline only with the file', async () => {
  const { fileKey } = await addScript(owner, productionId);
  await owner.syncRows();
  await device.syncRowsAndFiles();
  expect(await getStatus(device, fileKey)).toBe('waitingForUpload');
  expect(await getSyncSummary(device.store, productionId)).toMatchObject({ isReadyOffline: false });

  await owner.syncRowsAndFiles();
  await device.syncRowsAndFiles();

  expect(await getSyncSummary(device.store, productionId)).toMatchObject({ isReadyOffline: true });
});

test('an upload resumes after a restart', async () => {
  const { fileKey } = await addScript(owner, productionId, createPdfBytes(3.5 * MEGABYTE));
  recordTransfers(owner, 3);
  await expect(owner.syncRowsAndFiles()).rejects.toMatchObject({ code: 'no_response' });
  await owner.restartApp();
  const transfers = recordTransfers(owner);

  await owner.syncRowsAndFiles();

  // The first request learns the offset, and the second sends the last chunk.
  expect(transfers).toHaveLength(2);
  expect(await getStatus(owner, fileKey)).toBe('available');
});

test('an upload chunk that times out is retried at half the size', async () => {
  const slowDevice = await addDevice({ account: owner.account, timeoutMs: 3000 });
  await slowDevice.syncRows();
  await addScript(slowDevice, productionId, createPdfBytes(MEGABYTE));
  slowDevice.proxy.interceptOnce('POST /files', () => new Promise(() => {}));
  await expect(slowDevice.syncRowsAndFiles()).rejects.toMatchObject({ code: 'timeout' });
  const transfers = recordTransfers(slowDevice);
  await slowDevice.syncRowsAndFiles();
  expect(transfers[0].body.length / MEGABYTE).toBeCloseTo(0.5);
});

describe('an interrupted download', () => {
  let fileKey;

  beforeEach(async () => {
    ({ fileKey } = await addScript(owner, productionId, createPdfBytes(2 * MEGABYTE)));
    await owner.syncRowsAndFiles();
    recordTransfers(device, 1);
    await expect(device.syncRowsAndFiles()).rejects.toMatchObject({ code: 'no_response' });
  });

  test('is not visible', async () => {
    expect(await getSize(device, fileKey)).toBeNull();
  });

  test('reports its progress', () => {
    expect(device.session.files.transferProgress.getState()).toEqual({ [fileKey]: 0.5 });
  });

  test('resumes after a restart', async () => {
    await device.restartApp();
    const transfers = recordTransfers(device);
    await device.syncRowsAndFiles();
    expect(transfers.map(({ headers }) => headers.range)).toEqual([`bytes=${MEGABYTE}-${2 * MEGABYTE - 1}`]);
  });

  test('is discarded if its bytes are corrupt', async () => {
    const partialPath = device.session.files.getPartialDownloadPath({ productionId, fileKey });
    await device.adapters.fileStorage.write(partialPath, 'corrupt');
    await expect(device.syncRowsAndFiles()).rejects.toThrow('MD5');
    await device.syncRowsAndFiles();
    expect(await getStatus(device, fileKey)).toBe('available');
  });
});

test('an upload that is refused for its type is not retried', async () => {
  const { fileKey } = await addScript(owner, productionId, 'plain text');
  await owner.syncRowsAndFiles();
  const transfers = recordTransfers(owner);
  await owner.syncRowsAndFiles();
  expect(await getRecord(owner, fileKey)).toMatchObject({ refusal: 'unsupported_file_type' });
  expect(transfers).toEqual([]);
});

test('an upload that is refused for quota can be retried after an old draft is deleted', async () => {
  const oldDraft = await addScript(owner, productionId, createPdfBytes(3 * MEGABYTE));
  await owner.syncRowsAndFiles();
  const { fileKey } = await addScript(owner, productionId, createPdfBytes(3 * MEGABYTE));
  await owner.syncRowsAndFiles();
  expect(await getRecord(owner, fileKey)).toMatchObject({ refusal: 'storage_quota_exceeded' });

  await owner.commitChanges(productionId, { entity: 'scriptFile', id: oldDraft.scriptFileId, op: 'delete' });
  await owner.session.files.retryUpload(productionId, fileKey);
  await owner.syncRowsAndFiles();

  expect(await getStatus(owner, fileKey)).toBe('available');
});

test('a launch deletes the files that no row refers to, and keeps the others', async () => {
  const unusedKey = await owner.importFile(productionId, createPdfBytes());
  const { fileKey } = await addScript(owner, productionId, createPdfBytes(1000));
  await owner.restartApp();
  expect([await getSize(owner, unusedKey), await getSize(owner, fileKey)]).toEqual([null, 1000]);
});
