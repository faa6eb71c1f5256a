import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { GridViewport } from '../../hooks/useGridViewport';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { GridColumn } from '../../utils/gridColumns';
import { buildGridRows } from '../../utils/gridRows';
import { MoveLayer } from './MoveLayer';
import { RecycledItems } from './RecycledItems';
import { RowHeader } from './RowHeader';
import { SelectionOutline } from './SelectionOutline';
import { TouchLayer } from './TouchLayer';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface GridBodyProps {
  viewport: GridViewport;
  columns: GridColumn[];
}

/** The rows. Their headers scroll with them vertically, and only the cells scroll horizontally. */
export const GridBody = memo(function GridBody({ viewport, columns }: GridBodyProps): ReactElement {
  const { t } = useTranslation();
  const { performers } = useOpenScore();
  const { rowHeaderWidth } = useGridGeometry();
  const rowKeys = useEditorState((state) => state.rowKeys);
  const rows = useMemo(() => buildGridRows(t, rowKeys, performers), [t, rowKeys, performers]);
  const { verticalRef, horizontalRef, contentSize, columnAxis, rowAxis } = viewport;

  return (
    <ScrollView
      ref={verticalRef}
      testID="rowScroller"
      onScroll={rowAxis.handleScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      keyboardShouldPersistTaps="always"
      indicatorStyle="white"
      contentContainerStyle={{ height: contentSize.height }}
    >
      <RecycledItems axis={rowAxis} items={rows} renderItem={(row) => <RowHeader row={row} />} />
      <Animated.ScrollView
        ref={horizontalRef}
        testID="countScroller"
        horizontal
        onScroll={columnAxis.handleScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={[styles.cells, { left: rowHeaderWidth }]}
      >
        <View style={contentSize}>
          <MoveLayer viewport={viewport} columns={columns} rows={rows} />
          <SelectionOutline />
          <TouchLayer viewport={viewport} rows={rows} />
        </View>
      </Animated.ScrollView>
    </ScrollView>
  );
});

const styles = StyleSheet.create({ cells: { position: 'absolute', top: 0, right: 0, bottom: 0 } });
