import { compareSelections, indexLocations, type AnchorLocation } from '../anchors/anchorLocations';
import { indexById } from '../collections';
import type { AnchorPosition, Chart, ChartLink, Cue, CueType, Note } from '../entities';
import { compareCallingOrder, compareOrderKeys, type PlacedCue, type ScriptCue } from './callingOrder';
import { findDuplicateCueKeys, getCueKey } from './cueNumbers';
import { buildStandbys, type Standby } from './standbys';

export interface ScriptRows {
  /** The positions in one draft. */
  positions: AnchorPosition[];
  cues: Cue[];
  notes: Note[];
  chartLinks: ChartLink[];
  /** At least the linked charts. `number` is the 1-based position in the production. */
  charts: (Pick<Chart, 'id' | 'title'> & { number: number })[];
}

export interface PlacedNote extends Note {
  location: AnchorLocation;
  /** From 1 on each page. */
  number: number;
}

export interface PlacedChartLink {
  id: string;
  chartId: string;
  /** The chart's 1-based position in the production. */
  chartNumber: number;
  chartTitle: string;
  location: AnchorLocation;
}

/** Each list is in reading order. */
export interface PageAnnotations {
  cues: PlacedCue[];
  standbys: Standby[];
  notes: PlacedNote[];
  chartLinks: PlacedChartLink[];
}

/** A plain object, so that react-query keeps the identity of unchanged pages. */
export type AnnotationsByPage = Record<number, PageAnnotations>;

export interface ScriptAnnotations {
  pages: AnnotationsByPage;
  /** The placed cues in calling order, auto-follows included. */
  cues: PlacedCue[];
  /** Cues with no anchor, by `orderKey`. */
  unplacedCues: ScriptCue[];
  /** Cues whose anchor has no position in this draft, by `orderKey`. */
  orphanedCues: ScriptCue[];
  /** Anchors of a cue, standby, note or chart link that have no position in this draft. */
  orphanedAnchorIds: string[];
  /** Anchors in use that are marked for review, in reading order. */
  reviewLocations: AnchorLocation[];
}

function createPageAnnotations(): PageAnnotations {
  return { cues: [], standbys: [], notes: [], chartLinks: [] };
}

const EMPTY_PAGE = createPageAnnotations();

export function getPageAnnotations(
  { pages }: Pick<ScriptAnnotations, 'pages'>,
  page: number,
): PageAnnotations {
  return pages[page] ?? EMPTY_PAGE;
}

/** Returns every cue: the placed ones in calling order, then the orphaned and the unplaced. */
export function listAllCues({ cues, orphanedCues, unplacedCues }: ScriptAnnotations): ScriptCue[] {
  return [...cues, ...orphanedCues, ...unplacedCues];
}

/** Sets `isDuplicate` on a cue that was read without the rest of its draft. */
export function markDuplicateCue<Item extends ScriptCue>(cue: Item, duplicateKeys: readonly string[]): Item {
  return !cue.isDuplicate && duplicateKeys.includes(getCueKey(cue)) ? { ...cue, isDuplicate: true } : cue;
}

function mapPages(
  pages: AnnotationsByPage,
  convertPage: (annotations: PageAnnotations) => PageAnnotations,
): AnnotationsByPage {
  return Object.fromEntries(
    Object.entries(pages).map(([page, annotations]) => [page, convertPage(annotations)]),
  );
}

export function markDuplicatePages(
  pages: AnnotationsByPage,
  duplicateKeys: readonly string[],
): AnnotationsByPage {
  if (duplicateKeys.length === 0) return pages;
  return mapPages(pages, (page) => ({
    ...page,
    cues: page.cues.map((cue) => markDuplicateCue(cue, duplicateKeys)),
  }));
}

export function filterPages(pages: AnnotationsByPage, isKept: (page: number) => boolean): AnnotationsByPage {
  return Object.fromEntries(Object.entries(pages).filter(([page]) => isKept(Number(page))));
}

/** Leaves out the cues and standbys of other types. */
export function filterPageAnnotations(page: PageAnnotations, cueTypes: readonly CueType[]): PageAnnotations {
  const filterCues = (cues: PlacedCue[]): PlacedCue[] => cues.filter((cue) => cueTypes.includes(cue.type));
  const standbys = page.standbys
    .map((standby) => ({ ...standby, cues: filterCues(standby.cues) }))
    .filter((standby) => standby.cues.length > 0);
  return { ...page, cues: filterCues(page.cues), standbys };
}

/** An empty `cueTypes` keeps every type. */
export function filterCueTypes(pages: AnnotationsByPage, cueTypes: readonly CueType[]): AnnotationsByPage {
  return cueTypes.length === 0 ? pages : mapPages(pages, (page) => filterPageAnnotations(page, cueTypes));
}

/** Returns the `rows` that have a location, with it, in reading order. */
function locateRows<Item extends { id: string; anchorId: string | null }>(
  rows: Item[],
  locations: Map<string, AnchorLocation>,
): (Item & { location: AnchorLocation })[] {
  return rows
    .flatMap((row) => {
      const location = locations.get(row.anchorId ?? '');
      return location ? [{ ...row, location }] : [];
    })
    .sort(
      (first, second) =>
        compareSelections(first.location, second.location) || (first.id < second.id ? -1 : 1),
    );
}

function locateChartLinks(rows: ScriptRows, locations: Map<string, AnchorLocation>): PlacedChartLink[] {
  const charts = indexById(rows.charts);
  return locateRows(rows.chartLinks, locations)
    .flatMap(({ id, chartId, location }) => {
      const chart = charts.get(chartId);
      return chart ? [{ id, chartId, chartNumber: chart.number, chartTitle: chart.title, location }] : [];
    })
    .sort(
      (first, second) =>
        compareSelections(first.location, second.location) || first.chartNumber - second.chartNumber,
    );
}

function listUsedAnchorIds({ cues, notes, chartLinks }: ScriptRows): string[] {
  const anchorIds = [
    ...[...cues, ...notes, ...chartLinks].map((row) => row.anchorId),
    ...cues.map((cue) => (cue.isAutoFollow ? null : cue.standbyAnchorId)),
  ];
  return [...new Set(anchorIds)].filter((anchorId) => anchorId !== null);
}

export function buildScriptAnnotations(rows: ScriptRows): ScriptAnnotations {
  const locations = indexLocations(rows.positions);
  const duplicateKeys = new Set(findDuplicateCueKeys(rows.cues));
  const allCues: ScriptCue[] = rows.cues.map((cue) => ({
    ...cue,
    location: locations.get(cue.anchorId ?? '') ?? null,
    isDuplicate: duplicateKeys.size > 0 && duplicateKeys.has(getCueKey(cue)),
  }));
  const cues = allCues.filter((cue): cue is PlacedCue => cue.location !== null).sort(compareCallingOrder);
  const cuesWithoutLocation = allCues.filter((cue) => cue.location === null).sort(compareOrderKeys);

  const pages: AnnotationsByPage = {};
  const getPage = (page: number): PageAnnotations => (pages[page] ??= createPageAnnotations());
  for (const cue of cues) getPage(cue.location.page).cues.push(cue);
  for (const standby of buildStandbys(cues, locations)) getPage(standby.page).standbys.push(standby);
  for (const link of locateChartLinks(rows, locations)) getPage(link.location.page).chartLinks.push(link);
  for (const note of locateRows(rows.notes, locations)) {
    const { notes } = getPage(note.location.page);
    notes.push({ ...note, number: notes.length + 1 });
  }

  const usedAnchorIds = listUsedAnchorIds(rows);
  return {
    pages,
    cues,
    unplacedCues: cuesWithoutLocation.filter((cue) => cue.anchorId === null),
    orphanedCues: cuesWithoutLocation.filter((cue) => cue.anchorId !== null),
    orphanedAnchorIds: usedAnchorIds.filter((anchorId) => !locations.has(anchorId)),
    reviewLocations: usedAnchorIds
      .flatMap((anchorId) => locations.get(anchorId) ?? [])
      .filter((location) => location.needsReview)
      .sort(compareSelections),
  };
}
