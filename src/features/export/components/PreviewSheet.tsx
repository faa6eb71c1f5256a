import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Size } from '../../../domain/stage/geometry';
import { colors } from '../../../shared/constants/theme';
import { usePageImage } from '../../../shared/pdf/usePdfQueries';

/** Sharp on a tablet. One width for every screen, so that rotating the device renders nothing again. */
const WIDTH_PIXELS = 1600;

interface PreviewSheetProps {
  /** Null while the preview is being printed. */
  path: string | null;
  sheetNumber: number;
  size: Size;
}

export function PreviewSheet({ path, sheetNumber, size }: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: image } = usePageImage({
    path,
    page: sheetNumber,
    widthPixels: WIDTH_PIXELS,
    variant: 'white',
  });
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
