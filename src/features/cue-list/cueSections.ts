import type { TFunction } from 'i18next';
import { groupBy } from '../../domain/collections';
import type { ScriptCue } from '../../domain/cues/callingOrder';
import type { ScriptFile } from '../../domain/entities';
import type { CardSection } from '../../shared/components/CardList';
import { getPageName } from '../../shared/script/scriptText';

/** A page number, or why the cue has no page. */
export function getCueGroup({ location, anchorId }: ScriptCue): number | 'unplaced' | 'orphaned' {
  return location?.page ?? (anchorId === null ? 'unplaced' : 'orphaned');
}

/** Groups `cues` by page, keeping their order. */
export function buildCueSections(
  t: TFunction,
  cues: readonly ScriptCue[],
  scriptFile: ScriptFile | null,
): CardSection<ScriptCue>[] {
  return [...groupBy(cues, getCueGroup)].map(([group, items]) => ({
    key: String(group),
    // Only a cue in a draft has a page.
    title: typeof group === 'number' ? getPageName(t, scriptFile!, group) : t(`cueList.groups.${group}`),
    items,
  }));
}
