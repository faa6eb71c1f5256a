import type { ComponentType } from 'react';

export interface PdfHostListener {
  /** The page has loaded, and `postMessage` reaches it. */
  onLoad(postMessage: (message: string) => void): void;
  onMessage(message: string): void;
  /** The page failed to load, or its process ended. */
  onTerminate(): void;
}

/** Runs the page built from `pdf-webview/`, invisibly, for as long as it is mounted. */
export type PdfHostAdapter = ComponentType<{ listener: PdfHostListener }>;
