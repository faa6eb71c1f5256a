import { useTranslation } from 'react-i18next';
import { getRow } from '../../database/visibleRows';
import { useConfirm } from '../hooks/useConfirm';
import { useStore } from '../hooks/useSession';
import { getSheetGeometry, type PaperSize } from './sheets';
import { buildTableDocument, type PrintTable } from './tables';
import type { PrintJob } from './usePrintJob';

export const LONG_EXPORT_SHEET_COUNT = 200;

interface TableRequest {
  title: string;
  paperSize: PaperSize;
  buildTables: () => Promise<Iterable<PrintTable>>;
}

/** Returns a function that prints tables in portrait through `job`, and asks first if they are long. */
export function useTablePrinter(
  productionId: string,
  job: PrintJob,
): (request: TableRequest) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore();
  const confirm = useConfirm();

  return ({ title, paperSize, buildTables }) =>
    job.start(async () => {
      const production = await getRow(store, 'production', productionId, productionId);
      if (!production) return null;
      const titles = { productionTitle: production.title, title };
      const document = await buildTableDocument(
        titles,
        await buildTables(),
        getSheetGeometry(paperSize, 'portrait'),
      );
      const isConfirmed =
        document.sheetCount <= LONG_EXPORT_SHEET_COUNT ||
        (await confirm({
          title: t('pdfExport.warnings.title', { count: document.sheetCount }),
          message: t('pdfExport.warnings.long', { limit: LONG_EXPORT_SHEET_COUNT }),
          confirmLabel: t('pdfExport.warnings.confirm'),
        }));
      return isConfirmed ? document : null;
    });
}
