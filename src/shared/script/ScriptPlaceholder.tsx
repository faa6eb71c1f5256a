import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { NavigationHeader } from '../components/NavigationHeader';
import { MissingScript } from './MissingScript';
import { PendingScript } from './PendingScript';
import type { ScriptState } from './useOpenScript';

interface ScriptPlaceholderProps extends Pick<ScriptState, 'draft' | 'retry'> {
  productionId: string;
  title: string;
}

/** The loading, empty, waiting and error states of a screen that needs the script. */
export const ScriptPlaceholder = memo(function ScriptPlaceholder({
  productionId,
  title,
  draft,
  retry,
}: ScriptPlaceholderProps): ReactElement {
  const { t } = useTranslation();

  function renderState(): ReactElement {
    if (draft === null) return <MissingScript productionId={productionId} />;
    if (draft && !draft.path)
      return <PendingScript productionId={productionId} scriptFile={draft.scriptFile} />;
    if (retry) return <ErrorState message={t('script.file.unreadable')} onRetry={retry} />;
    return <LoadingState />;
  }

  return (
    <Screen>
      <NavigationHeader title={title} />
      {renderState()}
    </Screen>
  );
});
