import type { SetItem } from '../../domain/entities';
import { isPerformer, type Subject } from '../../domain/stage/stageData';
import type { IconName } from '../../shared/components/Icon';

export type SubjectKind = 'performer' | SetItem['kind'];

export const KIND_ICONS: Record<SubjectKind, IconName> = {
  performer: 'people-outline',
  scenery: 'cube-outline',
  prop: 'umbrella-outline',
};

export function getSubjectKind(subject: Subject): SubjectKind {
  return isPerformer(subject) ? 'performer' : subject.kind;
}
