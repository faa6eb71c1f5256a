import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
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
import { GutterLines, PaperLines } from './LeaderLines';
import type { MarginItem, OpenScript } from './openScript';
import type { Highlight } from './PageHighlight';
import { layOutRowMargins } from './pageRows';
import { PinnedMargin } from './PinnedMargin';
import { getRowWidth, type ScriptColumns } from './scriptColumns';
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
  /** Set while the paper scrolls sideways. */
  scrollX: SharedValue<number> | null;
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
  scrollX,
  emphasizedCueId,
  onPressItem,
  onLongPressItem,
  onDropStandby,
  ...pageViewProps
}: ScriptPageRowProps): ReactElement {
  const contentBounds = useContentBounds(script.path, page).data;
  const crop = contentBounds ? fitCropToContent(script.crop, contentBounds) : script.crop;
  const frame = getPageFrame(columns.paperWidth, script.pageSizes[page - 1]!, crop);
  const { pageHeight } = frame;
  const margins = useMemo(
    () => layOutRowMargins(annotations, columns, pageHeight, height),
    [annotations, columns, pageHeight, height],
  );
  const sideMargin = (
    <SideMargin
      productionId={script.productionId}
      margins={margins}
      columns={columns}
      onPressItem={onPressItem}
      onLongPressItem={onLongPressItem}
    />
  );
  return (
    <View
      style={[
        styles.row,
        { top, left: columns.inset, width: getRowWidth(columns) - 2 * columns.inset, height },
      ]}
    >
      <PinnedMargin
        width={columns.flagWidth + columns.gutterWidth}
        scrollX={scrollX}
        isDark={pageViewProps.isDark}
      >
        <GutterLines boxes={margins.cues} columns={columns} />
        <FlagMargin
          margins={margins}
          columns={columns}
          onPressItem={onPressItem}
          onDropStandby={onDropStandby}
        />
        {columns.hasSingleMargin && sideMargin}
      </PinnedMargin>
      <ScriptPageView
        {...pageViewProps}
        path={script.path}
        page={page}
        pageLabel={getPageLabel(script.scriptFile, page)}
        frame={frame}
        height={height}
        highlights={listHighlights(annotations, emphasizedCueId)}
        isScrollingSideways={scrollX !== null}
      />
      <PaperLines boxes={margins.cues} columns={columns} frame={frame} />
      {!columns.hasSingleMargin && sideMargin}
    </View>
  );
});

const styles = StyleSheet.create({ row: { position: 'absolute', flexDirection: 'row' } });
