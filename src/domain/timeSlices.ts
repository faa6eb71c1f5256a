/** Long enough that the wait for the next timer, up to a frame, does not dominate. */
const SLICE_DURATION_MS = 30;

/** Awaited between the steps of long work. It rejects to cancel the work. */
export type Checkpoint = () => Promise<void>;

/** Returns a checkpoint that lets the interface respond between time slices, and rejects once `signal` aborts. */
export function createCheckpoint(signal?: { readonly aborted: boolean }): Checkpoint {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    if (signal?.aborted) throw new Error('the work was aborted at a checkpoint');
  };
}
