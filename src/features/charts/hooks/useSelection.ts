import { useCallback, useMemo, useState } from 'react';
import type { Placement } from '../../../domain/entities';
import { indexBySubjectId, type StageData, type Subject } from '../../../domain/stage/stageData';

/** A subject, and its placement if it has ever had one on the open chart. */
export interface ChartSubject {
  subject: Subject;
  placement: Placement | undefined;
}

export interface Selection {
  /** Everyone and everything in the production, performers first. */
  subjects: ChartSubject[];
  selected: ChartSubject[];
  selectedIds: string[];
  /** While set, a tap adds to the selection or removes from it. */
  isMultiple: boolean;
  setIsMultiple: (isMultiple: boolean) => void;
  select: (subjectIds: string[]) => void;
  toggle: (subjectId: string) => void;
  /** Toggles while `isMultiple`, and otherwise selects the subject alone. */
  pick: (subjectId: string) => void;
  clear: () => void;
}

/** The selection follows the subjects from chart to chart. */
export function useSelection({ performers, setItems }: StageData, placements: Placement[]): Selection {
  const [selectedIds, select] = useState<string[]>([]);
  const [isMultiple, setIsMultiple] = useState(false);

  const subjects = useMemo(() => {
    const placementsBySubjectId = indexBySubjectId(placements);
    return [...performers, ...setItems].map((subject) => ({
      subject,
      placement: placementsBySubjectId.get(subject.id),
    }));
  }, [performers, setItems, placements]);

  const toggle = useCallback(
    (subjectId: string) =>
      select((ids) => (ids.includes(subjectId) ? ids.filter((id) => id !== subjectId) : [...ids, subjectId])),
    [],
  );
  const pick = useCallback(
    (subjectId: string) => (isMultiple ? toggle(subjectId) : select([subjectId])),
    [isMultiple, toggle],
  );
  const clear = useCallback(() => {
    select([]);
    setIsMultiple(false);
  }, []);

  return useMemo(() => {
    const selected = subjects.filter(({ subject }) => selectedIds.includes(subject.id));
    return { subjects, selected, selectedIds, isMultiple, setIsMultiple, select, toggle, pick, clear };
  }, [subjects, selectedIds, isMultiple, toggle, pick, clear]);
}
