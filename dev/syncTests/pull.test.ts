import { countPendingActions } from '../../src/database/pendingChanges';
import { getSyncSummary } from '../../src/database/syncSummaries';
import { countRows } from '../../src/database/visibleRows';
import { CrashError } from '../testing/CrashableProcess';
import { readProductionRows } from '../testing/readProductionRows';
import { setUpSyncTests } from './setUpSyncTests';
import { addLongStrokes, addPerformer, listNames, renamePerformer } from './testEdits';

const STROKE_COUNT = 50;
const { addDevice, addOwner } = setUpSyncTests();

let owner;
let productionId;
let device;

beforeEach(async () => {
  ({ owner, productionId } = await addOwner());
  device = await addDevice({ account: owner.account });
});

const readRows = ({ store }) => readProductionRows(store, productionId);

describe('a first pull of several pages', () => {
  /** Calls `callback` when the first page has been stored. */
  function handleFirstPage(callback) {
    const unsubscribe = device.store.subscribe((changedTopics) => {
      if (!changedTopics.get(productionId)?.has('stroke')) return;
      unsubscribe();
      callback();
    });
  }

  beforeEach(async () => {
    await addLongStrokes(owner, productionId, STROKE_COUNT);
    await owner.syncRows();
  });

  test('completes after the app dies while it stores the second page', async () => {
    // Four storage calls later, the second page's cursor is written and its transaction is open.
    handleFirstPage(() => device.process.scheduleCrash(4));
    await expect(device.syncRows()).rejects.toThrow(CrashError);
    await device.restartApp();
    expect(await getSyncSummary(device.store, productionId)).toMatchObject({ hasAllRows: false });

    await device.syncRows();

    expect(await readRows(device)).toEqual(await readRows(owner));
  });

  test('reports its progress until it ends', async () => {
    const progressValues = new Set();
    device.session.syncEngine.status.subscribe(({ firstPullProgress }) =>
      progressValues.add(firstPullProgress[productionId]),
    );
    await device.syncRows();
    progressValues.delete(undefined);
    expect([...progressValues]).toEqual([expect.closeTo(0.4, 0), expect.closeTo(0.7, 0)]);
    expect(device.session.syncEngine.status.getState().firstPullProgress).toEqual({});
  });

  test('lets an edit be pushed before its last page', async () => {
    let strokeCountAtPush;
    handleFirstPage(() => addPerformer(device, productionId, 'Mara'));
    device.proxy.interceptOnce('POST /sync/push', async ({ forward }) => {
      strokeCountAtPush = await countRows(device.store, 'stroke', productionId);
      return forward();
    });
    await device.syncRows();
    expect(strokeCountAtPush).toBeLessThan(STROKE_COUNT);
  });

  test('loses nothing when the disk fills up, and completes once there is space', async () => {
    const [{ page_count: pageCount }] = await device.store.query('PRAGMA page_count', []);
    await device.store.query(`PRAGMA max_page_count = ${pageCount + 400}`, []);
    await expect(device.syncRows()).rejects.toThrow('database or disk is full');
    expect(device.session.syncEngine.status.getState()).toMatchObject({ failure: 'storage', isOnline: true });

    await device.store.query('PRAGMA max_page_count = 1000000', []);
    await device.syncRows();

    expect(await readRows(device)).toEqual(await readRows(owner));
  });
});

test('an edit on a full disk fails whole, and the earlier ones still sync', async () => {
  await addPerformer(owner, productionId, 'Mara');
  const [{ page_count: pageCount }] = await owner.store.query('PRAGMA page_count', []);
  await owner.store.query(`PRAGMA max_page_count = ${pageCount}`, []);

  await expect(addLongStrokes(owner, productionId, 1)).rejects.toThrow('database or disk is full');

  expect(await countRows(owner.store, 'chart', productionId)).toBe(0);
  await owner.syncRows();
  await device.syncRows();
  expect(await listNames(device, productionId)).toEqual(['Mara']);
});

test('a pulled row keeps a queued edit on top', async () => {
  const id = await addPerformer(owner, productionId, 'Mara');
  await owner.syncRows();
  await device.syncRows();
  await owner.commitChanges(productionId, {
    entity: 'performer',
    id,
    op: 'update',
    fields: { label: 'NEW' },
  });
  await owner.syncRows();
  device.proxy.interceptOnce('GET /sync', async ({ forward }) => {
    await renamePerformer(device, productionId, id, 'Typed meanwhile');
    device.proxy.interceptOnce('POST /sync/push', async () => null);
    return forward();
  });

  await expect(device.syncRows()).rejects.toMatchObject({ code: 'no_response' });

  expect((await readRows(device))[`performer:${id}`].fields).toMatchObject({
    name: 'Typed meanwhile',
    label: 'NEW',
  });
});

test("syncing the device's own edit makes no query of its rows run again", async () => {
  await addPerformer(owner, productionId, 'Mara');
  const topics = [];
  owner.store.subscribe((changedTopics) => topics.push(...changedTopics.get(productionId)));
  await owner.syncRows();
  expect(topics).not.toContain('performer');
});

test('an empty pull writes nothing', async () => {
  const listener = jest.fn();
  owner.store.subscribe(listener);
  await owner.syncRows();
  expect(listener).not.toHaveBeenCalled();
});

test.each([403, 401, 200])(
  "a proxy's HTML page with status %i wipes nothing and reads as offline",
  async (status) => {
    await addPerformer(owner, productionId, 'Mara');
    const body = '<html><body>Forbidden</body></html>';
    owner.proxy.setInterceptor(async () => ({ status, headers: { 'content-type': 'text/html' }, body }));

    await expect(owner.syncRows()).rejects.toMatchObject({ code: 'unexpected_response' });

    expect(await listNames(owner, productionId)).toEqual(['Mara']);
    expect(await countPendingActions(owner.store)).toBe(1);
    expect(owner.session.syncEngine.status.getState().isOnline).toBe(false);
    expect(owner.manager.state.getState().isAuthenticationExpired).toBe(false);
  },
);
