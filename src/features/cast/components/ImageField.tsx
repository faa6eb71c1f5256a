import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SetItem } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { colors, spacing } from '../../../shared/constants/theme';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { ImageImportProgress } from '../../../shared/images/ImageImportProgress';
import { ImageSourceChips } from '../../../shared/images/ImageSourceChips';
import type { ImageImport } from '../../../shared/images/useImageImport';
import { SetItemThumbnail } from '../../../shared/stage/SetItemThumbnail';

interface ImageFieldProps {
  productionId: string;
  kind: SetItem['kind'];
  imageKey: string | null;
  imageImport: ImageImport;
  onRemove: () => void;
}

export function ImageField({
  productionId,
  kind,
  imageKey,
  imageImport,
  onRemove,
}: ImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const { uri } = useStoredFile(productionId, imageKey);
  return (
    <View style={styles.field}>
      <AppText variant="overline">{t('cast.form.picture')}</AppText>
      <View style={styles.row}>
        <SetItemThumbnail kind={kind} uri={uri} size={80} />
        <View style={styles.sources}>
          <ImageSourceChips imageImport={imageImport} />
        </View>
        {imageKey && (
          <IconOnlyButton
            icon="close-circle"
            color={colors.textSecondary}
            label={t('cast.form.removePicture')}
            onPress={onRemove}
          />
        )}
      </View>
      <ImageImportProgress imageImport={imageImport} />
      {!imageKey && <AppText variant="secondary">{t('cast.form.pictureHint')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sources: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
