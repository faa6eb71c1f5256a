import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { toFrameBox, type PageFrame } from '../../domain/anchors/pageCrop';
import {
  getEdgeRect,
  moveSelectionEdge,
  type PageSelection,
  type SelectionEdge,
} from '../../domain/anchors/wordSelection';
import { colors } from '../constants/theme';
import { usePageWords } from '../pdf/usePdfQueries';
import type { SelectionListener } from './selectionGestures';

const KNOB_SIZE = 12;
const TARGET_SIZE = 44;
const DRAG_DISTANCE = 4;
const HOLD_MS = 250;

interface SelectionHandleProps {
  edge: SelectionEdge;
  selection: PageSelection;
  path: string;
  frame: PageFrame;
  onSelect: SelectionListener;
}

/** A knob above the start or below the end of a selection. */
export function SelectionHandle({
  edge,
  selection,
  path,
  frame,
  onSelect,
}: SelectionHandleProps): ReactElement {
  const words = usePageWords(path, selection.page).data ?? [];
  const [dragStart, setDragStart] = useState<{ selection: PageSelection; x: number; y: number } | null>(null);

  // Window coordinates, because the handle itself moves under the finger.
  function dragTo({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void {
    if (!dragStart) return;
    const delta = {
      x: (absoluteX - dragStart.x) / frame.pageWidth,
      y: (absoluteY - dragStart.y) / frame.pageHeight,
    };
    onSelect(moveSelectionEdge(dragStart.selection, words, edge, delta), 'move');
  }

  const createPan = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .onBegin((event) => setDragStart({ selection, x: event.absoluteX, y: event.absoluteY }))
      .onUpdate(dragTo)
      .onEnd(dragTo);
  // Both activate sooner than the page's own drag and long press.
  const drag = Gesture.Race(
    createPan().minDistance(DRAG_DISTANCE),
    createPan().activateAfterLongPress(HOLD_MS),
  );

  const box = toFrameBox(frame, getEdgeRect(selection, words, edge));
  const position =
    edge === 'start'
      ? { left: box.left - TARGET_SIZE / 2, top: box.top - TARGET_SIZE }
      : { left: box.left + box.width - TARGET_SIZE / 2, top: box.top + box.height };
  return (
    <GestureDetector gesture={drag}>
      <View
        testID={`selection-${edge}-handle`}
        style={[styles.target, edge === 'start' && styles.startTarget, position]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center' },
  startTarget: { justifyContent: 'flex-end' },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    backgroundColor: colors.accentFill,
  },
});
