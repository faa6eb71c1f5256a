import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReviewItem } from '../../../database/repositories/anchorReview';
import type { AnchorLocation } from '../../../domain/anchors/anchorLocations';
import { relocateAnchors } from '../../../domain/anchors/relocation/relocateAnchors';
import type { ScriptFile } from '../../../domain/entities';
import { createCheckpoint } from '../../../domain/timeSlices';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { usePdfClient } from '../../../shared/pdf/usePdfClient';

/**
 * Looks for an orphaned anchor's words in the current draft. They can be there if the anchor was added to
 * `sourceFile` offline, after that draft was replaced. The data is null if they are not found.
 */
export function useSuggestedLocation(
  productionId: string,
  { anchorId, location, source }: ReviewItem,
  currentFile: ScriptFile,
  sourceFile: ScriptFile | undefined,
): UseQueryResult<AnchorLocation | null> {
  const pdf = usePdfClient();
  const currentPath = useStoredFile(productionId, currentFile.fileKey).path;
  const sourcePath = useStoredFile(productionId, sourceFile?.fileKey ?? null).path;
  return useQuery({
    queryKey: ['pdf', currentPath, 'suggestedLocation', sourcePath, anchorId, source?.location],
    queryFn:
      location || !source || !sourceFile || !sourcePath || !currentPath
        ? skipToken
        : async ({ signal }) => {
            const oldPages = await pdf.getAllWords(sourcePath, sourceFile.pageCount, { signal });
            const newPages = await pdf.getAllWords(currentPath, currentFile.pageCount, { signal });
            const newLocations = await relocateAnchors(
              { locations: [source.location], oldPages, newPages },
              createCheckpoint(signal),
            );
            return newLocations.find(({ needsReview }) => !needsReview) ?? null;
          },
  });
}
