import type { ScoreRows, ScoreSpan } from '../counts/spans';
import { areRangesOverlapping, type CountRange } from '../counts/timeline';
import type { Placement } from '../entities';
import type { NumberedChart } from '../stage/chartSearch';
import type { Subject } from '../stage/stageData';
import { listTrackEvents, type TrackEvent } from './trackEvents';

/** A chart with its effective counts, and its position in the script and the score. */
export interface TrackChart extends NumberedChart {
  /** The chart's first link in the script. `quoteText` is empty on a page with no text. */
  scriptLink: { pageLabel: string; quoteText: string } | null;
  scoreLinks: (CountRange & { sectionId: string; sectionTitle: string })[];
}

/** What the tracks of one or more subjects are derived from. */
export interface TrackSource {
  charts: TrackChart[];
  placementsBySubjectId: Map<string, Placement[]>;
  scoreRowsBySectionId: Map<string, ScoreRows>;
}

export interface TrackStep extends TrackEvent {
  chart: TrackChart;
  /** What the score gives the subject during the chart's counts. */
  scoreSpans: ScoreSpan[];
}

/** One step for each chart of the production. */
export interface SubjectTrack {
  subject: Subject;
  steps: TrackStep[];
}

/** An active step, or consecutive steps in which the subject does nothing. */
type TrackSegment = { kind: 'active'; step: TrackStep } | { kind: 'idle'; steps: TrackStep[] };

export function buildSubjectTrack(subject: Subject, source: TrackSource): SubjectTrack {
  const events = listTrackEvents(source.charts, source.placementsBySubjectId.get(subject.id) ?? []);
  const steps = source.charts.map((chart, chartIndex): TrackStep => {
    const { action, placement, wing } = events[chartIndex]!;
    const scoreSpans = chart.scoreLinks.flatMap((link) => {
      const spans = source.scoreRowsBySectionId.get(link.sectionId)?.[subject.id] ?? [];
      return spans.filter((span) => areRangesOverlapping(span, link));
    });
    return { action, placement, wing, chart, scoreSpans };
  });
  return { subject, steps };
}

/** Dancing on the spot counts as activity. */
export function isActiveStep({ action, scoreSpans }: TrackStep): boolean {
  return action !== 'none' || scoreSpans.length > 0;
}

export function groupTrackSteps(steps: readonly TrackStep[]): TrackSegment[] {
  const segments: TrackSegment[] = [];
  for (const step of steps) {
    const lastSegment = segments.at(-1);
    if (isActiveStep(step)) segments.push({ kind: 'active', step });
    else if (lastSegment?.kind === 'idle') lastSegment.steps.push(step);
    else segments.push({ kind: 'idle', steps: [step] });
  }
  return segments;
}

export function countActions(steps: readonly TrackStep[]): Record<'entrance' | 'move' | 'exit', number> {
  const counts = { entrance: 0, move: 0, exit: 0 };
  for (const { action } of steps) {
    if (action === 'entrance' || action === 'move' || action === 'exit') counts[action]++;
  }
  return counts;
}
