import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Sheet } from '../../../shared/components/Sheet';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useSession } from '../../../shared/hooks/useSession';
import { useDisplayedScript } from '../../../shared/pdf/useDisplayedScript';
import { PaperSizeField } from '../../../shared/print/PaperSizeField';
import { PrintJobSheet } from '../../../shared/print/PrintJobSheet';
import { usePaperSize } from '../../../shared/print/usePaperSize';
import { usePrintJob } from '../../../shared/print/usePrintJob';
import { useTablePrinter } from '../../../shared/print/useTablePrinter';
import { readTrackTables, type TrackTableRequest } from '../print/readTrackTables';

interface TrackExportSheetProps {
  productionId: string;
  request: Pick<TrackTableRequest, 'layout' | 'subjects'> & { title: string };
  hint: string;
  onClose: () => void;
  /** A control that chooses the request. */
  children?: ReactNode;
}

export function TrackExportSheet({
  productionId,
  request,
  hint,
  onClose,
  children,
}: TrackExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const script = useDisplayedScript(productionId);
  const scriptFile = script?.scriptFile ?? null;
  const job = usePrintJob(productionId);
  const printTables = useTablePrinter(productionId, job);
  const [paperSize, setPaperSize] = usePaperSize(productionId);
  const [hasThumbnails, setHasThumbnails] = useState(true);
  const layoutFraction = job.state?.status === 'preparing' ? job.state.fraction : undefined;

  function exportPdf(): Promise<void> {
    return printTables({
      title: request.title,
      paperSize,
      readTables: () => readTrackTables(session, productionId, { ...request, scriptFile, hasThumbnails }),
    });
  }

  return (
    <Sheet
      title={t('tracks.export.title')}
      onClose={onClose}
      footer={
        <>
          {layoutFraction !== undefined && (
            <>
              <AppText variant="secondary" aria-hidden>
                {t('tracks.export.layoutProgress')}
              </AppText>
              <ProgressBar label={t('tracks.export.layoutProgress')} fraction={layoutFraction} />
            </>
          )}
          <Button
            icon="share-outline"
            label={t('tracks.export.action')}
            isBusy={job.state?.status === 'preparing'}
            isDisabled={script === undefined || request.subjects.length === 0}
            onPress={exportPdf}
          />
        </>
      }
    >
      {children}
      <AppText variant="secondary">{hint}</AppText>
      <PaperSizeField value={paperSize} onChange={setPaperSize} />
      <SwitchRow
        label={t('tracks.export.thumbnails')}
        description={t('tracks.export.thumbnailsHint')}
        value={hasThumbnails}
        onChange={setHasThumbnails}
      />
      <PrintJobSheet job={job} />
    </Sheet>
  );
}
