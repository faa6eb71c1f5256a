import { memo, useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getPageFrame, getTypicalPage } from '../../domain/anchors/pageCrop';
import type { PageSelection } from '../../domain/anchors/wordSelection';
import { getPageAnnotations, type AnnotationsByPage } from '../../domain/cues/scriptAnnotations';
import type { Standby } from '../../domain/cues/standbys';
import type { Point, Size } from '../../domain/stage/geometry';
import { useIsTablet } from '../hooks/useIsTablet';
import { useStableCallback } from '../hooks/useStableCallback';
import { usePagePrefetch } from '../pdf/usePdfQueries';
import { MeasuredArea } from '../stage/MeasuredArea';
import type { MarginItem, OpenScript } from './openScript';
import { buildPageRows, toScriptOffset } from './pageRows';
import { PinchPreview } from './PinchPreview';
import {
  getLargestChartStyle,
  getRowWidth,
  getScriptColumns,
  MAX_ZOOM,
  type TextZoom,
} from './scriptColumns';
import { ScriptPageRow } from './ScriptPageRow';
import { getPageWidthPixels } from './ScriptPageView';
import type { SelectionListener } from './selectionGestures';
import { useScriptScroll, type ScrollPosition } from './useScriptScroll';
import { useScriptZoom } from './useScriptZoom';
import { ZoomControls } from './ZoomControls';

const SCROLL_EVENT_INTERVAL_MS = 50;

export interface ScriptPagesHandle {
  scrollToPosition: (position: ScrollPosition) => void;
  zoomBy: (factor: number) => void;
}

/** The callbacks must keep their identity, or every mounted page renders again. */
interface ScriptPagesProps {
  ref: Ref<ScriptPagesHandle>;
  script: OpenScript;
  pages: AnnotationsByPage;
  initialPosition: ScrollPosition;
  onPositionChange: (position: ScrollPosition) => void;
  /** A dark page, with charts by number only. */
  isShowMode?: boolean;
  /** Rendered ahead of time, as well as the two pages after the mounted ones. */
  upcomingPages?: number[];
  /** Drawn with a heavier highlight. */
  emphasizedCueId?: string;
  selection?: PageSelection | null;
  onSelect?: SelectionListener;
  /** Set while each tap edits, so that two quick taps do not zoom. */
  isDoubleTapDisabled?: boolean;
  onPressItem?: (item: MarginItem) => void;
  onLongPressItem?: (item: MarginItem) => void;
  onDropStandby?: (standby: Standby, scriptOffset: number) => void;
}

/** The script's pages in one scrolling column, with flags on the left and notes and charts on the right. */
export const ScriptPages = memo(function ScriptPages(props: ScriptPagesProps): ReactElement {
  return <MeasuredArea>{(size) => <MeasuredScriptPages {...props} size={size} />}</MeasuredArea>;
});

function MeasuredScriptPages({
  ref,
  script,
  pages,
  size,
  initialPosition,
  onPositionChange,
  isShowMode = false,
  upcomingPages = [],
  emphasizedCueId,
  selection,
  onSelect,
  isDoubleTapDisabled,
  onPressItem,
  onLongPressItem,
  onDropStandby,
}: ScriptPagesProps & { size: Size }): ReactElement {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<Animated.ScrollView>(null);
  const typicalPageSize = script.pageSizes[getTypicalPage(script.pageSizes.length) - 1]!;
  const textWidth = typicalPageSize.width * script.crop.width;
  const { productionId, typeSize, hasCharts, storedZooms } = script;
  const largestChartStyle = getLargestChartStyle({ isShowMode, isTablet: useIsTablet(), hasCharts });

  const constraints = useMemo(
    () => ({ viewWidth: size.width, textWidth, typeSize, largestChartStyle, isShowMode }),
    [size.width, textWidth, typeSize, largestChartStyle, isShowMode],
  );
  const { zoom, ...horizontal } = useScriptZoom(horizontalRef, { productionId, constraints, storedZooms });
  const columns = useMemo(() => getScriptColumns(constraints, zoom), [constraints, zoom]);
  const rows = useMemo(() => buildPageRows(script, pages, columns), [script, pages, columns]);
  const vertical = useScriptScroll(verticalRef, {
    rows,
    viewSize: size,
    initialPosition,
    onPositionChange,
  });

  const lastMountedPage = vertical.pages.at(-1)!;
  usePagePrefetch({
    path: script.path,
    pages: [...new Set([...upcomingPages, lastMountedPage + 1, lastMountedPage + 2])].filter(
      (page) => page >= 1 && page <= rows.length,
    ),
    widthPixels: getPageWidthPixels(getPageFrame(columns.paperWidth, typicalPageSize, script.crop)),
    variant: isShowMode ? 'dark' : 'paper',
  });

  function zoomAround(factor: number, focus: Point): void {
    vertical.pinViewY(focus.y);
    horizontal.zoomBy(factor, focus.x);
  }

  // The text stays still at the reading line, or at the cue or page that was last jumped to.
  const stepZoom = useStableCallback((factor: number) => horizontal.zoomBy(factor));
  const toggleTextFit = useStableCallback((scriptOffset: number) => {
    vertical.pinViewY(vertical.toViewY(scriptOffset));
    horizontal.toggleTextFit();
  });
  const dropStandby = useStableCallback((standby: Standby, rowY: number) =>
    onDropStandby?.(standby, toScriptOffset(rows, rows[standby.page - 1]!.top + rowY)),
  );

  useImperativeHandle(ref, () => ({
    scrollToPosition: vertical.scrollToPosition,
    zoomBy: stepZoom,
  }));

  const getScale = (other: TextZoom): number =>
    getScriptColumns(constraints, other).paperWidth / columns.paperWidth;
  const rowWidth = getRowWidth(columns);
  const isScrollingSideways = rowWidth > size.width + 1;
  return (
    <>
      <PinchPreview
        size={size}
        minScale={getScale('margins')}
        maxScale={getScale(MAX_ZOOM)}
        onPinchEnd={zoomAround}
      >
        <Animated.ScrollView
          ref={horizontalRef}
          horizontal
          bounces={false}
          scrollEnabled={isScrollingSideways}
          scrollsToTop={false}
          onScroll={horizontal.handleScroll}
          onContentSizeChange={horizontal.handleContentSizeChange}
        >
          <ScrollView
            ref={verticalRef}
            testID="script-pages"
            nestedScrollEnabled
            scrollsToTop={false}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            onScroll={vertical.handleScroll}
            onContentSizeChange={vertical.restorePosition}
            style={{ width: rowWidth, height: size.height }}
          >
            <View style={{ height: vertical.contentHeight }}>
              {vertical.pages.map((page) => {
                const annotations = getPageAnnotations({ pages }, page);
                return (
                  <ScriptPageRow
                    key={page}
                    script={script}
                    page={page}
                    top={rows[page - 1]!.top}
                    height={rows[page - 1]!.height}
                    columns={columns}
                    annotations={annotations}
                    isDark={isShowMode}
                    scrollX={isScrollingSideways ? horizontal.scrollX : null}
                    emphasizedCueId={annotations.cues.find((cue) => cue.id === emphasizedCueId)?.id}
                    selection={selection?.page === page ? selection : null}
                    onSelect={onSelect}
                    onDoubleTap={isDoubleTapDisabled ? undefined : toggleTextFit}
                    onPressItem={onPressItem}
                    onLongPressItem={onLongPressItem}
                    onDropStandby={onDropStandby && dropStandby}
                  />
                );
              })}
            </View>
          </ScrollView>
        </Animated.ScrollView>
      </PinchPreview>
      <ZoomControls zoom={zoom} onZoomBy={stepZoom} />
    </>
  );
}
