import { useMemo } from 'react';
import { hasScriptChartLinks } from '../../database/repositories/scriptChartLinks';
import { getEntityTopics } from '../../database/topics';
import { getTypicalPage, getTypeSize } from '../../domain/anchors/pageCrop';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { useSetting } from '../hooks/useSetting';
import { useDisplayedScript, type DisplayedScript } from '../pdf/useDisplayedScript';
import { usePageWords, usePdfInfo } from '../pdf/usePdfQueries';
import { ZOOM_KEY, type OpenScript, type StoredZooms } from './openScript';
import { useScriptCrop } from './useScriptCrop';

export interface ScriptState {
  /** Undefined while loading, and null if the production has no script. */
  draft: DisplayedScript | null | undefined;
  /** Null until the draft's PDF has been measured. */
  script: OpenScript | null;
  /** Set if the PDF cannot be read. */
  retry: (() => void) | null;
}

/** With `isPinned`, the open draft stays when another arrives. */
export function useOpenScript(productionId: string, { isPinned = false } = {}): ScriptState {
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
  const hasCharts = useLocalQuery({
    key: ['hasScriptChartLinks'],
    productionId,
    topics: getEntityTopics('chartLink'),
    read: (store) => hasScriptChartLinks(store, productionId),
  });
  const storedZooms = useSetting<StoredZooms>(productionId, ZOOM_KEY);

  const script = useMemo(
    () =>
      scriptFile &&
      path &&
      pageSizes &&
      crop &&
      typeSize &&
      hasCharts !== undefined &&
      storedZooms !== undefined
        ? {
            productionId,
            scriptFile,
            path,
            pageSizes,
            crop,
            typeSize,
            hasCharts,
            storedZooms,
            isPreviousDraft,
          }
        : null,
    [productionId, scriptFile, path, pageSizes, crop, typeSize, hasCharts, storedZooms, isPreviousDraft],
  );
  return { draft, script, retry: pdfInfo.isError ? pdfInfo.refetch : null };
}
