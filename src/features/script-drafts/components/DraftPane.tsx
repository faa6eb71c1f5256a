import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { BAR_MAX_FONT_SCALE, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';

interface DraftPaneProps {
  title: string;
  controls?: ReactNode;
  /** The pane's share of the space. */
  flex: number;
  testID: string;
  children: ReactNode;
}

/** One side of the comparison, under its title. */
export function DraftPane({ title, controls, flex, testID, children }: DraftPaneProps): ReactElement {
  return (
    <View style={{ flex }} testID={testID}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="overline"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {controls}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: spacing.xs },
});
