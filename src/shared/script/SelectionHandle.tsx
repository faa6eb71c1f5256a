import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { toFrameBox, type PageFrame } from '../../domain/anchors/pageCrop';
import {
  getEdgeRect,
  moveSelectionEdge,
  type PageSelection,
  type SelectionEdge,
} from '../../domain/anchors/wordSelection';
import type { PageWord } from '../../domain/pdfPages';
import { colors } from '../constants/theme';
import type { SelectionListener } from './selectionGestures';

const KNOB_SIZE = 12;
const TARGET_SIZE = 32;

interface SelectionHandleProps {
  edge: SelectionEdge;
  selection: PageSelection;
  words: PageWord[];
  frame: PageFrame;
  onSelect: SelectionListener;
}

/** A knob above the start or below the end of a selection, clear of the words so that they can still be tapped. */
export function SelectionHandle({
  edge,
  selection,
  words,
  frame,
  onSelect,
}: SelectionHandleProps): ReactElement {
  const [selectionAtDragStart, setSelectionAtDragStart] = useState<PageSelection | null>(null);

  function getMovedSelection(translationX: number, translationY: number): PageSelection {
    const delta = { x: translationX / frame.pageWidth, y: translationY / frame.pageHeight };
    return moveSelectionEdge(selectionAtDragStart ?? selection, words, edge, delta);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setSelectionAtDragStart(selection))
    .onUpdate((event) => onSelect(getMovedSelection(event.translationX, event.translationY), 'move'))
    .onFinalize(() => setSelectionAtDragStart(null));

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
