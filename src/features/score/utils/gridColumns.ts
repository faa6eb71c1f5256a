import type { Timeline, TimelineBar } from '../../../domain/counts/timeline';
import { listCounts } from './scoreLayout';

export interface GridColumn {
  bar: TimelineBar;
  globalCount: number;
}

export function buildGridColumns({ bars }: Timeline): GridColumn[] {
  return bars.flatMap((bar) => listCounts(bar).map((globalCount) => ({ bar, globalCount })));
}
