import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../components/SegmentedControl';
import type { PaperSize } from './sheets';

const PAPER_SIZES: readonly PaperSize[] = ['a4', 'letter'];

export function PaperSizeField(props: {
  value: PaperSize;
  onChange: (value: PaperSize) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('pdfExport.paper.label')}
      options={PAPER_SIZES.map((value) => ({ value, label: t(`pdfExport.paper.${value}`) }))}
    />
  );
}
