import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import type { Timeline } from '../../../domain/counts/timeline';
import type { Performer, ScoreSection } from '../../../domain/entities';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import type { RootStackParams } from '../../../shared/navigation/routes';
import { useScoreEditor } from '../hooks/useScoreEditor';
import { ScoreContext } from '../state/scoreContext';

interface ScoreProviderProps {
  params: RootStackParams['Score'];
  section: ScoreSection;
  timeline: Timeline;
  performers: Performer[];
  rowKeys: string[];
  children: ReactNode;
}

/** Holds the editor of a loaded section, and selects the count that the route names. */
export function ScoreProvider({
  params,
  section,
  timeline,
  performers,
  rowKeys,
  children,
}: ScoreProviderProps): ReactElement {
  const { productionId } = params;
  const canEdit = useCanEdit(productionId);
  const editor = useScoreEditor(productionId, timeline, rowKeys);
  const score = useMemo(
    () => ({ productionId, section, canEdit, performers, editor }),
    [productionId, section, canEdit, performers, editor],
  );

  useEffect(() => {
    if (params.barId) editor.jumpToCount(params.barId, params.count ?? 1);
  }, [editor, params]);

  return <ScoreContext value={score}>{children}</ScoreContext>;
}
