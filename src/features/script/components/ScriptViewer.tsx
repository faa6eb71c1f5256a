import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import { getPageAnnotations } from '../../../domain/cues/scriptAnnotations';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import type { RootStackParams } from '../../../shared/navigation/routes';
import { usePageWordsPrefetch } from '../../../shared/pdf/usePdfQueries';
import { useDraftStatus } from '../../../shared/script/draftQueries';
import type { OpenScript } from '../../../shared/script/openScript';
import { PageScrubber } from '../../../shared/script/PageScrubber';
import { ScriptNotice } from '../../../shared/script/ScriptNotice';
import { ScriptPages, type ScriptPagesHandle } from '../../../shared/script/ScriptPages';
import { describePagePosition } from '../../../shared/script/scriptText';
import { useNearbyAnnotations } from '../../../shared/script/useNearbyAnnotations';
import { useScriptNavigation } from '../../../shared/script/useScriptNavigation';
import type { ScrollPosition } from '../../../shared/script/useScriptScroll';
import { useScriptEditor } from '../hooks/useScriptEditor';
import { CueQueueBar, PlacementBar } from './PlacementBar';
import { ReadingBar } from './ReadingBar';
import { ScriptSheets } from './ScriptSheets';
import { SelectionBar } from './SelectionBar';

interface ScriptViewerProps {
  script: OpenScript;
  params: RootStackParams['Script'];
  /** The cue whose form opens at once. */
  editedCue: ScriptCue | null;
  initialPosition: ScrollPosition;
}

export function ScriptViewer({
  script,
  params,
  editedCue,
  initialPosition,
}: ScriptViewerProps): ReactElement {
  const { t } = useTranslation();
  const pagesRef = useRef<ScriptPagesHandle>(null);
  const navigation = useScriptNavigation(pagesRef, script, initialPosition);
  const annotations = useNearbyAnnotations(script, navigation.currentPage);
  const status = useDraftStatus(script, annotations.isLoaded);
  const editor = useScriptEditor(script, params, editedCue, navigation);
  const { canEdit, selection, sheet, isPlacing } = editor;
  const canEditItems = canEdit && !isPlacing;
  // Read while the user reads, so that the first tap on the page selects at once.
  usePageWordsPrefetch(canEdit && status ? script.path : null, navigation.settledPage);
  useBackHandler(selection !== null, () => editor.setSelection(null));
  useBackHandler(editor.placement !== null, editor.endPlacement);

  function renderBar(): ReactElement {
    const scrubber = (
      <PageScrubber
        scriptFile={script.scriptFile}
        currentPage={navigation.currentPage}
        onChangePage={navigation.goToPage}
      />
    );
    if (editor.placement)
      return <PlacementBar request={editor.placement} scrubber={scrubber} onCancel={editor.endPlacement} />;
    if (editor.queue)
      return <CueQueueBar queue={editor.queue} scrubber={scrubber} onDone={editor.endQueue} />;
    if (canEdit && selection)
      return (
        <SelectionBar
          path={script.path}
          selection={selection}
          onChange={editor.setSelection}
          onOpenSheet={editor.setSheet}
        />
      );
    return (
      <ReadingBar
        script={script}
        navigation={navigation}
        canEdit={canEdit}
        hasHint={status?.hasCues === false}
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title={t('script.title')}
        subtitle={describePagePosition(t, script.scriptFile, navigation.currentPage)}
        right={
          <>
            <IconOnlyButton
              icon="search"
              label={t('common.search')}
              onPress={() => editor.setSheet({ kind: 'search' })}
            />
            {!isPlacing && (
              <IconOnlyButton
                icon="ellipsis-horizontal-circle-outline"
                label={t('common.more')}
                onPress={() => editor.setSheet({ kind: 'menu' })}
              />
            )}
          </>
        }
      />
      {!isPlacing && <ScriptNotice script={script} status={status} onPlaceCues={editor.startQueue} />}
      <ScriptPages
        ref={pagesRef}
        script={script}
        pages={annotations.pages}
        initialPosition={initialPosition}
        onPositionChange={navigation.handlePositionChange}
        selection={selection}
        onSelect={canEdit ? editor.handleSelect : undefined}
        isDoubleTapDisabled={isPlacing}
        onPressItem={isPlacing ? undefined : editor.handlePressItem}
        onLongPressItem={canEditItems ? editor.setSheet : undefined}
        onDropStandby={canEditItems ? editor.handleDropStandby : undefined}
      />
      {renderBar()}
      {sheet && (
        <ScriptSheets
          sheet={sheet}
          script={script}
          pageAnnotations={getPageAnnotations(annotations, navigation.currentPage)}
          duplicateKeys={annotations.duplicateKeys}
          editor={editor}
          navigation={navigation}
          zoomBy={(factor) => pagesRef.current?.zoomBy(factor)}
        />
      )}
    </Screen>
  );
}
