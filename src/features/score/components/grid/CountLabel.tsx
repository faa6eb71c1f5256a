import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { colors } from '../../../../shared/constants/theme';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState } from '../../state/scoreContext';
import type { GridColumn } from '../../utils/gridColumns';

/** The count within its bar, above the global count. */
export const CountLabel = memo(function CountLabel({ bar, globalCount }: GridColumn): ReactElement {
  const { columnWidth } = useGridGeometry();
  const isPlaying = useEditorState((state) => state.playingCount === globalCount);
  const isSelected = useEditorState(
    ({ selection, playingCount }) =>
      playingCount === null &&
      selection !== null &&
      selection.range.start <= globalCount &&
      globalCount <= selection.range.end,
  );
  const selectedColor = isSelected ? colors.accentText : undefined;
  const color = isPlaying ? colors.textOnAccent : selectedColor;
  return (
    <View
      aria-hidden
      testID={isPlaying ? 'playingCount' : undefined}
      style={[
        styles.label,
        globalCount === bar.end && styles.lastInBar,
        isPlaying && styles.playing,
        { left: (globalCount - 1) * columnWidth, width: columnWidth },
      ]}
    >
      <AppText variant="header" color={color} isTabular>
        {globalCount - bar.start + 1}
      </AppText>
      <AppText variant="caption" color={color} isTabular>
        {globalCount}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  lastInBar: { borderRightWidth: 2, borderRightColor: colors.borderStrong },
  playing: { backgroundColor: colors.accentFill },
});
