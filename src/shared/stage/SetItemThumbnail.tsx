import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SetItem } from '../../domain/entities';
import { IconTile } from '../components/IconTile';
import { KIND_ICONS } from '../constants/subjectKinds';
import { colors, radii } from '../constants/theme';

interface SetItemThumbnailProps {
  kind: SetItem['kind'];
  /** Null shows the icon of `kind`. */
  uri: string | null;
  size: number;
}

export function SetItemThumbnail({ kind, uri, size }: SetItemThumbnailProps): ReactElement {
  if (!uri)
    return <IconTile icon={KIND_ICONS[kind]} tone={kind === 'prop' ? 'warning' : 'accent'} size={size} />;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      contentFit="contain"
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({ image: { backgroundColor: colors.paper, borderRadius: radii.sm } });
