import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { colors, spacing } from '../../../shared/constants/theme';
import { usePageImage } from '../../../shared/pdf/usePdfQueries';

const COVER_WIDTH = 56;

interface DraftHeadingProps {
  /** Null while the PDF is not on this device. */
  path: string | null;
  fileName: string;
  details: string;
  trailing?: ReactNode;
}

/** A draft's first page beside its name. */
export function DraftHeading({ path, fileName, details, trailing }: DraftHeadingProps): ReactElement {
  const widthPixels = PixelRatio.getPixelSizeForLayoutSize(COVER_WIDTH);
  const cover = usePageImage({ path, page: 1, widthPixels, variant: 'paper' }).data;
  return (
    <View style={styles.heading}>
      <View style={styles.cover} aria-hidden>
        {cover ? (
          <Image
            source={{ uri: cover.uri }}
            cachePolicy="none"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="document-text" size={24} color={colors.textSecondary} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="header">{fileName}</AppText>
        <AppText variant="secondary">{details}</AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: {
    width: COVER_WIDTH,
    height: COVER_WIDTH * 1.35,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1, gap: 2 },
});
