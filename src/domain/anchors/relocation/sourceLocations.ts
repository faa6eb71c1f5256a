import { groupBy } from '../../collections';
import type { AnchorPosition } from '../../entities';
import { indexLocations, type AnchorLocation } from '../anchorLocations';

export interface SourceLocation {
  scriptFileId: string;
  location: AnchorLocation;
}

/**
 * Returns, by anchor id, where each anchor was last known to be right: its first location in the order
 * of `scriptFileIds` that is not marked for review, or else its first location. Relocating from there
 * keeps one unreviewed guess from becoming the basis of the next, and finds orphans whose words return.
 */
export function chooseSourceLocations(
  positions: readonly AnchorPosition[],
  scriptFileIds: readonly string[],
): Map<string, SourceLocation> {
  const positionsByDraft = groupBy(positions, (position) => position.scriptFileId);
  const sources = new Map<string, SourceLocation>();
  for (const scriptFileId of scriptFileIds) {
    for (const [anchorId, location] of indexLocations(positionsByDraft.get(scriptFileId) ?? [])) {
      const source = sources.get(anchorId);
      if (!source || (source.location.needsReview && !location.needsReview)) {
        sources.set(anchorId, { scriptFileId, location });
      }
    }
  }
  return sources;
}
