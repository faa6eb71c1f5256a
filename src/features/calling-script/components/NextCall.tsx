import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Call } from '../../../domain/cues/calls';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, spacing } from '../../../shared/constants/theme';
import { CueFlag } from '../../../shared/script/CueFlag';
import { describeCueTiming, listCueWarnings } from '../../../shared/script/scriptText';
import { FlagLine } from './FlagLine';

const LARGE_FLAG_WIDTH = 160;

interface NextCallProps {
  call: Call;
  followingCall: Call | undefined;
  /** Set while the script is scrolled to another page. */
  pageHint: string | null;
  onPress: () => void;
}

/** The cues to call next, large, and what comes after them. */
export function NextCall({ call, followingCall, pageHint, onPress }: NextCallProps): ReactElement {
  const { t } = useTranslation();
  const [cue] = call.cues;
  const goText = call.cues
    .map(({ text }) => text)
    .filter(Boolean)
    .join(' · ');
  const standbyText = call.cues
    .map((other) => other.standbyText)
    .filter(Boolean)
    .join(' · ');
  const alerts = [
    ...new Set(call.cues.flatMap((other) => listCueWarnings(t, other))),
    ...(pageHint ? [pageHint] : []),
  ];
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  return (
    <View style={styles.container}>
      <Touchable
        testID="next-call"
        accessibilityHint={t('callingScript.show.returnToCue')}
        aria-live="polite"
        onPress={() => onPress()}
        style={styles.call}
      >
        {call.cues.map((other) => (
          <CueFlag key={other.id} cue={other} size="large" maxWidth={LARGE_FLAG_WIDTH} />
        ))}
        <View style={styles.texts}>
          <AppText variant="header" {...textProps}>
            {describeCueTiming(t, cue)}
          </AppText>
          {goText !== '' && (
            <AppText variant="secondary" {...textProps}>
              {goText}
            </AppText>
          )}
          {standbyText !== '' && (
            <AppText variant="secondary" {...textProps}>
              {t('callingScript.show.standbyText', { text: standbyText })}
            </AppText>
          )}
          {alerts.length > 0 && (
            <AppText variant="secondaryStrong" color={colors.warning} {...textProps}>
              {alerts.join(' · ')}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.following}>
        {call.autoFollows.length > 0 && (
          <FlagLine label={t('callingScript.show.follows')} cues={call.autoFollows} />
        )}
        {followingCall && (
          <FlagLine label={t('callingScript.show.then')} cues={followingCall.cues} isStandby />
        )}
        <AppText
          variant="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.followingTiming}
        >
          {followingCall ? describeCueTiming(t, followingCall.cues[0]) : t('callingScript.show.lastCue')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  call: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  following: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  followingTiming: { flexGrow: 1, flexShrink: 1, flexBasis: 60 },
});
