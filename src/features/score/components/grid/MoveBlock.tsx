import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../../../domain/numbers';
import { AppText } from '../../../../shared/components/AppText';
import { colors, radii } from '../../../../shared/constants/theme';
import { useGridGeometry } from '../../state/gridContext';
import type { GridRow } from '../../utils/gridRows';
import { getRangeFrame } from '../../utils/scoreLayout';
import { StickyLabel } from './StickyLabel';

/** The gap between a block and the lines of its cells, in points. */
export const BLOCK_INSET = 3;

/** Appended to a #rrggbb colour: 18% opacity. */
const TINT_ALPHA = '2e';

interface MoveBlockProps {
  row: GridRow;
  /** Counts from the left edge of the parent view, which is count 1. */
  start: number;
  end: number;
  text: string;
  /** The first count in view, if the move starts before it. The label wraps within the counts from there. */
  labelStart?: number;
  /** The move began in an earlier bar. */
  isOpenAtStart?: boolean;
  /** The move goes on in the next bar. */
  isOpenAtEnd?: boolean;
}

/** Draws a move or lyric. The cells over it take the taps and carry its text for screen readers. */
export const MoveBlock = memo(function MoveBlock({
  row,
  start,
  end,
  text,
  labelStart = start,
  isOpenAtStart,
  isOpenAtEnd,
}: MoveBlockProps): ReactElement {
  const { columnWidth, rowHeight } = useGridGeometry();
  const frame = getRangeFrame({ start, end }, columnWidth);
  const startInset = isOpenAtStart ? 0 : BLOCK_INSET;
  const blockStyle = {
    left: frame.left + startInset,
    width: frame.width - startInset - (isOpenAtEnd ? 0 : BLOCK_INSET),
    top: row.index * rowHeight + BLOCK_INSET,
    height: rowHeight - 2 * BLOCK_INSET,
    backgroundColor: row.color + TINT_ALPHA,
  };
  const labelWidth =
    getRangeFrame({ start: clamp(labelStart, start, end), end }, columnWidth).width - 2 * BLOCK_INSET;
  const label = (
    <AppText variant="secondary" color={colors.text} numberOfLines={2} style={styles.text}>
      {isOpenAtStart ? `… ${text}` : text}
    </AppText>
  );
  return (
    <View
      aria-hidden
      testID="moveBlock"
      style={[
        styles.block,
        end > start && styles.clipped,
        isOpenAtStart && styles.openStart,
        isOpenAtEnd && styles.openEnd,
        blockStyle,
      ]}
    >
      {start === end ? (
        label
      ) : (
        <StickyLabel {...frame} style={{ width: labelWidth }}>
          {label}
        </StickyLabel>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { position: 'absolute', justifyContent: 'center', borderRadius: radii.sm },
  clipped: { overflow: 'hidden' },
  openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  text: { paddingHorizontal: 6, lineHeight: 16 },
});
