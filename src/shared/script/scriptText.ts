import type { TFunction } from 'i18next';
import type { ScriptSelection } from '../../domain/anchors/anchorLocations';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import type { ScriptCue } from '../../domain/cues/callingOrder';
import type { PlacedChartLink } from '../../domain/cues/scriptAnnotations';
import type { Standby } from '../../domain/cues/standbys';
import type { ScriptFile } from '../../domain/entities';
import { getChartCaption } from '../stage/stageText';

/** "Page 12". */
export function getPageName(t: TFunction, scriptFile: ScriptFile, page: number): string {
  return t('script.pageNamed', { label: getPageLabel(scriptFile, page) });
}

/** "Page 12 of 96", or "Page 12A · 15 of 96" where the label is not the page's number. */
export function describePagePosition(t: TFunction, scriptFile: ScriptFile, page: number): string {
  const label = getPageLabel(scriptFile, page);
  const key = label === String(page) ? 'script.pageOfCount' : 'script.labelledPageOfCount';
  return t(key, { label, page, pageCount: scriptFile.pageCount });
}

/** The selected words in quotation marks, or "Marked area". */
export function describeSelection(t: TFunction, { quoteText }: ScriptSelection): string {
  return quoteText ? t('script.quoted', { quote: quoteText }) : t('script.markedArea');
}

/** "Light cue LQ 24". */
export function getCueName(t: TFunction, { type, number }: ScriptCue): string {
  return t('script.margin.cueLabel', { type: t(`common.cueTypes.${type}`), number });
}

/** When a cue goes: "on “rises”", "on the marked spot" or "Auto-follow". */
export function describeCueTiming(t: TFunction, { isAutoFollow, location }: ScriptCue): string {
  if (isAutoFollow) return t('script.autoFollow');
  return location?.quoteText ? t('script.onQuote', { quote: location.quoteText }) : t('script.onMarkedSpot');
}

/** "Standby SQ 9, LQ 24". */
export function describeStandby(t: TFunction, { cues }: Standby): string {
  return t('script.margin.standbyFor', { numbers: cues.map((cue) => cue.number).join(', ') });
}

export function getLinkCaption(t: TFunction, { chartNumber, chartTitle }: PlacedChartLink): string {
  return getChartCaption(t, { number: chartNumber, title: chartTitle });
}

export function listCueWarnings(t: TFunction, cue: ScriptCue): string[] {
  return [
    ...(cue.isDuplicate ? [t('script.margin.duplicate')] : []),
    ...(cue.location?.needsReview ? [t('script.margin.needsReview')] : []),
  ];
}
