import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NumberedChart } from '../../../domain/stage/chartSearch';
import { AppText } from '../../../shared/components/AppText';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Touchable } from '../../../shared/components/Touchable';
import { colors } from '../../../shared/constants/theme';
import { ChartThumbnail } from '../../../shared/stage/ChartThumbnail';
import { getChartCaption, getChartTitle } from '../../../shared/stage/stageText';
import { CARD_INSET, chartsScreenStyles as styles } from '../styles/chartsScreenStyles';

interface ChartCardProps {
  productionId: string;
  chart: NumberedChart;
  countsText: string | null;
  width: number;
  isCurrent: boolean;
  onOpen: (chartId: string) => void;
  onOpenMenu: (chart: NumberedChart) => void;
}

export const ChartCard = memo(function ChartCard({
  productionId,
  chart,
  countsText,
  width,
  isCurrent,
  onOpen,
  onOpenMenu,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const caption = getChartCaption(t, chart);
  return (
    <View style={[styles.card, isCurrent && styles.currentCard, { width }]}>
      <Touchable
        aria-label={caption}
        onPress={() => onOpen(chart.id)}
        onLongPress={() => onOpenMenu(chart)}
        style={styles.cardContent}
      >
        <ChartThumbnail productionId={productionId} chartId={chart.id} width={width - 2 * CARD_INSET} />
        <View style={styles.cardTexts}>
          <AppText variant="secondaryStrong" numberOfLines={1}>
            {getChartTitle(t, chart)}
          </AppText>
          <AppText variant="caption" numberOfLines={1} isTabular style={styles.cardDetails}>
            <AppText variant="caption" color={colors.accentText}>
              {chart.number}
            </AppText>
            {countsText && ` · ${countsText}`}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.cardMenu}>
        <IconOnlyButton
          icon="ellipsis-horizontal"
          size={18}
          color={colors.textSecondary}
          label={t('charts.menu.open', { chart: caption })}
          onPress={() => onOpenMenu(chart)}
        />
      </View>
    </View>
  );
});
