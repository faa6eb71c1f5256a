import type { EntityFields, EntityName } from '../../src/domain/entities';
import { createOrderKey } from '../../src/domain/orderKeys';
import type { SeededRandom } from '../testing/SeededRandom';

export interface FieldSource {
  random: SeededRandom;
  userId: string;
  /** Returns a text that no other edit has. */
  createText(): string;
  /** Returns the id of a visible row, which is created first if there is none. */
  pickId(entity: EntityName): Promise<string>;
  /** Imports a new file and returns its key. */
  importFile(): Promise<string>;
}

type FieldBuilders = { [Entity in EntityName]: (source: FieldSource) => Promise<EntityFields[Entity]> };

/** Valid random values for all the fields of each entity. */
export const FIELD_BUILDERS: FieldBuilders = {
  production: async ({ random, createText, pickId }) => ({
    title: createText(),
    venueNote: createText(),
    stageWidth: random.getInteger(5, 50),
    stageDepth: random.getInteger(5, 50),
    unit: random.pickItem(['m', 'ft'] as const),
    currentScriptFileId: await pickId('scriptFile'),
  }),
  groundPlan: async ({ random, importFile }) => ({
    backdropFileKey: await importFile(),
    backdropTransform: { x: random.getNumber(5), y: 4, width: 10, height: 8, rotation: 0 },
    numberLine: { zeroX: random.getNumber(5), spacing: 1, labelStep: 1, labelStyle: 'signed', visible: true },
  }),
  planShape: async ({ random, createText }) => ({
    type: 'text',
    points: [random.getNumber(5), random.getNumber(8)],
    text: createText(),
  }),
  performer: async ({ random, createText }) => ({
    name: createText(),
    label: String(random.getInteger(0, 9999)),
    color: `#${random.getInteger(100_000, 999_999)}`,
  }),
  setItem: async ({ random, createText, importFile }) => ({
    kind: random.pickItem(['scenery', 'prop'] as const),
    name: createText(),
    imageKey: random.getBoolean(0.3) ? await importFile() : null,
    width: random.getInteger(1, 99),
    depth: random.getInteger(1, 99),
  }),
  chart: async ({ random, createText }) => ({
    orderKey: createOrderKey(null, null),
    title: createText(),
    sceneTitle: createText(),
    countStart: random.getInteger(1, 99),
    countEnd: random.getInteger(100, 199),
  }),
  placement: async ({ random, pickId }) => {
    const isPerformer = random.getBoolean(0.8);
    return {
      chartId: await pickId('chart'),
      subjectType: isPerformer ? 'performer' : 'set',
      subjectId: await pickId(isPerformer ? 'performer' : 'setItem'),
      x: random.getNumber(5),
      y: random.getNumber(8),
      stagePresence: random.pickItem(['onstage', 'offstageLeft'] as const),
      rotation: random.getInteger(0, 359),
      facing: random.getBoolean() ? random.getInteger(0, 359) : null,
    };
  },
  stroke: async ({ random, userId, pickId }) => ({
    chartId: await pickId('chart'),
    kind: 'freehand',
    subjectId: random.getBoolean() ? await pickId('performer') : null,
    points: Array.from({ length: 900 }, () => random.getFraction()),
    color: '#112233',
    width: 2,
    authorId: userId,
  }),
  scriptFile: async ({ random, createText, importFile }) => ({
    fileKey: await importFile(),
    fileName: createText(),
    pageCount: 2,
    pageLabels: ['i', createText()],
    uploadedAt: random.getInteger(1, 1_000_000),
  }),
  scriptAnchor: async () => ({}),
  anchorPosition: async ({ random, createText, pickId }) => ({
    anchorId: await pickId('scriptAnchor'),
    scriptFileId: await pickId('scriptFile'),
    page: random.getInteger(1, 2),
    rect: [0.1, random.getNumber(0.9), 0.8, 0.03],
    quoteText: createText(),
    needsReview: random.getBoolean(),
  }),
  cue: async ({ random, createText, pickId }) => ({
    anchorId: await pickId('scriptAnchor'),
    standbyAnchorId: random.getBoolean() ? await pickId('scriptAnchor') : null,
    type: random.pickItem(['light', 'sound', 'other'] as const),
    number: createText(),
    text: createText(),
    standbyText: createText(),
    isAutoFollow: random.getBoolean(),
    orderKey: random.getNumber(100),
  }),
  note: async ({ userId, createText, pickId }) => ({
    anchorId: await pickId('scriptAnchor'),
    text: createText(),
    authorId: userId,
  }),
  chartLink: async ({ pickId }) => {
    const barId = await pickId('scoreBar');
    const sectionId = await pickId('scoreSection');
    return {
      chartId: await pickId('chart'),
      anchorId: await pickId('scriptAnchor'),
      scoreCellRange: { sectionId, barFromId: barId, countFrom: 1, barToId: barId, countTo: 4 },
    };
  },
  scoreSection: async ({ random, createText }) => ({
    orderKey: createOrderKey(null, null),
    title: createText(),
    countsPerBar: random.getInteger(1, 16),
  }),
  scoreBar: async ({ random, createText, pickId }) => ({
    sectionId: await pickId('scoreSection'),
    orderKey: createOrderKey(null, null),
    countTotal: random.getInteger(1, 16),
    label: createText(),
  }),
  scoreCell: async ({ random, createText, pickId }) => ({
    barId: await pickId('scoreBar'),
    performerId: random.getBoolean(0.8) ? await pickId('performer') : null,
    count: random.getInteger(1, 2),
    countSpan: random.getInteger(1, 8),
    text: createText(),
  }),
};
