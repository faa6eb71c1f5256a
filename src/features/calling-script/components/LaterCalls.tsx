import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Call } from '../../../domain/cues/calls';
import type { ScriptFile } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { colors, spacing } from '../../../shared/constants/theme';
import { CueFlag } from '../../../shared/script/CueFlag';
import { CUE_ROW_FLAG_WIDTH } from '../../../shared/script/CueRow';
import { describeCueTiming, getPageName } from '../../../shared/script/scriptText';

/** A look further ahead. The rows are not buttons, so that a stray touch cannot lose the caller's position. */
export function LaterCalls({
  scriptFile,
  calls,
}: {
  scriptFile: ScriptFile;
  calls: Call[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (calls.length === 0) return null;
  return (
    <View>
      <AppText variant="overline" style={styles.heading}>
        {t('callingScript.show.later')}
      </AppText>
      {calls
        .flatMap((call) => call.cues)
        .map((cue) => (
          <View key={cue.id} style={styles.row}>
            <View style={styles.flag}>
              <CueFlag cue={cue} isStandby maxWidth={CUE_ROW_FLAG_WIDTH} />
            </View>
            <AppText variant="secondary" numberOfLines={1} style={styles.timing}>
              {describeCueTiming(t, cue)}
            </AppText>
            <AppText variant="caption">{getPageName(t, scriptFile, cue.location.page)}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  flag: { width: CUE_ROW_FLAG_WIDTH, flexDirection: 'row' },
  timing: { flex: 1 },
});
