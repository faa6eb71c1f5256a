import { generateNKeysBetween } from 'fractional-indexing';
import { commitAction } from '../../src/database/commitAction';
import type { LocalStore } from '../../src/database/LocalStore';
import { buildAnchorChanges, type AnchorTarget } from '../../src/database/repositories/anchors';
import { insertChart, type ChartDetails } from '../../src/database/repositories/charts';
import { createNote } from '../../src/database/repositories/notes';
import { setPlacements } from '../../src/database/repositories/placements';
import { linkChartToScript } from '../../src/database/repositories/scriptChartLinks';
import { addScriptFile } from '../../src/database/repositories/scriptFiles';
import { createPerformers } from '../../src/database/repositories/subjects';
import { PERFORMER_COLORS } from '../../src/domain/cast/performerColors';
import type { Cue, RowChange, ScriptFile } from '../../src/domain/entities';
import { createId, getScoreCellId } from '../../src/domain/ids';

const COLORS = Object.values(PERFORMER_COLORS);
const PERFORMERS_PER_ROW = 10;

/** Fills a production with a script, charts and a score through the app's own repositories. */
export class BookSeeder {
  scriptFile: ScriptFile | null = null;
  performerIds: string[] = [];
  private cueCount = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly productionId: string,
  ) {}

  async addScript(fileKey: string, pageCount: number, pageLabels: string[] | null = null): Promise<void> {
    const fields = { fileKey, fileName: 'Rehearsal draft.pdf', pageCount, pageLabels };
    this.scriptFile = {
      ...fields,
      id: await addScriptFile(this.store, this.productionId, fields),
      uploadedAt: 0,
    };
  }

  /** `top` is a fraction of the page's height. */
  getLine(page: number, top = 0.3): AnchorTarget {
    return { scriptFileId: this.scriptFile!.id, page, rect: [0.3, top, 0.3, 0.02], quoteText: '' };
  }

  /** A null `target` leaves the cue unplaced. */
  addCue(target: AnchorTarget | null, fields: Partial<Cue> & Pick<Cue, 'number'>): Promise<void> {
    const { anchorId, changes } = target ? buildAnchorChanges(target) : { anchorId: null, changes: [] };
    const defaults = {
      type: 'light',
      text: '',
      standbyText: '',
      standbyAnchorId: null,
      isAutoFollow: false,
    } as const;
    const cue = { ...defaults, anchorId, orderKey: this.cueCount++, ...fields };
    return this.commit([...changes, { entity: 'cue', id: createId(), op: 'create', fields: cue }]);
  }

  async addNote(target: AnchorTarget, text: string): Promise<void> {
    await createNote(this.store, this.productionId, target, { text, authorId: null });
  }

  /** Labels them P1, P2 and so on. */
  async addPerformers(names: string[]): Promise<void> {
    const performers = names.map((name, index) => ({
      name,
      label: `P${index + 1}`,
      color: COLORS[index % COLORS.length]!,
    }));
    this.performerIds = await createPerformers(this.store, this.productionId, performers);
  }

  /** Stands the performers in rows across a 10 × 8 m stage. */
  async addChart(details: Partial<ChartDetails>, target?: AnchorTarget): Promise<string> {
    const chartId = await insertChart(this.store, this.productionId, 'end', details);
    const placements = this.performerIds.map((subjectId, index) => ({
      ...({
        subjectId,
        subjectType: 'performer',
        stagePresence: 'onstage',
        rotation: 0,
        facing: null,
      } as const),
      x: (index % PERFORMERS_PER_ROW) * 0.9 - 4,
      y: 1 + Math.floor(index / PERFORMERS_PER_ROW) * 1.1,
    }));
    await setPlacements(this.store, this.productionId, [chartId], placements);
    if (target) await linkChartToScript(this.store, this.productionId, chartId, target);
    return chartId;
  }

  /** Writes `text` on the first count of every bar for every performer. Returns the ids of the section and its bars. */
  async addSection(
    title: string,
    countTotals: number[],
    text: string,
  ): Promise<{ sectionId: string; barIds: string[] }> {
    const sectionId = createId();
    const barIds = countTotals.map(() => createId());
    const bars = generateNKeysBetween(null, null, barIds.length).map((orderKey, index): RowChange => {
      const fields = { sectionId, orderKey, countTotal: countTotals[index]!, label: '' };
      return { entity: 'scoreBar', id: barIds[index]!, op: 'create', fields };
    });
    const cells = barIds.flatMap((barId) =>
      this.performerIds.map((performerId): RowChange => {
        const fields = { barId, performerId, count: 1, countSpan: 2, text };
        return { entity: 'scoreCell', id: getScoreCellId(barId, performerId, 1), op: 'create', fields };
      }),
    );
    const section = { orderKey: 'a0', title, countsPerBar: 8 };
    await this.commit([
      { entity: 'scoreSection', id: sectionId, op: 'create', fields: section },
      ...bars,
      ...cells,
    ]);
    return { sectionId, barIds };
  }

  linkChartToBar(chartId: string, sectionId: string, barId: string): Promise<void> {
    const scoreCellRange = { sectionId, barFromId: barId, countFrom: 1, barToId: barId, countTo: 8 };
    return this.commit([
      {
        entity: 'chartLink',
        id: createId(),
        op: 'create',
        fields: { chartId, anchorId: null, scoreCellRange },
      },
    ]);
  }

  private commit(changes: RowChange[]): Promise<void> {
    return commitAction(this.store, { productionId: this.productionId, changes });
  }
}

export function createNames(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}
