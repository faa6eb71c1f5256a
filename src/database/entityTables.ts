import type { EntityFields, EntityName } from '../domain/entities';

/** How a column's value differs from the field's: `plain` values are stored unchanged. */
type ColumnType = 'plain' | 'boolean' | 'json';

interface EntityTable<Field extends string = string> {
  name: string;
  columns: Record<Field, ColumnType>;
  /** The SQL sort order of a listing. */
  orderBy?: string;
  /** The entities whose deletion hides a row of this one. */
  requiredParents?: EntityName[];
  /** The field by which queries subscribe to a part of the table. */
  partitionField?: Field;
  /** Fields that are only meaningful together, so a change to one carries them all. */
  coupledFields?: Field[];
  /** For a row with a derived id, which is never deleted: the update that empties it. */
  clearedFields?: Partial<Record<Field, unknown>>;
}

const TABLES: { [Entity in EntityName]: EntityTable<Extract<keyof EntityFields[Entity], string>> } = {
  production: {
    name: 'productions',
    columns: {
      title: 'plain',
      venueNote: 'plain',
      stageWidth: 'plain',
      stageDepth: 'plain',
      unit: 'plain',
      currentScriptFileId: 'plain',
    },
  },
  groundPlan: {
    name: 'ground_plans',
    columns: { backdropFileKey: 'plain', backdropTransform: 'json', numberLine: 'json' },
    coupledFields: ['backdropFileKey', 'backdropTransform'],
  },
  planShape: { name: 'plan_shapes', columns: { type: 'plain', points: 'json', text: 'plain' } },
  performer: { name: 'performers', columns: { name: 'plain', label: 'plain', color: 'plain' } },
  setItem: {
    name: 'set_items',
    columns: { kind: 'plain', name: 'plain', imageKey: 'plain', width: 'plain', depth: 'plain' },
  },
  chart: {
    name: 'charts',
    columns: {
      orderKey: 'plain',
      title: 'plain',
      sceneTitle: 'plain',
      countStart: 'plain',
      countEnd: 'plain',
    },
    orderBy: 'order_key, id',
    coupledFields: ['countStart', 'countEnd'],
  },
  placement: {
    name: 'placements',
    columns: {
      chartId: 'plain',
      subjectType: 'plain',
      subjectId: 'plain',
      x: 'plain',
      y: 'plain',
      stagePresence: 'plain',
      rotation: 'plain',
      facing: 'plain',
    },
    requiredParents: ['chart', 'performer', 'setItem'],
    partitionField: 'chartId',
    coupledFields: ['x', 'y', 'stagePresence'],
    clearedFields: { stagePresence: 'absent' },
  },
  stroke: {
    name: 'strokes',
    columns: {
      chartId: 'plain',
      kind: 'plain',
      subjectId: 'plain',
      points: 'json',
      color: 'plain',
      width: 'plain',
      authorId: 'plain',
    },
    requiredParents: ['chart'],
    partitionField: 'chartId',
  },
  scriptFile: {
    name: 'script_files',
    columns: {
      fileKey: 'plain',
      fileName: 'plain',
      pageCount: 'plain',
      pageLabels: 'json',
      uploadedAt: 'plain',
    },
    orderBy: 'uploaded_at, id',
  },
  scriptAnchor: { name: 'script_anchors', columns: {} },
  anchorPosition: {
    name: 'anchor_positions',
    columns: {
      anchorId: 'plain',
      scriptFileId: 'plain',
      page: 'plain',
      rect: 'json',
      quoteText: 'plain',
      needsReview: 'boolean',
    },
    requiredParents: ['scriptFile'],
    partitionField: 'scriptFileId',
    coupledFields: ['page', 'rect'],
    clearedFields: { page: null, rect: null },
  },
  cue: {
    name: 'cues',
    columns: {
      anchorId: 'plain',
      standbyAnchorId: 'plain',
      type: 'plain',
      number: 'plain',
      text: 'plain',
      standbyText: 'plain',
      isAutoFollow: 'boolean',
      orderKey: 'plain',
    },
  },
  note: { name: 'notes', columns: { anchorId: 'plain', text: 'plain', authorId: 'plain' } },
  chartLink: {
    name: 'chart_links',
    columns: { chartId: 'plain', anchorId: 'plain', scoreCellRange: 'json' },
    requiredParents: ['chart'],
    partitionField: 'chartId',
  },
  scoreSection: {
    name: 'score_sections',
    columns: { orderKey: 'plain', title: 'plain', countsPerBar: 'plain' },
    orderBy: 'order_key, id',
  },
  scoreBar: {
    name: 'score_bars',
    columns: { sectionId: 'plain', orderKey: 'plain', countTotal: 'plain', label: 'plain' },
    orderBy: 'order_key, id',
    requiredParents: ['scoreSection'],
    partitionField: 'sectionId',
  },
  scoreCell: {
    name: 'score_cells',
    columns: { barId: 'plain', performerId: 'plain', count: 'plain', countSpan: 'plain', text: 'plain' },
    requiredParents: ['scoreSection', 'scoreBar', 'performer'],
    partitionField: 'barId',
    clearedFields: { text: '', countSpan: 1 },
  },
};

/** The local table of each synced entity, with parents before their children. */
export const ENTITY_TABLES: Record<EntityName, EntityTable> = TABLES;

export const ENTITY_NAMES = Object.keys(TABLES) as EntityName[];

export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
