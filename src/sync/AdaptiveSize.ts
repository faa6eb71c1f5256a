import { ApiError } from '../api/ApiError';
import { DEFAULT_TIMEOUT_MS } from '../api/httpClient';

/** A request this quick would also meet the timeout at twice the size. */
const QUICK_REQUEST_MS = DEFAULT_TIMEOUT_MS / 4;

/** Returns true if a smaller request might succeed. A 413 can also come from a proxy's own limit. */
function isSizeError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.code === 'timeout' || (error.status === 413 && error.code !== 'file_too_large');
}

/** The size limit of a kind of request. It halves after a timeout, so that a slow link makes progress. */
export class AdaptiveSize {
  private limit: number;

  constructor(
    private readonly minimum: number,
    private readonly maximum: number,
  ) {
    this.limit = maximum;
  }

  getLimit(): number {
    return this.limit;
  }

  /** Sends a request of `size`, which is at most the limit, and adapts the limit to its outcome. */
  async measureRequest<Result>(size: number, send: () => Promise<Result>): Promise<Result> {
    const startTime = Date.now();
    try {
      const result = await send();
      if (Date.now() - startTime < QUICK_REQUEST_MS) this.limit = Math.min(this.limit * 2, this.maximum);
      return result;
    } catch (error) {
      if (isSizeError(error)) this.limit = Math.max(Math.floor(size / 2), this.minimum);
      throw error;
    }
  }
}
