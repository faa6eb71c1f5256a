import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTypeSize, getTypicalPage } from '../../domain/anchors/pageCrop';
import type { ScriptAnnotations } from '../../domain/cues/scriptAnnotations';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useDisplayedScript } from '../pdf/useDisplayedScript';
import { usePageWords, usePdfInfo } from '../pdf/usePdfQueries';
import { MissingScript } from './MissingScript';
import type { OpenScript } from './openScript';
import { PendingScript } from './PendingScript';
import { useScriptAnnotations } from './useScriptAnnotations';
import { useScriptCrop } from './useScriptCrop';

interface ScriptLoaderProps {
  productionId: string;
  /** The header's title until the script is open. */
  title: string;
  /** Keeps the open draft when another arrives. */
  isPinned?: boolean;
  /** Set while the screen's own data loads. */
  isWaiting: boolean;
  /** Renders the whole screen. It is mounted afresh for each draft. */
  children: (script: OpenScript, annotations: ScriptAnnotations) => ReactNode;
}

/** Shows the loading, empty, waiting and error states of a screen that needs the script. */
export function ScriptLoader({
  productionId,
  title,
  isPinned,
  isWaiting,
  children,
}: ScriptLoaderProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDisplayedScript(productionId, { isPinned });
  const { scriptFile = null, path = null, isPreviousDraft = false } = draft ?? {};
  const pdfInfo = usePdfInfo(path);
  const pageSizes = pdfInfo.data?.pageSizes;
  const crop = useScriptCrop(path, scriptFile?.pageCount ?? 0).data;
  const typicalPage = getTypicalPage(scriptFile?.pageCount ?? 0);
  const typicalWords = usePageWords(path, typicalPage);
  const typeSize =
    pageSizes && !typicalWords.isPending
      ? getTypeSize(typicalWords.data ?? [], pageSizes[typicalPage - 1]!)
      : null;
  const annotations = useScriptAnnotations(
    productionId,
    draft === undefined ? undefined : (scriptFile?.id ?? null),
  );

  const script = useMemo(
    () =>
      scriptFile && path && pageSizes && crop && typeSize
        ? { productionId, scriptFile, path, pageSizes, crop, typeSize, isPreviousDraft }
        : null,
    [productionId, scriptFile, path, pageSizes, crop, typeSize, isPreviousDraft],
  );
  if (script && annotations && !isWaiting)
    return <Fragment key={script.scriptFile.id}>{children(script, annotations)}</Fragment>;

  function renderState(): ReactElement {
    if (draft === null) return <MissingScript productionId={productionId} />;
    if (scriptFile && !path) return <PendingScript productionId={productionId} scriptFile={scriptFile} />;
    if (pdfInfo.isError)
      return <ErrorState message={t('script.file.unreadable')} onRetry={pdfInfo.refetch} />;
    return <LoadingState />;
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      {renderState()}
    </Screen>
  );
}
