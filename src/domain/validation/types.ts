import type { AnchorLocation } from '../anchors/anchorLocations';
import type { PlacedCue, ScriptCue } from '../cues/callingOrder';
import type { Performer, SetItem } from '../entities';
import type { NumberedChart } from '../stage/chartSearch';
import type { Wing } from '../stage/placementEdits';

/** An item of the pre-show check. Findings that have one fix between them are one issue. */
export type ValidationIssue =
  | { kind: 'duplicateCueNumber'; cues: ScriptCue[] }
  | { kind: 'cueOutOfOrder'; cue: PlacedCue; relation: 'after' | 'before'; otherCue: PlacedCue }
  | { kind: 'unplacedCues'; cues: ScriptCue[] }
  /** `otherAnchorCount` is of the orphaned anchors that only notes, standbys and chart links use. */
  | { kind: 'orphanedAnchors'; cues: ScriptCue[]; otherAnchorCount: number }
  | { kind: 'anchorsToReview'; locations: AnchorLocation[] }
  | { kind: 'standbyAfterGo'; cue: PlacedCue; standbyLocation: AnchorLocation }
  /** The performers share the position from `chart` on, for `chartCount` consecutive charts. */
  | { kind: 'sharedPosition'; performers: Performer[]; chart: NumberedChart; chartCount: number }
  | {
      kind: 'wingMismatch';
      setItem: SetItem;
      exitWing: Wing;
      exitChart: NumberedChart;
      /** The first chart that has the item in the other wing. */
      crossoverChart: NumberedChart;
      entranceChart: NumberedChart;
    }
  | { kind: 'missingFiles'; fileCount: number; hasAllRows: boolean }
  | { kind: 'pendingChanges'; actionCount: number; uploadCount: number }
  | { kind: 'rejectedChanges'; actionCount: number };

export type ValidationIssueKind = ValidationIssue['kind'];

/** A tuple, because a large production has tens of thousands. Lengths are in metres. */
export type PerformerPosition = [performerId: string, x: number, y: number];
