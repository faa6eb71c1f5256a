import type { SubjectKind } from '../../domain/stage/subjects';
import type { IconName } from '../components/Icon';

export const KIND_ICONS: Record<SubjectKind, IconName> = {
  performer: 'people-outline',
  scenery: 'cube-outline',
  prop: 'umbrella-outline',
};
