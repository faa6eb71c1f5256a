import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCueListCsv } from '../../../domain/cueLists/formatCueListCsv';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { ScriptFile } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Sheet } from '../../../shared/components/Sheet';
import { PaperSizeField } from '../../../shared/print/PaperSizeField';
import { PrintJobSheet } from '../../../shared/print/PrintJobSheet';
import { usePaperSize } from '../../../shared/print/usePaperSize';
import { usePrintJob } from '../../../shared/print/usePrintJob';
import { useTablePrinter } from '../../../shared/print/useTablePrinter';
import { buildCueListTable } from '../cueListTable';
import { describeCueCount } from '../cueText';
import { useCsvExport } from '../hooks/useCsvExport';

const FORMATS = ['pdf', 'csv'] as const;

interface CueExportSheetProps {
  productionId: string;
  scriptFile: ScriptFile | null;
  /** Those that the search and filters leave. */
  cues: ScriptCue[];
  totalCueCount: number;
  onClose: () => void;
}

export function CueExportSheet({
  productionId,
  scriptFile,
  cues,
  totalCueCount,
  onClose,
}: CueExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const job = usePrintJob(productionId);
  const printTables = useTablePrinter(productionId, job);
  const { isSharing, shareCsv } = useCsvExport(productionId);
  const [paperSize, setPaperSize] = usePaperSize(productionId);
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('pdf');
  const summary = describeCueCount(t, cues.length, totalCueCount);

  function exportCues(): Promise<void> {
    if (format === 'csv') return shareCsv(formatCueListCsv(cues, scriptFile));
    return printTables({
      title: t('cueList.title'),
      paperSize,
      readTables: async () => [() => buildCueListTable(t, cues, scriptFile, summary)],
    });
  }

  return (
    <Sheet
      title={t('cueList.export.title')}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('cueList.export.action', { format: t(`cueList.export.formats.${format}`) })}
          isBusy={isSharing || job.state?.status === 'preparing'}
          onPress={exportCues}
        />
      }
    >
      {cues.length < totalCueCount && (
        <Notice icon="funnel" message={t('cueList.export.filtered', { summary })} />
      )}
      <SegmentedControl
        label={t('cueList.export.format')}
        options={FORMATS.map((value) => ({ value, label: t(`cueList.export.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <AppText variant="secondary">{t(`cueList.export.hints.${format}`)}</AppText>
      {format === 'pdf' && <PaperSizeField value={paperSize} onChange={setPaperSize} />}
      <PrintJobSheet job={job} />
    </Sheet>
  );
}
