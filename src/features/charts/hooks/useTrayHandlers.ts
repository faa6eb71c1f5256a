import { useCallback, useEffect, useRef, useState } from 'react';
import { snapPoint } from '../../../domain/stage/markerDrag';
import { toStagePoint } from '../../../domain/stage/projection';
import type { Subject } from '../../../domain/stage/stageData';
import type { TrayHandlers } from '../components/TrayItem';
import type { ChartEditor } from './useChartEditor';
import { useEditorPreferences } from './useEditorPreferences';

/** The handlers are stable, so that a full tray does not render again with every edit. */
export function useTrayHandlers(editor: ChartEditor): {
  handlers: TrayHandlers;
  draggedSubject: Subject | undefined;
} {
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const editorRef = useRef(editor);
  useEffect(() => {
    editorRef.current = editor;
  });

  const onDrop = useCallback<TrayHandlers['onDrop']>((subjectId, destination) => {
    const { selection, actions, dragState, data } = editorRef.current;
    const entry = selection.subjects.find(({ subject }) => subject.id === subjectId);
    const projection = dragState.projection.get();
    if (!entry || !projection) return;
    if (typeof destination === 'string') return actions.exit([entry], destination);
    const numberLine = useEditorPreferences.getState().isSnapping
      ? data.stage.plan.groundPlan.numberLine
      : null;
    actions.placeAt(entry, snapPoint(toStagePoint(destination, projection), numberLine, projection));
  }, []);

  return {
    handlers: { onPress: editor.selection.pick, onDragStart: setDraggedId, onDrop },
    draggedSubject: editor.selection.subjects.find(({ subject }) => subject.id === draggedId)?.subject,
  };
}
