import { formatDimensions } from '../../../domain/stage/lengths';
import { buildCirclePath } from '../../../domain/stage/primitives';
import { i18n } from '../../../i18n';
import {
  createParagraph,
  createSpacer,
  drawBlocks,
  fitParagraph,
  type Block,
} from '../../../shared/print/blocks';
import { layOutCueFlag, type FlagOptions } from '../../../shared/print/cueFlags';
import { drawPath, drawText, getLinePath, getRectanglePath, type Mark } from '../../../shared/print/marks';
import { printColors, printTextStyles, STRONG_RULE } from '../../../shared/print/printTheme';
import { getSheetGeometry, type Sheet } from '../../../shared/print/sheets';
import { getOrientation, type ExportOptions } from './exportOptions';
import type { ExportSource } from './exportSource';
import { BADGE_HEIGHT, CHART_BADGE_WIDTH, drawChartBadge, drawNoteBadge } from './scriptBadges';

const INSET = 36;
const TITLE_STYLE = { size: 38, isBold: true };
const SUBTITLE_STYLE = { size: 18, color: printColors.textSecondary };
const TITLE_HEIGHT = 104;
const TAPE = { length: 44, width: 12 };
const FACT = { labelWidth: 62, height: 25 };
const LEGEND = { symbolWidth: 60, rowHeight: 22 };

/** Two strips of spike tape, as in the app's icon. */
function drawSpikeMark(x: number, y: number): Mark {
  const across = getRectanglePath({ x, y, width: TAPE.length, height: TAPE.width }, 1.5);
  const down = getRectanglePath({ x, y, width: TAPE.width, height: TAPE.length }, 1.5);
  return drawPath(across + down, { fill: printColors.accent });
}

function listFacts(
  { production, scriptFile }: ExportSource,
  options: ExportOptions,
  rangeText: string,
): [string, string][] {
  const { stageWidth, stageDepth, unit, venueNote } = production;
  const isScript = options.content === 'script';
  const cueTypes = options.cueTypes.map((type) => i18n.t(`common.cueTypes.${type}`)).join(', ');
  const facts: [string, string][] = [
    [i18n.t('pdfExport.print.facts.venue'), venueNote],
    [i18n.t('pdfExport.print.facts.stage'), formatDimensions(stageWidth, stageDepth, unit)],
    [i18n.t('pdfExport.print.facts.script'), isScript ? (scriptFile?.fileName ?? '') : ''],
    [i18n.t(`pdfExport.range.${options.content}`), rangeText.trim() || i18n.t('pdfExport.print.facts.all')],
    [i18n.t('pdfExport.print.facts.cues'), isScript ? cueTypes || i18n.t('pdfExport.print.facts.none') : ''],
  ];
  return facts.filter(([, value]) => value !== '');
}

function layOutFact([label, value]: [string, string], width: number): Block {
  const { overline, body } = printTextStyles;
  return {
    height: FACT.height,
    draw: (x, y) => [
      drawText(label.toUpperCase(), x, y + 6, overline),
      ...drawBlocks(
        fitParagraph(value, body, { width: width - FACT.labelWidth, height: FACT.height }),
        x + FACT.labelWidth,
        y,
      ),
    ],
  };
}

function layOutLegend(isScript: boolean, width: number): Block[] {
  const drawFlag =
    (options: FlagOptions) =>
    (x: number, centerY: number): Mark[] => {
      const flag = layOutCueFlag(
        { type: 'light', number: i18n.t('pdfExport.print.legend.sampleCue') },
        LEGEND.symbolWidth,
        options,
      );
      return flag.draw(x, centerY - flag.height / 2);
    };
  const scriptSymbols = [
    ['go', drawFlag({})],
    ['standby', drawFlag({ call: 'standby' })],
    ['autoFollow', drawFlag({ call: 'autoFollow' })],
    ['warning', drawFlag({ hasWarning: true })],
    ['note', (x: number, y: number) => drawNoteBadge(1, x + BADGE_HEIGHT / 2, y)],
    ['chart', (x: number, y: number) => drawChartBadge(1, x + CHART_BADGE_WIDTH / 2, y)],
  ] as const;
  const outlineStyle = { stroke: printColors.textSecondary, strokeWidth: 0.8, dash: [1.5, 2.2] };
  const outlineSymbol = [
    'previousPosition',
    (x: number, y: number) => [drawPath(buildCirclePath({ x: x + 6, y }, 6), outlineStyle)],
  ] as const;
  return [
    ...createParagraph(i18n.t('pdfExport.print.legend.title').toUpperCase(), printTextStyles.overline)(width),
    createSpacer(6),
    ...[...(isScript ? scriptSymbols : []), outlineSymbol].map(([key, drawSymbol]): Block => ({
      height: LEGEND.rowHeight,
      draw: (x, y) => [
        ...drawSymbol(x, y + LEGEND.rowHeight / 2),
        drawText(
          i18n.t(`pdfExport.print.legend.${key}`),
          x + LEGEND.symbolWidth,
          y + LEGEND.rowHeight / 2,
          printTextStyles.body,
        ),
      ],
    })),
  ];
}

/** `rangeText` is the range as the user typed it. */
export function planTitleSheet(source: ExportSource, options: ExportOptions, rangeText: string): Sheet {
  const orientation = getOrientation(options);
  const geometry = getSheetGeometry(options.paperSize, orientation);
  const x = geometry.body.x + INSET;
  const width = geometry.body.width - 2 * INSET;
  const top = geometry.height * 0.13;
  const titleY = top + TAPE.length + 44;
  const ruleY = titleY + TITLE_HEIGHT + 12;
  const columnWidth = orientation === 'landscape' ? width / 2 : width;
  const facts = listFacts(source, options, rangeText).map((fact) => layOutFact(fact, columnWidth - INSET));
  const legend = layOutLegend(options.content === 'script', columnWidth);
  const columns =
    orientation === 'landscape' ? [facts, legend] : [[...facts, createSpacer(FACT.height), ...legend]];
  return {
    geometry,
    label: null,
    bookmarks: [{ title: i18n.t('pdfExport.print.titlePage') }],
    marks: [
      drawSpikeMark(x, top),
      drawText(i18n.t(`pdfExport.print.titles.${options.content}`), x, titleY - 12, SUBTITLE_STYLE),
      ...drawBlocks(
        fitParagraph(source.production.title, TITLE_STYLE, { width, height: TITLE_HEIGHT }),
        x,
        titleY,
      ),
      drawPath(getLinePath(x, ruleY, x + width, ruleY), STRONG_RULE),
      ...columns.flatMap((blocks, index) => drawBlocks(blocks, x + index * columnWidth, ruleY + 22)),
    ],
  };
}
