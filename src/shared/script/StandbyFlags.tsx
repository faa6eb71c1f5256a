import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MarginBox } from '../../domain/anchors/marginLayout';
import type { Standby } from '../../domain/cues/standbys';
import { AppText } from '../components/AppText';
import { colors, fonts, spacing } from '../constants/theme';
import { playSnapHaptic } from '../stage/playSnapHaptic';
import { CueFlag } from './CueFlag';
import { MarginButton } from './MarginButton';
import type { MarginItem } from './openScript';
import { FLAG_GAP, STANDBY_CAPTION_HEIGHT } from './pageRows';
import type { ScriptColumns } from './scriptColumns';
import { describeStandby } from './scriptText';

/** Long enough that a scroll which starts on the flags stays a scroll. */
const DRAG_HOLD_MS = 250;
const MIN_DRAG_DISTANCE = 6;

interface StandbyFlagsProps {
  box: MarginBox<Standby>;
  columns: ScriptColumns;
  /** Shows the number of cues in place of their flags. */
  isCollapsed: boolean;
  onPressItem?: (item: MarginItem) => void;
  onDrop?: (standby: Standby, rowY: number) => void;
}

function VerticalDrag({
  onDrop,
  children,
}: {
  onDrop: (distance: number) => void;
  children: ReactNode;
}): ReactElement {
  const distance = useSharedValue(0);
  const isHeld = useSharedValue(false);
  const drag = Gesture.Pan()
    .activateAfterLongPress(DRAG_HOLD_MS)
    .onStart(() => {
      isHeld.set(true);
      scheduleOnRN(playSnapHaptic);
    })
    .onUpdate((event) => distance.set(event.translationY))
    .onEnd((event, isSuccess) => {
      if (isSuccess && Math.abs(event.translationY) >= MIN_DRAG_DISTANCE)
        scheduleOnRN(onDrop, event.translationY);
    })
    .onFinalize(() => {
      distance.set(0);
      isHeld.set(false);
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: distance.get() }, { scale: isHeld.get() ? 1.1 : 1 }],
    backgroundColor: isHeld.get() ? colors.raised : 'transparent',
  }));
  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.dragged, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

export function StandbyFlags({
  box,
  columns,
  isCollapsed,
  onPressItem,
  onDrop,
}: StandbyFlagsProps): ReactElement {
  const { t } = useTranslation();
  const { item: standby, top, height } = box;
  const { flagSize, flagWidth, flagHeight, gutterWidth } = columns;
  const flags = (
    <MarginButton
      item={{ kind: 'standby', standby }}
      label={describeStandby(t, standby)}
      hasWarning={standby.location?.needsReview}
      onPressItem={onPressItem}
      style={[styles.button, { height, paddingRight: gutterWidth }]}
    >
      <View style={styles.flags}>
        <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.caption}>
          {t(flagSize === 'medium' ? 'script.margin.standby' : 'script.margin.standbyShort')}
        </AppText>
        {isCollapsed && standby.cues.length > 1 ? (
          <View style={[styles.summary, { height: flagHeight }]}>
            <AppText variant="caption" color={colors.text} maxFontSizeMultiplier={1}>
              {t(flagSize === 'stacked' ? 'script.margin.cueCountShort' : 'script.margin.cueCount', {
                count: standby.cues.length,
              })}
            </AppText>
          </View>
        ) : (
          standby.cues.map((cue) => (
            <CueFlag key={cue.id} cue={cue} isStandby size={flagSize} maxWidth={flagWidth - 1} />
          ))
        )}
      </View>
    </MarginButton>
  );
  return (
    <View style={[styles.standby, { top }]}>
      {onDrop ? (
        <VerticalDrag onDrop={(distance) => onDrop(standby, top + height / 2 + distance)}>
          {flags}
        </VerticalDrag>
      ) : (
        flags
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  standby: { position: 'absolute', left: 0, right: 0 },
  dragged: { borderRadius: 6 },
  button: { alignItems: 'flex-end', justifyContent: 'center' },
  flags: { alignItems: 'flex-end', gap: FLAG_GAP },
  caption: { height: STANDBY_CAPTION_HEIGHT, fontFamily: fonts.bold, textTransform: 'uppercase' },
  summary: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: 5,
  },
});
