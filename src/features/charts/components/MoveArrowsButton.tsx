import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stroke } from '../../../domain/entities';
import { createId } from '../../../domain/ids';
import { getMarkerRadius } from '../../../domain/stage/markerShapes';
import { listUndrawnMoves } from '../../../domain/stage/moves';
import { buildStraightArrow, splitStrokePoints } from '../../../domain/stage/strokeDrafts';
import { Button } from '../../../shared/components/Button';
import { useSession } from '../../../shared/hooks/useSession';
import type { ChartEditor } from '../hooks/useChartEditor';
import { useEditorPreferences } from '../hooks/useEditorPreferences';

/** Draws the selected performers' moves without a drag. It is absent if none of them has a move to draw. */
export function MoveArrowsButton({
  editor,
  onDone,
}: {
  editor: ChartEditor;
  onDone: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { data, selection, dragState, edits } = editor;
  const moves = listUndrawnMoves(data.stage, data, data.previousPlacements).filter(({ performer }) =>
    selection.selectedIds.includes(performer.id),
  );
  if (moves.length === 0) return null;

  function addArrows(): void {
    const projection = dragState.projection.get();
    if (!projection) return;
    const chartId = data.chartWindow.chart.id;
    const markerRadius = getMarkerRadius(projection, data.stage.performers.length);
    const strokes = moves.map(({ performer, start, end }): Stroke => ({
      id: createId(),
      chartId,
      kind: 'arrow',
      subjectId: performer.id,
      points: splitStrokePoints(buildStraightArrow(start, end, markerRadius, projection))[0]!,
      color: performer.color,
      width: useEditorPreferences.getState().penWidth,
      authorId: userId,
    }));
    void edits.addStrokes(chartId, strokes);
    onDone();
  }

  return (
    <Button
      variant="secondary"
      icon="trending-up"
      label={t('charts.arrange.drawMoves', { count: moves.length })}
      onPress={addArrows}
    />
  );
}
