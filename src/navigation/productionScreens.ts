import type { ComponentType } from 'react';
import { CollaboratorsScreen } from '../features/collaborators/screens/CollaboratorsScreen';
import { ProductionHomeScreen } from '../features/productions/screens/ProductionHomeScreen';
import { RejectedChangesScreen } from '../features/productions/screens/RejectedChangesScreen';
import type { RootStackParams, ScreenProps } from '../shared/navigation/routes';

/** The screens that show one production, by route name. */
export const PRODUCTION_SCREENS: { [Name in keyof RootStackParams]?: ComponentType<ScreenProps<Name>> } = {
  Collaborators: CollaboratorsScreen,
  ProductionHome: ProductionHomeScreen,
  RejectedChanges: RejectedChangesScreen,
};
