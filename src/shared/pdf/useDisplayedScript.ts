import { useMemo, useState } from 'react';
import type { ScriptFile } from '../../domain/entities';
import { useSession } from '../hooks/useSession';
import { useDrafts } from './useDrafts';

export interface DisplayedScript {
  scriptFile: ScriptFile;
  /** Null until the PDF is on this device. `useStoredFile` tells why. */
  path: string | null;
  /** Another draft is the current one. */
  isPreviousDraft: boolean;
}

/**
 * The draft that this device shows: the current one, or the previous one until the current PDF is here.
 * While `isPinned`, as in show mode, a draft that is being shown is never swapped for another.
 * Returns undefined while loading, and null if the production has no script.
 */
export function useDisplayedScript(
  productionId: string,
  { isPinned = false }: { isPinned?: boolean } = {},
): DisplayedScript | null | undefined {
  const { files } = useSession();
  const drafts = useDrafts(productionId);
  const [pinnedId, setPinnedId] = useState<string | null>(null);

  const localDrafts = drafts?.filter(({ isLocal }) => isLocal) ?? [];
  const draft =
    localDrafts.find(({ scriptFile }) => scriptFile.id === pinnedId) ?? localDrafts[0] ?? drafts?.[0];
  const nextPinnedId = isPinned && draft?.isLocal ? draft.scriptFile.id : null;
  if (nextPinnedId !== pinnedId) setPinnedId(nextPinnedId);

  return useMemo(() => {
    if (!drafts) return undefined;
    if (!draft) return null;
    const { scriptFile, isLocal } = draft;
    const path = isLocal ? files.getPath(productionId, scriptFile.fileKey) : null;
    return { scriptFile, path, isPreviousDraft: draft !== drafts[0] };
  }, [drafts, draft, files, productionId]);
}
