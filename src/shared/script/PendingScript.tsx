import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScriptFile } from '../../domain/entities';
import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { ProgressBar } from '../components/ProgressBar';
import { useStoredFile } from '../hooks/useStoredFile';

/** Says why the PDF of `scriptFile` is not on this device yet. */
export function PendingScript({
  productionId,
  scriptFile,
}: {
  productionId: string;
  scriptFile: ScriptFile;
}): ReactElement {
  const { t } = useTranslation();
  const { status, progress } = useStoredFile(productionId, scriptFile.fileKey);
  const { fileName } = scriptFile;
  if (status === 'waitingForUpload') {
    return (
      <EmptyState
        icon="cloud-upload"
        tone="warning"
        title={t('common.waitingForUpload')}
        message={t('script.file.waitingMessage', { fileName })}
      />
    );
  }
  if (status !== 'downloading') return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-download"
      title={t('script.file.downloadingTitle')}
      message={t('script.file.downloadingMessage', { fileName })}
    >
      <ProgressBar label={t('script.file.downloadingTitle')} fraction={progress ?? 0} />
    </EmptyState>
  );
}
