import type { ReactElement } from 'react';
import { getEndPoints } from '../../../domain/ground-plan/shapes';
import { interpolatePoint } from '../../../domain/stage/geometry';
import { sortNaturally } from '../../../domain/stage/subjectSorting';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { describePosition } from '../../../shared/stage/describePosition';
import { describeShape } from '../describeShape';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { TOOL_ICONS } from '../toolIcons';

/** Selects a shape without touching the canvas, including one that a smaller stage has left out of view. */
export function ShapeList({ editor }: { editor: PlanEditor }): ReactElement {
  const { shapes, groundPlan, unit } = editor.plan;
  return (
    <RowGroup>
      {sortNaturally(shapes, (shape) => describeShape(shape, unit)).map((shape) => (
        <ListRow
          key={shape.id}
          icon={TOOL_ICONS[shape.type]}
          tone={shape.id === editor.selectedShape?.id ? 'accent' : 'neutral'}
          title={describeShape(shape, unit)}
          subtitle={describePosition(
            interpolatePoint(...getEndPoints(shape), 0.5),
            groundPlan.numberLine,
            unit,
          )}
          hasChevron={false}
          onPress={() => {
            editor.selectShape(shape.id);
            editor.setSheet(null);
          }}
        />
      ))}
    </RowGroup>
  );
}
