import type { EntityFields, EntityName, RowChange } from '../../src/domain/entities';
import { createId, getAnchorPositionId, getPlacementId, getScoreCellId } from '../../src/domain/ids';
import { createOrderKey } from '../../src/domain/orderKeys';
import { DEMO_CUES, DEMO_NOTES } from './demoCues';
import { DEMO_SECTIONS } from './demoScore';
import { DEMO_CHARTS, DEMO_PERFORMERS, DEMO_SET_ITEMS, DEMO_SHAPES, type DemoPosition } from './demoStage';
import type { TypesetScript } from './typesetScript';

const ARROW_SEGMENT_COUNT = 24;

/** Collects creates, and remembers the ids of subjects by key and of charts by title. */
class DemoRows {
  readonly changes: RowChange[] = [];
  readonly ids = new Map<string, string>();
  private lastOrderKey: string | null = null;

  addRow<Entity extends EntityName>(entity: Entity, fields: EntityFields[Entity], id = createId()): string {
    this.changes.push({ entity, id, op: 'create', fields } as RowChange);
    return id;
  }

  createNextOrderKey(): string {
    this.lastOrderKey = createOrderKey(this.lastOrderKey, null);
    return this.lastOrderKey;
  }
}

/** Samples a quadratic curve, short of both ends so that the markers stay clear. */
function buildArrowPoints(start: number[], control: number[], end: number[]): number[] {
  return Array.from({ length: ARROW_SEGMENT_COUNT + 1 }, (_, index) => {
    const t = 0.1 + (0.78 * index) / ARROW_SEGMENT_COUNT;
    const [x, y] = [0, 1].map(
      (axis) => (1 - t) ** 2 * start[axis]! + 2 * t * (1 - t) * control[axis]! + t ** 2 * end[axis]!,
    );
    return [Number(x!.toFixed(3)), Number(y!.toFixed(3)), 0.5];
  }).flat();
}

function addStage(rows: DemoRows): void {
  for (const shape of DEMO_SHAPES) rows.addRow('planShape', shape);
  for (const [label, performer] of Object.entries(DEMO_PERFORMERS))
    rows.ids.set(label, rows.addRow('performer', { ...performer, label }));
  for (const [key, item] of Object.entries(DEMO_SET_ITEMS))
    rows.ids.set(key, rows.addRow('setItem', { ...item, imageKey: null }));
}

function addCharts(rows: DemoRows): void {
  let previousPositions: Record<string, DemoPosition> = {};
  for (const { title, sceneTitle, moves, arrows = {} } of DEMO_CHARTS) {
    const chartId = rows.addRow('chart', {
      title,
      sceneTitle,
      orderKey: rows.createNextOrderKey(),
      countStart: null,
      countEnd: null,
    });
    rows.ids.set(title, chartId);
    const positions: Record<string, DemoPosition> = { ...previousPositions, ...moves };
    for (const [key, position] of Object.entries(positions)) {
      const subjectId = rows.ids.get(key)!;
      const isPerformer = key in DEMO_PERFORMERS;
      const [x, y] = Array.isArray(position) ? position : [position === 'offstageLeft' ? 5 : -5, 4];
      const stagePresence = Array.isArray(position) ? 'onstage' : position;
      rows.addRow(
        'placement',
        {
          chartId,
          subjectId,
          subjectType: isPerformer ? 'performer' : 'set',
          x,
          y,
          stagePresence,
          rotation: 0,
          facing: isPerformer ? 0 : null,
        },
        getPlacementId(chartId, subjectId),
      );
    }
    for (const [label, control] of Object.entries(arrows)) {
      const points = buildArrowPoints(
        previousPositions[label] as number[],
        control,
        positions[label] as number[],
      );
      const { color } = DEMO_PERFORMERS[label as keyof typeof DEMO_PERFORMERS];
      rows.addRow('stroke', {
        chartId,
        kind: 'arrow',
        subjectId: rows.ids.get(label)!,
        points,
        color,
        width: 3,
        authorId: null,
      });
    }
    previousPositions = positions;
  }
}

function addScript(rows: DemoRows, script: TypesetScript, fileKey: string): string {
  const scriptFileId = rows.addRow('scriptFile', {
    fileKey,
    fileName: 'The Last Tram.pdf',
    pageCount: script.pageCount,
    pageLabels: null,
    uploadedAt: Date.now(),
  });
  function addAnchor(page: number, phrase: string): string {
    const anchorId = rows.addRow('scriptAnchor', {});
    const position = { anchorId, scriptFileId, needsReview: false, ...script.findPhrase(page, phrase) };
    rows.addRow('anchorPosition', position, getAnchorPositionId(anchorId, scriptFileId));
    return anchorId;
  }
  for (const [orderKey, [page, phrase, type, number, text]] of DEMO_CUES.entries()) {
    rows.addRow('cue', {
      anchorId: addAnchor(page, phrase),
      type,
      number,
      text,
      orderKey,
      standbyAnchorId: null,
      standbyText: '',
      isAutoFollow: false,
    });
  }
  for (const [page, phrase, text] of DEMO_NOTES)
    rows.addRow('note', { anchorId: addAnchor(page, phrase), text, authorId: null });
  for (const { title, link } of DEMO_CHARTS)
    rows.addRow('chartLink', {
      chartId: rows.ids.get(title)!,
      anchorId: addAnchor(...link),
      scoreCellRange: null,
    });
  return scriptFileId;
}

function addScore(rows: DemoRows): void {
  for (const section of DEMO_SECTIONS) {
    const sectionId = rows.addRow('scoreSection', {
      title: section.title,
      countsPerBar: 8,
      orderKey: rows.createNextOrderKey(),
    });
    const barIds = section.bars.map((bar) =>
      rows.addRow('scoreBar', { ...bar, sectionId, orderKey: rows.createNextOrderKey() }),
    );
    for (const { subjects, moves } of section.rows) {
      for (const performerId of subjects?.map((label) => rows.ids.get(label)!) ?? [null]) {
        for (const [bar, count, countSpan, text] of moves) {
          const barId = barIds[bar - 1]!;
          rows.addRow(
            'scoreCell',
            { barId, performerId, count, countSpan, text },
            getScoreCellId(barId, performerId, count),
          );
        }
      }
    }
    for (const [chartTitle, barFrom, barTo] of section.links) {
      const scoreCellRange = {
        sectionId,
        barFromId: barIds[barFrom - 1]!,
        countFrom: 1,
        barToId: barIds[barTo - 1]!,
        countTo: section.bars[barTo - 1]!.countTotal,
      };
      rows.addRow('chartLink', { chartId: rows.ids.get(chartTitle)!, anchorId: null, scoreCellRange });
    }
  }
}

/** Returns the changes that fill an empty production, whose script PDF is stored under `fileKey`. */
export function buildDemoChanges(productionId: string, script: TypesetScript, fileKey: string): RowChange[] {
  const rows = new DemoRows();
  addStage(rows);
  addCharts(rows);
  const currentScriptFileId = addScript(rows, script, fileKey);
  addScore(rows);
  return [
    ...rows.changes,
    { entity: 'production', id: productionId, op: 'update', fields: { currentScriptFileId } },
  ];
}
