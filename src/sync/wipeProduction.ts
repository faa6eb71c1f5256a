import type { RemovalCode } from '../api/types';
import { countPendingActions } from '../database/pendingChanges';
import { addRemovalNotice } from '../database/removalNotices';
import { deleteProductionData } from '../database/storedProductions';
import { readStoredRows } from '../database/storedRows';
import type { SyncContext } from './types';

/** Removes everything that the device holds of a production. `code` is null to do so without a notice. */
export async function wipeProduction(
  { store, files, leftProductionIds }: SyncContext,
  productionId: string,
  code: RemovalCode | null,
): Promise<void> {
  await store.runTransaction(async (transaction) => {
    const [production] = await readStoredRows(transaction, 'production', productionId, [productionId]);
    // A user who deleted or left the production needs no notice that it is gone.
    if (code && production && !production.isDeleted && !leftProductionIds.has(productionId)) {
      const title = production.fields.title as string;
      const unsavedActionCount = await countPendingActions(transaction, productionId);
      await addRemovalNotice(transaction, { productionId, code, title, unsavedActionCount });
    }
    await deleteProductionData(transaction, productionId);
  });
  store.undoHistory.clearProduction(productionId);
  await files.deleteProductionFiles(productionId);
}
