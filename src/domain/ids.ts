import { v4, v5, v7 } from 'uuid';

const PARENT_PREFIX_LENGTH = 8;

export function createId(): string {
  return v4();
}

/** Time-ordered, so that the server appends to its index of processed changes, which only grows. */
export function createChangeId(): string {
  return v7();
}

/**
 * Two offline devices can create the same placement, cell or position, so those ids are derived: a
 * UUIDv5 that starts with the first digits of `parentId`, which keeps siblings adjacent in an index.
 */
function deriveId(name: string, parentId: string): string {
  return parentId.slice(0, PARENT_PREFIX_LENGTH) + v5(name, parentId).slice(PARENT_PREFIX_LENGTH);
}

export function getPlacementId(chartId: string, subjectId: string): string {
  return deriveId(subjectId, chartId);
}

export function getAnchorPositionId(anchorId: string, scriptFileId: string): string {
  return deriveId(scriptFileId, anchorId);
}

/** `performerId` is null for the lyrics row. */
export function getScoreCellId(barId: string, performerId: string | null, count: number): string {
  return deriveId(`${performerId ?? 'lyrics'}:${count}`, barId);
}
