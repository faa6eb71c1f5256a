import { groupBy } from '../collections';
import { isPageOnly, listPendingPlacements } from '../cueLists/pendingPlacement';
import { getCueKey } from '../cues/cueNumbers';
import { listAllCues, type ScriptAnnotations } from '../cues/scriptAnnotations';
import { isStandbyAfterGo } from '../cues/standbys';
import { findOutOfOrderCues } from './cueOrder';
import type { ValidationIssue } from './types';

function findDuplicates(annotations: ScriptAnnotations): ValidationIssue[] {
  const duplicates = listAllCues(annotations).filter((cue) => cue.isDuplicate);
  return [...groupBy(duplicates, getCueKey).values()].map((cues) => ({ kind: 'duplicateCueNumber', cues }));
}

function findUnplacedCues(annotations: ScriptAnnotations): ValidationIssue[] {
  const cues = listPendingPlacements(listAllCues(annotations));
  return cues.length === 0 ? [] : [{ kind: 'unplacedCues', cues }];
}

function findOrphans({ orphanedCues: cues, orphanedAnchorIds }: ScriptAnnotations): ValidationIssue[] {
  if (orphanedAnchorIds.length === 0) return [];
  const otherAnchorCount = orphanedAnchorIds.length - new Set(cues.map((cue) => cue.anchorId)).size;
  return [{ kind: 'orphanedAnchors', cues, otherAnchorCount }];
}

function findAnchorsToReview({ reviewLocations }: ScriptAnnotations): ValidationIssue[] {
  // A cue that has only a page is reported as unplaced.
  const locations = reviewLocations.filter((location) => !isPageOnly(location));
  return locations.length === 0 ? [] : [{ kind: 'anchorsToReview', locations }];
}

function findLateStandbys({ pages }: ScriptAnnotations): ValidationIssue[] {
  const standbys = Object.values(pages).flatMap((page) => page.standbys);
  return standbys.flatMap((standby) => {
    const standbyLocation = standby.location;
    // A generated standby always precedes its cues.
    if (!standbyLocation) return [];
    return standby.cues
      .filter((cue) => isStandbyAfterGo(standby, cue))
      .map((cue): ValidationIssue => ({ kind: 'standbyAfterGo', cue, standbyLocation }));
  });
}

export function findScriptIssues(annotations: ScriptAnnotations): ValidationIssue[] {
  // A duplicate or an unconfirmed position has an issue of its own, and its order says nothing yet.
  const settledCues = annotations.cues.filter((cue) => !cue.isDuplicate && !cue.location.needsReview);
  return [
    ...findDuplicates(annotations),
    ...findOutOfOrderCues(settledCues),
    ...findUnplacedCues(annotations),
    ...findOrphans(annotations),
    ...findAnchorsToReview(annotations),
    ...findLateStandbys(annotations),
  ];
}
