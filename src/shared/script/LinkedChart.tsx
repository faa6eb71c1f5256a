import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlacedChartLink } from '../../domain/cues/scriptAnnotations';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { colors, fonts, spacing } from '../constants/theme';
import { ChartThumbnail } from '../stage/ChartThumbnail';
import { StaticChart } from '../stage/StaticChart';
import { CHART_CAPTION_HEIGHT, SIDE_PADDING, type ScriptColumns } from './scriptColumns';
import { getLinkCaption } from './scriptText';

/** A narrower thumbnail is captioned by its number alone. */
const MIN_TITLED_WIDTH = 100;
const TAB_WIDTH = 24;
const TAB_RADIUS = 6;

interface LinkedChartProps {
  productionId: string;
  link: PlacedChartLink;
  columns: ScriptColumns;
}

/** A chart in a page's margin, in the style that `columns` has room for. */
export function LinkedChart({ productionId, link, columns }: LinkedChartProps): ReactElement {
  const { t } = useTranslation();
  const { chartStyle, sideWidth, chartHeight } = columns;
  // The drawing follows the page and its flags, so that no single render takes a whole frame.
  const isDrawn = useDeferredValue(true, false);
  const drawingHeight = chartHeight - CHART_CAPTION_HEIGHT;
  const width = sideWidth - 2 * SIDE_PADDING;
  const caption = width < MIN_TITLED_WIDTH ? link.chartNumber : getLinkCaption(t, link);
  if (chartStyle === 'tab') {
    return (
      <View style={[styles.tab, { height: chartHeight }, columns.hasSingleMargin && styles.freeTab]}>
        <Icon name="apps" size={10} color={colors.accentText} />
        <AppText
          variant="caption"
          color={colors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.tabNumber}
        >
          {link.chartNumber}
        </AppText>
      </View>
    );
  }
  if (chartStyle === 'thumbnail') {
    return (
      <View style={{ width }}>
        <View style={{ height: drawingHeight }}>
          {isDrawn && <ChartThumbnail productionId={productionId} chartId={link.chartId} width={width} />}
        </View>
        <AppText variant="caption" isCentered numberOfLines={1} maxFontSizeMultiplier={1}>
          {caption}
        </AppText>
      </View>
    );
  }
  return (
    <View style={{ width }}>
      <AppText
        variant="secondaryStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.chartTitle}
      >
        {caption}
      </AppText>
      <View style={{ height: drawingHeight }}>
        {isDrawn && (
          <StaticChart
            productionId={productionId}
            chartId={link.chartId}
            width={width}
            height={drawingHeight}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    width: TAB_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: TAB_RADIUS,
    borderBottomRightRadius: TAB_RADIUS,
    backgroundColor: colors.raised,
  },
  freeTab: { width: 32, borderTopLeftRadius: TAB_RADIUS, borderBottomLeftRadius: TAB_RADIUS },
  tabNumber: { fontFamily: fonts.bold, fontSize: 10, lineHeight: 12 },
  chartTitle: {
    height: CHART_CAPTION_HEIGHT,
    lineHeight: CHART_CAPTION_HEIGHT,
    paddingHorizontal: spacing.md,
  },
});
