import { getRow } from '../../database/visibleRows';
import { useStore } from '../hooks/useSession';
import { getSheetGeometry, type PaperSize } from './sheets';
import { buildTableDocument, type PrintTable } from './tables';
import type { PrintJob } from './usePrintJob';

interface TableRequest {
  title: string;
  paperSize: PaperSize;
  buildTables: () => Promise<Iterable<PrintTable>>;
}

/** Returns a function that prints tables in portrait through `job`. */
export function useTablePrinter(
  productionId: string,
  job: PrintJob,
): (request: TableRequest) => Promise<void> {
  const store = useStore();

  return ({ title, paperSize, buildTables }) =>
    job.start(async (signal) => {
      const production = await getRow(store, 'production', productionId, productionId);
      if (!production) return null;
      const titles = { productionTitle: production.title, title };
      return buildTableDocument(titles, await buildTables(), getSheetGeometry(paperSize, 'portrait'), signal);
    });
}
