import type { FileStorageAdapter } from '../adapters/fileStorage';
import type { PdfHostListener } from '../adapters/pdfHost';
import { createFileHandlers } from './fileHandlers';
import { PdfError } from './PdfError';
import type { FileMethods, PdfMethods } from './protocol';
import { RpcChannel, type CallOptions } from './RpcChannel';
import { startWatchdog } from './watchdog';

/** A WebView that owes an answer and sends nothing for this long is treated as dead. */
export const INACTIVITY_TIMEOUT_MS = 90_000;

/** The app's connection to one WebView process. Messages sent before its page loads are held until then. */
export class HostConnection implements PdfHostListener {
  private readonly channel: RpcChannel<PdfMethods, FileMethods>;
  private heldMessages: string[] = [];
  private postToHost: ((message: string) => void) | null = null;
  private stopInactivityTimer: (() => void) | undefined;
  private isClosed = false;

  constructor(
    readonly id: number,
    fileStorage: FileStorageAdapter,
    private readonly onClose: () => void,
  ) {
    this.channel = new RpcChannel((message) => this.post(message), createFileHandlers(fileStorage));
  }

  async call<Method extends keyof PdfMethods>(
    method: Method,
    params: PdfMethods[Method]['params'],
    options: CallOptions,
  ): Promise<PdfMethods[Method]['result']> {
    const result = this.channel.call(method, params, options);
    this.restartInactivityTimer();
    try {
      return await result;
    } finally {
      this.restartInactivityTimer();
    }
  }

  onLoad(postMessage: (message: string) => void): void {
    this.postToHost = postMessage;
    this.heldMessages.splice(0).forEach((message) => this.post(message));
  }

  onMessage(message: string): void {
    if (this.isClosed) return;
    this.restartInactivityTimer();
    this.channel.receive(message);
  }

  onTerminate(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onClose();
    this.channel.rejectPendingCalls(new PdfError('terminated', `PDF WebView ${this.id} terminated`));
  }

  private post(message: string): void {
    if (this.isClosed) return;
    if (this.postToHost) this.postToHost(message);
    else this.heldMessages.push(message);
  }

  private restartInactivityTimer(): void {
    this.stopInactivityTimer?.();
    if (!this.channel.hasPendingCalls) return;
    this.stopInactivityTimer = startWatchdog(INACTIVITY_TIMEOUT_MS, () => this.onTerminate());
  }
}
