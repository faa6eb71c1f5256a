import type { TFunction } from 'i18next';
import { isPerformer, type StagePlan, type Subject } from '../../../domain/stage/stageData';
import { joinParts } from '../../../domain/text';
import type { RunSheetScene } from '../../../domain/tracks/runSheet';
import {
  isActiveStep,
  type SubjectTrack,
  type TrackChart,
  type TrackStep,
} from '../../../domain/tracks/subjectTrack';
import { createParagraph } from '../../../shared/print/blocks';
import { printTextStyles } from '../../../shared/print/printTheme';
import type { PrintTable, TableCell, TableRow } from '../../../shared/print/tables';
import {
  describeAction,
  describeChartCounts,
  describeCueLine,
  describePage,
  describeStepPosition,
  describeTotals,
  formatSpanCounts,
} from '../trackText';
import type { TrackThumbnails } from './TrackThumbnails';

const { body, bodyStrong, secondary } = printTextStyles;

interface TableContext {
  t: TFunction;
  plan: StagePlan;
  /** Null leaves the column out. */
  thumbnails: TrackThumbnails | null;
}

type ColumnWeights = Partial<Record<'chart' | 'script' | 'item' | 'action' | 'score' | 'counts', number>>;

const THUMBNAIL_COLUMN_WEIGHT = 17;

/** The weights of the other columns add up to 83, which leaves the thumbnail its width on A4. */
function buildColumns(weights: ColumnWeights, { t, thumbnails }: TableContext): PrintTable['columns'] {
  const entries = Object.entries(weights) as [keyof ColumnWeights, number][];
  const columns = entries.map(([name, weight]) => ({ title: t(`tracks.print.${name}`), weight }));
  return thumbnails
    ? [...columns, { title: t('tracks.print.stage'), weight: THUMBNAIL_COLUMN_WEIGHT }]
    : columns;
}

function buildChartCell({ number, title }: TrackChart): TableCell {
  return [createParagraph(String(number), bodyStrong), createParagraph(title, secondary)];
}

function buildScriptCell(chart: TrackChart, { t }: TableContext): TableCell {
  return [
    createParagraph(describePage(t, chart), body),
    createParagraph(describeCueLine(t, chart), secondary),
  ];
}

function buildActionCell(subject: Subject, step: TrackStep, { t, plan }: TableContext): TableCell {
  return [
    createParagraph(describeAction(t, subject, step), bodyStrong),
    createParagraph(describeStepPosition(t, step, plan), body),
  ];
}

function buildScoreCell({ chart, scoreSpans }: TrackStep, { t }: TableContext): TableCell {
  return [
    createParagraph(describeChartCounts(t, chart), secondary),
    ...scoreSpans.map((span) => createParagraph(`${formatSpanCounts(span)}  ${span.text}`, body)),
  ];
}

function buildThumbnailCell(subject: Subject, step: TrackStep, { thumbnails }: TableContext): TableCell {
  return thumbnails ? [thumbnails.createContent(subject, step)] : '';
}

export function buildTrackTable({ subject, steps }: SubjectTrack, context: TableContext): PrintTable {
  const { t } = context;
  const rows = steps.filter(isActiveStep).flatMap((step, index, activeSteps): TableRow[] => {
    const { chart } = step;
    const cells = [
      buildChartCell(chart),
      buildScriptCell(chart, context),
      buildActionCell(subject, step, context),
      buildScoreCell(step, context),
      buildThumbnailCell(subject, step, context),
    ];
    const isNewScene = chart.sceneTitle !== (activeSteps[index - 1]?.chart.sceneTitle ?? '');
    return isNewScene ? [{ heading: chart.sceneTitle || t('charts.noScene') }, { cells }] : [{ cells }];
  });
  return {
    title: subject.name,
    subtitle: joinParts([isPerformer(subject) ? subject.label : null, describeTotals(t, steps)]),
    columns: buildColumns({ chart: 12, script: 19, action: 28, score: 24 }, context),
    rows,
  };
}

export function buildRunSheetTable(scenes: readonly RunSheetScene[], context: TableContext): PrintTable {
  const { t } = context;
  const hasScenes = scenes.some(({ sceneTitle }) => sceneTitle !== '');
  const rows = scenes.flatMap(({ sceneTitle, entries }): TableRow[] => [
    ...(hasScenes ? [{ heading: sceneTitle || t('charts.noScene') }] : []),
    ...entries.map(({ subject, step }) => ({
      cells: [
        buildChartCell(step.chart),
        buildScriptCell(step.chart, context),
        [createParagraph(subject.name, bodyStrong)],
        buildActionCell(subject, step, context),
        buildScoreCell(step, context),
        buildThumbnailCell(subject, step, context),
      ],
    })),
  ]);
  return {
    title: t('tracks.print.runSheetTitle'),
    columns: buildColumns({ chart: 12, script: 19, item: 12, action: 28, counts: 12 }, context),
    rows,
  };
}
