import type { TFunction } from 'i18next';
import { isPageOnly } from '../../domain/cueLists/pendingPlacement';
import type { ScriptCue } from '../../domain/cues/callingOrder';
import { describeCueTiming, listCueWarnings } from '../../shared/script/scriptText';

/** When the cue goes. Empty for a called cue that has no words yet. */
export function describeTiming(t: TFunction, cue: ScriptCue): string {
  const hasWords = cue.location !== null && !isPageOnly(cue.location);
  return hasWords || cue.isAutoFollow ? describeCueTiming(t, cue) : '';
}

export function listWarnings(t: TFunction, cue: ScriptCue): string[] {
  if (!cue.location || !isPageOnly(cue.location)) return listCueWarnings(t, cue);
  return [...listCueWarnings(t, { ...cue, location: null }), t('cueList.pageOnly')];
}

/** "22 cues", or "5 of 22 cues" under a filter. */
export function describeCueCount(t: TFunction, shownCount: number, count: number): string {
  return shownCount === count
    ? t('cueList.cueCount', { count })
    : t('cueList.filteredCount', { shownCount, count });
}
