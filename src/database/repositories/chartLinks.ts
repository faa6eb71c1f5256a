import { getPageLabel } from '../../domain/anchors/pageLabels';
import { getAnchorPositionId } from '../../domain/ids';
import type { SqlReader } from '../LocalStore';
import { getEntityTopics } from '../topics';
import { getRow, listRows } from '../visibleRows';

/** Where a chart is linked in the current draft of the script. */
export interface ChartScriptLink {
  anchorId: string;
  pageLabel: string;
  /** The first cue on the same words, if there is one. */
  cueNumber: string | null;
}

export const CHART_SCRIPT_LINK_TOPICS = (
  ['production', 'scriptFile', 'chartLink', 'anchorPosition', 'cue'] as const
).flatMap((entity) => getEntityTopics(entity));

/** Returns the links by page, without those that are orphaned in the current draft. */
export async function listChartScriptLinks(
  reader: SqlReader,
  productionId: string,
  chartId: string,
): Promise<ChartScriptLink[]> {
  const links = await listRows(reader, 'chartLink', productionId, { chartId });
  const anchorIds = links.flatMap(({ anchorId }) => anchorId ?? []);
  if (anchorIds.length === 0) return [];
  const scriptFileId = (await getRow(reader, 'production', productionId, productionId))?.currentScriptFileId;
  const scriptFile = scriptFileId ? await getRow(reader, 'scriptFile', productionId, scriptFileId) : null;
  if (!scriptFile) return [];
  const [positions, cues] = await Promise.all([
    listRows(reader, 'anchorPosition', productionId, {
      id: anchorIds.map((anchorId) => getAnchorPositionId(anchorId, scriptFile.id)),
    }),
    listRows(reader, 'cue', productionId, { anchorId: anchorIds }),
  ]);
  cues.sort((first, second) => first.orderKey - second.orderKey);
  return positions
    .sort((first, second) => first.page! - second.page!)
    .map(({ anchorId, page }) => ({
      anchorId,
      pageLabel: getPageLabel(scriptFile, page!),
      cueNumber: cues.find((cue) => cue.anchorId === anchorId)?.number ?? null,
    }));
}
