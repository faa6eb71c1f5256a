import { getOrCreate } from '../../domain/collections';
import type { Placement } from '../../domain/entities';
import {
  buildChartScene,
  buildPreviousMarkers,
  createSceneStyle,
  type SceneMarker,
  type SceneStyle,
} from '../../domain/stage/chartScene';
import type { Size } from '../../domain/stage/geometry';
import { buildPlanScene } from '../../domain/stage/planScene';
import { fitStage, getSceneHeight } from '../../domain/stage/projection';
import type { ChartContent, StageData } from '../../domain/stage/stageData';
import { i18n } from '../../i18n';
import type { Box } from '../../pdf/compositionTypes';
import { getStageLabels } from '../stage/stageText';
import { drawStamp, type Mark, type Stamp } from './marks';
import { createMarkerStamp, createPlanStamp, type ImagePaths } from './sceneStamps';
import { drawStroke } from './strokeMarks';

/** A smaller chart is built at this size and scaled down, so that its text keeps its proportions. */
const MIN_CANVAS = { width: 320, height: 280 };

/** What the charts of one size share. */
interface Canvas {
  box: Box;
  scale: number;
  style: SceneStyle;
  planStamp: Stamp;
  markerStamps: Map<string, Stamp>;
}

/** Draws the charts of one production, storing the plan and each marker once for each size of chart. */
export class ChartStamps {
  private readonly canvases = new Map<string, Canvas>();

  constructor(
    private readonly stage: StageData,
    private readonly imagePaths: ImagePaths,
  ) {}

  /** Returns the height at which the stage fills `width`. */
  getHeight(width: number): number {
    const scale = Math.min(1, width / MIN_CANVAS.width);
    return getSceneHeight(this.stage.plan, width / scale, 'full') * scale;
  }

  drawChart(box: Box, content: ChartContent, previousPlacements: readonly Placement[] = []): Mark {
    const canvas = getOrCreate(this.canvases, `${box.width}x${box.height}`, () => this.createCanvas(box));
    const scene = buildChartScene(this.stage, { ...content, strokes: [] }, canvas.style);
    const outlines = buildPreviousMarkers(
      this.stage.performers,
      content.placements,
      previousPlacements,
      canvas.style,
    );
    const drawMarker = ({ x, y, parts }: SceneMarker): Mark[] =>
      parts.map(({ shape, rotation }) => {
        const stamp = getOrCreate(canvas.markerStamps, shape.key, () =>
          createMarkerStamp(shape, this.imagePaths),
        );
        return drawStamp(stamp, { x, y, rotation });
      });
    const marks = [
      drawStamp(canvas.planStamp, { x: 0, y: 0 }),
      ...scene.setItems.flatMap(drawMarker),
      ...outlines.flatMap(drawMarker),
      ...content.strokes.flatMap((stroke) => drawStroke(stroke, canvas.style)),
      ...scene.performers.flatMap(drawMarker),
    ];
    return drawStamp({ box: canvas.box, marks }, { x: box.x, y: box.y, scale: canvas.scale });
  }

  private createCanvas({ width, height }: Size): Canvas {
    const minHeight = Math.min(MIN_CANVAS.height, getSceneHeight(this.stage.plan, MIN_CANVAS.width, 'full'));
    const scale = Math.min(1, width / MIN_CANVAS.width, height / minHeight);
    const box = { x: 0, y: 0, width: width / scale, height: height / scale };
    const style = createSceneStyle(this.stage, fitStage(this.stage.plan, box), 'paper');
    const scene = buildPlanScene(this.stage.plan, style.projection, style.palette, getStageLabels(i18n.t));
    return {
      box,
      scale,
      style,
      planStamp: createPlanStamp(scene, box, this.imagePaths),
      markerStamps: new Map(),
    };
  }
}
