import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';

/** The width of the column of flags and badges. */
export const CUE_ROW_FLAG_WIDTH = 84;

interface CueRowProps {
  /** A flag or badge. */
  flag: ReactNode;
  title: ReactNode;
  subtitle?: string;
  warnings?: string[];
  /** Puts the flag above the texts, where it can be wider than its column. */
  isStacked?: boolean;
  onPress: () => void;
}

/** A list row for a cue, note or line of the script. */
export function CueRow({
  flag,
  title,
  subtitle,
  warnings = [],
  isStacked,
  onPress,
}: CueRowProps): ReactElement {
  const titleLineCount = useIsLargeText() ? 4 : 2;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {!isStacked && <View style={styles.flag}>{flag}</View>}
      <View style={styles.texts}>
        {isStacked && <View style={styles.stackedFlag}>{flag}</View>}
        <AppText numberOfLines={titleLineCount}>{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
        {warnings.length > 0 && (
          <AppText variant="secondary" color={colors.warning}>
            {warnings.join(' · ')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  flag: { width: CUE_ROW_FLAG_WIDTH, flexDirection: 'row' },
  stackedFlag: { flexDirection: 'row', paddingVertical: spacing.xs },
  texts: { flex: 1 },
});
