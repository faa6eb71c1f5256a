// What the app sends to pdf-lib in the WebView. Lengths are in points, the origin is at the top left,
// y points down, and angles are in degrees clockwise.

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Colours are CSS colours, with or without alpha. Lines have round caps and joins. */
export interface PathStyle {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dash?: number[];
}

/** `path` is SVG path data. */
export interface OverlayPathMark extends PathStyle {
  kind: 'overlayPath';
  path: string;
}

/** A line whose width varies. `points` holds x, y and width for each point. `color` has no alpha. */
export interface TaperedLineMark {
  kind: 'taperedLine';
  points: number[];
  color: string;
}

/** A stored PNG or JPEG, stretched to its size and centred on `x`, `y`. */
export interface ImageMark extends Box {
  kind: 'image';
  filePath: string;
  rotation: number;
  opacity: number;
  /** The image is resampled so that neither side exceeds this. */
  maxSidePixels: number;
  /** Flattens the image onto white, which makes it much smaller. */
  isOpaque: boolean;
}

/** A page of the composition's source PDF as a viewer shows it, stretched to `box`. */
export interface SourcePageMark {
  kind: 'sourcePage';
  page: number;
  box: Box;
}

/** Puts the origin of a stamp at `x`, `y`. */
export interface StampPlacement {
  x: number;
  y: number;
  scale?: number;
  rotation?: number;
}

export type OverlayMark =
  | OverlayPathMark
  | TaperedLineMark
  | ImageMark
  | SourcePageMark
  | (StampPlacement & { kind: 'stamp'; stampIndex: number });

export interface DrawingShape {
  /** Nothing is drawn outside it. */
  box: Box;
  /** SVG path data that clips the drawing further. A printed page may have an opaque white background. */
  outline?: string;
  /** Multiplies the printed page with what is beneath, so that its background does not show. */
  isTransparent?: boolean;
}

export interface ComposedDrawing extends DrawingShape {
  /** Whether the next page of the batch's printed PDF lies beneath `overlay`. */
  hasPrintedPage: boolean;
  overlay: OverlayMark[];
}

export interface Bookmark {
  title: string;
  /** Belongs to the closest earlier bookmark that is not nested. */
  isNested?: boolean;
}

/** The stored PDF that `SourcePageMark` refers to. */
export interface SourceFile {
  path: string;
  pageCount: number;
}

export interface CompositionOptions {
  title: string;
  /** Must not exist. It grows with each batch, and is a valid PDF once the composition is saved. */
  outputPath: string;
  source?: SourceFile;
  /** Draws source pages as small images, which avoids reading the whole source file. */
  isPreview: boolean;
}

export interface CompositionBatch {
  printedPath: string;
  /** The width in points that each printed page represents, whatever size the print engine gave it. */
  printedWidth: number;
  /** Numbered on from the previous batch. A stamp refers only to earlier stamps. */
  stamps: ComposedDrawing[];
  sheets: (ComposedDrawing & { bookmarks: Bookmark[] })[];
}

interface CompositionId {
  compositionId: string;
}

export type CompositionMethods = {
  beginComposition: { params: CompositionId & CompositionOptions; result: null };
  addCompositionBatch: { params: CompositionId & CompositionBatch; result: null };
  saveComposition: { params: CompositionId; result: null };
  /** Frees the memory of a composition that will not be saved. Nothing writes its file afterwards. */
  discardComposition: { params: CompositionId; result: null };
};
