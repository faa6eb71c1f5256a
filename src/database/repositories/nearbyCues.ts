import type { PlacedCue } from '../../domain/cues/callingOrder';
import type { ShowPosition } from '../../domain/cues/calls';
import { LIMITS } from '../../domain/limits';
import type { PageRange } from '../../domain/pdfPages';
import type { SqlReader } from '../LocalStore';
import { findCuePageRange, listCuesById, listPageCues } from './pageAnnotations';
import type { DraftKey } from './scriptRows';

/** In pages that have a call. It covers the panel's list of later calls, and many quick taps on Next. */
const RADIUS = 12;

export interface NearbyCues {
  range: PageRange;
  /** In calling order. */
  cues: PlacedCue[];
}

/** A sync or a new draft may have moved the cue since `position` was stored. */
async function findPositionPage(
  reader: SqlReader,
  draft: DraftKey,
  position: ShowPosition | null,
): Promise<number> {
  if (position === null) return 1;
  if (position === 'end') return LIMITS.scriptPageCount;
  const [cue] = await listCuesById(reader, draft, [position.cueId]);
  return (cue?.location ?? position.location).page;
}

/** The cues around `position`, which is the top of the show if null. */
export async function readNearbyCues(
  reader: SqlReader,
  draft: DraftKey,
  position: ShowPosition | null,
): Promise<NearbyCues> {
  const range = await findCuePageRange(
    reader,
    draft,
    await findPositionPage(reader, draft, position),
    RADIUS,
  );
  return { range, cues: await listPageCues(reader, draft, range) };
}
