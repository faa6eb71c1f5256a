import type { LocalStore } from '../../../database/LocalStore';
import { listCuesById, readAnchorLocation } from '../../../database/repositories/pageAnnotations';
import type { DraftKey } from '../../../database/repositories/scriptRows';
import type { AnchorLocation } from '../../../domain/anchors/anchorLocations';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import type { RootStackParams } from '../../../shared/navigation/routes';

/** What the route's parameters point at in one draft. */
interface ScriptRequest {
  location: AnchorLocation | null;
  editedCue: ScriptCue | null;
}

const EMPTY_REQUEST: ScriptRequest = { location: null, editedCue: null };

/** Undefined while it loads. It is read once, because it decides only how the viewer opens. */
export function useScriptRequest(
  { productionId, anchorId, editCueId, placeCueIds }: RootStackParams['Script'],
  scriptFileId: string | undefined,
): ScriptRequest | undefined {
  const cueId = editCueId ?? placeCueIds?.[0];

  async function readRequest(store: LocalStore, draft: DraftKey): Promise<ScriptRequest> {
    if (anchorId) return { ...EMPTY_REQUEST, location: await readAnchorLocation(store, draft, anchorId) };
    const [cue] = cueId ? await listCuesById(store, draft, [cueId]) : [];
    return cue ? { location: cue.location, editedCue: editCueId ? cue : null } : EMPTY_REQUEST;
  }

  const request = useLocalQuery({
    key: ['scriptRequest', scriptFileId, anchorId, cueId, editCueId],
    productionId,
    topics: [],
    isUncached: true,
    read: async (store) =>
      scriptFileId ? readRequest(store, { productionId, scriptFileId }) : EMPTY_REQUEST,
  });
  return anchorId || cueId ? request : EMPTY_REQUEST;
}
