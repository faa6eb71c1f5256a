import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../../shared/constants/theme';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState } from '../../state/scoreContext';
import { getSingleCountRange, listRowRuns } from '../../state/selection';
import { getRangeFrame } from '../../utils/scoreLayout';

/** Outlines the selection, or highlights the current count while counting along. */
export function SelectionOutline(): ReactElement | null {
  const { columnWidth, rowHeight } = useGridGeometry();
  const selection = useEditorState((state) => state.selection);
  const rowKeys = useEditorState((state) => state.rowKeys);
  const isRange = useEditorState((state) => state.mode === 'range');
  const playingCount = useEditorState((state) => state.playingCount);

  if (playingCount !== null) {
    return (
      <View style={[styles.playingCount, getRangeFrame(getSingleCountRange(playingCount), columnWidth)]} />
    );
  }
  if (!selection) return null;
  return (
    <>
      {listRowRuns(selection.rowKeys, rowKeys).map(({ firstIndex, rowCount }) => (
        <View
          key={firstIndex}
          testID="selectionOutline"
          style={[
            styles.outline,
            isRange && styles.range,
            getRangeFrame(selection.range, columnWidth),
            { top: firstIndex * rowHeight + 1, height: rowCount * rowHeight - 2 },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.sm + 2,
    pointerEvents: 'none',
  },
  range: { backgroundColor: colors.accentTint },
  playingCount: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.accentTint,

    pointerEvents: 'none',
  },
});
