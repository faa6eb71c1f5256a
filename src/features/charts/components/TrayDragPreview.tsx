import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Subject } from '../../../domain/stage/stageData';
import type { DragState } from '../hooks/useDragState';
import { SubjectAvatar } from './SubjectAvatar';

const PREVIEW_SIZE = 40;

/** Follows the finger from a tray to the stage. Its parent must fill the window. */
export function TrayDragPreview({
  subject,
  point,
}: {
  subject: Subject;
  point: DragState['trayDragPoint'];
}): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const current = point.get();
    return {
      opacity: current ? 0.9 : 0,
      transform: [{ translateX: current?.x ?? 0 }, { translateY: current?.y ?? 0 }],
    };
  });
  return (
    <Animated.View style={[styles.preview, positionStyle]}>
      <SubjectAvatar subject={subject} size={PREVIEW_SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: -PREVIEW_SIZE / 2, top: -PREVIEW_SIZE / 2, pointerEvents: 'none' },
});
