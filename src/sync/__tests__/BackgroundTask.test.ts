import { BackgroundTask, getRetryDelayMs } from '../BackgroundTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createFailingWork = () => jest.fn(() => Promise.reject(new Error('failed')));

test('merges the requests that arrive during a run into one more run', async () => {
  const work = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const task = new BackgroundTask(work, () => true);
  task.request();
  await jest.advanceTimersByTimeAsync(50);
  task.request();
  task.request();
  await jest.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(2);
});

test('retries a failed run within a second', async () => {
  const work = createFailingWork();
  new BackgroundTask(work, () => true).request();
  await jest.advanceTimersByTimeAsync(1000);
  expect(work).toHaveBeenCalledTimes(2);
});

test('does not retry after it is cancelled', async () => {
  const work = createFailingWork();
  const task = new BackgroundTask(work, () => true);
  await task.run().catch(() => undefined);
  await task.cancel();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(work).toHaveBeenCalledTimes(1);
});

test('ignores a request while it is disabled', async () => {
  const work = jest.fn();
  new BackgroundTask(work, () => false).request();
  await jest.runAllTimersAsync();
  expect(work).not.toHaveBeenCalled();
});

test.each([
  [1, 1000],
  [4, 8000],
  [2000, 60_000],
])('after %i failures, waits from half of %i ms to all of it', (failureCount, maxDelayMs) => {
  const delayMs = getRetryDelayMs(failureCount);
  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
