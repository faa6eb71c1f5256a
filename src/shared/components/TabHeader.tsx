import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, CONTENT_MAX_WIDTH, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** The large title of a tab's first screen. */
export function TabHeader({ title, right }: { title: string; right?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
