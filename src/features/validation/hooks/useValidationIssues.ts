import {
  readValidationSource,
  VALIDATION_SOURCE_TOPICS,
} from '../../../database/repositories/validationSource';
import type { ValidationIssue } from '../../../domain/validation/types';
import { validateDevice, validateProduction } from '../../../domain/validation/validateProduction';
import { useFocusedQuery } from '../../../shared/hooks/useFocusedQuery';
import { useSyncSummary } from '../../../shared/hooks/useSyncStatus';

/** Returns undefined while it loads, and while `scriptFileId` is undefined because the draft is loading. */
export function useValidationIssues(
  productionId: string,
  scriptFileId: string | null | undefined,
): ValidationIssue[] | undefined {
  const syncSummary = useSyncSummary(productionId);
  const contentIssues = useFocusedQuery({
    key: ['validationIssues', scriptFileId === undefined ? 'loading' : scriptFileId],
    productionId,
    topics: VALIDATION_SOURCE_TOPICS,
    read: async (store) =>
      scriptFileId === undefined
        ? null
        : validateProduction(await readValidationSource(store, productionId, scriptFileId)),
  });
  return syncSummary && contentIssues ? [...validateDevice(syncSummary), ...contentIssues] : undefined;
}
