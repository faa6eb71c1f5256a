import { useTranslation } from 'react-i18next';
import type { AnchorTarget } from '../../../database/repositories/anchors';
import { placeCue, placeStandby } from '../../../database/repositories/cues';
import { moveNote } from '../../../database/repositories/notes';
import { linkChartToScript, moveScriptChartLink } from '../../../database/repositories/scriptChartLinks';
import { getScriptOffset, type ScriptSelection } from '../../../domain/anchors/anchorLocations';
import { getPageLabel } from '../../../domain/anchors/pageLabels';
import { selectLineStart } from '../../../domain/anchors/wordSelection';
import type { Standby } from '../../../domain/cues/standbys';
import { useSaveWithUndo, type SaveWithUndo } from '../../../shared/hooks/useSaveWithUndo';
import { usePdfClient } from '../../../shared/pdf/usePdfClient';
import type { OpenScript } from '../../../shared/script/openScript';
import type { PlacementRequest } from '../types';

interface ScriptEdits {
  toTarget: (selection: ScriptSelection) => AnchorTarget;
  saveWithUndo: SaveWithUndo;
  applyPlacement: (request: PlacementRequest, selection: ScriptSelection) => Promise<boolean>;
  dropStandby: (standby: Standby, scriptOffset: number) => Promise<void>;
}

export function useScriptEdits({ productionId, scriptFile, path }: OpenScript): ScriptEdits {
  const { t } = useTranslation();
  const pdf = usePdfClient();
  const saveWithUndo = useSaveWithUndo(productionId, 'script');

  const toTarget: ScriptEdits['toTarget'] = ({ page, rect, quoteText }) => ({
    scriptFileId: scriptFile.id,
    page,
    rect,
    quoteText,
  });

  const applyPlacement: ScriptEdits['applyPlacement'] = (request, selection) => {
    const target = toTarget(selection);
    switch (request.kind) {
      case 'cue':
        return saveWithUndo(t('script.cue.moved', { number: request.cue.number }), (store) =>
          placeCue(store, productionId, request.cue.id, target),
        );
      case 'standby': {
        const cueIds = request.cues.map((cue) => cue.id);
        const isAfterGo = request.cues.some(
          ({ location }) => location && getScriptOffset(selection) > getScriptOffset(location),
        );
        return saveWithUndo(
          t(isAfterGo ? 'script.standby.afterGo' : 'script.standby.moved'),
          (store) => placeStandby(store, productionId, cueIds, target),
          isAfterGo ? 'warning' : undefined,
        );
      }
      case 'note':
        return saveWithUndo(t('script.note.moved'), (store) =>
          moveNote(store, productionId, request.noteId, target),
        );
      case 'chartLink':
        return saveWithUndo(t('script.chartLink.moved'), (store) =>
          moveScriptChartLink(store, productionId, request.linkId, target),
        );
      case 'newChartLink':
        return saveWithUndo(
          t('script.chartLink.linked', { label: getPageLabel(scriptFile, selection.page) }),
          (store) => linkChartToScript(store, productionId, request.chartId, target),
        );
    }
  };

  const dropStandby: ScriptEdits['dropStandby'] = async (standby, scriptOffset) => {
    const page = Math.floor(scriptOffset);
    // The standby rests on words where it can, so that it follows them into a new draft.
    const words = await pdf.getPageWords(path, page).catch(() => []);
    await applyPlacement(
      { kind: 'standby', cues: standby.cues },
      selectLineStart(page, words, scriptOffset - page),
    );
  };

  return { toTarget, saveWithUndo, applyPlacement, dropStandby };
}
