import { getPageLabel } from '../../../domain/anchors/pageLabels';
import type { Placement, ScriptFile } from '../../../domain/entities';
import { indexBySubjectId, isPerformer, type StageData } from '../../../domain/stage/stageData';
import { joinParts } from '../../../domain/text';
import { i18n } from '../../../i18n';
import { describeCounts } from '../../../shared/stage/describeCounts';
import type { ExportChart } from './exportSource';

/** The words of the chart editor, with a capital: "Counts 9–16". */
export function formatCounts(countStart: number | null, countEnd: number | null): string {
  const counts = describeCounts(i18n.t, { countStart, countEnd }) ?? '';
  return counts.charAt(0).toUpperCase() + counts.slice(1);
}

/** Such as "Act 1 · Light the Lamp · Counts 9–16". */
export function describeChart({ sceneTitle, scoreLink, countStart, countEnd }: ExportChart): string {
  const sectionTitle = scoreLink?.sectionTitle === sceneTitle ? undefined : scoreLink?.sectionTitle;
  return joinParts([sceneTitle, sectionTitle, formatCounts(countStart, countEnd)]);
}

export function describeScriptPages({ scriptPages }: ExportChart, scriptFile: ScriptFile | null): string {
  if (!scriptFile || scriptPages.length === 0) return '';
  const label = scriptPages.map((page) => getPageLabel(scriptFile, page)).join(', ');
  return i18n.t('pdfExport.print.page', { label });
}

/** Such as "Off right: FI, Bench · Off left: KE". */
export function describeWings({ performers, setItems }: StageData, placements: readonly Placement[]): string {
  const placementsBySubjectId = indexBySubjectId(placements);
  return joinParts(
    (['offstageRight', 'offstageLeft'] as const).map((side) => {
      const names = [...performers, ...setItems]
        .filter((subject) => placementsBySubjectId.get(subject.id)?.stagePresence === side)
        .map((subject) => (isPerformer(subject) ? subject.label : subject.name));
      return names.length === 0 ? '' : i18n.t(`pdfExport.print.${side}`, { names: names.join(', ') });
    }),
  );
}
