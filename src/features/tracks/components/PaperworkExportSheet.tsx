import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPerformer, type Subject } from '../../../domain/stage/stageData';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import type { TrackLayout } from '../print/readTrackTables';
import { TrackExportSheet } from './TrackExportSheet';

const LAYOUTS: readonly TrackLayout[] = ['trackSheets', 'runSheet'];

interface PaperworkExportSheetProps {
  productionId: string;
  /** Those that are on stage in at least one chart. */
  subjects: Subject[];
  onClose: () => void;
}

/** Exports the whole cast's track sheets, or the run sheet. */
export function PaperworkExportSheet({
  productionId,
  subjects,
  onClose,
}: PaperworkExportSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'tracks.export' });
  const [layout, setLayout] = useState<TrackLayout>('trackSheets');
  const performers = subjects.filter(isPerformer);
  const setItems = subjects.filter((subject) => !isPerformer(subject));
  const hints = {
    trackSheets: t('trackSheetsHint', { count: performers.length }),
    runSheet: t(setItems.length > 0 ? 'runSheetHint' : 'runSheetEmpty'),
  };
  return (
    <TrackExportSheet
      productionId={productionId}
      request={{ layout, title: t(layout), subjects: layout === 'runSheet' ? setItems : performers }}
      hint={hints[layout]}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('contents')}
        options={LAYOUTS.map((value) => ({ value, label: t(value) }))}
        value={layout}
        onChange={setLayout}
      />
    </TrackExportSheet>
  );
}
