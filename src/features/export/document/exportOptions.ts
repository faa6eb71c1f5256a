import type { CueType } from '../../../domain/entities';
import type { Orientation, PaperSize } from '../../../shared/print/sheets';

export type ExportContent = 'charts' | 'script' | 'score';
type ChartsPerSheet = 1 | 2 | 4 | 6;
type ScriptLayout = 'landscape' | 'facing';

export interface ExportOptions {
  content: ExportContent;
  paperSize: PaperSize;
  chartsPerSheet: ChartsPerSheet;
  scriptLayout: ScriptLayout;
  cueTypes: readonly CueType[];
  includesNotes: boolean;
}

export const CHART_GRIDS: Record<ChartsPerSheet, { orientation: Orientation; columnCount: number }> = {
  1: { orientation: 'landscape', columnCount: 1 },
  2: { orientation: 'portrait', columnCount: 1 },
  4: { orientation: 'landscape', columnCount: 2 },
  6: { orientation: 'portrait', columnCount: 2 },
};

export function getOrientation({ content, chartsPerSheet, scriptLayout }: ExportOptions): Orientation {
  if (content === 'charts') return CHART_GRIDS[chartsPerSheet].orientation;
  return content === 'script' && scriptLayout === 'facing' ? 'portrait' : 'landscape';
}
