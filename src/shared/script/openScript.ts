import type { PageCrop } from '../../domain/anchors/pageCrop';
import type { PlacedCue } from '../../domain/cues/callingOrder';
import type { PlacedChartLink, PlacedNote } from '../../domain/cues/scriptAnnotations';
import type { Standby } from '../../domain/cues/standbys';
import type { ScriptFile } from '../../domain/entities';
import type { PageSize } from '../../domain/pdfPages';
import type { TextZoom } from './scriptColumns';

/** The device setting that holds the `StoredZooms` of the script, the calling script and show mode. */
export const ZOOM_KEY = 'scriptZoom';

export type StoredZooms = Partial<Record<'portrait' | 'landscape', TextZoom>>;

/** A draft whose PDF is on this device and has been measured. */
export interface OpenScript {
  productionId: string;
  scriptFile: ScriptFile;
  path: string;
  pageSizes: PageSize[];
  crop: PageCrop;
  /** In PDF points. */
  typeSize: number;
  /** Whether any chart is linked to the script. */
  hasCharts: boolean;
  storedZooms: StoredZooms | null;
  /** The current draft has not reached this device yet. */
  isPreviousDraft: boolean;
}

/** Something in a page's margins. */
export type MarginItem =
  | { kind: 'cue'; cue: PlacedCue }
  | { kind: 'standby'; standby: Standby }
  | { kind: 'note'; note: PlacedNote }
  | { kind: 'chartLink'; link: PlacedChartLink };
