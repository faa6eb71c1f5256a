import { useEffect, useState } from 'react';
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
import { clamp } from '../../../domain/numbers';

const TRANSITION_DURATION_MS = 2000;
const SPEEDS = [1, 2, 0.5];

export interface Playback {
  /** A fractional index into the charts. */
  progress: SharedValue<number>;
  nearestIndex: number;
  isPlaying: boolean;
  speed: number;
  cycleSpeed: () => void;
  /** Starts again from the first chart if playback has reached the last. */
  play: () => void;
  pause: () => void;
  seek: (index: number) => void;
}

export function usePlayback(chartCount: number, startIndex: number): Playback {
  const lastIndex = chartCount - 1;
  // On the last chart there is nothing ahead, so the move into it plays.
  const initialIndex = clamp(startIndex, 0, Math.max(0, lastIndex - 1));
  const progress = useSharedValue(initialIndex);
  const [nearestIndex, setNearestIndex] = useState(initialIndex);
  const [isPlaying, setIsPlaying] = useState(lastIndex > 0);
  const [speedIndex, setSpeedIndex] = useState(0);
  const speed = SPEEDS[speedIndex]!;

  useAnimatedReaction(
    () => Math.round(progress.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setNearestIndex, index);
    },
  );

  useEffect(() => {
    if (!isPlaying) return;
    scheduleOnUI(() => {
      'worklet';
      if (progress.get() >= lastIndex) progress.set(0);
      const duration = ((lastIndex - progress.get()) * TRANSITION_DURATION_MS) / speed;
      // The movement is what the user asked to see, so the reduced motion setting does not skip it.
      const config = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
      progress.set(
        withTiming(lastIndex, config, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsPlaying, false);
        }),
      );
    });
    return () => cancelAnimation(progress);
  }, [isPlaying, lastIndex, speed, progress]);

  return {
    progress,
    nearestIndex: clamp(nearestIndex, 0, lastIndex),
    isPlaying,
    speed,
    cycleSpeed: () => setSpeedIndex((speedIndex + 1) % SPEEDS.length),
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    seek(index) {
      setIsPlaying(false);
      progress.set(clamp(index, 0, lastIndex));
    },
  };
}
