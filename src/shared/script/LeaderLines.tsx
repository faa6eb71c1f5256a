import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { MarginBox } from '../../domain/anchors/marginLayout';
import { toFrameBox, type PageFrame } from '../../domain/anchors/pageCrop';
import type { PlacedCue } from '../../domain/cues/callingOrder';
import { CUE_COLORS } from '../constants/cueTypes';
import type { ScriptColumns } from './scriptColumns';

const LINE_WIDTH = 1;
/** Between the lines of cues on one line of text. */
const LINE_SPACING = 1.25;
const MAX_LINE_OFFSET = 3 * LINE_SPACING;

interface LeaderLinesProps {
  boxes: MarginBox<PlacedCue>[];
  columns: ScriptColumns;
  frame: PageFrame;
  height: number;
}

/** Joins each flag to its words. Only the gutter is an SVG, because Android rasterises an SVG's whole area. */
export function LeaderLines({
  boxes,
  columns: { flagWidth, gutterWidth },
  frame,
  height,
}: LeaderLinesProps): ReactElement {
  const lines = boxes.map((box, index) => {
    const indexOnLine = index - boxes.findIndex((other) => other.targetY === box.targetY);
    return {
      id: box.item.id,
      color: CUE_COLORS[box.item.type],
      flagY: box.top + box.height / 2,
      textY: box.targetY + Math.min(indexOnLine * LINE_SPACING, MAX_LINE_OFFSET),
      length: Math.max(0, toFrameBox(frame, box.item.location.rect).left),
    };
  });
  return (
    <View aria-hidden style={[styles.layer, { left: flagWidth }]}>
      <Svg width={gutterWidth} height={height}>
        {lines.map(({ id, color, flagY, textY }) => (
          <Line
            key={id}
            x1={0}
            y1={flagY}
            x2={gutterWidth}
            y2={textY + LINE_WIDTH / 2}
            stroke={color}
            strokeWidth={LINE_WIDTH}
          />
        ))}
      </Svg>
      {lines.map(({ id, color, textY, length }) => (
        <View
          key={id}
          style={[styles.line, { left: gutterWidth, top: textY, width: length, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, pointerEvents: 'none' },
  line: { position: 'absolute', height: LINE_WIDTH },
});
