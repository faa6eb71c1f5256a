import { listCallCounts } from '../../../database/repositories/draftSummaries';
import { getDraftQuery } from '../../../shared/script/draftQueries';
import type { OpenScript } from '../../../shared/script/openScript';
import { useBackgroundQuery } from '../../../shared/hooks/useBackgroundQuery';
import type { ShowRun } from './useShowRun';

/** The next call's 1-based position among all calls. Null while they are counted, and at the end of the show. */
export function useShowProgress(
  script: OpenScript,
  { calls, firstPage, callIndex }: ShowRun,
  isEnabled: boolean,
): { position: number; total: number } | null {
  const callCounts = useBackgroundQuery(getDraftQuery(script, ['callCounts'], listCallCounts), isEnabled);
  if (!callCounts || callIndex >= calls.length) return null;
  const countCallsBefore = (endPage: number): number =>
    callCounts.reduce((sum, [page, callCount]) => (page < endPage ? sum + callCount : sum), 0);
  const position = countCallsBefore(firstPage) + callIndex + 1;
  // The counts follow an edit a moment after the calls do.
  return { position, total: Math.max(position, countCallsBefore(Infinity)) };
}
