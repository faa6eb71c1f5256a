import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { PageSelection } from '../../../domain/anchors/wordSelection';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { Standby } from '../../../domain/cues/standbys';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useStableCallback } from '../../../shared/hooks/useStableCallback';
import type { RootStackParams } from '../../../shared/navigation/routes';
import type { MarginItem, OpenScript } from '../../../shared/script/openScript';
import type { SelectionListener } from '../../../shared/script/selectionGestures';
import type { ScriptNavigation } from '../../../shared/script/useScriptNavigation';
import { dismissToast } from '../../../shared/utils/toasts';
import type { PlacementRequest, ScriptSheet } from '../types';
import { useCueQueue, type CueQueue } from './useCueQueue';
import { useScriptEdits } from './useScriptEdits';

export interface ScriptEditor {
  canEdit: boolean;
  selection: PageSelection | null;
  setSelection: (selection: PageSelection | null) => void;
  sheet: ScriptSheet | null;
  setSheet: (sheet: ScriptSheet | null) => void;
  placement: PlacementRequest | null;
  startPlacement: (request: PlacementRequest) => void;
  endPlacement: () => void;
  queue: CueQueue | null;
  startQueue: (cueIds: string[]) => void;
  endQueue: () => void;
  /** Each selection is saved at once. */
  isPlacing: boolean;
  handleSelect: SelectionListener;
  handlePressItem: (item: MarginItem) => void;
  handleDropStandby: (standby: Standby, scriptOffset: number) => void;
}

/** What the user is doing in the script viewer: selecting, filling in a sheet, or placing something. */
export function useScriptEditor(
  script: OpenScript,
  params: RootStackParams['Script'],
  editedCue: ScriptCue | null,
  { goToSelection }: ScriptNavigation,
): ScriptEditor {
  const { productionId } = script;
  const navigation = useNavigation();
  const canEdit = useCanEdit(productionId);
  const edits = useScriptEdits(script);

  const [selection, setSelection] = useState<PageSelection | null>(null);
  const [sheet, setSheet] = useState<ScriptSheet | null>(() => {
    if (!editedCue) return null;
    const { location } = editedCue;
    return location
      ? { kind: 'cue', cue: { ...editedCue, location } }
      : { kind: 'unplacedCue', cue: editedCue };
  });
  const [requestedPlacement, setPlacement] = useState<PlacementRequest | null>(
    params.linkChartId ? { kind: 'newChartLink', chartId: params.linkChartId } : null,
  );
  const cueQueue = useCueQueue({
    script,
    initialCueIds: params.placeCueIds,
    showLocation: goToSelection,
  });
  // A toast's Undo reverses the latest step, so the toast goes before another step can be taken.
  const isStartingEdit = sheet !== null || cueQueue.queue !== null;
  useEffect(() => {
    if (isStartingEdit) dismissToast();
  }, [isStartingEdit]);

  const placement = canEdit ? requestedPlacement : null;
  const queue = canEdit ? cueQueue.queue : null;

  function endPlacement(): void {
    setPlacement(null);
    if (placement?.kind === 'newChartLink') navigation.goBack();
  }

  async function finishPlacement(request: PlacementRequest, target: PageSelection): Promise<void> {
    setPlacement(null);
    const isSaved = await edits.applyPlacement(request, target);
    if (!isSaved) setPlacement(request);
    else if (request.kind === 'newChartLink') navigation.goBack();
  }

  const handleSelect = useStableCallback<Parameters<SelectionListener>, void>((next, phase) => {
    if (phase !== 'move' && (queue || placement)) {
      setSelection(null);
      if (placement) void finishPlacement(placement, next);
      else queue?.place(edits.toTarget(next));
      return;
    }
    const isUnchanged = JSON.stringify(next) === JSON.stringify(selection);
    // A tap on the selection, or away from the words while something is selected, clears it.
    if (phase === 'tap' && selection && (isUnchanged || (selection.wordRange && !next.wordRange)))
      setSelection(null);
    else if (!isUnchanged) setSelection(next);
    if (phase === 'longPress') setSheet({ kind: 'addMenu', selection: next });
  });

  return {
    canEdit,
    selection,
    setSelection,
    sheet,
    setSheet,
    placement,
    startPlacement: (request) => {
      setSheet(null);
      setSelection(null);
      setPlacement(request);
    },
    endPlacement,
    queue,
    startQueue: (cueIds) => {
      setSelection(null);
      cueQueue.startQueue(cueIds);
    },
    endQueue: params.placeCueIds ? navigation.goBack : cueQueue.stopQueue,
    isPlacing: placement !== null || queue !== null,
    handleSelect,
    handlePressItem: useStableCallback((item) => {
      if (item.kind === 'chartLink')
        navigation.navigate('ChartEditor', { productionId, chartId: item.link.chartId });
      else setSheet(item);
    }),
    handleDropStandby: useStableCallback(edits.dropStandby),
  };
}
