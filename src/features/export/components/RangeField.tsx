import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPageLabel } from '../../../domain/anchors/pageLabels';
import { TextField } from '../../../shared/components/TextField';
import type { ExportContent } from '../document/exportOptions';
import type { LabelledPages, PageRangeResult } from '../document/pageRanges';

const MAX_RANGE_LENGTH = 200;

interface RangeFieldProps {
  content: ExportContent;
  labelledPages: LabelledPages;
  text: string;
  error: PageRangeResult['error'];
  onChangeText: (text: string) => void;
}

export function RangeField({
  content,
  labelledPages,
  text,
  error,
  onChangeText,
}: RangeFieldProps): ReactElement {
  const { t } = useTranslation();
  const ends = {
    first: getPageLabel(labelledPages, 1),
    last: getPageLabel(labelledPages, labelledPages.pageCount),
  };
  return (
    <TextField
      label={t(`pdfExport.range.${content}`)}
      placeholder={t('pdfExport.range.placeholder', ends)}
      hint={t(`pdfExport.range.hint.${content}`)}
      error={error && t(`pdfExport.range.${error.code}`, { ...ends, item: error.item })}
      value={text}
      onChangeText={onChangeText}
      maxCodePoints={MAX_RANGE_LENGTH}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
