import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listBarsInRange, type TimelineBar } from '../../../../domain/counts/timeline';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, spacing } from '../../../../shared/constants/theme';
import { useMountedRange, type ScrollAxis } from '../../hooks/useScrollAxis';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { GridColumn } from '../../utils/gridColumns';
import { getColumnCounts, getRangeFrame } from '../../utils/scoreLayout';
import { getBarCaption } from '../../utils/scoreText';
import { CountLabel } from './CountLabel';
import { PinnedLane } from './PinnedLane';
import { RecycledItems } from './RecycledItems';
import { StickyLabel } from './StickyLabel';

const BAR_NAME_LANE_HEIGHT = 26;

const BarCaption = memo(function BarCaption({ bar }: { bar: TimelineBar }): ReactElement {
  const { t } = useTranslation();
  const frame = getRangeFrame(bar, useGridGeometry().columnWidth);
  return (
    <View style={[styles.bar, frame]}>
      <StickyLabel {...frame}>
        <AppText variant="overline" numberOfLines={1} style={styles.barCaption}>
          {getBarCaption(t, bar)}
        </AppText>
      </StickyLabel>
    </View>
  );
});

function BarCaptions({ columnAxis }: { columnAxis: ScrollAxis }): ReactElement[] {
  const timeline = useEditorState((state) => state.timeline);
  const mountedCounts = getColumnCounts(useMountedRange(columnAxis));
  return listBarsInRange(timeline, mountedCounts).map((bar) => <BarCaption key={bar.id} bar={bar} />);
}

interface CountHeaderProps {
  columns: GridColumn[];
  columnAxis: ScrollAxis;
  currentBar: TimelineBar;
  onOpenBarMenu: (bar: TimelineBar) => void;
}

export const CountHeader = memo(function CountHeader({
  columns,
  columnAxis,
  currentBar,
  onOpenBarMenu,
}: CountHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useOpenScore();
  const { countHeaderHeight, textScale, hasNames } = useGridGeometry();

  const barName = (
    <AppText
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      isTabular
      style={styles.barName}
    >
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
        <PinnedLane height={BAR_NAME_LANE_HEIGHT * textScale}>
          <BarCaptions columnAxis={columnAxis} />
        </PinnedLane>
      )}
      <PinnedLane height={countHeaderHeight} corner={corner}>
        <RecycledItems
          axis={columnAxis}
          items={columns}
          renderItem={(column) => <CountLabel {...column} />}
        />
      </PinnedLane>
    </View>
  );
});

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
