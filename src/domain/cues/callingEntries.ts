import { compareSelections, type AnchorLocation } from '../anchors/anchorLocations';
import type { PlacedCue } from './callingOrder';
import type { PageAnnotations, PlacedChartLink, PlacedNote } from './scriptAnnotations';

type PageItem = { location: AnchorLocation } & (
  | {
      kind: 'cue';
      cue: PlacedCue;
      /** The cue before it, if both go on one word. */
      simultaneousCue: PlacedCue | null;
      /** A chart linked to the same line. */
      link: PlacedChartLink | null;
    }
  | { kind: 'note'; note: PlacedNote }
  | { kind: 'chartLink'; link: PlacedChartLink }
);

/** A row of the calling script's list. */
export type CallingEntry = { id: string; page: number } & ({ kind: 'page' } | PageItem);

function isOnSameLine({ rect: first }: AnchorLocation, { rect: second }: AnchorLocation): boolean {
  const middle = first[1] + first[3] / 2;
  return middle >= second[1] && middle <= second[1] + second[3];
}

function listPageEntries(page: number, { cues, notes, chartLinks }: PageAnnotations): CallingEntry[] {
  const unusedLinks = new Set(chartLinks);
  const cueEntries = cues.map((cue, index) => {
    const link = [...unusedLinks].find(({ location }) => isOnSameLine(cue.location, location)) ?? null;
    if (link) unusedLinks.delete(link);
    const previousCue = cues[index - 1];
    const simultaneousCue =
      previousCue && compareSelections(previousCue.location, cue.location) === 0 ? previousCue : null;
    return { kind: 'cue' as const, id: cue.id, page, location: cue.location, cue, simultaneousCue, link };
  });
  const entries = [
    ...cueEntries,
    ...notes.map((note) => ({ kind: 'note' as const, id: note.id, page, location: note.location, note })),
    ...[...unusedLinks].map((link) => ({
      kind: 'chartLink' as const,
      id: link.id,
      page,
      location: link.location,
      link,
    })),
  ].sort((first, second) => compareSelections(first.location, second.location));
  return entries.length === 0 ? [] : [{ kind: 'page', id: `page-${page}`, page }, ...entries];
}

/** Lists cues, notes and charts in reading order, under a heading for each page that has any. */
export function listCallingEntries(pages: Record<number, PageAnnotations>): CallingEntry[] {
  // Integer keys are enumerated in ascending order.
  return Object.entries(pages).flatMap(([page, annotations]) => listPageEntries(Number(page), annotations));
}
