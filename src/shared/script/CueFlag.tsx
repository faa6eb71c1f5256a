import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { NumberedCue } from '../../domain/cues/cueNumbers';
import { clamp } from '../../domain/numbers';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { CUE_COLORS, CUE_ICONS } from '../constants/cueTypes';
import { BAR_MAX_FONT_SCALE, colors, fonts } from '../constants/theme';

const FLAG_SIZES = {
  /** For the narrowest margin: the icon and prefix above the rest of the number. */
  stacked: { height: 28, fontSize: 12, iconSize: 9, padding: 1, gap: 1, radius: 5 },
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
/** Splits "LQ 24.5" at its space, and "LQ24.5" before its first digit. */
const PREFIXED_NUMBER = /^(\S+(?=\s)|\D+(?=\d))\s*(.+)$/;

function getFontSize(number: string, size: CueFlagSize, maxWidth: number): number {
  const { fontSize, iconSize, padding, gap } = FLAG_SIZES[size];
  const textWidth = maxWidth - 2 * (padding + 1) - (size === 'stacked' ? 0 : iconSize + gap);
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
  const isStacked = size === 'stacked';
  const [, prefix, number = cue.number] = (isStacked ? PREFIXED_NUMBER.exec(cue.number) : null) ?? [];
  const fontSize = getFontSize(number, size, maxWidth ?? Infinity);
  const typeColor = CUE_COLORS[cue.type];
  const isFilled = !isStandby && !cue.isAutoFollow;
  const contentColor = isFilled ? colors.textOnBright : typeColor;
  const icon = <Icon name={CUE_ICONS[cue.type]} size={iconSize} color={contentColor} />;
  return (
    <View
      style={[
        styles.flag,
        { height, gap, paddingHorizontal: padding, borderRadius: radius, borderColor: typeColor },
        maxWidth !== undefined && { maxWidth },
        isStacked && [styles.stacked, { width: maxWidth }],
        isFilled && { backgroundColor: typeColor },
        isStandby && styles.standby,
        style,
      ]}
    >
      {prefix ? (
        <View style={styles.prefixRow}>
          {icon}
          <AppText
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            color={contentColor}
            style={[styles.number, styles.prefix]}
          >
            {prefix}
          </AppText>
        </View>
      ) : (
        icon
      )}
      <AppText
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={maxWidth === undefined ? BAR_MAX_FONT_SCALE : 1}
        color={contentColor}
        style={[styles.number, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%', borderWidth: 1 },
  stacked: { flexDirection: 'column', justifyContent: 'center', gap: 0 },
  prefixRow: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 1 },
  prefix: { fontSize: 9, lineHeight: 11 },
  standby: { borderStyle: 'dashed' },
  number: { flexShrink: 1, maxWidth: '100%', fontFamily: fonts.bold, letterSpacing: -0.2 },
});
