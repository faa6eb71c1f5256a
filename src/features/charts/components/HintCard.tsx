import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { BAR_MAX_FONT_SCALE } from '../../../shared/constants/theme';
import { panelStyles as styles } from '../styles/panelStyles';

/** Says what the tool does, beside an optional control. */
export function HintCard({ hint, children }: { hint: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      <AppText
        variant="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.fill}
      >
        {hint}
      </AppText>
      {children}
    </View>
  );
}
