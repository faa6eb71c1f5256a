import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarginBox } from '../../domain/anchors/marginLayout';
import { toFrameBox, type PageFrame } from '../../domain/anchors/pageCrop';
import type { PlacedCue } from '../../domain/cues/callingOrder';
import { CUE_COLORS } from '../constants/cueTypes';
import type { ScriptColumns } from './scriptColumns';

// A leader line joins a flag to its words in two parts: across the gutter, and then along the paper.

const LINE_WIDTH = 1;
/** Between the lines of cues on one line of text. */
const LINE_SPACING = 1.25;
const MAX_LINE_OFFSET = 3 * LINE_SPACING;

interface LeaderLinesProps {
  boxes: MarginBox<PlacedCue>[];
  columns: ScriptColumns;
}

function getPaperY(boxes: MarginBox<PlacedCue>[], index: number): number {
  const { targetY } = boxes[index]!;
  const indexOnLine = index - boxes.findIndex((other) => other.targetY === targetY);
  return targetY + Math.min(indexOnLine * LINE_SPACING, MAX_LINE_OFFSET);
}

export const GutterLines = memo(function GutterLines({
  boxes,
  columns: { flagWidth, gutterWidth },
}: LeaderLinesProps): ReactElement[] {
  return boxes.map(({ item: cue, top, height }, index) => {
    const flagY = top + (height - LINE_WIDTH) / 2;
    const rise = getPaperY(boxes, index) - flagY;
    const length = Math.hypot(gutterWidth, rise);
    const style = {
      left: flagWidth + (gutterWidth - length) / 2,
      top: flagY + rise / 2,
      width: length,
      backgroundColor: CUE_COLORS[cue.type],
      transform: [{ rotate: `${Math.atan2(rise, gutterWidth)}rad` }],
    };
    return <View key={cue.id} style={[styles.line, style]} />;
  });
});

export function PaperLines({
  boxes,
  columns,
  frame,
}: LeaderLinesProps & { frame: PageFrame }): ReactElement[] {
  return boxes.map(({ item: cue }, index) => {
    const style = {
      left: columns.flagWidth + columns.gutterWidth,
      top: getPaperY(boxes, index),
      width: Math.max(0, toFrameBox(frame, cue.location.rect).left),
      backgroundColor: CUE_COLORS[cue.type],
    };
    return <View key={cue.id} style={[styles.line, style]} />;
  });
}

const styles = StyleSheet.create({
  line: { position: 'absolute', height: LINE_WIDTH, pointerEvents: 'none' },
});
