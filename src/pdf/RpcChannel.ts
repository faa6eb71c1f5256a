import { createAbortError, getPdfErrorCode, PdfError, type PdfErrorCode } from './PdfError';

type MethodTable = Record<string, { params: unknown; result: unknown }>;

export interface CallOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface HandlerContext {
  signal: AbortSignal;
  reportProgress: (fraction: number) => void;
}

export type Handlers<Methods extends MethodTable> = {
  [Method in keyof Methods]: (
    params: Methods[Method]['params'],
    context: HandlerContext,
  ) => Promise<Methods[Method]['result']>;
};

type Message = { id: number } & (
  | { type: 'request'; method: string; params: unknown }
  | { type: 'abort' }
  | { type: 'progress'; fraction: number }
  | { type: 'result'; result: unknown }
  | { type: 'error'; code: PdfErrorCode; message: string }
);

interface PendingCall extends CallOptions {
  resolve: (result: unknown) => void;
  reject: (error: PdfError) => void;
}

/** One end of a two-way request channel over strings. The app and the WebView each hold one. */
export class RpcChannel<Remote extends MethodTable, Local extends MethodTable> {
  private readonly pendingCalls = new Map<number, PendingCall>();
  private readonly runningHandlers = new Map<number, AbortController>();
  private nextId = 1;

  constructor(
    private readonly postMessage: (message: string) => void,
    private readonly handlers: Handlers<Local>,
  ) {}

  get hasPendingCalls(): boolean {
    return this.pendingCalls.size > 0;
  }

  async call<Method extends keyof Remote & string>(
    method: Method,
    params: Remote[Method]['params'],
    { signal, onProgress }: CallOptions = {},
  ): Promise<Remote[Method]['result']> {
    if (signal?.aborted) throw createAbortError();
    const id = this.nextId++;
    const abortCall = (): void => {
      this.send({ type: 'abort', id });
      this.pendingCalls.get(id)?.reject(createAbortError());
    };
    signal?.addEventListener('abort', abortCall);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingCalls.set(id, { resolve, reject, onProgress });
        this.send({ type: 'request', id, method, params });
      });
    } finally {
      this.pendingCalls.delete(id);
      signal?.removeEventListener('abort', abortCall);
    }
  }

  receive(serializedMessage: string): void {
    const message = JSON.parse(serializedMessage) as Message;
    switch (message.type) {
      case 'request':
        return void this.runHandler(message.id, message.method, message.params);
      case 'abort':
        return this.runningHandlers.get(message.id)?.abort();
      case 'progress':
        return this.pendingCalls.get(message.id)?.onProgress?.(message.fraction);
      case 'result':
        return this.pendingCalls.get(message.id)?.resolve(message.result);
      case 'error':
        return this.pendingCalls.get(message.id)?.reject(new PdfError(message.code, message.message));
    }
  }

  rejectPendingCalls(error: PdfError): void {
    for (const call of this.pendingCalls.values()) call.reject(error);
  }

  private async runHandler(id: number, method: keyof Local, params: unknown): Promise<void> {
    const controller = new AbortController();
    this.runningHandlers.set(id, controller);
    try {
      const result = await this.handlers[method](params, {
        signal: controller.signal,
        reportProgress: (fraction) => this.send({ type: 'progress', id, fraction }),
      });
      this.send({ type: 'result', id, result });
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      this.send({ type: 'error', id, code: getPdfErrorCode(error), message });
    } finally {
      this.runningHandlers.delete(id);
    }
  }

  private send(message: Message): void {
    this.postMessage(JSON.stringify(message));
  }
}
