import type { RemovalCode } from '../api/types';
import { countPendingActions } from '../database/pendingChanges';
import { deleteProductionData } from '../database/storedProductions';
import { readStoredRows } from '../database/storedRows';
import type { SyncContext } from './types';

/** Removes everything that the device holds of a production. `code` is null to do so without a notice. */
export async function wipeProduction(
  { store, files, emitNotice }: SyncContext,
  productionId: string,
  code: RemovalCode | null,
): Promise<void> {
  const { production, unsavedActionCount } = await store.runTransaction(async (transaction) => {
    const [production] = await readStoredRows(transaction, 'production', productionId, [productionId]);
    const unsavedActionCount = await countPendingActions(transaction, productionId);
    await deleteProductionData(transaction, productionId);
    return { production, unsavedActionCount };
  });
  store.undoHistory.clearProduction(productionId);
  // A user who deleted the production needs no notice that it is gone.
  if (code && production && !production.isDeleted) {
    const title = production.fields.title as string;
    emitNotice({ type: 'productionWiped', productionId, code, title, unsavedActionCount });
  }
  await files.deleteProductionFiles(productionId);
}
