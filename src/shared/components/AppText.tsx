import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textStyles, TITLE_MAX_FONT_SCALE } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
  isCentered?: boolean;
  /** Gives all digits one width, for counts and measurements. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isMuted = variant === 'secondary' || variant === 'overline' || variant === 'caption';
  const isTitle = variant === 'largeTitle' || variant === 'title' || variant === 'header';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? TITLE_MAX_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        { color: color ?? (isMuted ? colors.textSecondary : colors.text) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
