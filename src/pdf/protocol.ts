import type { PageRect } from '../domain/anchors/anchorLocations';
import type { PageWord, PdfInfo } from '../domain/pdfPages';
import type { CompositionMethods } from './compositionTypes';

/** `paper` tints the page for reading, and `dark` inverts it for show mode. */
export type PageVariant = 'white' | 'paper' | 'dark';

export interface PageImageRequest {
  path: string;
  /** 1-based. */
  page: number;
  widthPixels: number;
  variant: PageVariant;
}

/** What the app asks of the WebView. Every path is a `FileStorageAdapter` path. */
export type PdfMethods = CompositionMethods & {
  repairFonts: { params: { path: string }; result: null };
  inspect: { params: { path: string }; result: PdfInfo };
  renderPage: { params: PageImageRequest & { outputPath: string }; result: null };
  getContentBounds: { params: { path: string; page: number }; result: PageRect };
  /** `lastPage` is inclusive, and may exceed the page count. */
  getWords: { params: { path: string; firstPage: number; lastPage: number }; result: PageWord[][] };
  closeDocument: { params: { path: string }; result: null };
};

export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

/** What the WebView asks of the app. Bytes travel as base64, because messages are strings. */
export type FileMethods = {
  getSize: { params: { path: string }; result: number | null };
  read: { params: FileRange; result: string };
  write: { params: { path: string; base64: string; isAppend: boolean }; result: null };
  /** Appends part of another file, whose bytes never enter the WebView. */
  appendRange: { params: { path: string; range: FileRange }; result: null };
};
