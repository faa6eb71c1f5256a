import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { ScriptAnnotations } from '../../../domain/cues/scriptAnnotations';
import type { Note } from '../../../domain/entities';
import { i18n } from '../../../i18n';
import { createCueFlag } from '../../../shared/print/cueFlags';
import { getSheetGeometry, type Sheet } from '../../../shared/print/sheets';
import { layOutTable, type PrintTable, type TableRow } from '../../../shared/print/tables';
import type { ExportOptions } from './exportOptions';
import { createWarning } from './scriptDetails';
import { getFacingGeometries } from './scriptSheets';

function addHeading(key: 'orphanedCues' | 'unplacedCues' | 'orphanedNotes', rows: TableRow[]): TableRow[] {
  return rows.length === 0 ? [] : [{ heading: i18n.t(`pdfExport.print.unplaced.${key}`) }, ...rows];
}

/** Lists the cues and notes that appear on no page of the draft. Returns no sheet if there are none. */
export function planUnplacedSheets(
  { orphanedCues, unplacedCues }: ScriptAnnotations,
  orphanedNotes: readonly Note[],
  { paperSize, scriptLayout, cueTypes, includesNotes }: ExportOptions,
): Sheet[] {
  const getCueRows = (cues: ScriptCue[]): TableRow[] =>
    cues
      .filter((cue) => cueTypes.includes(cue.type))
      .map((cue) => ({
        cells: [[createCueFlag(cue), createWarning(cue.isDuplicate, 'duplicate')], cue.text, cue.standbyText],
      }));
  const noteRows = orphanedNotes.map((note) => ({
    cells: [i18n.t('pdfExport.print.unplaced.note'), note.text],
  }));
  const table: PrintTable = {
    title: i18n.t('pdfExport.print.unplaced.title'),
    subtitle: i18n.t('pdfExport.print.unplaced.subtitle'),
    columns: [
      { title: i18n.t('pdfExport.print.unplaced.item'), weight: 1 },
      { title: i18n.t('pdfExport.print.unplaced.text'), weight: 3 },
      { title: i18n.t('pdfExport.print.unplaced.standby'), weight: 2 },
    ],
    rows: [
      ...addHeading('orphanedCues', getCueRows(orphanedCues)),
      ...addHeading('unplacedCues', getCueRows(unplacedCues)),
      ...addHeading('orphanedNotes', includesNotes ? noteRows : []),
    ],
  };
  if (table.rows.length === 0) return [];
  return scriptLayout === 'facing'
    ? layOutTable(table, ...getFacingGeometries(paperSize))
    : layOutTable(table, getSheetGeometry(paperSize, 'landscape'));
}
