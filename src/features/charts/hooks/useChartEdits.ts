import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LocalStore } from '../../../database/LocalStore';
import { setPlacements, updatePlacements } from '../../../database/repositories/placements';
import { createStrokes, deleteStrokes } from '../../../database/repositories/strokes';
import type { Row, Stroke } from '../../../domain/entities';
import { getPlacementId } from '../../../domain/ids';
import type { PlacementPatch, SubjectPlacement } from '../../../domain/stage/placementEdits';
import { getLocalQueryOptions } from '../../../shared/hooks/useLocalQuery';
import { useSave } from '../../../shared/hooks/useSave';
import { useStore } from '../../../shared/hooks/useSession';
import { getChartRowsQuery } from '../../../shared/stage/stageQueries';

/** Each is one action, and resolves once the screen shows what is stored. */
export interface ChartEdits {
  place(chartId: string, placements: SubjectPlacement[]): Promise<void>;
  patch(chartId: string, patches: PlacementPatch[]): Promise<void>;
  addStrokes(chartId: string, strokes: Stroke[]): Promise<void>;
  eraseStrokes(chartId: string, strokeIds: string[]): Promise<void>;
}

/** Edits show before they are written, so that a quick second edit builds on the first. */
export function useChartEdits(productionId: string): ChartEdits {
  const store = useStore();
  const save = useSave();
  const queryClient = useQueryClient();

  return useMemo(() => {
    async function saveOptimistically<Entity extends 'placement' | 'stroke'>(
      entity: Entity,
      chartId: string,
      updateRows: (rows: Row<Entity>[]) => Row<Entity>[],
      write: (store: LocalStore) => Promise<void>,
    ): Promise<void> {
      const { queryKey } = getLocalQueryOptions(store, getChartRowsQuery(entity, productionId, chartId));
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Row<Entity>[]>(queryKey, (rows) => rows && updateRows(rows));
      await save(write);
      // A write that fails or changes nothing invalidates no query.
      await queryClient.invalidateQueries({ queryKey });
    }

    return {
      place: (chartId, placements) =>
        saveOptimistically(
          'placement',
          chartId,
          (rows) => [
            ...rows.filter((row) => !placements.some(({ subjectId }) => subjectId === row.subjectId)),
            ...placements.map((placement) => ({
              ...placement,
              chartId,
              id: getPlacementId(chartId, placement.subjectId),
            })),
          ],
          () => setPlacements(store, productionId, [chartId], placements),
        ),
      patch: (chartId, patches) =>
        saveOptimistically(
          'placement',
          chartId,
          (rows) =>
            rows.map((row) => ({ ...row, ...patches.find(({ subjectId }) => subjectId === row.subjectId) })),
          () => updatePlacements(store, productionId, chartId, patches),
        ),
      addStrokes: (chartId, strokes) =>
        saveOptimistically(
          'stroke',
          chartId,
          (rows) => [...rows, ...strokes],
          () => createStrokes(store, productionId, strokes),
        ),
      eraseStrokes: (chartId, strokeIds) =>
        saveOptimistically(
          'stroke',
          chartId,
          (rows) => rows.filter(({ id }) => !strokeIds.includes(id)),
          () => deleteStrokes(store, productionId, strokeIds),
        ),
    };
  }, [store, save, queryClient, productionId]);
}
