import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clipSpans } from '../../../../domain/counts/phrases';
import { listBarsInRange, type CountRange, type TimelineBar } from '../../../../domain/counts/timeline';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, spacing } from '../../../../shared/constants/theme';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import { getRangeFrame, listCounts } from '../../utils/scoreLayout';
import { getBarCaption } from '../../utils/scoreText';
import { CountLabel } from './CountLabel';
import { PinnedLane } from './PinnedLane';
import { StickyLabel } from './StickyLabel';

const BAR_NAME_LANE_HEIGHT = 26;

interface CountHeaderProps {
  mountedCounts: CountRange;
  currentBar: TimelineBar;
  onOpenBarMenu: (bar: TimelineBar) => void;
}

export function CountHeader({ mountedCounts, currentBar, onOpenBarMenu }: CountHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useOpenScore();
  const { countHeaderHeight, columnWidth, hasNames } = useGridGeometry();
  const bars = listBarsInRange(
    useEditorState((state) => state.timeline),
    mountedCounts,
  );

  const barName = (
    <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1} isTabular style={styles.barName}>
      {t('score.bar.name', { number: currentBar.barNumber })}
    </AppText>
  );
  const corner = canEdit ? (
    <Touchable
      aria-label={t('score.bar.options', { number: currentBar.barNumber })}
      onPress={() => onOpenBarMenu(currentBar)}
      style={styles.corner}
    >
      {barName}
      <Icon name="ellipsis-horizontal" size={16} />
    </Touchable>
  ) : (
    <View style={styles.corner}>{barName}</View>
  );

  return (
    <View style={styles.header}>
      {hasNames && (
        <PinnedLane height={BAR_NAME_LANE_HEIGHT}>
          {bars.map((bar) => (
            <View key={bar.id} style={[styles.bar, getRangeFrame(bar, columnWidth)]}>
              <StickyLabel {...getRangeFrame(bar, columnWidth)}>
                <AppText
                  variant="overline"
                  numberOfLines={1}
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                  style={styles.barCaption}
                >
                  {getBarCaption(t, bar)}
                </AppText>
              </StickyLabel>
            </View>
          ))}
        </PinnedLane>
      )}
      <PinnedLane height={countHeaderHeight} corner={corner}>
        {bars.flatMap((bar) =>
          clipSpans([bar], mountedCounts)
            .flatMap(listCounts)
            .map((globalCount) => <CountLabel key={globalCount} bar={bar} globalCount={globalCount} />),
        )}
      </PinnedLane>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  corner: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  barName: { textTransform: 'uppercase' },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRightWidth: 2,
    borderRightColor: colors.borderStrong,
  },
  barCaption: { paddingHorizontal: spacing.sm },
});
