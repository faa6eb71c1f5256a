import type { TFunction } from 'i18next';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import type { ScriptCue } from '../../domain/cues/callingOrder';
import type { ScriptFile } from '../../domain/entities';
import { joinParts } from '../../domain/text';
import type { ValidationIssue } from '../../domain/validation/types';

const MAX_LISTED_COUNT = 4;

type IssueOf<Kind> = Extract<ValidationIssue, { kind: Kind }>;

interface IssueText {
  title: string;
  subtitle: string;
}

interface IssueContext {
  scriptFile: Pick<ScriptFile, 'pageLabels'> | null;
  isOnline: boolean;
}

/** "A and B", "A, B and C", or "A, B, C, D and 5 more". */
function formatNames(t: TFunction, names: readonly string[]): string {
  if (names.length <= 1) return names.join('');
  if (names.length <= MAX_LISTED_COUNT) {
    return t('validation.issues.listPair', { names: names.slice(0, -1).join(', '), lastName: names.at(-1)! });
  }
  const listedNames = names.slice(0, MAX_LISTED_COUNT).join(', ');
  return t('validation.issues.listWithRest', { names: listedNames, count: names.length - MAX_LISTED_COUNT });
}

function formatCueNumbers(t: TFunction, cues: readonly ScriptCue[]): string {
  return formatNames(
    t,
    cues.map((cue) => cue.number),
  );
}

function describeOrphans(t: TFunction, { cues, otherAnchorCount }: IssueOf<'orphanedAnchors'>): IssueText {
  const otherText =
    otherAnchorCount === 0 ? '' : t('validation.issues.orphanedMarks', { count: otherAnchorCount });
  if (cues.length === 0) return { title: otherText, subtitle: '' };
  return {
    title: t('validation.issues.orphanedCues', { count: cues.length }),
    subtitle: joinParts([formatCueNumbers(t, cues), otherText]),
  };
}

function describeSharedPosition(
  t: TFunction,
  { performers, chart, chartCount }: IssueOf<'sharedPosition'>,
): IssueText {
  const parts = [
    t('charts.untitled', { number: chart.number }),
    chart.title,
    chartCount > 1 ? t('validation.issues.laterCharts', { count: chartCount - 1 }) : null,
  ];
  return {
    title: formatNames(
      t,
      performers.map(({ name }) => name),
    ),
    subtitle: joinParts(parts),
  };
}

function describeWingMismatch(t: TFunction, issue: IssueOf<'wingMismatch'>): IssueText {
  const entranceWing = issue.exitWing === 'offstageLeft' ? 'offstageRight' : 'offstageLeft';
  return {
    title: t('validation.issues.wingMismatch', { name: issue.setItem.name }),
    subtitle: t('validation.issues.wingMismatchCharts', {
      exitSide: t(`tracks.sides.${issue.exitWing}`),
      exitNumber: issue.exitChart.number,
      entranceSide: t(`tracks.sides.${entranceWing}`),
      entranceNumber: issue.entranceChart.number,
    }),
  };
}

export function describeIssue(
  t: TFunction,
  issue: ValidationIssue,
  { scriptFile, isOnline }: IssueContext,
): IssueText {
  const getLabel = (page: number): string => getPageLabel(scriptFile ?? { pageLabels: null }, page);
  const describePage = ({ location }: ScriptCue): string =>
    location ? t('script.pageNamed', { label: getLabel(location.page) }) : t('validation.issues.notPlaced');
  const syncHint = t(isOnline ? 'validation.issues.syncHint' : 'validation.issues.offlineHint');

  switch (issue.kind) {
    case 'duplicateCueNumber':
      return {
        title: t('validation.issues.duplicate', { number: issue.cues[0]!.number, count: issue.cues.length }),
        subtitle: [...new Set(issue.cues.map(describePage))].join(' · '),
      };
    case 'cueOutOfOrder':
      return {
        title: t(`validation.issues.${issue.relation}`, {
          number: issue.cue.number,
          otherNumber: issue.otherCue.number,
        }),
        subtitle: t('validation.issues.orderHint', { page: describePage(issue.cue) }),
      };
    case 'unplacedCues':
      return {
        title: t('validation.issues.unplaced', { count: issue.cues.length }),
        subtitle: formatCueNumbers(t, issue.cues),
      };
    case 'orphanedAnchors':
      return describeOrphans(t, issue);
    case 'anchorsToReview': {
      const labels = [...new Set(issue.locations.map(({ page }) => getLabel(page)))];
      return {
        title: t('validation.issues.review', { count: issue.locations.length }),
        subtitle: t('validation.issues.reviewPages', {
          count: labels.length,
          labels: formatNames(t, labels),
        }),
      };
    }
    case 'standbyAfterGo':
      return {
        title: t('validation.issues.lateStandby', { number: issue.cue.number }),
        subtitle: t('validation.issues.lateStandbyPages', {
          goLabel: getLabel(issue.cue.location.page),
          standbyLabel: getLabel(issue.standbyLocation.page),
        }),
      };
    case 'sharedPosition':
      return describeSharedPosition(t, issue);
    case 'wingMismatch':
      return describeWingMismatch(t, issue);
    case 'missingFiles':
      return {
        title: issue.hasAllRows
          ? t('validation.issues.missingFiles', { count: issue.fileCount })
          : t('validation.issues.missingRows'),
        subtitle: isOnline && issue.hasAllRows ? t('validation.issues.missingFilesHint') : syncHint,
      };
    case 'pendingChanges':
      return {
        title:
          issue.actionCount > 0
            ? t('validation.issues.pendingChanges', { count: issue.actionCount })
            : t('validation.issues.pendingUploads', { count: issue.uploadCount }),
        subtitle: syncHint,
      };
    case 'rejectedChanges':
      return {
        title: t('validation.issues.rejected', { count: issue.actionCount }),
        subtitle: t('validation.issues.rejectedHint'),
      };
  }
}
