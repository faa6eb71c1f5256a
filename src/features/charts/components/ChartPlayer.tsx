import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NumberedChart } from '../../../domain/stage/chartSearch';
import { joinParts } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { LoadingState } from '../../../shared/components/LoadingState';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';
import { ChartPlayback } from '../../../shared/stage/ChartPlayback';
import { MeasuredArea } from '../../../shared/stage/MeasuredArea';
import { useNumberedCharts } from '../../../shared/stage/stageQueries';
import { getChartTitle } from '../../../shared/stage/stageText';
import { useEditorPreferences } from '../hooks/useEditorPreferences';
import { usePlayback, type Playback } from '../hooks/usePlayback';
import { EditorLayout } from './EditorLayout';
import { HintCard } from './HintCard';
import { ModeBar, type EditorMode } from './ModeBar';
import { Scrubber } from './Scrubber';

interface ChartPlayerProps {
  productionId: string;
  startChartId: string;
  canEdit: boolean;
  onChangeMode: (mode: EditorMode) => void;
  onOpenChart: (chartId: string) => void;
}

function Transport({ playback, chartCount }: { playback: Playback; chartCount: number }): ReactElement {
  const { t } = useTranslation();
  const { nearestIndex, isPlaying, speed, seek } = playback;
  return (
    <View style={styles.transport}>
      <View style={styles.speedButton} />
      <IconOnlyButton
        icon="play-skip-back"
        label={t('charts.strip.previous')}
        isDisabled={nearestIndex === 0}
        onPress={() => seek(nearestIndex - 1)}
      />
      <Touchable
        aria-label={t(isPlaying ? 'charts.playback.pause' : 'charts.playback.play')}
        onPress={isPlaying ? playback.pause : playback.play}
        style={styles.playButton}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={26} color={colors.textOnAccent} />
      </Touchable>
      <IconOnlyButton
        icon="play-skip-forward"
        label={t('charts.strip.next')}
        isDisabled={nearestIndex === chartCount - 1}
        onPress={() => seek(nearestIndex + 1)}
      />
      <Touchable
        aria-label={t('charts.playback.speed', { speed })}
        onPress={playback.cycleSpeed}
        style={styles.speedButton}
      >
        <AppText
          variant="bodyStrong"
          color={colors.accentText}
          isTabular
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >{`${speed}×`}</AppText>
      </Touchable>
    </View>
  );
}

function LoadedPlayer({
  productionId,
  startChartId,
  canEdit,
  onChangeMode,
  onOpenChart,
  charts,
}: ChartPlayerProps & { charts: NumberedChart[] }): ReactElement {
  const { t } = useTranslation();
  const isPerformerView = useEditorPreferences((preferences) => preferences.isPerformerView);
  const chartIds = useMemo(() => charts.map(({ id }) => id), [charts]);
  const playback = usePlayback(charts.length, chartIds.indexOf(startChartId));
  const chart = charts[playback.nearestIndex]!;
  const position = t('charts.position', { number: chart.number, total: charts.length });

  function leavePlayer(mode: EditorMode): void {
    onOpenChart(chart.id);
    onChangeMode(mode);
  }

  return (
    <EditorLayout
      header={
        <NavigationHeader
          title={getChartTitle(t, chart)}
          subtitle={joinParts([position, chart.sceneTitle])}
        />
      }
      canvas={
        <MeasuredArea>
          {(size) => (
            <ChartPlayback
              productionId={productionId}
              chartIds={chartIds}
              progress={playback.progress}
              isPerformerView={isPerformerView}
              {...size}
            />
          )}
        </MeasuredArea>
      }
      controls={
        <View style={styles.controls}>
          {charts.length > 1 ? (
            <>
              <Scrubber playback={playback} chartCount={charts.length} />
              <Transport playback={playback} chartCount={charts.length} />
            </>
          ) : (
            <HintCard hint={t('charts.playback.oneChart')} />
          )}
        </View>
      }
      modeBar={<ModeBar mode="play" canEdit={canEdit} onChange={leavePlayer} />}
    />
  );
}

/** Play mode. Leaving it opens the chart that is nearest to the playhead. */
export function ChartPlayer(props: ChartPlayerProps): ReactElement {
  const charts = useNumberedCharts(props.productionId);
  return charts?.length ? <LoadedPlayer {...props} charts={charts} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, padding: spacing.md },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  playButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: radii.round,
  },
  speedButton: { width: 52, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
