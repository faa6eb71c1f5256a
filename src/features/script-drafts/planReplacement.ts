import { listUsedAnchors, readSourceLocations } from '../../database/repositories/anchorReview';
import { listDrafts, type NewScriptFile } from '../../database/repositories/scriptFiles';
import type { AnchorLocation } from '../../domain/anchors/anchorLocations';
import { relocateAnchors } from '../../domain/anchors/relocation/relocateAnchors';
import { createCheckpoint } from '../../domain/timeSlices';
import { groupBy } from '../../domain/collections';
import type { PageWord } from '../../domain/pdfPages';
import type { PdfClient } from '../../pdf/PdfClient';
import type { ImportedScript } from '../../shared/pdf/useScriptImport';
import type { Session } from '../../sync/Session';

export interface ReplacementPlan {
  scriptFile: NewScriptFile;
  /** In the new draft. */
  locations: AnchorLocation[];
  movedCount: number;
  reviewCount: number;
  orphanCount: number;
  /** The likely reason if most anchors were not found. */
  mismatchCause: 'oldDraftMissing' | 'oldDraftIsScan' | 'newDraftIsScan' | 'differentText';
}

function hasText(pages: PageWord[][]): boolean {
  return pages.some((words) => words.length > 0);
}

/** Works out where each anchor in use would be in the imported draft. It saves nothing. */
export async function planReplacement(
  { store, files }: Pick<Session, 'store' | 'files'>,
  pdf: PdfClient,
  productionId: string,
  { scriptFile, path, signal, reportProgress }: ImportedScript,
): Promise<ReplacementPlan> {
  const drafts = await listDrafts(store, productionId);
  const anchors = await listUsedAnchors(store, productionId);
  const sources = await readSourceLocations(
    store,
    productionId,
    drafts.map((draft) => draft.scriptFile.id),
  );
  const sourcesByDraft = groupBy(
    anchors.flatMap(({ anchorId }) => sources.get(anchorId) ?? []),
    (source) => source.scriptFileId,
  );

  let readCount = 0;
  async function readPages(pdfPath: string | null, pageCount: number): Promise<PageWord[][]> {
    const firstFraction = readCount++ / (sourcesByDraft.size + 1);
    const onProgress = (fraction: number): void =>
      reportProgress(firstFraction + fraction / (sourcesByDraft.size + 1));
    // A draft that is not on this device is treated like a scan.
    if (pdfPath === null) return Array.from({ length: pageCount }, () => []);
    return pdf.getAllWords(pdfPath, pageCount, { signal, onProgress });
  }

  const newPages = sourcesByDraft.size === 0 ? [] : await readPages(path, scriptFile.pageCount);
  const checkpoint = createCheckpoint(signal);
  const locations: AnchorLocation[] = [];
  let mismatchCause: ReplacementPlan['mismatchCause'] = hasText(newPages)
    ? 'differentText'
    : 'newDraftIsScan';
  for (const { scriptFile: oldFile, isLocal } of drafts) {
    const oldLocations = sourcesByDraft.get(oldFile.id)?.map((source) => source.location);
    if (!oldLocations) continue;
    const oldPages = await readPages(
      isLocal ? files.getPath(productionId, oldFile.fileKey) : null,
      oldFile.pageCount,
    );
    if (!hasText(oldPages)) mismatchCause = isLocal ? 'oldDraftIsScan' : 'oldDraftMissing';
    locations.push(...(await relocateAnchors({ locations: oldLocations, oldPages, newPages }, checkpoint)));
  }

  const reviewCount = locations.filter((location) => location.needsReview).length;
  return {
    scriptFile,
    locations,
    movedCount: locations.length - reviewCount,
    reviewCount,
    orphanCount: anchors.length - locations.length,
    mismatchCause,
  };
}
