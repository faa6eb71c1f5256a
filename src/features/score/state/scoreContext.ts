import { useStore } from 'zustand';
import type { Performer, ScoreSection } from '../../../domain/entities';
import { createRequiredContext } from '../../../shared/utils/createRequiredContext';
import type { ScoreEditor, ScoreEditorState } from './ScoreEditor';

/** The open section. */
interface OpenScore {
  productionId: string;
  section: ScoreSection;
  canEdit: boolean;
  /** The whole cast, in display order. */
  performers: Performer[];
  editor: ScoreEditor;
}

export const [ScoreContext, useOpenScore] = createRequiredContext<OpenScore>('ScoreContext');

/** Re-renders only when the selected value changes. */
export function useEditorState<Value>(selectValue: (state: ScoreEditorState) => Value): Value {
  return useStore(useOpenScore().editor.state, selectValue);
}
