import { z } from 'zod';
import { colorSchema, createTextSchema, idSchema, orderKeySchema, timestampSchema } from './primitives.js';

const MAX_STROKE_POINT_COUNT = 5000;
const MAX_PAGE_COUNT = 2000;

/** Metres from the centre of the downstage edge. */
const coordinateSchema = z.number().min(-10_000).max(10_000);
/** Degrees, clockwise in the audience's view. */
const angleSchema = z.number().min(-360).max(360);
const stageLengthSchema = z.number().min(1).max(200);
const objectLengthSchema = z.number().min(0.01).max(200);
const countInBarSchema = z.int().min(1).max(16);
const globalCountSchema = z.int().min(1).max(99_999);

const numberLineSchema = z
  .strictObject({
    zeroX: coordinateSchema,
    spacing: z.number().min(0.05).max(200),
    labelStep: z.int().min(1).max(100),
    labelStyle: z.enum(['signed', 'mirrored']),
    visible: z.boolean(),
  })
  .meta({ id: 'NumberLine' });

const backdropTransformSchema = z
  .strictObject({
    x: coordinateSchema,
    y: coordinateSchema,
    width: z.number().min(0.01).max(10_000),
    height: z.number().min(0.01).max(10_000),
    rotation: angleSchema,
  })
  .meta({ id: 'BackdropTransform', description: 'Centre and size of the image in metres.' });

const scoreCellRangeSchema = z
  .strictObject({
    sectionId: idSchema,
    barFromId: idSchema,
    countFrom: countInBarSchema,
    barToId: idSchema,
    countTo: countInBarSchema,
  })
  .meta({ id: 'ScoreCellRange' });

/** The fields that a client may set on each synced entity. Lengths are in metres. */
export const entityFieldSchemas = {
  production: z.strictObject({
    title: createTextSchema(120, 1),
    venueNote: createTextSchema(200),
    stageWidth: stageLengthSchema,
    stageDepth: stageLengthSchema,
    unit: z.enum(['m', 'ft']),
    currentScriptFileId: idSchema.nullable(),
  }),
  groundPlan: z.strictObject({
    backdropFileKey: idSchema.nullable(),
    backdropTransform: backdropTransformSchema.nullable(),
    numberLine: numberLineSchema,
  }),
  planShape: z.strictObject({
    type: z.enum(['line', 'rectangle', 'arc', 'text']),
    points: z.array(coordinateSchema).min(2).max(6).meta({
      description:
        'x, y pairs. line: both ends; rectangle: opposite corners; arc: start, a point on it, end; text: centre.',
    }),
    text: createTextSchema(120),
  }),
  performer: z.strictObject({
    name: createTextSchema(120, 1),
    label: createTextSchema(4, 1),
    color: colorSchema,
  }),
  setItem: z.strictObject({
    kind: z.enum(['scenery', 'prop']),
    name: createTextSchema(120, 1),
    imageKey: idSchema.nullable(),
    width: objectLengthSchema,
    depth: objectLengthSchema,
  }),
  chart: z.strictObject({
    orderKey: orderKeySchema,
    title: createTextSchema(120),
    sceneTitle: createTextSchema(120),
    countStart: globalCountSchema.nullable(),
    countEnd: globalCountSchema.nullable(),
  }),
  placement: z.strictObject({
    chartId: idSchema,
    subjectType: z.enum(['performer', 'set']),
    subjectId: idSchema,
    x: coordinateSchema,
    y: coordinateSchema,
    stagePresence: z.enum(['onstage', 'offstageLeft', 'offstageRight', 'absent']),
    rotation: angleSchema,
    facing: angleSchema.nullable().meta({ description: 'Degrees clockwise; 0 faces the audience.' }),
  }),
  stroke: z.strictObject({
    chartId: idSchema,
    kind: z.enum(['freehand', 'arrow']),
    subjectId: idSchema.nullable(),
    points: z
      .array(coordinateSchema)
      .min(3)
      .max(MAX_STROKE_POINT_COUNT * 3)
      .refine((points) => points.length % 3 === 0, { error: 'length must be a multiple of 3' })
      .meta({ description: 'x, y, pressure triples.' }),
    color: colorSchema,
    width: z.number().min(0.1).max(100),
    authorId: idSchema.nullable(),
  }),
  scriptFile: z.strictObject({
    fileKey: idSchema,
    fileName: createTextSchema(255),
    pageCount: z.int().min(1).max(MAX_PAGE_COUNT),
    pageLabels: z.array(createTextSchema(40)).max(MAX_PAGE_COUNT).nullable(),
    uploadedAt: timestampSchema,
  }),
  scriptAnchor: z.strictObject({}),
  anchorPosition: z.strictObject({
    anchorId: idSchema,
    scriptFileId: idSchema,
    page: z.int().min(1).max(MAX_PAGE_COUNT).nullable(),
    rect: z.array(z.number().min(0).max(1)).length(4).nullable().meta({
      description: 'left, top, width, height as fractions of the displayed page.',
    }),
    quoteText: createTextSchema(500),
    needsReview: z.boolean(),
  }),
  cue: z.strictObject({
    anchorId: idSchema.nullable(),
    standbyAnchorId: idSchema.nullable(),
    type: z.enum(['light', 'sound', 'other']),
    number: createTextSchema(24, 1),
    text: createTextSchema(500),
    standbyText: createTextSchema(500),
    isAutoFollow: z.boolean(),
    orderKey: z.number(),
  }),
  note: z.strictObject({
    anchorId: idSchema,
    text: createTextSchema(2000, 1),
    authorId: idSchema.nullable(),
  }),
  chartLink: z.strictObject({
    chartId: idSchema,
    anchorId: idSchema.nullable(),
    scoreCellRange: scoreCellRangeSchema.nullable(),
  }),
  scoreSection: z.strictObject({
    orderKey: orderKeySchema,
    title: createTextSchema(120, 1),
    countsPerBar: countInBarSchema,
  }),
  scoreBar: z.strictObject({
    sectionId: idSchema,
    orderKey: orderKeySchema,
    countTotal: countInBarSchema,
    label: createTextSchema(40),
  }),
  scoreCell: z.strictObject({
    barId: idSchema,
    performerId: idSchema.nullable().meta({ description: 'null in the lyrics row.' }),
    count: countInBarSchema,
    countSpan: z.int().min(1).max(8192),
    text: createTextSchema(200),
  }),
};

export type EntityName = keyof typeof entityFieldSchemas;

export const entityFieldsSchema = z.object(entityFieldSchemas).meta({ id: 'EntityFields' });
