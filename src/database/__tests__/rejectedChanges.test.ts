import { openTestProduction } from '../../../dev/testing/openTestProduction';
import {
  dismissRejectedActions,
  listRejectedActions,
  markRejectedActionsSeen,
  recordRejections,
} from '../rejectedChanges';
import { getSyncSummary } from '../syncSummaries';

let store;
let productionId;

function rejectCueEdit(actionId, text) {
  const change = { actionId, entity: 'cue', entityId: 'cue', op: 'update', fields: { text } };
  const rejection = { change, code: 'superseded', rowFields: { number: 'LQ 5' } };
  return store.runTransaction((transaction) =>
    recordRejections(transaction, productionId, [rejection], 1000),
  );
}

beforeEach(async () => {
  ({ store, productionId } = await openTestProduction());
  await rejectCueEdit('first', 'Blackout');
});

test("lists the row's name and the typed text", async () => {
  expect(await listRejectedActions(store, productionId)).toMatchObject([
    { rowName: 'LQ 5', texts: ['Blackout'] },
  ]);
});

test('opening the list ends the conflict and keeps the entry', async () => {
  await markRejectedActionsSeen(store, productionId);
  expect(await getSyncSummary(store, productionId)).toMatchObject({
    hasUnseenRejection: false,
    rejectedActionCount: 1,
  });
});

test('a new rejection after the list was opened is a conflict again', async () => {
  await markRejectedActionsSeen(store, productionId);
  await rejectCueEdit('second', 'Fade');
  expect((await getSyncSummary(store, productionId)).hasUnseenRejection).toBe(true);
});

test('dismisses only the given actions', async () => {
  await rejectCueEdit('second', 'Fade');
  await dismissRejectedActions(store, productionId, ['first']);
  expect(await listRejectedActions(store, productionId)).toMatchObject([{ actionId: 'second' }]);
});
