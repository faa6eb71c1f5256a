import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { TimelineBar } from '../../../../domain/counts/timeline';
import { AppText } from '../../../../shared/components/AppText';
import { IconOnlyButton } from '../../../../shared/components/IconOnlyButton';
import { Touchable } from '../../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../../../../shared/constants/theme';
import { useBarInsertion } from '../../hooks/useBarInsertion';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import { getBarCaption } from '../../utils/scoreText';

const BASE_WIDTH = 62;
const CHARACTER_WIDTH = 7.5;
const MAX_CHARACTER_COUNT = 20;

/** Estimated widths let the list jump to any of 512 bars without measuring them. */
function getChipWidth({ barNumber, label }: TimelineBar, textScale: number): number {
  const characterCount = Math.min(`${barNumber}${label && ` · ${label}`}`.length, MAX_CHARACTER_COUNT);
  return Math.round((BASE_WIDTH + characterCount * CHARACTER_WIDTH) * textScale);
}

function layOutChips(bars: TimelineBar[], textScale: number): { offset: number; length: number }[] {
  let totalWidth = 0;
  return bars.map((bar) => {
    const frame = { offset: totalWidth, length: getChipWidth(bar, textScale) };
    totalWidth += frame.length;
    return frame;
  });
}

interface BarChipProps {
  bar: TimelineBar;
  width: number;
  isCurrent: boolean;
  onPress: (bar: TimelineBar, isCurrent: boolean) => void;
}

const BarChip = memo(function BarChip({ bar, width, isCurrent, onPress }: BarChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress(bar, isCurrent)} style={[styles.target, { width }]}>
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
  const textScale = Math.min(useGridGeometry().textScale, BAR_MAX_FONT_SCALE);
  const frames = useMemo(() => layOutChips(bars, textScale), [bars, textScale]);

  const previousChipOffset = frames[currentBar.barNumber - 2]?.offset ?? 0;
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
        getItemLayout={(_, index) => ({ index, ...frames[index]! })}
        renderItem={({ item, index }) => (
          <BarChip
            bar={item}
            width={frames[index]!.length}
            isCurrent={item === currentBar}
            onPress={onPressBar}
          />
        )}
        initialNumToRender={5}
        windowSize={3}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
      {canEdit && (
        <IconOnlyButton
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
