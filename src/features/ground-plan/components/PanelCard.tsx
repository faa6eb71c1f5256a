import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { BAR_MAX_FONT_SCALE, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';

interface PanelCardProps {
  title: string;
  message: string;
  /** Controls beside the title. */
  trailing?: ReactNode;
  /** A row of controls under the title. */
  children: ReactNode;
}

/** The frame of every tool's panel. All have one height, so that the canvas keeps its size during a drag. */
export function PanelCard({ title, message, trailing, children }: PanelCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View aria-live="polite" style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {message}
          </AppText>
        </View>
        {trailing}
      </View>
      <View style={styles.controls}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 120,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, paddingLeft: spacing.xs },
  controls: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
