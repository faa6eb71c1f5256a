import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../../domain/numbers';
import { AppText } from '../../../shared/components/AppText';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import type { Playback } from '../hooks/usePlayback';

/** The track shows this many moves at a time, so that a finger can follow one however long the production is. */
const PAGE_TRANSITION_COUNT = 5;
const THUMB_SIZE = 20;
const TRACK_INSET = spacing.xxl;
const TICK_WIDTH = 40;

function getPageStart(progress: number, lastIndex: number): number {
  'worklet';
  const page = Math.floor(clamp(progress, 0, lastIndex - 1) / PAGE_TRANSITION_COUNT);
  return page * PAGE_TRANSITION_COUNT;
}

/** `chartCount` is at least 2. */
export function Scrubber({ playback, chartCount }: { playback: Playback; chartCount: number }): ReactElement {
  const { t } = useTranslation();
  const { progress, nearestIndex, pause, seek } = playback;
  const lastIndex = chartCount - 1;
  const [trackWidth, setTrackWidth] = useState(0);
  const [pageStart, setPageStart] = useState(() => getPageStart(nearestIndex, lastIndex));
  const isScrubbing = useSharedValue(false);
  const transitionCount = clamp(lastIndex - pageStart, 1, PAGE_TRANSITION_COUNT);
  const stepWidth = trackWidth / transitionCount;

  useAnimatedReaction(
    () => (isScrubbing.get() ? pageStart : getPageStart(progress.get(), lastIndex)),
    (start) => {
      if (start !== pageStart) scheduleOnRN(setPageStart, start);
    },
  );

  const scrubTo = ({ x }: { x: number }): void => {
    'worklet';
    progress.set(pageStart + clamp((x - TRACK_INSET) / stepWidth, 0, transitionCount));
  };
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      isScrubbing.set(true);
      scheduleOnRN(pause);
      scrubTo(event);
    })
    .onUpdate(scrubTo)
    .onFinalize(() => isScrubbing.set(false));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(progress.get() - pageStart, 0, transitionCount) * stepWidth }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('charts.playback.scrubber')}
        aria-valuemin={1}
        aria-valuemax={chartCount}
        aria-valuenow={nearestIndex + 1}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seek(nearestIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        collapsable={false}
        style={styles.scrubber}
      >
        <View style={styles.track} onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}>
          {Array.from({ length: transitionCount + 1 }, (_, offset) => (
            <View key={offset} style={[styles.tick, { left: offset * stepWidth - TICK_WIDTH / 2 }]}>
              <View style={styles.tickDot} />
              <AppText
                variant="caption"
                color={pageStart + offset === nearestIndex ? colors.accentText : undefined}
                isTabular
                allowFontScaling={false}
              >
                {pageStart + offset + 1}
              </AppText>
            </View>
          ))}
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { height: 54, paddingTop: spacing.lg, paddingHorizontal: TRACK_INSET },
  track: { height: 4, backgroundColor: colors.raised, borderRadius: radii.round, pointerEvents: 'none' },
  tick: { position: 'absolute', top: -2, width: TICK_WIDTH, alignItems: 'center', gap: 10 },
  tickDot: { width: 8, height: 8, backgroundColor: colors.textSecondary, borderRadius: radii.round },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    top: 2 - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.accent,
    borderRadius: radii.round,
  },
});
