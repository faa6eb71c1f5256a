import type { FileStorageAdapter } from '../adapters/fileStorage';
import type { PageRect } from '../domain/anchors/anchorLocations';
import type { PageWord, PdfInfo } from '../domain/pdfPages';
import { HostConnection } from './HostConnection';
import { PdfCache } from './PdfCache';
import { createAbortError, getPdfErrorCode } from './PdfError';
import type { PageImageRequest, PdfMethods } from './protocol';
import type { CallOptions } from './RpcChannel';
import { TaskQueue, type TaskOptions } from './TaskQueue';

/** Words are extracted and cached in batches small enough not to delay a visible page. */
const PAGES_PER_WORD_BATCH = 6;

export interface PageImage {
  path: string;
  uri: string;
}

/** Reads PDFs of the file storage through the hidden WebView, and caches the results on disk. */
export class PdfClient {
  private readonly queue = new TaskQueue();
  private readonly caches = new Map<string, PdfCache>();
  private readonly listeners = new Set<() => void>();
  private connection: HostConnection | null = null;
  private connectionCount = 0;
  private isEnabled = true;

  constructor(private readonly fileStorage: FileStorageAdapter) {}

  /** The connection that needs a WebView mounted. Null before the first request, and after a termination. */
  readonly getConnection = (): HostConnection | null => this.connection;

  readonly subscribeToConnection = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Disable the client when nothing can mount a WebView: its requests then abort instead of waiting for one. */
  setIsEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (!isEnabled) this.connection?.onTerminate();
  }

  /** Sends a request at once, with no queue, cache or retry. Starts a WebView if none is running. */
  call<Method extends keyof PdfMethods>(
    method: Method,
    params: PdfMethods[Method]['params'],
    options: CallOptions = {},
  ): Promise<PdfMethods[Method]['result']> {
    if (!this.isEnabled) return Promise.reject(createAbortError());
    return (this.connection ?? this.connect()).call(method, params, options);
  }

  inspect(path: string, options: TaskOptions = {}): Promise<PdfInfo> {
    return this.getCachedResult('inspect', { path }, 'info', options);
  }

  /** The part of the page that is not blank margin. */
  getContentBounds(path: string, page: number, options: TaskOptions = {}): Promise<PageRect> {
    return this.getCachedResult('getContentBounds', { path, page }, `bounds-${page}`, options);
  }

  /** Returns a JPEG in the cache, narrower than `widthPixels` where that would exceed the canvas limits. */
  async renderPage(request: PageImageRequest, options: TaskOptions = {}): Promise<PageImage> {
    const cache = this.getCache(request.path);
    const name = `${request.page}-${request.widthPixels}-${request.variant}.jpg`;
    const path = await this.readOrCreate(
      () => cache.findImage(name),
      () =>
        cache.addImage(name, (outputPath) => this.callWithRetry('renderPage', { ...request, outputPath })),
      options,
    );
    return { path, uri: await this.fileStorage.getUri(path) };
  }

  /** In reading order. Empty for a page with no text layer. */
  async getPageWords(path: string, page: number, options: TaskOptions = {}): Promise<PageWord[]> {
    const indexInBatch = (page - 1) % PAGES_PER_WORD_BATCH;
    return (await this.getWordBatch(path, page - indexInBatch, options))[indexInBatch] ?? [];
  }

  /** The words of each page, in page order. */
  async getAllWords(
    path: string,
    pageCount: number,
    { signal, onProgress }: CallOptions = {},
  ): Promise<PageWord[][]> {
    const pages: PageWord[][] = [];
    for (let firstPage = 1; firstPage <= pageCount; firstPage += PAGES_PER_WORD_BATCH) {
      if (signal?.aborted) throw createAbortError();
      pages.push(...(await this.getWordBatch(path, firstPage, { signal, priority: 'background' })));
      onProgress?.(pages.length / pageCount);
    }
    return pages;
  }

  /** Forgets everything derived from the PDF at `path`. Call it when that file is deleted or replaced. */
  deleteCache(path: string): Promise<void> {
    // Queued, so that a running task cannot write to the cache afterwards.
    return this.queue.enqueue(async () => {
      await this.getCache(path).clear();
      if (this.connection) await this.callWithRetry('closeDocument', { path });
    }, {});
  }

  private getWordBatch(path: string, firstPage: number, options: TaskOptions): Promise<PageWord[][]> {
    const lastPage = firstPage + PAGES_PER_WORD_BATCH - 1;
    const name = `words-${firstPage}-${lastPage}`;
    return this.getCachedResult('getWords', { path, firstPage, lastPage }, name, options);
  }

  private getCachedResult<Method extends 'inspect' | 'getContentBounds' | 'getWords'>(
    method: Method,
    params: PdfMethods[Method]['params'],
    name: string,
    options: TaskOptions,
  ): Promise<PdfMethods[Method]['result']> {
    const cache = this.getCache(params.path);
    return this.readOrCreate(
      () => cache.readJson<PdfMethods[Method]['result']>(name),
      async () => {
        const result = await this.callWithRetry(method, params);
        await cache.writeJson(name, result);
        return result;
      },
      options,
    );
  }

  /** The cache is read again at the head of the queue, because an earlier task may have filled it. */
  private async readOrCreate<Value>(
    read: () => Promise<Value | null>,
    create: () => Promise<Value>,
    options: TaskOptions,
  ): Promise<Value> {
    return (await read()) ?? this.queue.enqueue(async () => (await read()) ?? create(), options);
  }

  /** The system ends a WebView's process when memory is short, so one termination is not the file's fault. */
  private async callWithRetry<Method extends keyof PdfMethods>(
    method: Method,
    params: PdfMethods[Method]['params'],
  ): Promise<PdfMethods[Method]['result']> {
    try {
      return await this.call(method, params);
    } catch (error) {
      if (getPdfErrorCode(error) !== 'terminated') throw error;
      return this.call(method, params);
    }
  }

  private getCache(path: string): PdfCache {
    const cache = this.caches.get(path) ?? new PdfCache(this.fileStorage, path);
    this.caches.set(path, cache);
    return cache;
  }

  private connect(): HostConnection {
    const id = ++this.connectionCount;
    const connection = new HostConnection(id, this.fileStorage, () => this.setConnection(null));
    this.setConnection(connection);
    return connection;
  }

  private setConnection(connection: HostConnection | null): void {
    this.connection = connection;
    this.listeners.forEach((listener) => listener());
  }
}
