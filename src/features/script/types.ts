import type { ScriptSelection } from '../../domain/anchors/anchorLocations';
import type { ScriptCue } from '../../domain/cues/callingOrder';
import type { CueType } from '../../domain/entities';
import type { MarginItem } from '../../shared/script/openScript';

/** The sheet that is open over the script. */
export type ScriptSheet =
  | { kind: 'search' }
  | { kind: 'menu' }
  | { kind: 'pageItems' }
  | { kind: 'addMenu' | 'newNote' | 'newChartLink'; selection: ScriptSelection }
  | { kind: 'newCue'; selection: ScriptSelection; type: CueType }
  | { kind: 'unplacedCue'; cue: ScriptCue }
  | MarginItem;

/** What the next selection positions. */
export type PlacementRequest =
  | { kind: 'cue'; cue: ScriptCue }
  | { kind: 'standby'; cues: ScriptCue[] }
  | { kind: 'note'; noteId: string }
  | { kind: 'chartLink'; linkId: string }
  | { kind: 'newChartLink'; chartId: string };
