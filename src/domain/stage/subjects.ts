import type { SetItem } from '../entities';
import { foldText } from '../text';
import { isPerformer, type Subject } from './stageData';

export type SubjectKind = 'performer' | SetItem['kind'];

export function getSubjectKind(subject: Subject): SubjectKind {
  return isPerformer(subject) ? 'performer' : subject.kind;
}

/** Keeps the subjects whose name or label contains `searchText`. */
export function searchSubjects(subjects: readonly Subject[], searchText: string): Subject[] {
  const query = foldText(searchText.trim());
  return subjects.filter((subject) => {
    const text = isPerformer(subject) ? `${subject.name} ${subject.label}` : subject.name;
    return foldText(text).includes(query);
  });
}
