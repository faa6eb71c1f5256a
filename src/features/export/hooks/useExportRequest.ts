import { useTranslation } from 'react-i18next';
import type { DisplayedScript } from '../../../shared/pdf/useDisplayedScript';
import { usePdfInfo } from '../../../shared/pdf/usePdfQueries';
import type { ExportRequest } from '../document/buildExportDocument';
import { parsePageRange, type LabelledPages, type PageRangeResult } from '../document/pageRanges';
import type { ExportForm } from './useExportOptions';

interface RequestState {
  /** Null while nothing can be printed. */
  request: ExportRequest | null;
  rangeError: PageRangeResult['error'];
  /** Why `request` is null, unless the script is still being opened. */
  blockingMessage?: string;
}

export function useExportRequest(
  productionId: string,
  { options, rangeText }: ExportForm,
  script: DisplayedScript | null,
  labelledPages: LabelledPages,
): RequestState {
  const { t } = useTranslation();
  const printedScript = options.content === 'script' ? script : null;
  const pdfInfo = usePdfInfo(printedScript?.path ?? null);
  const { pages, error: rangeError } = parsePageRange(rangeText, labelledPages);
  const buildBlockedState = (blockingMessage?: string): RequestState => ({
    request: null,
    rangeError,
    blockingMessage,
  });

  if (!pages) return buildBlockedState(t('pdfExport.preview.invalidRange'));
  const request = {
    productionId,
    options,
    scriptFile: script?.scriptFile ?? null,
    script: null,
    range: { text: rangeText, numbers: pages },
  };
  if (!printedScript) return { request, rangeError };

  const { scriptFile, path } = printedScript;
  const { fileName } = scriptFile;
  if (path === null) return buildBlockedState(t('pdfExport.script.waiting', { fileName }));
  if (!pdfInfo.data)
    return buildBlockedState(pdfInfo.isError ? t('pdfExport.script.unreadable', { fileName }) : undefined);
  return {
    request: { ...request, script: { scriptFile, path, pageSizes: pdfInfo.data.pageSizes } },
    rangeError,
  };
}
