import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors } from '../../../shared/constants/theme';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { ChartThumbnail } from '../../../shared/stage/ChartThumbnail';
import type { ProductionOverview } from '../hooks/useProductionOverview';
import { cardStyles as styles } from '../styles/cardStyles';

/** Leads to the chart that was last open or, before there is one, to the next step towards it. */
export const ContinueCard = memo(function ContinueCard({
  productionId,
  overview,
}: {
  productionId: string;
  overview: ProductionOverview;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const canEdit = useCanEdit(productionId);
  const { currentChart: chart, chartCount, performerCount } = overview;
  if (!chart && !canEdit) return null;

  const step = performerCount === 0 ? 'Cast' : 'Charts';
  const content = chart
    ? {
        heading: t('productions.home.continue'),
        title: chart.title || t('charts.untitled', { number: chart.number }),
        message: chart.title
          ? t('charts.position', { number: chart.number, total: chartCount })
          : t('charts.chartCount', { count: chartCount }),
        onPress: () => navigation.navigate('ChartEditor', { productionId, chartId: chart.id }),
      }
    : {
        heading: t('productions.home.nextStep'),
        title: t(`productions.home.steps.${step}.title`),
        message: t(`productions.home.steps.${step}.message`),
        onPress: () => navigation.navigate(step, { productionId }),
      };

  return (
    <Touchable onPress={content.onPress}>
      <Card style={styles.card}>
        <ChartThumbnail
          productionId={productionId}
          chartId={chart?.id ?? null}
          width={isTablet ? 260 : 116}
        />
        <View style={styles.texts}>
          <AppText variant="overline">{content.heading}</AppText>
          <AppText variant="header" numberOfLines={4}>
            {content.title}
          </AppText>
          <AppText variant="secondary">{content.message}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </Card>
    </Touchable>
  );
});
