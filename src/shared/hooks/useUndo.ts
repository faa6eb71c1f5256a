import { useSyncExternalStore } from 'react';
import { applyUndoStep } from '../../database/commitAction';
import type { UndoScope } from '../../database/UndoHistory';
import { useSave } from './useSave';
import { useStore } from './useSession';

interface UndoControls {
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
}

export function useUndo(productionId: string, scope: UndoScope): UndoControls {
  const { undoHistory } = useStore();
  const save = useSave();
  return {
    canUndo: useSyncExternalStore(undoHistory.subscribe, () =>
      undoHistory.hasStep(productionId, scope, 'undo'),
    ),
    canRedo: useSyncExternalStore(undoHistory.subscribe, () =>
      undoHistory.hasStep(productionId, scope, 'redo'),
    ),
    undo: () => void save((store) => applyUndoStep(store, productionId, scope, 'undo')),
    redo: () => void save((store) => applyUndoStep(store, productionId, scope, 'redo')),
  };
}
