import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../domain/stage/geometry';
import type { Wing } from '../../../domain/stage/placementEdits';
import type { Subject } from '../../../domain/stage/stageData';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, TOUCH_TARGET } from '../../../shared/constants/theme';
import { findWingAtWindowPoint, toViewPoint, type DragState } from '../hooks/useDragState';
import { SubjectAvatar } from './SubjectAvatar';

const TRAY_AVATAR_SIZE = 30;

/** Points. A tray scrolls sideways, so a drag starts when it goes up or down. */
const DRAG_START_DISTANCE = 8;

export interface TrayHandlers {
  onPress: (subjectId: string) => void;
  onDragStart: (subjectId: string) => void;
  /** `destination` is a point on the canvas, or a wing. */
  onDrop: (subjectId: string, destination: Point | Wing) => void;
}

interface TrayItemProps extends TrayHandlers {
  subject: Subject;
  isSelected: boolean;
  canDrag: boolean;
  dragState: DragState;
}

export const TrayItem = memo(function TrayItem({
  subject,
  isSelected,
  canDrag,
  dragState,
  onPress,
  onDragStart,
  onDrop,
}: TrayItemProps): ReactElement {
  const subjectId = subject.id;
  const gesture = Gesture.Pan()
    .enabled(canDrag)
    .activeOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onStart(() => scheduleOnRN(onDragStart, subjectId))
    .onUpdate(({ absoluteX: x, absoluteY: y }) => {
      dragState.trayDragPoint.set({ x, y });
      dragState.hoveredWing.set(findWingAtWindowPoint(dragState, { x, y }));
    })
    .onEnd(({ absoluteX: x, absoluteY: y }, isCompleted) => {
      const destination = toViewPoint(dragState.canvasRef, { x, y }) ?? dragState.hoveredWing.get();
      if (isCompleted && destination) scheduleOnRN(onDrop, subjectId, destination);
      dragState.trayDragPoint.set(null);
      dragState.hoveredWing.set(null);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false}>
        <Touchable aria-label={subject.name} onPress={() => onPress(subjectId)} style={styles.item}>
          <View style={[styles.ring, isSelected && styles.selectedRing]}>
            <SubjectAvatar subject={subject} size={TRAY_AVATAR_SIZE} />
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  item: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.round },
  selectedRing: { borderColor: colors.accent },
});
