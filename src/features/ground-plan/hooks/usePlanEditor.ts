import { useState } from 'react';
import {
  createPlanShape,
  deletePlanShape,
  setBackdropTransform,
  updatePlanShape,
} from '../../../database/repositories/groundPlan';
import type { BackdropTransform, PlanShape } from '../../../domain/entities';
import type { Shape } from '../../../domain/ground-plan/shapes';
import type { Point } from '../../../domain/stage/geometry';
import type { StagePlan } from '../../../domain/stage/stageData';
import { useSave } from '../../../shared/hooks/useSave';

export type PlanTool = 'select' | Shape['type'] | 'backdrop';

/** A sheet holds the values that it opened with, so that a collaborator's change does not replace typed text. */
export type PlanSheet =
  | { type: 'stageSize' | 'numberLine' | 'shapeList' }
  | { type: 'shape'; shape: Shape; shapeId: string | null }
  | { type: 'backdropMenu' | 'backdropPosition'; transform: BackdropTransform }
  | { type: 'backdropScale'; transform: BackdropTransform; marks: [Point, Point] };

/** The state that the canvas, the panel and the sheets share. Each write resolves to whether it was saved. */
export interface PlanEditor {
  productionId: string;
  plan: StagePlan;
  canEdit: boolean;
  tool: PlanTool;
  chooseTool: (tool: PlanTool) => void;
  selectedShape: PlanShape | null;
  selectShape: (shapeId: string | null) => void;
  isSnapping: boolean;
  setIsSnapping: (isSnapping: boolean) => void;
  /** Up to two points on the backdrop while its scale is being set, and null otherwise. */
  scaleMarks: Point[] | null;
  setScaleMarks: (marks: Point[] | null) => void;
  sheet: PlanSheet | null;
  setSheet: (sheet: PlanSheet | null) => void;
  openNewText: (center: Point) => void;
  addShape: (shape: Shape, options: { shouldSelect: boolean }) => Promise<boolean>;
  updateShape: (shapeId: string, fields: Partial<Shape>) => Promise<boolean>;
  deleteShape: (shapeId: string) => Promise<boolean>;
  transformBackdrop: (transform: BackdropTransform) => Promise<boolean>;
}

export function usePlanEditor(productionId: string, plan: StagePlan, canEdit: boolean): PlanEditor {
  const save = useSave();
  const [chosenTool, setChosenTool] = useState<PlanTool>('select');
  const [selectedShapeId, setSelectedShapeId] = useState<string | null>(null);
  const [isSnapping, setIsSnapping] = useState(true);
  const [scaleMarks, setScaleMarks] = useState<Point[] | null>(null);
  const [sheet, setSheet] = useState<PlanSheet | null>(null);

  function chooseTool(tool: PlanTool): void {
    setChosenTool(tool);
    setSelectedShapeId(null);
    setScaleMarks(null);
  }

  function selectShape(shapeId: string | null): void {
    chooseTool('select');
    setSelectedShapeId(shapeId);
  }

  return {
    productionId,
    plan,
    canEdit,
    // A member can be made a viewer while editing.
    tool: canEdit ? chosenTool : 'select',
    chooseTool,
    selectedShape: plan.shapes.find(({ id }) => canEdit && id === selectedShapeId) ?? null,
    selectShape,
    isSnapping,
    setIsSnapping,
    scaleMarks: canEdit && plan.groundPlan.backdropTransform ? scaleMarks : null,
    setScaleMarks,
    sheet: canEdit ? sheet : null,
    setSheet,
    openNewText: ({ x, y }) =>
      setSheet({ type: 'shape', shape: { type: 'text', points: [x, y], text: '' }, shapeId: null }),
    addShape: ({ type, points, text }, { shouldSelect }) =>
      save(async (store) => {
        const shapeId = await createPlanShape(store, productionId, { type, points, text });
        if (shouldSelect) selectShape(shapeId);
      }),
    updateShape: (shapeId, fields) => save((store) => updatePlanShape(store, productionId, shapeId, fields)),
    deleteShape: (shapeId) => save((store) => deletePlanShape(store, productionId, shapeId)),
    transformBackdrop: (transform) => save((store) => setBackdropTransform(store, productionId, transform)),
  };
}
