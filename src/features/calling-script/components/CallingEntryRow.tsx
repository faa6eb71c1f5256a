import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import type { CallingEntry } from '../../../domain/cues/callingEntries';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { CueFlag } from '../../../shared/script/CueFlag';
import { CUE_ROW_FLAG_WIDTH, CueRow } from '../../../shared/script/CueRow';
import type { OpenScript } from '../../../shared/script/openScript';
import {
  describeCueTiming,
  describeSelection,
  getPageName,
  listCueWarnings,
} from '../../../shared/script/scriptText';
import { ChartThumbnail } from '../../../shared/stage/ChartThumbnail';

const THUMBNAIL_WIDTH = 62;
/** `colors.accent` faint enough to keep secondary text at 4.5:1. */
const CURRENT_PAGE_TINT = 'rgba(168, 85, 247, 0.08)';

interface CallingEntryRowProps {
  script: OpenScript;
  entry: CallingEntry;
  isOnCurrentPage: boolean;
  onPress: (location: ScriptSelection) => void;
  onOpenChart: (chartId: string) => void;
}

export const CallingEntryRow = memo(function CallingEntryRow({
  script,
  entry,
  isOnCurrentPage,
  onPress,
  onOpenChart,
}: CallingEntryRowProps): ReactElement {
  const { t } = useTranslation();
  if (entry.kind === 'page') {
    return (
      <AppText
        role="heading"
        variant="overline"
        color={isOnCurrentPage ? colors.accentText : undefined}
        style={styles.heading}
      >
        {getPageName(t, script.scriptFile, entry.page)}
      </AppText>
    );
  }

  const showEntry = (): void => onPress(entry.location);
  const link = entry.kind === 'note' ? null : entry.link;
  return (
    <View testID={`calling-entry-${entry.kind}`} style={[styles.row, isOnCurrentPage && styles.currentRow]}>
      {entry.kind === 'cue' && (
        <CueRow
          flag={<CueFlag cue={entry.cue} maxWidth={CUE_ROW_FLAG_WIDTH} />}
          title={entry.cue.text || t(`common.cueTypes.${entry.cue.type}`)}
          subtitle={
            entry.simultaneousCue && !entry.cue.isAutoFollow
              ? t('script.withCue', { number: entry.simultaneousCue.number })
              : describeCueTiming(t, entry.cue)
          }
          warnings={listCueWarnings(t, entry.cue)}
          onPress={showEntry}
        />
      )}
      {entry.kind === 'note' && (
        <CueRow
          flag={<Badge label={t('script.noteNamed', { number: entry.note.number })} />}
          title={entry.note.text}
          onPress={showEntry}
        />
      )}
      {entry.kind === 'chartLink' && (
        <CueRow
          flag={<Badge tone="neutral" label={t('charts.untitled', { number: entry.link.chartNumber })} />}
          title={entry.link.chartTitle || describeSelection(t, entry.location)}
          onPress={showEntry}
        />
      )}
      {link && (
        <Touchable
          aria-label={t('script.openChart', { number: link.chartNumber })}
          onPress={() => onOpenChart(link.chartId)}
          style={styles.thumbnail}
        >
          <ChartThumbnail productionId={script.productionId} chartId={link.chartId} width={THUMBNAIL_WIDTH} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border },
  currentRow: { backgroundColor: CURRENT_PAGE_TINT },
  thumbnail: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
});
