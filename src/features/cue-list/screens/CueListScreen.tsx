import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EMPTY_CUE_FILTER, filterCues } from '../../../domain/cueLists/filterCues';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import { listAllCues } from '../../../domain/cues/scriptAnnotations';
import { joinParts } from '../../../domain/text';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useIsKeyboardVisible } from '../../../shared/hooks/useIsKeyboardVisible';
import { useUndo } from '../../../shared/hooks/useUndo';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useDisplayedScript } from '../../../shared/pdf/useDisplayedScript';
import { useScriptAnnotations } from '../../../shared/script/useScriptAnnotations';
import { showToast } from '../../../shared/utils/toasts';
import { CueBrowser } from '../components/CueBrowser';
import { CueEditSheet } from '../components/CueEditSheet';
import { CueExportSheet } from '../components/CueExportSheet';
import { CueListBar } from '../components/CueListBar';
import { ImportSheet } from '../components/ImportSheet';
import { NoCuesState } from '../components/NoCuesState';
import { describeCueCount } from '../cueText';
import { cueListStyles as styles } from '../styles/cueListStyles';

export function CueListScreen({ route, navigation }: ScreenProps<'CueList'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const canEdit = useCanEdit(productionId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const history = useUndo(productionId, 'cueList');
  const script = useDisplayedScript(productionId);
  const scriptFile = script?.scriptFile ?? null;
  const annotations = useScriptAnnotations(productionId, script && script.scriptFile.id);
  const [filter, setFilter] = useState(EMPTY_CUE_FILTER);
  const [sheet, setSheet] = useState<'import' | 'export' | null>(null);
  const [selectedCue, setSelectedCue] = useState<ScriptCue | null>(null);
  const allCues = useMemo(() => (annotations ? listAllCues(annotations) : []), [annotations]);
  const cues = useMemo(() => filterCues(allCues, filter), [allCues, filter]);
  const subtitleParts = [
    allCues.length > 0 ? describeCueCount(t, cues.length, allCues.length) : null,
    canEdit ? null : t('common.viewOnly'),
  ];
  const hasBar = canEdit && allCues.length > 0 && !isKeyboardVisible;

  function openCue(cue: ScriptCue): void {
    if (canEdit && !script?.path) setSelectedCue(cue);
    else navigation.navigate('Script', { productionId, editCueId: cue.id });
  }

  function undoImport(): void {
    history.undo();
    showToast({
      message: t('cueList.importUndone'),
      action: { label: t('common.redo'), onPress: history.redo },
    });
  }

  function finishImport(): void {
    setSheet(null);
    setFilter(EMPTY_CUE_FILTER);
    showToast({ message: t('cueList.import.done') });
  }

  function renderContent(): ReactElement {
    if (!annotations) return <LoadingState />;
    if (allCues.length === 0)
      return <NoCuesState productionId={productionId} onImport={() => setSheet('import')} />;
    return (
      <CueBrowser
        scriptFile={scriptFile}
        cues={cues}
        filter={filter}
        onChangeFilter={setFilter}
        onOpenCue={openCue}
        hasBottomInset={!hasBar}
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title={t('cueList.title')}
        subtitle={joinParts(subtitleParts)}
        right={
          <>
            {canEdit && history.canUndo && (
              <IconOnlyButton
                icon="arrow-undo-outline"
                label={t('cueList.undoImport')}
                onPress={undoImport}
              />
            )}
            <IconOnlyButton
              icon="share-outline"
              label={t('cueList.export.open')}
              isDisabled={cues.length === 0}
              onPress={() => setSheet('export')}
            />
          </>
        }
      />
      <View style={styles.column}>{renderContent()}</View>
      {hasBar && <CueListBar productionId={productionId} cues={cues} onImport={() => setSheet('import')} />}
      {selectedCue && canEdit && (
        <CueEditSheet
          productionId={productionId}
          scriptFile={scriptFile}
          cue={selectedCue}
          allCues={allCues}
          onClose={() => setSelectedCue(null)}
        />
      )}
      {sheet === 'import' && canEdit && (
        <ImportSheet
          productionId={productionId}
          scriptFile={scriptFile}
          existingCues={allCues}
          onImported={finishImport}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'export' && (
        <CueExportSheet
          productionId={productionId}
          scriptFile={scriptFile}
          cues={cues}
          totalCueCount={allCues.length}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
