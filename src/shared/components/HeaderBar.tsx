import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, spacing } from '../constants/theme';
import { AppText } from './AppText';

export interface HeaderBarProps {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** A title between two groups of controls. It is centred on the bar while it fits, then uses the free side. */
export function HeaderBar({ title, subtitle, left, right }: HeaderBarProps): ReactElement {
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  return (
    <View style={styles.bar}>
      <View style={styles.side} onLayout={(event) => setLeftWidth(event.nativeEvent.layout.width)}>
        {left}
      </View>
      <View style={styles.middle}>
        <View style={[styles.spacer, { flexBasis: Math.max(0, rightWidth - leftWidth) }]} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="header"
            numberOfLines={subtitle ? 1 : 2}
            isCentered
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              numberOfLines={1}
              isCentered
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={[styles.spacer, { flexBasis: Math.max(0, leftWidth - rightWidth) }]} />
      </View>
      <View style={styles.side} onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  side: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, flexDirection: 'row' },
  spacer: { flexGrow: 1, flexShrink: 1 },
  // Only the spacers shrink, because a title that loses even a fraction of a point gets an ellipsis.
  titles: { maxWidth: '100%', paddingHorizontal: spacing.xs },
});
