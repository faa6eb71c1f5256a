/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` takes a synchronous require */
import type { ComponentType } from 'react';
import type { RootStackParams } from '../shared/navigation/routes';

/** The screens that show one production, by route name. Each is evaluated when it first opens, not at launch. */
export const PRODUCTION_SCREEN_LOADERS: { [Name in keyof RootStackParams]?: () => ComponentType } = {
  AnchorReview: () => require('../features/script-drafts/screens/AnchorReviewScreen').AnchorReviewScreen,
  CallingScript: () => require('../features/calling-script/screens/CallingScriptScreen').CallingScriptScreen,
  Cast: () => require('../features/cast/screens/CastScreen').CastScreen,
  ChartEditor: () => require('../features/charts/screens/ChartEditorScreen').ChartEditorScreen,
  Charts: () => require('../features/charts/screens/ChartsScreen').ChartsScreen,
  Collaborators: () => require('../features/collaborators/screens/CollaboratorsScreen').CollaboratorsScreen,
  CueList: () => require('../features/cue-list/screens/CueListScreen').CueListScreen,
  Export: () => require('../features/export/screens/ExportScreen').ExportScreen,
  GroundPlan: () => require('../features/ground-plan/screens/GroundPlanScreen').GroundPlanScreen,
  ProductionHome: () => require('../features/productions/screens/ProductionHomeScreen').ProductionHomeScreen,
  ProductionValidation: () =>
    require('../features/validation/screens/ProductionValidationScreen').ProductionValidationScreen,
  RejectedChanges: () =>
    require('../features/productions/screens/RejectedChangesScreen').RejectedChangesScreen,
  Score: () => require('../features/score/screens/ScoreScreen').ScoreScreen,
  ScoreSections: () => require('../features/score/screens/ScoreSectionsScreen').ScoreSectionsScreen,
  Script: () => require('../features/script/screens/ScriptScreen').ScriptScreen,
  ScriptDrafts: () => require('../features/script-drafts/screens/ScriptDraftsScreen').ScriptDraftsScreen,
  ShowMode: () => require('../features/calling-script/screens/ShowModeScreen').ShowModeScreen,
  SubjectTrack: () => require('../features/tracks/screens/SubjectTrackScreen').SubjectTrackScreen,
  Tracks: () => require('../features/tracks/screens/TracksScreen').TracksScreen,
};
