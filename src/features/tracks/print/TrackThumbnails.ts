import { getOrCreate } from '../../../domain/collections';
import type { Placement } from '../../../domain/entities';
import {
  buildThumbnailPrimitives,
  createSceneStyle,
  type SceneStyle,
} from '../../../domain/stage/chartScene';
import { buildPlanScene } from '../../../domain/stage/planScene';
import { fitStage } from '../../../domain/stage/projection';
import { isPerformer, type StageData, type Subject } from '../../../domain/stage/stageData';
import type { TrackStep } from '../../../domain/tracks/subjectTrack';
import { i18n } from '../../../i18n';
import type { Content } from '../../../shared/print/blocks';
import { drawStamp, type Stamp } from '../../../shared/print/marks';
import { convertPath, createPlanStamp, type ImagePaths } from '../../../shared/print/sceneStamps';
import { getStageLabels } from '../../../shared/stage/stageText';

/** In points. */
const BOX = { x: 0, y: 0, width: 76, height: 56 };
/** About 600 dpi. */
const BACKDROP_SIDE_PIXELS = 640;

/** Highlighting an id that no subject has dims every performer. */
const UNUSED_SUBJECT_ID = 'none';

/** Draws each chart once for the whole document, and a highlight over it for each row. */
export class TrackThumbnails {
  private readonly style: SceneStyle;
  private readonly planStamp: Stamp;
  private readonly chartStamps = new Map<string, Stamp>();

  constructor(
    private readonly stage: StageData,
    private readonly placementsByChartId: Map<string, Placement[]>,
    imagePaths: ImagePaths,
  ) {
    this.style = createSceneStyle(stage, fitStage(stage.plan, BOX, { detail: 'thumbnail' }), 'paper');
    const scene = buildPlanScene(
      stage.plan,
      this.style.projection,
      this.style.palette,
      getStageLabels(i18n.t),
    );
    this.planStamp = createPlanStamp(scene, BOX, imagePaths, BACKDROP_SIDE_PIXELS);
  }

  /** The thumbnail is built when its sheet is printed, because layout needs only its height. */
  createContent(subject: Subject, step: TrackStep): Content {
    return () => [
      { height: BOX.height, draw: (x, y) => [drawStamp(this.createRowStamp(subject, step), { x, y })] },
    ];
  }

  private createRowStamp(subject: Subject, { chart, placement }: TrackStep): Stamp {
    const chartStamp = getOrCreate(this.chartStamps, chart.id, () => this.createChartStamp(chart.id));
    const subjectStage = { ...this.stage, performers: isPerformer(subject) ? [subject] : [], setItems: [] };
    const highlight = buildThumbnailPrimitives(
      subjectStage,
      placement ? [placement] : [],
      this.style,
      subject.id,
    );
    return { box: BOX, marks: [drawStamp(chartStamp, { x: 0, y: 0 }), ...highlight.map(convertPath)] };
  }

  private createChartStamp(chartId: string): Stamp {
    const placements = this.placementsByChartId.get(chartId) ?? [];
    const primitives = buildThumbnailPrimitives(this.stage, placements, this.style, UNUSED_SUBJECT_ID);
    return { box: BOX, marks: [drawStamp(this.planStamp, { x: 0, y: 0 }), ...primitives.map(convertPath)] };
  }
}
