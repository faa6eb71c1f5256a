import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { TimelineBar } from '../../../../domain/counts/timeline';
import { AppText } from '../../../../shared/components/AppText';
import { IconButton } from '../../../../shared/components/IconButton';
import { Touchable } from '../../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../../../../shared/constants/theme';
import { useBarInsertion } from '../../hooks/useBarInsertion';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import { getBarCaption } from '../../utils/scoreText';

/** Fixed widths let the list jump to any of 512 bars without measuring them. */
function getChipWidth({ label }: TimelineBar): number {
  return label ? 152 : 82;
}

interface BarChipProps {
  bar: TimelineBar;
  isCurrent: boolean;
  onPress: (bar: TimelineBar, isCurrent: boolean) => void;
}

const BarChip = memo(function BarChip({ bar, isCurrent, onPress }: BarChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress(bar, isCurrent)} style={[styles.target, { width: getChipWidth(bar) }]}>
      <View style={[styles.chip, isCurrent && styles.currentChip]}>
        <AppText
          variant="secondaryStrong"
          color={isCurrent ? colors.accentText : colors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {getBarCaption(t, bar)}
        </AppText>
      </View>
    </Touchable>
  );
});

interface BarChipsProps {
  currentBar: TimelineBar;
  onPressBar: BarChipProps['onPress'];
}

export const BarChips = memo(function BarChips({ currentBar, onPressBar }: BarChipsProps): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useOpenScore();
  const insertBar = useBarInsertion();
  const bars = useEditorState((state) => state.timeline.bars);
  const listRef = useRef<FlatList<TimelineBar>>(null);
  const offsets = useMemo(
    () => bars.reduce((totals, bar) => [...totals, totals.at(-1)! + getChipWidth(bar)], [0]),
    [bars],
  );

  const previousChipOffset = offsets[currentBar.barNumber - 2] ?? 0;
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: previousChipOffset, animated: false }),
    [previousChipOffset],
  );

  return (
    <View style={styles.row}>
      <FlatList
        ref={listRef}
        horizontal
        data={bars}
        extraData={currentBar}
        keyExtractor={(bar) => bar.id}
        getItemLayout={(_, index) => ({ index, offset: offsets[index]!, length: getChipWidth(bars[index]!) })}
        renderItem={({ item }) => <BarChip bar={item} isCurrent={item === currentBar} onPress={onPressBar} />}
        initialNumToRender={5}
        windowSize={3}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
      {canEdit && (
        <IconButton
          icon="add-circle-outline"
          size={28}
          label={t('score.bar.add')}
          onPress={() => insertBar(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.sm, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  list: { flexGrow: 0 },
  target: { height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 3 },
  chip: {
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  currentChip: { backgroundColor: colors.accentTint, borderColor: colors.accent },
});
