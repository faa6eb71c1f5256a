import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { useSession } from '../../../shared/hooks/useSession';
import { PrintJobSheet } from '../../../shared/print/PrintJobSheet';
import { usePrintJob } from '../../../shared/print/usePrintJob';
import { buildExportDocument, type ExportRequest } from '../document/buildExportDocument';

interface ExportButtonProps {
  productionId: string;
  /** Null disables the button. */
  request: ExportRequest | null;
}

/** Lays the book out again when pressed, because the preview's layout may be a moment behind. */
export function ExportButton({ productionId, request }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const job = usePrintJob(productionId);
  return (
    <>
      <BottomBar>
        <Button
          label={t('pdfExport.start')}
          icon="share-outline"
          isDisabled={!request}
          isBusy={job.state?.status === 'preparing'}
          onPress={() => job.start(async () => request && buildExportDocument(session, request))}
        />
      </BottomBar>
      <PrintJobSheet job={job} />
    </>
  );
}
