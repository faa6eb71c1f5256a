import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { useStableCallback } from '../../../shared/hooks/useStableCallback';
import { useValueAfterFrame } from '../hooks/useValueAfterFrame';
import { ChartStripItems, type ChartStripProps } from './ChartStripItems';

/** The neighbouring charts, between Previous and Next. */
export const ChartStrip = memo(function ChartStrip(props: ChartStripProps): ReactElement {
  const { t } = useTranslation();
  const { chartWindow, onOpenChart } = props;
  const { previousCharts, nextCharts } = chartWindow;
  const openPrevious = useStableCallback(() => onOpenChart(previousCharts[0]!.id));
  const openNext = useStableCallback(() => onOpenChart(nextCharts[0]!.id));
  // The thumbnails follow the stage, which does not wait for them.
  const deferredWindow = useValueAfterFrame(chartWindow);
  return (
    <View style={styles.strip}>
      <IconOnlyButton
        icon="chevron-back"
        label={t('charts.strip.previous')}
        isDisabled={!previousCharts[0]}
        onPress={openPrevious}
      />
      <ChartStripItems {...props} chartWindow={deferredWindow} />
      <IconOnlyButton
        icon="chevron-forward"
        label={t('charts.strip.next')}
        isDisabled={!nextCharts[0]}
        onPress={openNext}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingTop: 6, paddingBottom: 2 },
});
