import { useState } from 'react';
import {
  createPlacementActions,
  listOnstagePlacements,
  type PlacementActions,
} from '../utils/placementActions';
import type { ChartEditorData } from './useChartEditorData';
import { useChartEdits, type ChartEdits } from './useChartEdits';
import { useDragState, type DragState } from './useDragState';
import { useSelection, type Selection } from './useSelection';

/** The state and actions that the parts of the editor share. */
export interface ChartEditor {
  data: ChartEditorData;
  canEdit: boolean;
  selection: Selection;
  edits: ChartEdits;
  actions: PlacementActions;
  dragState: DragState;
  /** Whether the nudge and turn buttons are showing. */
  isAdjusting: boolean;
  toggleAdjusting: () => void;
}

export function useChartEditor(data: ChartEditorData, canEdit: boolean): ChartEditor {
  const { productionId, stage, chartWindow, placements } = data;
  const selection = useSelection(stage, placements);
  const edits = useChartEdits(productionId);
  const dragState = useDragState();
  const [isAdjustRequested, setIsAdjustRequested] = useState(false);
  if (isAdjustRequested && selection.selected.length === 0) setIsAdjustRequested(false);
  return {
    data,
    canEdit,
    selection,
    edits,
    actions: createPlacementActions(chartWindow.chart.id, stage.plan, selection, edits),
    dragState,
    isAdjusting: canEdit && isAdjustRequested && listOnstagePlacements(selection.selected).length > 0,
    toggleAdjusting: () => setIsAdjustRequested(!isAdjustRequested),
  };
}
