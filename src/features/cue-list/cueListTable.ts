import type { TFunction } from 'i18next';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import type { ScriptCue } from '../../domain/cues/callingOrder';
import type { ScriptFile } from '../../domain/entities';
import { createParagraph } from '../../shared/print/blocks';
import { createCueFlag } from '../../shared/print/cueFlags';
import { printTextStyles } from '../../shared/print/printTheme';
import type { PrintTable, TableRow } from '../../shared/print/tables';
import { getCueGroup } from './cueSections';
import { describeTiming, listWarnings } from './cueText';

const COLUMNS = [
  ['cue', 16],
  ['page', 8],
  ['timing', 26],
  ['text', 32],
  ['standby', 18],
] as const;

function buildCueRow(t: TFunction, cue: ScriptCue, scriptFile: ScriptFile | null): TableRow {
  const warning = listWarnings(t, cue).join(' · ');
  return {
    cells: [
      [createCueFlag(cue, { call: cue.isAutoFollow ? 'autoFollow' : 'go', hasWarning: warning !== '' })],
      cue.location && scriptFile ? getPageLabel(scriptFile, cue.location.page) : '',
      [
        createParagraph(describeTiming(t, cue), printTextStyles.body),
        createParagraph(warning, printTextStyles.warning),
      ],
      cue.text,
      cue.standbyText,
    ],
  };
}

/** `cues` are in the order of `listAllCues`. */
export function buildCueListTable(
  t: TFunction,
  cues: readonly ScriptCue[],
  scriptFile: ScriptFile | null,
  subtitle: string,
): PrintTable {
  const rows = cues.flatMap((cue, index): TableRow[] => {
    const group = getCueGroup(cue);
    const previousCue = cues[index - 1];
    const row = buildCueRow(t, cue, scriptFile);
    if (typeof group === 'number' || (previousCue && getCueGroup(previousCue) === group)) return [row];
    return [{ heading: t(`cueList.groups.${group}`) }, row];
  });
  const columns = COLUMNS.map(([name, weight]) => ({ title: t(`cueList.print.${name}`), weight }));
  return { title: t('cueList.title'), subtitle, columns, rows };
}
