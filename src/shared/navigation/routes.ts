import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface ProductionParams {
  productionId: string;
}

export type TabParams = {
  Productions: undefined;
  Account: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Tabs: undefined;
  ProductionHome: ProductionParams;
  Collaborators: ProductionParams;
  RejectedChanges: ProductionParams;
  GroundPlan: ProductionParams;
  Cast: ProductionParams;
  Charts: ProductionParams;
  ChartEditor: ProductionParams & { chartId: string };
  Script: ProductionParams & {
    /** Opens at this anchor. */
    anchorId?: string;
    /** Opens this cue's form. */
    editCueId?: string;
    /** Selection mode: the next selection links this chart and goes back. */
    linkChartId?: string;
    /** Each tap places the next of these cues. */
    placeCueIds?: string[];
  };
  CallingScript: ProductionParams;
  ShowMode: ProductionParams;
  ScriptDrafts: ProductionParams;
  AnchorReview: ProductionParams;
  ScoreSections: ProductionParams;
  Score: ProductionParams & { sectionId: string; barId?: string; count?: number };
  Export: ProductionParams;
  Tracks: ProductionParams;
  SubjectTrack: ProductionParams & { subjectId: string };
  CueList: ProductionParams;
  ProductionValidation: ProductionParams;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
