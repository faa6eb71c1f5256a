import { v4, v5 } from 'uuid';

export function createId(): string {
  return v4();
}

// Two offline devices can create the same placement, cell or position, so those ids are derived.

export function getPlacementId(chartId: string, subjectId: string): string {
  return v5(subjectId, chartId);
}

export function getAnchorPositionId(anchorId: string, scriptFileId: string): string {
  return v5(scriptFileId, anchorId);
}

/** `performerId` is null for the lyrics row. */
export function getScoreCellId(barId: string, performerId: string | null, count: number): string {
  return v5(`${performerId ?? 'lyrics'}:${count}`, barId);
}
