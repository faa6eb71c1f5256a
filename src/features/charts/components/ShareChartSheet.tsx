import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getChartCounts } from '../../../database/repositories/scoreLinks';
import type { NumberedChart } from '../../../domain/stage/chartSearch';
import { joinParts } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Sheet } from '../../../shared/components/Sheet';
import { colors, spacing } from '../../../shared/constants/theme';
import { useAdapters } from '../../../shared/hooks/useAdapters';
import { useRow } from '../../../shared/hooks/useRows';
import { useSession } from '../../../shared/hooks/useSession';
import { useScoreLinks } from '../../../shared/score/useScoreLinks';
import { describeCounts } from '../../../shared/stage/describeCounts';
import { getChartCaption } from '../../../shared/stage/stageText';
import { StaticChart } from '../../../shared/stage/StaticChart';

interface ShareChartSheetProps {
  productionId: string;
  chart: NumberedChart;
  onClose: () => void;
}

/** Shows the picture before it is shared, which also lets its images load before the capture. */
export function ShareChartSheet({ productionId, chart, onClose }: ShareChartSheetProps): ReactElement {
  const { t } = useTranslation();
  const { viewCapture, fileStorage, shareSheet } = useAdapters();
  const { files } = useSession();
  const production = useRow('production', productionId, productionId);
  const scoreLinks = useScoreLinks(productionId, { chartId: chart.id }) ?? [];
  const imageRef = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const details = joinParts([
    production?.title,
    chart.sceneTitle,
    describeCounts(t, getChartCounts(chart, scoreLinks)),
  ]);

  async function shareImage(): Promise<void> {
    setStatus('sharing');
    try {
      const fileName = `${t('charts.untitled', { number: chart.number })}.png`;
      const path = `${files.getCacheDirectory(productionId)}/${fileName}`;
      await fileStorage.copyFromUri(await viewCapture.capturePng(imageRef.current!), path);
      await shareSheet.share({ uri: await fileStorage.getUri(path), fileName, mimeType: 'image/png' });
      setStatus('idle');
    } catch (error) {
      console.error('sharing a chart image failed', error);
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title={t('charts.menu.share')}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('charts.share.action')}
          isBusy={status === 'sharing'}
          onPress={shareImage}
        />
      }
    >
      {status === 'failed' && <Notice icon="alert-circle" tone="danger" message={t('charts.share.failed')} />}
      <View
        ref={imageRef}
        collapsable={false}
        style={styles.picture}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.caption}>
          <AppText variant="header" allowFontScaling={false}>
            {getChartCaption(t, chart)}
          </AppText>
          <AppText variant="secondary" allowFontScaling={false}>
            {details}
          </AppText>
        </View>
        {width > 0 && <StaticChart productionId={productionId} chartId={chart.id} width={width} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.background },
  caption: { paddingHorizontal: 14 },
});
