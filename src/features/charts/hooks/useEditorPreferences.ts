import { create } from 'zustand';
import { PERFORMER_COLORS } from '../../../domain/cast/performerColors';
import { INK_COLOR } from '../../../domain/stage/palettes';

const { red, yellow, green, blue } = PERFORMER_COLORS;

export const PEN_COLORS = { ink: INK_COLOR, red, yellow, green, blue };
export const PEN_WIDTHS = { thin: 1.5, medium: 2.5, thick: 5 };

interface EditorPreferences {
  isPerformerView: boolean;
  hasOutlines: boolean;
  hasZoomButtons: boolean;
  isSnapping: boolean;
  /** Null takes the colour of the performer whose path it is. */
  penColor: string | null;
  penWidth: number;
  /** Whether a stylus has touched the stage. */
  hasStylus: boolean;
  isFingerDrawing: boolean;
}

/** Kept from chart to chart until the app closes. */
export const useEditorPreferences = create<EditorPreferences>(() => ({
  isPerformerView: false,
  hasOutlines: true,
  hasZoomButtons: false,
  isSnapping: true,
  penColor: null,
  penWidth: PEN_WIDTHS.medium,
  hasStylus: false,
  isFingerDrawing: true,
}));

export function setEditorPreferences(preferences: Partial<EditorPreferences>): void {
  useEditorPreferences.setState(preferences);
}

/** From the first use of a stylus, fingers only pan and zoom, so that a resting hand never draws. */
export function registerStylus(): void {
  if (!useEditorPreferences.getState().hasStylus)
    setEditorPreferences({ hasStylus: true, isFingerDrawing: false });
}
