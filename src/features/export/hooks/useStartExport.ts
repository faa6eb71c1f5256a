import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useSession } from '../../../shared/hooks/useSession';
import type { PrintJob } from '../../../shared/print/usePrintJob';
import {
  buildExportDocument,
  type ExportDocument,
  type ExportRequest,
} from '../document/buildExportDocument';

const LONG_EXPORT_SHEET_COUNT = 200;

/** Returns a function that lays out the book as it is now, asks about any warning, and prints. */
export function useStartExport(job: PrintJob): (request: ExportRequest) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const session = useSession();

  async function confirmWarnings({ sheetCount, missingImageNames }: ExportDocument): Promise<boolean> {
    const warnings = [
      missingImageNames.length > 0 &&
        t('pdfExport.missingImages.message', { names: missingImageNames.join(', ') }),
      sheetCount > LONG_EXPORT_SHEET_COUNT &&
        t('pdfExport.warnings.long', { limit: LONG_EXPORT_SHEET_COUNT }),
    ].filter((warning) => warning !== false);
    if (warnings.length === 0) return true;
    return confirm({
      title: t('pdfExport.warnings.title', { count: sheetCount }),
      message: warnings.join('\n\n'),
      confirmLabel: t('pdfExport.warnings.confirm'),
    });
  }

  return (request) =>
    job.start(async () => {
      const document = await buildExportDocument(session, request);
      return document && (await confirmWarnings(document)) ? document : null;
    });
}
