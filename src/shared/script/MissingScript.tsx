import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { InlineError } from '../components/InlineError';
import { ProgressBar } from '../components/ProgressBar';
import { useCanEdit } from '../hooks/useCanEdit';
import { useScriptImport } from '../pdf/useScriptImport';

/** The empty state of a production with no script, from which an editor imports one. */
export function MissingScript({ productionId }: { productionId: string }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit(productionId);
  const { importScript, cancel, progress, errorMessage } = useScriptImport(productionId);
  return (
    <EmptyState
      icon="document-text"
      title={t('script.file.emptyTitle')}
      message={t(canEdit ? 'script.file.emptyMessage' : 'script.file.emptyViewerMessage')}
    >
      {canEdit && progress === null && (
        <Button icon="document-attach-outline" label={t('script.file.import')} onPress={importScript} />
      )}
      {progress !== null && (
        <>
          <ProgressBar label={t('script.file.importing')} fraction={progress} />
          <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
        </>
      )}
      {errorMessage && <InlineError message={errorMessage} />}
    </EmptyState>
  );
}
