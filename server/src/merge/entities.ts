import type { z } from 'zod';
import { entityFieldSchemas, type EntityName } from '../schemas/entityFields.js';
import type { Change } from '../schemas/sync.js';
import { deriveId } from './derivedId.js';
import type { Fields, RowKey } from './storedRow.js';

/** A field that may name another row of the same production. */
interface Reference {
  entity: EntityName;
  id: string | null | undefined;
}

interface EntityDefinition<EntityFields = Fields> {
  table: string;
  ops: Change['op'][];
  /** Fields that a change sets together or not at all. */
  coupledFields?: string[];
  fileKeyField?: string;
  /** The fields that `getExpectedId` reads. */
  idFields?: string[];
  /** The only id that a row with these fields can have. */
  getExpectedId?: (fields: EntityFields, productionId: string) => string;
  /** Rows whose deletion hides this one. */
  getParents?(fields: Partial<EntityFields>): Reference[];
  /** Rows that must exist, deleted or not. */
  getOptionalReferences?(fields: Partial<EntityFields>): Reference[];
}

const ALL_OPS: Change['op'][] = ['create', 'update', 'delete', 'restore'];
const UPSERT_OPS: Change['op'][] = ['create', 'update'];

const definitions: { [Name in EntityName]: EntityDefinition<z.infer<(typeof entityFieldSchemas)[Name]>> } = {
  production: {
    table: 'production_details',
    ops: ['create', 'update', 'delete'],
    getExpectedId: (_fields, productionId) => productionId,
    getOptionalReferences: (fields) => [{ entity: 'scriptFile', id: fields.currentScriptFileId }],
  },
  groundPlan: {
    table: 'ground_plans',
    ops: UPSERT_OPS,
    fileKeyField: 'backdropFileKey',
    getExpectedId: (_fields, productionId) => productionId,
  },
  planShape: { table: 'plan_shapes', ops: ALL_OPS },
  performer: { table: 'performers', ops: ALL_OPS },
  setItem: { table: 'set_items', ops: ALL_OPS, fileKeyField: 'imageKey' },
  chart: { table: 'charts', ops: ALL_OPS, coupledFields: ['countStart', 'countEnd'] },
  placement: {
    table: 'placements',
    ops: UPSERT_OPS,
    coupledFields: ['x', 'y', 'stagePresence'],
    idFields: ['subjectId', 'chartId'],
    getExpectedId: (fields) => deriveId(fields.subjectId, fields.chartId),
    getParents: (fields) => [
      { entity: 'chart', id: fields.chartId },
      { entity: fields.subjectType === 'set' ? 'setItem' : 'performer', id: fields.subjectId },
    ],
  },
  stroke: {
    table: 'strokes',
    ops: ['create', 'delete', 'restore'],
    getParents: (fields) => [{ entity: 'chart', id: fields.chartId }],
  },
  scriptFile: { table: 'script_files', ops: ALL_OPS, fileKeyField: 'fileKey' },
  scriptAnchor: { table: 'script_anchors', ops: ['create'] },
  anchorPosition: {
    table: 'anchor_positions',
    ops: UPSERT_OPS,
    coupledFields: ['page', 'rect'],
    idFields: ['scriptFileId', 'anchorId'],
    getExpectedId: (fields) => deriveId(fields.scriptFileId, fields.anchorId),
    getParents: (fields) => [
      { entity: 'scriptAnchor', id: fields.anchorId },
      { entity: 'scriptFile', id: fields.scriptFileId },
    ],
  },
  cue: {
    table: 'cues',
    ops: ALL_OPS,
    getOptionalReferences: (fields) => [
      { entity: 'scriptAnchor', id: fields.anchorId },
      { entity: 'scriptAnchor', id: fields.standbyAnchorId },
    ],
  },
  note: {
    table: 'notes',
    ops: ALL_OPS,
    getParents: (fields) => [{ entity: 'scriptAnchor', id: fields.anchorId }],
  },
  chartLink: {
    table: 'chart_links',
    ops: ALL_OPS,
    getParents: (fields) => [{ entity: 'chart', id: fields.chartId }],
    getOptionalReferences: (fields) => [
      { entity: 'scriptAnchor', id: fields.anchorId },
      { entity: 'scoreSection', id: fields.scoreCellRange?.sectionId },
      { entity: 'scoreBar', id: fields.scoreCellRange?.barFromId },
      { entity: 'scoreBar', id: fields.scoreCellRange?.barToId },
    ],
  },
  scoreSection: { table: 'score_sections', ops: ALL_OPS },
  scoreBar: {
    table: 'score_bars',
    ops: ALL_OPS,
    getParents: (fields) => [{ entity: 'scoreSection', id: fields.sectionId }],
  },
  scoreCell: {
    table: 'score_cells',
    ops: UPSERT_OPS,
    idFields: ['performerId', 'count', 'barId'],
    getExpectedId: (fields) => deriveId(`${fields.performerId ?? 'lyrics'}:${fields.count}`, fields.barId),
    getParents: (fields) => [
      { entity: 'scoreBar', id: fields.barId },
      { entity: 'performer', id: fields.performerId },
    ],
  },
};

/** The table of synced entities that drives push and pull. */
export const entities = definitions as Record<EntityName, EntityDefinition>;

export const entityNames = Object.keys(entities) as EntityName[];

export function listFieldNames(entity: EntityName): string[] {
  return Object.keys(entityFieldSchemas[entity].shape);
}

function dropEmptyReferences(references: Reference[] = []): RowKey[] {
  return references.filter((reference): reference is RowKey => typeof reference.id === 'string');
}

export function listParents(entity: EntityName, fields: Fields): RowKey[] {
  return dropEmptyReferences(entities[entity].getParents?.(fields));
}

export function listOptionalReferences(entity: EntityName, fields: Fields): RowKey[] {
  return dropEmptyReferences(entities[entity].getOptionalReferences?.(fields));
}

/** A stroke's subject has no type field, so the row is one of these candidates. */
export function listSubjectCandidates(entity: EntityName, fields: Fields): RowKey[] {
  if (entity !== 'stroke' || typeof fields.subjectId !== 'string') return [];
  return [
    { entity: 'performer', id: fields.subjectId },
    { entity: 'setItem', id: fields.subjectId },
  ];
}

export function getFileKey(entity: EntityName, fields: Fields): string | null {
  const { fileKeyField } = entities[entity];
  const fileKey = fileKeyField && fields[fileKeyField];
  return typeof fileKey === 'string' ? fileKey : null;
}
