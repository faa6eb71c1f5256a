import type { ComponentType } from 'react';
import { CallingScriptScreen } from '../features/calling-script/screens/CallingScriptScreen';
import { ShowModeScreen } from '../features/calling-script/screens/ShowModeScreen';
import { CastScreen } from '../features/cast/screens/CastScreen';
import { ChartEditorScreen } from '../features/charts/screens/ChartEditorScreen';
import { ChartsScreen } from '../features/charts/screens/ChartsScreen';
import { CollaboratorsScreen } from '../features/collaborators/screens/CollaboratorsScreen';
import { CueListScreen } from '../features/cue-list/screens/CueListScreen';
import { GroundPlanScreen } from '../features/ground-plan/screens/GroundPlanScreen';
import { ExportScreen } from '../features/export/screens/ExportScreen';
import { ProductionHomeScreen } from '../features/productions/screens/ProductionHomeScreen';
import { RejectedChangesScreen } from '../features/productions/screens/RejectedChangesScreen';
import { ScoreScreen } from '../features/score/screens/ScoreScreen';
import { ScoreSectionsScreen } from '../features/score/screens/ScoreSectionsScreen';
import { ScriptScreen } from '../features/script/screens/ScriptScreen';
import { AnchorReviewScreen } from '../features/script-drafts/screens/AnchorReviewScreen';
import { ScriptDraftsScreen } from '../features/script-drafts/screens/ScriptDraftsScreen';
import { SubjectTrackScreen } from '../features/tracks/screens/SubjectTrackScreen';
import { TracksScreen } from '../features/tracks/screens/TracksScreen';
import { ProductionValidationScreen } from '../features/validation/screens/ProductionValidationScreen';
import type { RootStackParams, ScreenProps } from '../shared/navigation/routes';

/** The screens that show one production, by route name. */
export const PRODUCTION_SCREENS: { [Name in keyof RootStackParams]?: ComponentType<ScreenProps<Name>> } = {
  CallingScript: CallingScriptScreen,
  Cast: CastScreen,
  ChartEditor: ChartEditorScreen,
  Charts: ChartsScreen,
  AnchorReview: AnchorReviewScreen,
  Collaborators: CollaboratorsScreen,
  CueList: CueListScreen,
  GroundPlan: GroundPlanScreen,
  Export: ExportScreen,
  ProductionHome: ProductionHomeScreen,
  ProductionValidation: ProductionValidationScreen,
  RejectedChanges: RejectedChangesScreen,
  Score: ScoreScreen,
  ScoreSections: ScoreSectionsScreen,
  Script: ScriptScreen,
  ShowMode: ShowModeScreen,
  ScriptDrafts: ScriptDraftsScreen,
  SubjectTrack: SubjectTrackScreen,
  Tracks: TracksScreen,
};
