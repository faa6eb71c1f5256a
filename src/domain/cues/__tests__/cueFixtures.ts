import type { AnchorLocation } from '../../anchors/anchorLocations';
import type { AnchorPosition, Cue } from '../../entities';
import type { PlacedCue } from '../callingOrder';
import type { ScriptRows } from '../scriptAnnotations';

export function buildLocation(anchorId: string, page: number, top: number, left = 0.2): AnchorLocation {
  return { anchorId, page, rect: [left, top, 0.1, 0.02], quoteText: 'word', needsReview: false };
}

export function buildPosition(anchorId: string, page: number, top: number, left = 0.2): AnchorPosition {
  return { id: `position-${anchorId}`, scriptFileId: 'draft', ...buildLocation(anchorId, page, top, left) };
}

/** A light cue whose id and anchor id are its number. */
export function buildCue(number: string, fields: Partial<Cue> = {}): Cue {
  return {
    id: number,
    anchorId: number,
    standbyAnchorId: null,
    type: 'light',
    number,
    text: '',
    standbyText: '',
    isAutoFollow: false,
    orderKey: 0,
    ...fields,
  };
}

export function buildPlacedCue(
  number: string,
  page: number,
  top: number,
  fields: Partial<Cue> = {},
): PlacedCue {
  return { ...buildCue(number, fields), location: buildLocation(number, page, top), isDuplicate: false };
}

export function buildRows(rows: Partial<ScriptRows>): ScriptRows {
  return { positions: [], cues: [], notes: [], chartLinks: [], charts: [], ...rows };
}
