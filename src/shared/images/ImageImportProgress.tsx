import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { BYTES_PER_MEGABYTE, LIMITS } from '../../domain/limits';
import { Notice } from '../components/Notice';
import { PdfPageSheet } from './PdfPageSheet';
import type { ImageImport } from './useImageImport';

const LIMIT_VALUES = {
  maxMegabytes: LIMITS.imageBytes / BYTES_PER_MEGABYTE,
  maxMegapixels: LIMITS.imagePixelCount / 1e6,
  maxPageCount: LIMITS.scriptPageCount,
};

/** The progress, page choice or failure of an import. Renders nothing while it is idle. */
export function ImageImportProgress({
  imageImport: { state, reset },
}: {
  imageImport: ImageImport;
}): ReactElement | null {
  const { t } = useTranslation();

  function openSettings(): void {
    reset();
    void Linking.openSettings();
  }

  switch (state.step) {
    case 'idle':
      return null;
    case 'preparing':
      return (
        <Notice
          icon="hourglass-outline"
          tone="accent"
          message={t('images.preparing')}
          action={{ label: t('common.cancel'), onPress: reset }}
        />
      );
    case 'choosingPage':
      return (
        <PdfPageSheet
          path={state.path}
          pageCount={state.pageCount}
          onChoose={state.choosePage}
          onClose={reset}
        />
      );
    case 'failed': {
      const { reason, formatName } = state.error;
      const action =
        reason === 'permissionDenied'
          ? { label: t('images.openSettings'), onPress: openSettings }
          : { label: t('images.dismiss'), onPress: reset };
      const message = t(`images.failures.${reason}`, { ...LIMIT_VALUES, formatName });
      return <Notice icon="alert-circle" tone="danger" message={message} action={action} />;
    }
  }
}
