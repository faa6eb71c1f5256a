import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ChartWindow } from '../../../database/repositories/chartOrder';
import { insertChart } from '../../../database/repositories/charts';
import { clamp } from '../../../domain/numbers';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';
import { useSave } from '../../../shared/hooks/useSave';
import { ChartPickerSheet } from '../../../shared/stage/ChartPickerSheet';
import { ChartThumbnail, THUMBNAIL_ASPECT_RATIO } from '../../../shared/stage/ChartThumbnail';
import { getChartCaption } from '../../../shared/stage/stageText';
import { useEditorLayout } from '../hooks/useEditorLayout';

/** From this window height, a phone has room for larger thumbnails. */
const TALL_PHONE_HEIGHT = 740;
const SIZES = {
  compact: { thumbnailWidth: 54, visibleCount: 3 },
  tall: { thumbnailWidth: 66, visibleCount: 3 },
  tablet: { thumbnailWidth: 84, visibleCount: 5 },
};

export interface ChartStripProps {
  productionId: string;
  chartWindow: ChartWindow;
  canEdit: boolean;
  onOpenChart: (chartId: string) => void;
}

/** The open chart and its neighbours. A tap on the open chart lists them all. */
export const ChartStripItems = memo(function ChartStripItems({
  productionId,
  chartWindow,
  canEdit,
  onOpenChart,
}: ChartStripProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const { width, height } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const phoneSize = height >= TALL_PHONE_HEIGHT && width > 360 ? SIZES.tall : SIZES.compact;
  const { thumbnailWidth, visibleCount } = useEditorLayout() === 'tablet' ? SIZES.tablet : phoneSize;
  const frameHeight = Math.round(thumbnailWidth * THUMBNAIL_ASPECT_RATIO) + 8;

  const { chart, previousCharts, nextCharts } = chartWindow;
  const charts = [...[...previousCharts].reverse(), chart, ...nextCharts];
  const firstIndex = clamp(
    previousCharts.length - (visibleCount - 1) / 2,
    0,
    Math.max(0, charts.length - visibleCount),
  );
  const addChart = (): void =>
    void save(async (store) =>
      onOpenChart(await insertChart(store, productionId, { side: 'after', chartId: chart.id })),
    );

  return (
    <View style={styles.charts}>
      {charts.slice(firstIndex, firstIndex + visibleCount).map((item) => (
        <Touchable
          key={item.id}
          aria-label={item === chart ? t('charts.strip.jump') : getChartCaption(t, item)}
          onPress={() => (item === chart ? setIsPickerOpen(true) : onOpenChart(item.id))}
        >
          <View style={[styles.frame, item === chart && styles.currentFrame]}>
            <ChartThumbnail productionId={productionId} chartId={item.id} width={thumbnailWidth} />
          </View>
          <AppText
            variant="caption"
            color={item === chart ? colors.accentText : undefined}
            isCentered
            isTabular
            allowFontScaling={false}
          >
            {item.number}
          </AppText>
        </Touchable>
      ))}
      {canEdit && (
        <Touchable
          aria-label={t('charts.strip.add')}
          onPress={addChart}
          style={[styles.addButton, { height: frameHeight }]}
        >
          <Icon name="add" size={22} />
        </Touchable>
      )}
      {isPickerOpen && (
        <ChartPickerSheet
          productionId={productionId}
          title={t('charts.strip.jump')}
          selectedChartIds={[chart.id]}
          onClose={() => setIsPickerOpen(false)}
          onPick={({ id }) => {
            setIsPickerOpen(false);
            onOpenChart(id);
          }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  charts: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  frame: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.sm },
  currentFrame: { borderColor: colors.accent },
  addButton: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.sm,
  },
});
