import { randomUUID } from 'node:crypto';
import { deriveId } from '../../src/merge/derivedId.js';
import type { Fields } from '../../src/merge/storedRow.js';
import type { EntityName } from '../../src/schemas/entityFields.js';
import type { Change } from '../../src/schemas/sync.js';

const NUMBER_LINE = { zeroX: 0, spacing: 1, labelStep: 1, labelStyle: 'signed', visible: true };

/** Valid values for every field except the required references. */
const defaultFields: Record<EntityName, Fields> = {
  production: {
    title: 'Spring Musical',
    venueNote: '',
    stageWidth: 8,
    stageDepth: 6,
    unit: 'm',
    currentScriptFileId: null,
  },
  groundPlan: { backdropFileKey: null, backdropTransform: null, numberLine: NUMBER_LINE },
  planShape: { type: 'line', points: [0, 0, 1.5, 2], text: '' },
  performer: { name: 'Ada', label: 'AD', color: '#aa3355' },
  setItem: { kind: 'prop', name: 'Chair', imageKey: null, width: 0.5, depth: 0.5 },
  chart: { orderKey: 'a0', title: 'Opening', sceneTitle: '', countStart: null, countEnd: null },
  placement: { subjectType: 'performer', x: 0, y: 1, stagePresence: 'onstage', rotation: 0, facing: null },
  stroke: {
    kind: 'freehand',
    subjectId: null,
    points: [0.1, 0.2, 0.5],
    color: '#112233',
    width: 2,
    authorId: null,
  },
  scriptFile: { fileName: 'script.pdf', pageCount: 2, pageLabels: ['i', '1'], uploadedAt: 1_700_000_000_000 },
  scriptAnchor: {},
  anchorPosition: { page: 1, rect: [0.1, 0.2, 0.8, 0.03], quoteText: 'Enter Ada', needsReview: false },
  cue: {
    anchorId: null,
    standbyAnchorId: null,
    type: 'light',
    number: 'LQ 5',
    text: '',
    standbyText: '',
    isAutoFollow: false,
    orderKey: 1,
  },
  note: { text: 'Cross downstage', authorId: null },
  chartLink: { anchorId: null, scoreCellRange: null },
  scoreSection: { orderKey: 'a0', title: 'Overture', countsPerBar: 8 },
  scoreBar: { orderKey: 'a0', countTotal: 8, label: '' },
  scoreCell: { performerId: null, count: 1, countSpan: 1, text: 'Step' },
};

let lastTimestamp = 0;

/** An hour in the past, so that the server does not clamp it, and later than every earlier call. */
function getNextTimestamp(): number {
  lastTimestamp = Math.max(lastTimestamp + 1, Date.now() - 3_600_000);
  return lastTimestamp;
}

function getEntityId(productionId: string, entity: EntityName, fields: Fields): string {
  const ids = fields as Record<string, string>;
  if (entity === 'production' || entity === 'groundPlan') return productionId;
  if (entity === 'placement') return deriveId(ids.subjectId!, ids.chartId!);
  if (entity === 'anchorPosition') return deriveId(ids.scriptFileId!, ids.anchorId!);
  if (entity === 'scoreCell') return deriveId(`${ids.performerId ?? 'lyrics'}:${ids.count}`, ids.barId!);
  return randomUUID();
}

export function buildCreate(productionId: string, entity: EntityName, overrides: Fields = {}): Change {
  const fields = { ...defaultFields[entity], ...overrides };
  const entityId = getEntityId(productionId, entity, fields);
  return {
    id: randomUUID(),
    productionId,
    entity,
    entityId,
    op: 'create',
    fields,
    updatedAt: getNextTimestamp(),
  };
}

/** `target` is any earlier change of the same row. */
export function buildUpdate(target: Change, fields: Fields, updatedAt = getNextTimestamp()): Change {
  return { ...target, id: randomUUID(), op: 'update', fields, updatedAt };
}

export function buildDelete(target: Change, updatedAt = getNextTimestamp()): Change {
  return { ...buildUpdate(target, {}, updatedAt), op: 'delete' };
}

export function buildRestore(target: Change, updatedAt = getNextTimestamp()): Change {
  return { ...buildUpdate(target, {}, updatedAt), op: 'restore' };
}

/** Returns a create for every entity except the production, parents first. */
export function buildContent(productionId: string): Record<Exclude<EntityName, 'production'>, Change> {
  const create = (entity: EntityName, fields?: Fields): Change => buildCreate(productionId, entity, fields);
  const performer = create('performer');
  const chart = create('chart');
  const scriptFile = create('scriptFile', { fileKey: randomUUID() });
  const scriptAnchor = create('scriptAnchor');
  const scoreSection = create('scoreSection');
  const scoreBar = create('scoreBar', { sectionId: scoreSection.entityId });
  const [chartId, anchorId, barId] = [chart.entityId, scriptAnchor.entityId, scoreBar.entityId];
  const scoreCellRange = {
    sectionId: scoreSection.entityId,
    barFromId: barId,
    countFrom: 1,
    barToId: barId,
    countTo: 4,
  };
  return {
    performer,
    chart,
    scriptFile,
    scriptAnchor,
    scoreSection,
    scoreBar,
    groundPlan: create('groundPlan'),
    planShape: create('planShape'),
    setItem: create('setItem'),
    placement: create('placement', { chartId, subjectId: performer.entityId }),
    stroke: create('stroke', { chartId, subjectId: performer.entityId }),
    anchorPosition: create('anchorPosition', { anchorId, scriptFileId: scriptFile.entityId }),
    cue: create('cue', { anchorId }),
    note: create('note', { anchorId }),
    chartLink: create('chartLink', { chartId, anchorId, scoreCellRange }),
    scoreCell: create('scoreCell', { barId, performerId: performer.entityId }),
  };
}
