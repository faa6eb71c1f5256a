import type { components } from './apiTypes';

export type EntityFields = components['schemas']['EntityFields'];
export type EntityName = keyof EntityFields;
export type Row<Entity extends EntityName> = EntityFields[Entity] & { id: string };

export type Production = Row<'production'>;
export type GroundPlan = Row<'groundPlan'>;
export type PlanShape = Row<'planShape'>;
export type Performer = Row<'performer'>;
export type SetItem = Row<'setItem'>;
export type Chart = Row<'chart'>;
export type Placement = Row<'placement'>;
export type Stroke = Row<'stroke'>;
export type ScriptFile = Row<'scriptFile'>;
export type AnchorPosition = Row<'anchorPosition'>;
export type Cue = Row<'cue'>;
export type Note = Row<'note'>;
export type ChartLink = Row<'chartLink'>;
export type ScoreSection = Row<'scoreSection'>;
export type ScoreBar = Row<'scoreBar'>;
export type ScoreCell = Row<'scoreCell'>;

export type NumberLine = GroundPlan['numberLine'];
export type BackdropTransform = NonNullable<GroundPlan['backdropTransform']>;
export type ScoreCellRange = NonNullable<ChartLink['scoreCellRange']>;
export type LengthUnit = Production['unit'];
export type StagePresence = Placement['stagePresence'];
export type CueType = Cue['type'];

/** One write to one row. A `create` of an existing row updates it. */
export type RowChange = {
  [Entity in EntityName]: { entity: Entity; id: string } & (
    | { op: 'create'; fields: EntityFields[Entity] }
    | { op: 'update'; fields: Partial<EntityFields[Entity]> }
    | { op: 'delete' | 'restore' }
  );
}[EntityName];
