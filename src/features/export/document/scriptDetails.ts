import type { AnchorLocation } from '../../../domain/anchors/anchorLocations';
import type { PlacedCue } from '../../../domain/cues/callingOrder';
import type { PageAnnotations, PlacedNote } from '../../../domain/cues/scriptAnnotations';
import { i18n } from '../../../i18n';
import {
  createParagraph,
  createSpacer,
  keepWithNext,
  type Block,
  type Content,
} from '../../../shared/print/blocks';
import { createCueFlag, layOutCueFlag } from '../../../shared/print/cueFlags';
import { drawText } from '../../../shared/print/marks';
import { printTextStyles } from '../../../shared/print/printTheme';
import { measureText, shrinkToFit, truncateToWidth } from '../../../shared/print/textLayout';
import { BADGE_HEIGHT, drawNoteBadge } from './scriptBadges';
import { getFlagOptions } from './scriptMargins';

const ENTRY_GAP = 6;
/** An entry of up to this many lines moves to the next column whole. */
const MAX_UNBROKEN_LINE_COUNT = 8;
const HEADING_GAP = 3;
const NOTE_INDENT = BADGE_HEIGHT + 4;
/** In points at the secondary size. The words are on the script page in full. */
const MAX_QUOTE_WIDTH = 150;
const TIMING_GAP = 4;
/** Room for about four words. */
const MIN_INLINE_TIMING_WIDTH = 90;

export function shortenQuote({ quoteText }: AnchorLocation, maxWidth = MAX_QUOTE_WIDTH): string {
  return truncateToWidth(quoteText.replace(/\s+/g, ' '), printTextStyles.secondary, maxWidth);
}

export function createWarning(isShown: boolean, key: 'duplicate' | 'needsReview'): Content {
  return createParagraph(isShown ? i18n.t(`pdfExport.print.${key}`) : '', printTextStyles.warning);
}

function layOutEntry(contents: Content[], width: number): Block[] {
  const blocks = contents.flatMap((content) => content(width));
  const lastBlock = blocks.pop()!;
  const isShort = blocks.length < MAX_UNBROKEN_LINE_COUNT;
  // The gap belongs to the last line, so that no column starts with it.
  return [
    ...(isShort ? keepWithNext(blocks) : blocks),
    { ...lastBlock, height: lastBlock.height + ENTRY_GAP, keepsWithNext: false },
  ];
}

function describeTiming({ isAutoFollow, location }: PlacedCue, maxQuoteWidth?: number): string {
  if (isAutoFollow) return i18n.t('pdfExport.print.autoFollow');
  const quote = shortenQuote(location, maxQuoteWidth);
  return quote && i18n.t('pdfExport.print.onQuote', { text: quote });
}

/** The flag, the cue's text and its timing. The timing shares the flag's line where the column has room. */
function listCueContents(cue: PlacedCue, width: number): Content[] {
  const { body, secondary } = printTextStyles;
  const flag = createCueFlag(cue, getFlagOptions(cue));
  const text = createParagraph(cue.text, body);
  const flagSize = layOutCueFlag(cue, width, getFlagOptions(cue));
  const offsetX = flagSize.width + TIMING_GAP;
  if (width - offsetX < MIN_INLINE_TIMING_WIDTH)
    return [flag, text, createParagraph(describeTiming(cue), secondary)];

  const wordingWidth = measureText(i18n.t('pdfExport.print.onQuote', { text: '' }), secondary);
  const timing = describeTiming(cue, Math.min(MAX_QUOTE_WIDTH, width - offsetX - wordingWidth));
  const timingStyle = shrinkToFit(timing, secondary, width - offsetX);
  const addTiming = (block: Block): Block => ({
    ...block,
    draw: (x, y) => [
      ...block.draw(x, y),
      drawText(timing, x + offsetX, y + flagSize.height / 2, timingStyle),
    ],
  });
  return [() => flag(width).map(addTiming), text];
}

function layOutCue(cue: PlacedCue, width: number): Block[] {
  return layOutEntry(
    [
      ...listCueContents(cue, width),
      createWarning(cue.isDuplicate, 'duplicate'),
      createWarning(cue.location.needsReview, 'needsReview'),
    ],
    width,
  );
}

function layOutStandbyCue(cue: PlacedCue, width: number): Block[] {
  return layOutEntry(
    [createCueFlag(cue, { call: 'standby' }), createParagraph(cue.standbyText, printTextStyles.body)],
    width,
  );
}

function layOutNote(note: PlacedNote, width: number): Block[] {
  const contents = [
    createParagraph(note.text, printTextStyles.body),
    createWarning(note.location.needsReview, 'needsReview'),
  ];
  return layOutEntry(contents, width - NOTE_INDENT).map((line, index) => ({
    ...line,
    draw: (x, y) => [
      ...line.draw(x + NOTE_INDENT, y),
      ...(index === 0 ? drawNoteBadge(note.number, x + BADGE_HEIGHT / 2, y + BADGE_HEIGHT / 2) : []),
    ],
  }));
}

function layOutGroup(titleKey: 'standby' | 'cues' | 'blocking', entries: Block[], width: number): Block[] {
  if (entries.length === 0) return [];
  const title = createParagraph(
    i18n.t(`pdfExport.print.${titleKey}`).toUpperCase(),
    printTextStyles.overline,
  );
  return [
    ...keepWithNext([createSpacer(HEADING_GAP), ...title(width), createSpacer(HEADING_GAP)]),
    ...entries,
  ];
}

/** The text of a page's standbys, cues and notes, for a column of `width`. */
export function layOutDetails({ standbys, cues, notes }: PageAnnotations, width: number): Block[] {
  const standbyCues = standbys.flatMap((standby) => standby.cues).filter((cue) => cue.standbyText !== '');
  return [
    ...layOutGroup(
      'standby',
      standbyCues.flatMap((cue) => layOutStandbyCue(cue, width)),
      width,
    ),
    ...layOutGroup(
      'cues',
      cues.flatMap((cue) => layOutCue(cue, width)),
      width,
    ),
    ...layOutGroup(
      'blocking',
      notes.flatMap((note) => layOutNote(note, width)),
      width,
    ),
  ];
}
