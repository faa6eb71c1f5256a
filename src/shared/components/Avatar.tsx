import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getReadableTextColor } from '../../domain/colors';
import { countCodePoints } from '../../domain/text';
import { AppText } from './AppText';

/** A coloured disc with a label of up to four characters. Decorative: the name goes beside it. */
export function Avatar({
  label,
  color,
  size = 34,
}: {
  label: string;
  color: string;
  size?: number;
}): ReactElement {
  const fontSize = size * (countCodePoints(label) > 2 ? 0.28 : 0.38);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: color }]}
    >
      <AppText
        variant="bodyStrong"
        color={getReadableTextColor(color)}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
