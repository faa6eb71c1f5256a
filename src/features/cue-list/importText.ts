import type { TFunction } from 'i18next';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import { CueListError } from '../../domain/cueLists/CueListError';
import type { CueAddition, CueImportChange, CueUpdate } from '../../domain/cueLists/planCueImport';
import type { ImportedCueList } from '../../domain/cueLists/types';
import type { ScriptFile } from '../../domain/entities';
import { BYTES_PER_MEGABYTE, LIMITS, TEXT_LIMITS } from '../../domain/limits';
import { joinParts, truncateText } from '../../domain/text';
import { getPageName } from '../../shared/script/scriptText';

const MAX_QUOTED_VALUE_LENGTH = 60;

export function describeImportError(t: TFunction, error: unknown): string {
  if (!(error instanceof CueListError)) return t('cueList.importErrors.unreadable');
  const { rowNumber = '', otherRowNumber = '', value = '' } = error.details;
  return t(`cueList.importErrors.${error.code}`, {
    rowNumber,
    otherRowNumber,
    value: truncateText(value, MAX_QUOTED_VALUE_LENGTH),
    megabyteLimit: LIMITS.cueListBytes / BYTES_PER_MEGABYTE,
    cueLimit: LIMITS.cueListCueCount.toLocaleString('en'),
    numberLimit: TEXT_LIMITS.cue.number,
    textLimit: TEXT_LIMITS.cue.text,
  });
}

/** "List 1 · Main · 8 cues". */
export function describeList(t: TFunction, { number, label, cues }: ImportedCueList): string {
  const parts = [
    t('cueList.import.listName', { number }),
    label,
    t('cueList.cueCount', { count: cues.length }),
  ];
  return joinParts(parts);
}

export function hasUnknownPage({ page, pageLabel }: CueAddition): boolean {
  return page === null && pageLabel !== '';
}

function listAdditionDetails(t: TFunction, addition: CueAddition, scriptFile: ScriptFile | null): string[] {
  const details = addition.cue.isAutoFollow ? [t('script.autoFollow')] : [];
  if (!scriptFile) return details;
  if (addition.page !== null) return [getPageName(t, scriptFile, addition.page), ...details];
  return hasUnknownPage(addition)
    ? [t('cueList.import.unknownPage', { label: addition.pageLabel }), ...details]
    : details;
}

function listUpdateDetails(
  t: TFunction,
  { cue, fields, page }: CueUpdate,
  scriptFile: ScriptFile | null,
): string[] {
  return [
    fields.text !== undefined &&
      t('cueList.import.previousText', { text: cue.text || t('script.details.noText') }),
    fields.standbyText !== undefined && t('cueList.import.newStandby', { text: fields.standbyText }),
    fields.isAutoFollow !== undefined &&
      t(fields.isAutoFollow ? 'cueList.import.nowAutoFollow' : 'cueList.import.nowCalled'),
    page !== null &&
      scriptFile !== null &&
      t('cueList.import.newPage', { label: getPageLabel(scriptFile, page) }),
  ].filter((detail) => detail !== false);
}

/** The line under a cue's description in the preview. */
export function describeChange(
  t: TFunction,
  change: CueImportChange,
  isSelected: boolean,
  scriptFile: ScriptFile | null,
): string {
  switch (change.kind) {
    case 'added':
      return listAdditionDetails(t, change, scriptFile).join(' · ');
    case 'relabelled':
      return listUpdateDetails(t, change, scriptFile).join(' · ');
    case 'missing':
      return t(isSelected ? 'cueList.import.deleted' : 'cueList.import.kept');
  }
}
