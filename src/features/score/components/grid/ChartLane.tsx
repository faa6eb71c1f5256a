import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScoreLink } from '../../../../database/repositories/scoreLinks';
import { separateRanges } from '../../../../domain/counts/chartTiming';
import { areRangesOverlapping } from '../../../../domain/counts/timeline';
import { AppText } from '../../../../shared/components/AppText';
import { Touchable } from '../../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../../shared/constants/theme';
import { useLocalQuery } from '../../../../shared/hooks/useLocalQuery';
import { ChartThumbnail } from '../../../../shared/stage/ChartThumbnail';
import { getChartWindowQuery } from '../../../../shared/stage/stageQueries';
import { getChartCaption } from '../../../../shared/stage/stageText';
import { useMountedRange, type ScrollAxis } from '../../hooks/useScrollAxis';
import { useGridGeometry } from '../../state/gridContext';
import { useOpenScore } from '../../state/scoreContext';
import { getColumnCounts, getRangeFrame } from '../../utils/scoreLayout';
import { BLOCK_INSET } from './MoveBlock';
import { PinnedLane } from './PinnedLane';
import { StickyLabel } from './StickyLabel';

/** Two lines at the default text size. */
const CAPTION_HEIGHT = 36;
const PHONE_SIZES = { laneHeight: 52, thumbnailWidth: 50 };
const TABLET_SIZES = { laneHeight: 72, thumbnailWidth: 78 };

const LinkedChart = memo(function LinkedChart({
  link,
  thumbnailWidth,
}: {
  link: ScoreLink;
  thumbnailWidth: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productionId } = useOpenScore();
  const frame = getRangeFrame(link, useGridGeometry().columnWidth);
  const { chartId } = link;
  const chart = useLocalQuery(getChartWindowQuery(productionId, chartId))?.chart;
  if (!chart) return null;

  const caption = getChartCaption(t, chart);
  return (
    <Touchable
      aria-label={t('score.grid.openChart', { caption })}
      onPress={() => navigation.navigate('ChartEditor', { productionId, chartId })}
      style={[styles.chart, { left: frame.left + BLOCK_INSET, width: frame.width - 2 * BLOCK_INSET }]}
    >
      <StickyLabel {...frame} style={styles.label}>
        <ChartThumbnail productionId={productionId} chartId={chartId} width={thumbnailWidth} />
        <AppText variant="secondaryStrong" numberOfLines={2} style={styles.caption}>
          {caption}
        </AppText>
      </StickyLabel>
    </Touchable>
  );
});

interface ChartLaneProps {
  links: ScoreLink[];
  columnAxis: ScrollAxis;
}

function LinkedCharts({
  links,
  columnAxis,
  thumbnailWidth,
}: ChartLaneProps & { thumbnailWidth: number }): ReactElement[] {
  const mountedCounts = getColumnCounts(useMountedRange(columnAxis));
  const separatedLinks = useMemo(() => separateRanges(links), [links]);
  return separatedLinks
    .filter((link) => areRangesOverlapping(link, mountedCounts))
    .map((link) => <LinkedChart key={link.id} link={link} thumbnailWidth={thumbnailWidth} />);
}

/** The linked charts, each above its counts. */
export const ChartLane = memo(function ChartLane(props: ChartLaneProps): ReactElement {
  const { hasNames, textScale } = useGridGeometry();
  const { laneHeight, thumbnailWidth } = hasNames ? TABLET_SIZES : PHONE_SIZES;
  return (
    <PinnedLane height={Math.max(laneHeight, CAPTION_HEIGHT * textScale + spacing.md)}>
      <LinkedCharts {...props} thumbnailWidth={thumbnailWidth} />
    </PinnedLane>
  );
});

const styles = StyleSheet.create({
  chart: {
    position: 'absolute',
    top: BLOCK_INSET,
    bottom: BLOCK_INSET,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderRadius: radii.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 6 },
  caption: { flexShrink: 1 },
});
