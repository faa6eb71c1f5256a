import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../constants/tones';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  tone = 'accent',
  size = 34,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { tintColor, iconColor } = TONES[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor: tintColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
