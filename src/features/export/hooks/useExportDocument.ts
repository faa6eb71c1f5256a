import { ENTITY_TABLES } from '../../../database/entityTables';
import { FILES_TOPIC } from '../../../database/topics';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useSession } from '../../../shared/hooks/useSession';
import {
  buildExportDocument,
  type ExportDocument,
  type ExportRequest,
} from '../document/buildExportDocument';

const TOPICS = [FILES_TOPIC, ...Object.keys(ENTITY_TABLES)];

/** Follows every edit of the production. Returns null if `request` is null, and undefined while it lays out. */
export function useExportDocument(
  productionId: string,
  request: ExportRequest | null,
): ExportDocument | null | undefined {
  const session = useSession();
  return useLocalQuery({
    key: ['exportDocument', request?.options, request?.range, request?.scriptFile?.id],
    productionId,
    topics: TOPICS,
    read: async () => request && buildExportDocument(session, request),
    keepsPreviousData: true,
  });
}
