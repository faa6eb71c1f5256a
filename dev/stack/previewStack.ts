import { servePreviewBuild } from './previewBuild';
import { startPrintService } from './printService';
import { startTestBackend } from './testBackend';

export interface PreviewStackUrls {
  previewUrl: string;
  serverUrl: string;
  mailboxUrl: string;
  printServiceUrl: string;
}

/** Starts everything that a browser test needs, on free ports. */
export async function startPreviewStack(): Promise<{ urls: PreviewStackUrls; stop(): Promise<void> }> {
  const preview = await servePreviewBuild();
  const printService = await startPrintService();
  const backend = await startTestBackend({ CORS_ORIGINS: preview.url });
  return {
    urls: {
      previewUrl: preview.url,
      serverUrl: backend.url,
      mailboxUrl: backend.mailboxUrl,
      printServiceUrl: printService.url,
    },
    async stop() {
      await Promise.all([backend.stop(), printService.stop(), preview.stop()]);
    },
  };
}
