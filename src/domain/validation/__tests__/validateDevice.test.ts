import { validateDevice } from '../validateProduction';

const SYNCED = {
  hasAllRows: true,
  missingFileCount: 0,
  pendingActionCount: 0,
  pendingUploadCount: 0,
  rejectedActionCount: 0,
};

test.each([
  [{}, []],
  [{ missingFileCount: 1 }, ['missingFiles']],
  [{ hasAllRows: false }, ['missingFiles']],
  [{ pendingActionCount: 1 }, ['pendingChanges']],
  [{ pendingUploadCount: 1 }, ['pendingChanges']],
  [{ rejectedActionCount: 1 }, ['rejectedChanges']],
])('reports the device state %j as %j', (state, expectedKinds) => {
  expect(validateDevice({ ...SYNCED, ...state }).map(({ kind }) => kind)).toEqual(expectedKinds);
});
