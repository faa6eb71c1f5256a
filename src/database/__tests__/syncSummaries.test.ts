import { openTestProduction } from '../../../dev/testing/openTestProduction';
import { getSyncSummary } from '../syncSummaries';

test('a production created offline is owned, complete and one pending action', async () => {
  const { store, productionId } = await openTestProduction();
  expect(await getSyncSummary(store, productionId)).toMatchObject({
    role: 'owner',
    pendingActionCount: 1,
    lastSyncedAt: null,
    isReadyOffline: true,
  });
});
