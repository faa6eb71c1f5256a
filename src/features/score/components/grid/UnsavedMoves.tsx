import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '../../../../shared/constants/theme';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { GridRow } from '../../utils/gridRows';
import { getRangeFrame } from '../../utils/scoreLayout';
import { MoveBlock } from './MoveBlock';

/** Draws the draft and the moves that are being saved over the stored ones, so that typing renders nothing else. */
export function UnsavedMoves({ rows }: { rows: GridRow[] }): ReactElement {
  const { editor } = useOpenScore();
  const { columnWidth, rowHeight } = useGridGeometry();
  const selection = useEditorState((state) => state.selection);
  const draftText = useEditorState((state) => state.draftText);
  const unsavedMoves = useStore(editor.writer.state, (state) => state.unsavedMoves);

  const moves = unsavedMoves.map(({ area, span }) => ({ rowKeys: area.rowKeys, ...span }));
  if (selection && draftText !== null)
    moves.push({ rowKeys: selection.rowKeys, ...selection.range, text: draftText });
  return (
    <View style={styles.layer}>
      {moves.map(({ rowKeys, ...span }, moveIndex) =>
        rows
          .filter((row) => rowKeys.includes(row.key))
          .map((row) => (
            <Fragment key={`${moveIndex}:${row.key}`}>
              <View
                style={[
                  styles.backdrop,
                  getRangeFrame(span, columnWidth),
                  { top: row.index * rowHeight + 1, height: rowHeight - 2 },
                ]}
              />
              {span.text !== '' && <MoveBlock row={row} {...span} />}
            </Fragment>
          )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  backdrop: { position: 'absolute', backgroundColor: colors.background },
});
