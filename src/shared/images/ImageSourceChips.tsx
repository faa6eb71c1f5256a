import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../components/Chip';
import type { ImageImport } from './useImageImport';

export function ImageSourceChips({ imageImport }: { imageImport: ImageImport }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Chip
        icon="images-outline"
        label={t('images.choosePhoto')}
        onPress={() => imageImport.start('photos')}
      />
      <Chip
        icon="document-outline"
        label={t('images.chooseFile')}
        onPress={() => imageImport.start('files')}
      />
    </>
  );
}
