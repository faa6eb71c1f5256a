import { getRow } from '../../database/visibleRows';
import { useStore } from '../hooks/useSession';
import { getSheetGeometry, type PaperSize } from './sheets';
import { buildTableDocument, type TableBuilder } from './tables';
import type { PrintJob } from './usePrintJob';

interface TableRequest {
  title: string;
  paperSize: PaperSize;
  readTables: () => Promise<TableBuilder[]>;
}

/** Returns a function that prints tables in portrait through `job`. */
export function useTablePrinter(
  productionId: string,
  job: PrintJob,
): (request: TableRequest) => Promise<void> {
  const store = useStore();

  return ({ title, paperSize, readTables }) =>
    job.start(async (options) => {
      const production = await getRow(store, 'production', productionId, productionId);
      if (!production) return null;
      const titles = { productionTitle: production.title, title };
      return buildTableDocument(titles, await readTables(), getSheetGeometry(paperSize, 'portrait'), options);
    });
}
