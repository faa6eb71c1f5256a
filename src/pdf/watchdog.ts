/** The timeout is counted in ticks, so that the time for which the app is suspended counts as one tick. */
const TICK_COUNT = 9;

/** Calls `onTimeout` once the app has run for `timeoutMs`. Returns a function that stops the watchdog. */
export function startWatchdog(timeoutMs: number, onTimeout: () => void): () => void {
  let tickCount = 0;
  const timer = setInterval(() => {
    if (++tickCount < TICK_COUNT) return;
    clearInterval(timer);
    onTimeout();
  }, timeoutMs / TICK_COUNT);
  return () => clearInterval(timer);
}
