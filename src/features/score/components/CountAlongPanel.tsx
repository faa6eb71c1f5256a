import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScoreLink } from '../../../database/repositories/scoreLinks';
import { DEFAULT_TEMPO } from '../../../domain/counts/tempo';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Icon } from '../../../shared/components/Icon';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../../shared/constants/theme';
import { useSetting, useSettingWriter } from '../../../shared/hooks/useSetting';
import { useCountClock } from '../hooks/useCountClock';
import { useEditorState, useOpenScore } from '../state/scoreContext';
import { getSingleCountRange } from '../state/selection';
import type { ScoreLayout } from '../utils/scoreLayout';
import { describeBarRange, describeGlobalRange } from '../utils/scoreText';
import { LinkedChartPlayback } from './LinkedChartPlayback';
import { TempoControl } from './TempoControl';

function PlayingPosition(): ReactElement {
  const { t } = useTranslation();
  const timeline = useEditorState((state) => state.timeline);
  const playingCount = useEditorState((state) => state.playingCount) ?? 1;
  const range = getSingleCountRange(Math.min(playingCount, timeline.countTotal));
  return (
    <AppText
      testID="playingPosition"
      variant="bodyStrong"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.position}
    >
      {`${describeBarRange(t, timeline, range)} · `}
      <AppText variant="bodyStrong" color={colors.accentText} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {describeGlobalRange(t, range)}
      </AppText>
    </AppText>
  );
}

/** Below the grid on a phone, and beside it when wide. A tap on the grid jumps to that count. */
export function CountAlongPanel({
  links,
  layout,
}: {
  links: ScoreLink[];
  layout: ScoreLayout;
}): ReactElement {
  const { t } = useTranslation();
  const { productionId, section, editor } = useOpenScore();
  const tempoKey = `scoreTempo:${section.id}`;
  const storedTempo = useSetting<number>(productionId, tempoKey);
  const storeTempo = useSettingWriter<number>(productionId, tempoKey);
  const tempo = storedTempo ?? DEFAULT_TEMPO;
  const { position, isPlaying, togglePlaying, seekToCount } = useCountClock(tempo);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(
    () =>
      editor.state.subscribe(({ selection }, previousState) => {
        if (selection && selection !== previousState.selection) seekToCount(selection.focus.globalCount);
      }),
    [editor, seekToCount],
  );

  const hasStage = links.length > 0 && layout.hasTools;
  return (
    <View style={[styles.panel, layout.isWide ? styles.sidePanel : hasStage && styles.tallPanel]}>
      <View style={styles.header}>
        <PlayingPosition />
        <IconOnlyButton
          icon="close"
          color={colors.textSecondary}
          label={t('score.countAlong.close')}
          onPress={() => editor.stopCounting()}
        />
      </View>
      {hasStage && <LinkedChartPlayback links={links} position={position} />}
      {links.length === 0 && (
        <AppText variant="secondary" style={styles.hint}>
          {t('score.countAlong.noCharts')}
        </AppText>
      )}
      <BottomBar style={styles.controls}>
        {storedTempo !== undefined && <TempoControl initialTempo={tempo} onChange={storeTempo} />}
        <View style={styles.transport}>
          <IconOnlyButton
            icon="play-skip-back"
            size={22}
            label={t('score.countAlong.restart')}
            onPress={() => seekToCount(1)}
          />
          <Touchable
            aria-label={t(isPlaying ? 'score.countAlong.pause' : 'score.countAlong.play')}
            onPress={togglePlaying}
            style={styles.playButton}
          >
            <Icon name={isPlaying ? 'pause' : 'play'} size={24} color={colors.textOnAccent} />
          </Touchable>
        </View>
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-between',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tallPanel: { height: '50%' },
  sidePanel: { width: '38%', minWidth: 300, borderLeftWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  position: { flex: 1 },
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
  },
  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  playButton: {
    width: 56,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: radii.md,
  },
});
