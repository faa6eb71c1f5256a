import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnchorLocation } from '../../domain/anchors/anchorLocations';
import { fitCropToContent, getPageFrame } from '../../domain/anchors/pageCrop';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import type { PageSelection } from '../../domain/anchors/wordSelection';
import type { PageAnnotations } from '../../domain/cues/scriptAnnotations';
import type { Standby } from '../../domain/cues/standbys';
import { CUE_COLORS } from '../constants/cueTypes';
import { colors } from '../constants/theme';
import { useContentBounds } from '../pdf/usePdfQueries';
import { FlagMargin } from './FlagMargin';
import { LeaderLines } from './LeaderLines';
import type { MarginItem, OpenScript } from './openScript';
import type { Highlight } from './PageHighlight';
import { layOutRowMargins } from './pageRows';
import type { ScriptColumns } from './scriptColumns';
import { ScriptPageView } from './ScriptPageView';
import type { SelectionListener } from './selectionGestures';
import { SideMargin } from './SideMargin';

interface ScriptPageRowProps {
  script: OpenScript;
  page: number;
  top: number;
  height: number;
  columns: ScriptColumns;
  annotations: PageAnnotations;
  isDark: boolean;
  isScrollingSideways: boolean;
  emphasizedCueId?: string;
  selection: PageSelection | null;
  onSelect?: SelectionListener;
  onDoubleTap?: (scriptOffset: number) => void;
  onPressItem?: (item: MarginItem) => void;
  onLongPressItem?: (item: MarginItem) => void;
  /** `rowY` is measured from this row's top, and may be outside the row. */
  onDropStandby?: (standby: Standby, rowY: number) => void;
}

function listHighlights({ cues, notes, chartLinks }: PageAnnotations, emphasizedCueId?: string): Highlight[] {
  const createHighlight = (id: string, location: AnchorLocation, color: string): Highlight => ({
    id,
    rect: location.rect,
    color,
    isDashed: location.needsReview,
    isEmphasized: id === emphasizedCueId,
  });
  return [
    ...chartLinks.map((link) => createHighlight(link.id, link.location, colors.textSecondary)),
    ...notes.map((note) => createHighlight(note.id, note.location, colors.accent)),
    ...cues.map((cue) => createHighlight(cue.id, cue.location, CUE_COLORS[cue.type])),
  ];
}

export const ScriptPageRow = memo(function ScriptPageRow({
  script,
  page,
  top,
  height,
  columns,
  annotations,
  emphasizedCueId,
  onPressItem,
  onLongPressItem,
  onDropStandby,
  ...pageViewProps
}: ScriptPageRowProps): ReactElement {
  const contentBounds = useContentBounds(script.path, page).data;
  const crop = contentBounds ? fitCropToContent(script.crop, contentBounds) : script.crop;
  const frame = getPageFrame(columns.paperWidth, script.pageSizes[page - 1]!, crop);
  const margins = layOutRowMargins(annotations, columns, frame.pageHeight, height);
  return (
    <View style={[styles.row, { top, left: columns.inset, height }]}>
      <FlagMargin
        margins={margins}
        columns={columns}
        onPressItem={onPressItem}
        onDropStandby={onDropStandby}
      />
      <ScriptPageView
        {...pageViewProps}
        path={script.path}
        page={page}
        pageLabel={getPageLabel(script.scriptFile, page)}
        frame={frame}
        height={height}
        highlights={listHighlights(annotations, emphasizedCueId)}
      />
      <SideMargin
        productionId={script.productionId}
        margins={margins}
        columns={columns}
        onPressItem={onPressItem}
        onLongPressItem={onLongPressItem}
      />
      {margins.cues.length > 0 && (
        <LeaderLines boxes={margins.cues} columns={columns} frame={frame} height={height} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { position: 'absolute', flexDirection: 'row' } });
