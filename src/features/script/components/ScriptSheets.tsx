import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import { markDuplicateCue, type PageAnnotations } from '../../../domain/cues/scriptAnnotations';
import { MenuSheet, type MenuItem } from '../../../shared/components/MenuSheet';
import { ItemDetailsSheet } from '../../../shared/script/ItemDetailsSheet';
import type { OpenScript } from '../../../shared/script/openScript';
import { ScriptSearchSheet } from '../../../shared/script/ScriptSearchSheet';
import {
  describeSelection,
  describeStandby,
  getLinkCaption,
  getPageName,
} from '../../../shared/script/scriptText';
import type { ScriptNavigation } from '../../../shared/script/useScriptNavigation';
import { ChartPickerSheet } from '../../../shared/stage/ChartPickerSheet';
import type { ScriptEditor } from '../hooks/useScriptEditor';
import { useScriptEdits } from '../hooks/useScriptEdits';
import { useScriptMenus } from '../hooks/useScriptMenus';
import type { ScriptSheet } from '../types';
import { CueSheet } from './CueSheet';
import { NoteSheet } from './NoteSheet';

interface ScriptSheetsProps {
  sheet: ScriptSheet;
  script: OpenScript;
  /** Of the current page. */
  pageAnnotations: PageAnnotations;
  duplicateKeys: string[];
  editor: ScriptEditor;
  navigation: ScriptNavigation;
  zoomBy: (factor: number) => void;
}

/** The sheet that is open over the script viewer. */
export function ScriptSheets({
  sheet,
  script,
  pageAnnotations,
  duplicateKeys,
  editor,
  navigation,
  zoomBy,
}: ScriptSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const menus = useScriptMenus(script, editor);
  const { applyPlacement } = useScriptEdits(script);
  const pageItems = menus.listPageItems(pageAnnotations);
  const onClose = (): void => editor.setSheet(null);

  function onSaved(): void {
    editor.setSelection(null);
    onClose();
  }

  function linkChart(chartId: string, selection: ScriptSelection): void {
    onSaved();
    void applyPlacement({ kind: 'newChartLink', chartId }, selection);
  }

  // The key gives each menu its own modal when one menu opens another.
  const renderMenu = (title: string, items: MenuItem[]): ReactElement => (
    <MenuSheet key={sheet.kind} title={title} items={items} onClose={onClose} />
  );

  if (sheet.kind === 'search') {
    return (
      <ScriptSearchSheet
        script={script}
        navigation={navigation}
        onFindPhrase={editor.setSelection}
        onClose={onClose}
      />
    );
  }
  if (sheet.kind === 'menu')
    return renderMenu(script.scriptFile.fileName, menus.listMainItems(pageItems.length > 0, zoomBy));
  if (sheet.kind === 'pageItems')
    return renderMenu(getPageName(t, script.scriptFile, navigation.currentPage), pageItems);
  if (!editor.canEdit) {
    const item = sheet.kind === 'cue' ? { ...sheet, cue: markDuplicateCue(sheet.cue, duplicateKeys) } : sheet;
    const isDetailed = item.kind === 'cue' || item.kind === 'standby' || item.kind === 'note';
    return isDetailed ? <ItemDetailsSheet script={script} item={item} onClose={onClose} /> : null;
  }

  const formProps = { script, onSaved, onClose };
  const moveNote = (noteId: string): void => editor.startPlacement({ kind: 'note', noteId });
  switch (sheet.kind) {
    case 'newCue':
    case 'unplacedCue':
    case 'cue':
      return (
        <CueSheet
          {...formProps}
          subject={sheet}
          onMove={(cue) => editor.startPlacement({ kind: 'cue', cue })}
        />
      );
    case 'newNote':
      return <NoteSheet {...formProps} selection={sheet.selection} onMove={moveNote} />;
    case 'note':
      return <NoteSheet {...formProps} selection={sheet.note.location} note={sheet.note} onMove={moveNote} />;
    case 'newChartLink':
      return (
        <ChartPickerSheet
          productionId={script.productionId}
          title={t('script.selection.linkChart')}
          onPick={(chart) => linkChart(chart.id, sheet.selection)}
          onClose={onClose}
        />
      );
    case 'addMenu':
      return renderMenu(describeSelection(t, sheet.selection), menus.listAddItems(sheet.selection));
    case 'standby':
      return renderMenu(describeStandby(t, sheet.standby), menus.listStandbyItems(sheet.standby));
    case 'chartLink':
      return renderMenu(getLinkCaption(t, sheet.link), menus.listChartLinkItems(sheet.link));
  }
}
