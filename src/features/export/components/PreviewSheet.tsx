import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import type { Size } from '../../../domain/stage/geometry';
import { colors } from '../../../shared/constants/theme';
import { usePageImage } from '../../../shared/pdf/usePdfQueries';

/** Printed text is only a few pixels tall here, so it is rendered larger and scaled down. */
const MIN_PIXEL_RATIO = 2;

interface PreviewSheetProps {
  /** Null while the preview is being printed. */
  path: string | null;
  sheetNumber: number;
  size: Size;
}

export function PreviewSheet({ path, sheetNumber, size }: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const widthPixels = size.width * Math.max(MIN_PIXEL_RATIO, PixelRatio.get());
  const { data: image } = usePageImage({ path, page: sheetNumber, widthPixels, variant: 'white' });
  return (
    <View style={[styles.sheet, size]}>
      {image ? (
        <Image
          source={{ uri: image.uri }}
          accessible
          accessibilityLabel={t('pdfExport.preview.image', { sheetNumber })}
          cachePolicy="none"
          style={size}
        />
      ) : (
        <ActivityIndicator color={colors.textSecondary} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: colors.raised,
  },
});
