import printFonts from '../../../assets/print-fonts.json';
import type { Cue } from '../../domain/entities';
import { CUE_COLORS, CUE_ICONS } from '../constants/cueTypes';
import type { Content } from './blocks';
import {
  drawOverlayPath,
  drawPath,
  drawStamp,
  drawText,
  getRectanglePath,
  type Mark,
  type Stamp,
} from './marks';
import { printColors, printTextStyles } from './printTheme';
import { getLineHeight, measureText, wrapText } from './textLayout';

const ICON_UNITS = 512;
const ICON_SIZE = 8.5;
const ICON_GAP = 2;
const PADDING_X = 3.5;
const PADDING_Y = 2;
const CORNER_RADIUS = 3;
const GAP_BELOW_FLAG = 2;

/** Darker than the flags' colours, so that thin lines show on white paper and in greyscale. */
export const CUE_LINE_COLORS: Record<Cue['type'], string> = {
  light: '#b7791f',
  sound: '#0284c7',
  other: '#db2777',
};

type IconName = keyof typeof printFonts.icons;

const ICON_STAMPS = Object.fromEntries(
  Object.entries(printFonts.icons).map(([iconName, path]): [string, Stamp] => [
    iconName,
    {
      box: { x: 0, y: 0, width: ICON_UNITS, height: ICON_UNITS },
      marks: [drawOverlayPath(path, { fill: printColors.text })],
    },
  ]),
) as Record<IconName, Stamp>;

export interface PrintedFlag {
  width: number;
  height: number;
  draw: (x: number, y: number) => Mark[];
}

export interface FlagOptions {
  /** A go is filled, a standby is dashed, and an auto-follow, which is not called, is only outlined. */
  call?: 'go' | 'standby' | 'autoFollow';
  hasWarning?: boolean;
}

function drawIcon(iconName: IconName, x: number, centerY: number): Mark {
  return drawStamp(ICON_STAMPS[iconName], { x, y: centerY - ICON_SIZE / 2, scale: ICON_SIZE / ICON_UNITS });
}

/** A long number wraps. */
export function layOutCueFlag(
  { type, number }: Pick<Cue, 'type' | 'number'>,
  maxWidth: number,
  { call = 'go', hasWarning }: FlagOptions = {},
): PrintedFlag {
  const style = printTextStyles.bodyStrong;
  const lineHeight = getLineHeight(style);
  const textOffset = PADDING_X + ICON_SIZE + ICON_GAP;
  const trailingWidth = PADDING_X + (hasWarning ? ICON_GAP + ICON_SIZE : 0);
  const lines = wrapText(number, style, maxWidth - textOffset - trailingWidth);
  const width = textOffset + Math.max(0, ...lines.map((line) => measureText(line, style))) + trailingWidth;
  const height = lines.length * lineHeight + 2 * PADDING_Y;
  const pathStyle = {
    fill: call === 'go' ? CUE_COLORS[type] : undefined,
    stroke: CUE_LINE_COLORS[type],
    strokeWidth: 0.7,
    dash: call === 'standby' ? [2, 1.8] : undefined,
  };
  // The print engine stores each dash as a shape of its own, and a standby has no fill to hide its text.
  const drawOutline = call === 'standby' ? drawOverlayPath : drawPath;
  return {
    width,
    height,
    draw: (x, y) => [
      drawOutline(getRectanglePath({ x, y, width, height }, CORNER_RADIUS), pathStyle),
      drawIcon(CUE_ICONS[type], x + PADDING_X, y + height / 2),
      ...lines.map((line, index) =>
        drawText(line, x + textOffset, y + PADDING_Y + (index + 0.5) * lineHeight, style),
      ),
      ...(hasWarning ? [drawIcon('warning', x + width - PADDING_X - ICON_SIZE, y + height / 2)] : []),
    ],
  };
}

/** A cue's flag as flowing content, such as a table cell. */
export function createCueFlag(cue: Pick<Cue, 'type' | 'number'>, options?: FlagOptions): Content {
  return (width) => {
    const { height, draw } = layOutCueFlag(cue, width, options);
    return [{ height: height + GAP_BELOW_FLAG, keepsWithNext: true, draw }];
  };
}
