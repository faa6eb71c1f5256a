import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { NumberedCue } from '../../domain/cues/cueNumbers';
import { clamp } from '../../domain/numbers';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { CUE_COLORS, CUE_ICONS } from '../constants/cueTypes';
import { BAR_MAX_FONT_SCALE, colors, fonts } from '../constants/theme';

const FLAG_SIZES = {
  small: { height: 22, fontSize: 11, iconSize: 10, padding: 3, gap: 1, radius: 5 },
  medium: { height: 26, fontSize: 13, iconSize: 13, padding: 6, gap: 3, radius: 6 },
  large: { height: 48, fontSize: 26, iconSize: 22, padding: 12, gap: 6, radius: 12 },
} as const;

export type CueFlagSize = keyof typeof FLAG_SIZES;

export function getCueFlagHeight(size: CueFlagSize): number {
  return FLAG_SIZES[size].height;
}

/** The average width of a character of a cue number, in ems. */
const CHARACTER_WIDTH = 0.58;
const MIN_FONT_SCALE = 0.72;

function getFontSize(number: string, size: CueFlagSize, maxWidth: number): number {
  const { fontSize, iconSize, padding, gap } = FLAG_SIZES[size];
  const textWidth = maxWidth - 2 * (padding + 1) - iconSize - gap;
  return clamp(textWidth / (number.length * CHARACTER_WIDTH), fontSize * MIN_FONT_SCALE, fontSize);
}

interface CueFlagProps {
  cue: NumberedCue & { isAutoFollow?: boolean };
  /** Dashed instead of filled. */
  isStandby?: boolean;
  size?: CueFlagSize;
  /** A long number shrinks to fit this. */
  maxWidth?: number;
  style?: StyleProp<ViewStyle>;
}

/** A cue's number with its type's icon and colour. An auto-follow, which is not called, is outlined. */
export function CueFlag({
  cue,
  isStandby = false,
  size = 'medium',
  maxWidth,
  style,
}: CueFlagProps): ReactElement {
  const { height, iconSize, padding, gap, radius } = FLAG_SIZES[size];
  const fontSize = getFontSize(cue.number, size, maxWidth ?? Infinity);
  const typeColor = CUE_COLORS[cue.type];
  const isFilled = !isStandby && !cue.isAutoFollow;
  const contentColor = isFilled ? colors.textOnBright : typeColor;
  return (
    <View
      style={[
        styles.flag,
        { height, gap, paddingHorizontal: padding, borderRadius: radius, borderColor: typeColor },
        maxWidth !== undefined && { maxWidth },
        isFilled && { backgroundColor: typeColor },
        isStandby && styles.standby,
        style,
      ]}
    >
      <Icon name={CUE_ICONS[cue.type]} size={iconSize} color={contentColor} />
      <AppText
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={maxWidth === undefined ? BAR_MAX_FONT_SCALE : 1}
        color={contentColor}
        style={[styles.number, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {cue.number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%', borderWidth: 1 },
  standby: { borderStyle: 'dashed' },
  number: { flexShrink: 1, fontFamily: fonts.bold, letterSpacing: -0.2 },
});
