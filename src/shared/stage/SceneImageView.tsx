import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SceneImage } from '../../domain/stage/primitives';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { colors, radii, spacing } from '../constants/theme';
import { useStoredFile } from '../hooks/useStoredFile';

/** The image width, in points, from which the placeholder has room for its text. */
const MIN_PLACEHOLDER_TEXT_WIDTH = 140;

/** A backdrop or a scenery image, or a placeholder until its file reaches this device. */
export function SceneImageView({
  productionId,
  image,
  hasPlaceholder = true,
}: {
  productionId: string;
  image: SceneImage;
  hasPlaceholder?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { uri, status } = useStoredFile(productionId, image.fileKey);
  const { x, y, width, height, rotation } = image;
  const frame = { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height } as const;
  if (uri) {
    return (
      <View aria-hidden style={[frame, { transform: [{ rotate: `${rotation}deg` }] }]}>
        <Image
          source={{ uri }}
          contentFit="fill"
          cachePolicy="memory"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View style={[frame, styles.placeholder]}>
      {hasPlaceholder && status !== 'loading' && (
        <View style={styles.badge}>
          <Icon name="cloud-outline" size={12} color={colors.text} />
          {width >= MIN_PLACEHOLDER_TEXT_WIDTH && (
            <AppText variant="caption" color={colors.text} allowFontScaling={false}>
              {t(status === 'downloading' ? 'common.loading' : 'common.waitingForUpload')}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    backgroundColor: colors.raised,
    borderRadius: radii.sm,
  },
});
