import { openTestProduction } from '../../../dev/testing/openTestProduction';
import { createId, getPlacementId } from '../../domain/ids';
import { applyUndoStep, commitAction } from '../commitAction';
import { getRow, listRows } from '../visibleRows';

const performerId = createId();
const chartId = createId();
const placementId = getPlacementId(chartId, performerId);
const placementFields = {
  chartId,
  subjectType: 'performer',
  subjectId: performerId,
  x: 1,
  y: 2,
  stagePresence: 'onstage',
  rotation: 0,
  facing: null,
};

let store;
let productionId;
let deviceTime;

const commitChanges = (...changes) => commitAction(store, { productionId, undoScope: 'charts', changes });
const undoAction = () => applyUndoStep(store, productionId, 'charts', 'undo');
const movePlacement = (x) =>
  commitChanges({ entity: 'placement', id: placementId, op: 'update', fields: { x } });
const getPlacement = () => getRow(store, 'placement', productionId, placementId);
const listQueue = () => store.query('SELECT * FROM pending_changes ORDER BY sequence', []);

beforeEach(async () => {
  deviceTime = 1000;
  ({ store, productionId } = await openTestProduction(() => deviceTime));
  await commitChanges(
    {
      entity: 'performer',
      id: performerId,
      op: 'create',
      fields: { name: 'Mara', label: 'MA', color: '#ff0000' },
    },
    {
      entity: 'chart',
      id: chartId,
      op: 'create',
      fields: { orderKey: 'a0', title: '', sceneTitle: '', countStart: null, countEnd: null },
    },
  );
  await commitChanges({ entity: 'placement', id: placementId, op: 'create', fields: placementFields });
});

test('reads a created row back unchanged', async () => {
  expect(await getPlacement()).toEqual({ id: placementId, ...placementFields });
});

test('queues the changes of one action under one action id', async () => {
  const [, , performerChange, chartChange] = await listQueue();
  expect(chartChange.action_id).toBe(performerChange.action_id);
});

test('queues coupled fields together', async () => {
  await movePlacement(3);
  expect(JSON.parse((await listQueue()).at(-1).fields)).toEqual({ x: 3, y: 2, stagePresence: 'onstage' });
});

test('queues nothing for an update that changes no value', async () => {
  const queue = await listQueue();
  await movePlacement(1);
  expect(await listQueue()).toEqual(queue);
});

test('stamps a change after the row when the device clock moves back', async () => {
  deviceTime = 5;
  await movePlacement(3);
  expect((await listQueue()).at(-1).updated_at).toBe(1001);
});

test('saves no part of an action that fails', async () => {
  const action = commitChanges(
    { entity: 'placement', id: placementId, op: 'update', fields: { x: 3 } },
    { entity: 'performer', id: performerId, op: 'update', fields: { name: null } },
  );
  await expect(action).rejects.toThrow('NOT NULL');
  expect((await getPlacement()).x).toBe(1);
});

test('hides a row whose required parent is deleted', async () => {
  await commitChanges({ entity: 'performer', id: performerId, op: 'delete' });
  expect(await listRows(store, 'placement', productionId, { chartId })).toEqual([]);
});

test('undo of a delete shows the children again', async () => {
  await commitChanges({ entity: 'chart', id: chartId, op: 'delete' });
  await undoAction();
  expect(await getPlacement()).not.toBeNull();
});

test('undo of a create clears a row with a derived id', async () => {
  await undoAction();
  expect((await getPlacement()).stagePresence).toBe('absent');
});

test('two concurrent undo calls reverse two actions', async () => {
  await movePlacement(3);
  await movePlacement(4);
  await Promise.all([undoAction(), undoAction()]);
  expect((await getPlacement()).x).toBe(1);
});

test('redo applies the undone action again', async () => {
  await movePlacement(3);
  await undoAction();
  await applyUndoStep(store, productionId, 'charts', 'redo');
  expect((await getPlacement()).x).toBe(3);
});

test('reports the partition of a changed row', async () => {
  const listener = jest.fn();
  store.subscribe(listener);
  await movePlacement(3);
  expect(listener.mock.calls[0][0].get(productionId)).toContain(`placement:${chartId}`);
});
