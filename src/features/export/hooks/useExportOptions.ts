import { useState } from 'react';
import { CUE_TYPES } from '../../../shared/constants/cueTypes';
import { usePaperSize } from '../../../shared/print/usePaperSize';
import type { ExportContent, ExportOptions } from '../document/exportOptions';

export interface ExportForm {
  options: ExportOptions;
  updateOptions: (changes: Partial<ExportOptions>) => void;
  rangeText: string;
  setRangeText: (text: string) => void;
}

/** Only the paper is remembered, so that a later export never leaves out cues because an earlier one did. */
export function useExportOptions(productionId: string, initialContent: ExportContent): ExportForm {
  const [paperSize, setPaperSize] = usePaperSize(productionId);
  const [choices, setChoices] = useState<Omit<ExportOptions, 'paperSize'>>({
    content: initialContent,
    chartsPerSheet: 1,
    scriptLayout: 'landscape',
    cueTypes: CUE_TYPES,
    includesNotes: true,
  });
  const [rangeTexts, setRangeTexts] = useState({ charts: '', script: '', score: '' });

  function updateOptions({ paperSize: nextPaperSize, ...changes }: Partial<ExportOptions>): void {
    if (nextPaperSize) setPaperSize(nextPaperSize);
    setChoices((current) => ({ ...current, ...changes }));
  }

  return {
    options: { ...choices, paperSize },
    updateOptions,
    rangeText: rangeTexts[choices.content],
    setRangeText: (text) => setRangeTexts((current) => ({ ...current, [choices.content]: text })),
  };
}
