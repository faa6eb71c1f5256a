import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

interface DragDraft<Drag, Value> {
  /** The drag in progress. */
  drag: SharedValue<Drag | null>;
  /** What to draw in place of the saved value. */
  draft: SharedValue<Value | null>;
}

/** The draft outlives its drag until `savedData` changes, so that nothing jumps back during the write. */
export function useDragDraft<Drag, Value>(savedData: unknown): DragDraft<Drag, Value> {
  const drag = useSharedValue<Drag | null>(null);
  const draft = useSharedValue<Value | null>(null);
  useEffect(() => {
    if (drag.get() === null) draft.set(null);
  }, [drag, draft, savedData]);
  return { drag, draft };
}
