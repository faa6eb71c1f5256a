import type { ScriptAnnotations } from '../cues/scriptAnnotations';
import type { Performer, Placement, SetItem } from '../entities';
import type { NumberedChart } from '../stage/chartSearch';
import { findScriptIssues } from './scriptIssues';
import { findSharedPositions } from './sharedPositions';
import type { PerformerPosition, ValidationIssue } from './types';
import { findWingMismatches } from './wingMismatches';

export interface ValidationSource {
  annotations: ScriptAnnotations;
  charts: NumberedChart[];
  performers: Performer[];
  setItems: SetItem[];
  /** Of the performers who are on stage. */
  positionsByChartId: Map<string, PerformerPosition[]>;
  setItemPlacements: Placement[];
}

interface DeviceState {
  hasAllRows: boolean;
  missingFileCount: number;
  pendingActionCount: number;
  pendingUploadCount: number;
  rejectedActionCount: number;
}

/** Returns the issues of the production's content, which are the same on every synced device. */
export function validateProduction(source: ValidationSource): ValidationIssue[] {
  return [
    ...findScriptIssues(source.annotations),
    ...findSharedPositions(source.charts, source.performers, source.positionsByChartId),
    ...findWingMismatches(source.charts, source.setItems, source.setItemPlacements),
  ];
}

/** Returns what this device has not yet received or sent. */
export function validateDevice(state: DeviceState): ValidationIssue[] {
  const { hasAllRows, missingFileCount, pendingActionCount, pendingUploadCount, rejectedActionCount } = state;
  const issues: ValidationIssue[] = [];
  if (missingFileCount > 0 || !hasAllRows) {
    issues.push({ kind: 'missingFiles', fileCount: missingFileCount, hasAllRows });
  }
  if (pendingActionCount > 0 || pendingUploadCount > 0) {
    issues.push({ kind: 'pendingChanges', actionCount: pendingActionCount, uploadCount: pendingUploadCount });
  }
  if (rejectedActionCount > 0) issues.push({ kind: 'rejectedChanges', actionCount: rejectedActionCount });
  return issues;
}
