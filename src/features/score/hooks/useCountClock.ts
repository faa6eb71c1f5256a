import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { getCountDurationMs } from '../../../domain/counts/tempo';
import { useEditorState, useOpenScore } from '../state/scoreContext';

interface CountClock {
  /** A global count with a fraction: 3.5 is halfway through count 3. */
  position: SharedValue<number>;
  isPlaying: boolean;
  togglePlaying: () => void;
  seekToCount: (globalCount: number) => void;
}

/** Runs through the section at `tempo` on the UI thread, and reports each count to the editor. */
export function useCountClock(tempo: number): CountClock {
  const { editor } = useOpenScore();
  const countTotal = useEditorState((state) => state.timeline.countTotal);
  const [initialCount] = useState(() => editor.state.getState().playingCount ?? 1);
  const position = useSharedValue(initialCount);
  const [isPlaying, setIsPlaying] = useState(false);
  const [seekTarget, setSeekTarget] = useState({ globalCount: initialCount });
  const endPosition = countTotal + 1;

  const reportCount = useCallback(
    (globalCount: number) => {
      if (globalCount > countTotal) setIsPlaying(false);
      editor.setPlayingCount(Math.min(globalCount, countTotal));
    },
    [editor, countTotal],
  );

  // A first frame whose timestamp precedes the animation's start puts `position` just below its first count.
  const firstCount = seekTarget.globalCount;
  useAnimatedReaction(
    () => Math.max(Math.floor(position.get()), firstCount),
    (globalCount, previousCount) => {
      if (globalCount !== previousCount) scheduleOnRN(reportCount, globalCount);
    },
    [reportCount, firstCount],
  );

  useEffect(() => position.set(seekTarget.globalCount), [position, seekTarget]);

  useEffect(() => {
    if (!isPlaying) return;
    const countDurationMs = getCountDurationMs(tempo);
    // On this thread `position` still has its value from before the seek.
    scheduleOnUI(() => {
      const duration = (endPosition - position.get()) * countDurationMs;
      // This is a clock, so reduced motion must not skip it to the end.
      position.set(
        withTiming(endPosition, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
      );
    });
    return () => cancelAnimation(position);
  }, [position, isPlaying, tempo, endPosition, seekTarget]);

  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  const seekToCount = useCallback((globalCount: number) => setSeekTarget({ globalCount }), []);

  function togglePlaying(): void {
    // Play starts on a beat, and from the top once the section has ended.
    const globalCount = Math.max(Math.floor(position.get()), firstCount);
    if (!isPlaying) seekToCount(globalCount > countTotal ? 1 : globalCount);
    setIsPlaying(!isPlaying);
  }

  return { position, isPlaying, togglePlaying, seekToCount };
}
