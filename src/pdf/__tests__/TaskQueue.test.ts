import { TaskQueue, type TaskOptions } from '../TaskQueue';

function createRecordingQueue() {
  const queue = new TaskQueue();
  const names: string[] = [];
  return {
    queue,
    names,
    enqueue: (name: string, options: TaskOptions = {}) =>
      queue.enqueue(async () => names.push(name), options),
  };
}

test('runs waiting tasks by priority, then in order', async () => {
  const { names, enqueue } = createRecordingQueue();
  await Promise.all([
    enqueue('running'),
    enqueue('background', { priority: 'background' }),
    enqueue('prefetch', { priority: 'prefetch' }),
    enqueue('first visible'),
    enqueue('second visible'),
  ]);
  expect(names).toEqual(['running', 'first visible', 'second visible', 'prefetch', 'background']);
});

test('does not run a task that is aborted while it waits', async () => {
  const { names, enqueue } = createRecordingQueue();
  const controller = new AbortController();
  const results = Promise.allSettled([
    enqueue('running'),
    enqueue('aborted', { signal: controller.signal }),
    enqueue('last'),
  ]);
  controller.abort();
  await results;
  expect(names).toEqual(['running', 'last']);
});

test('continues after a task fails', async () => {
  const { queue, names, enqueue } = createRecordingQueue();
  await Promise.allSettled([queue.enqueue(() => Promise.reject(new Error('failed')), {}), enqueue('next')]);
  expect(names).toEqual(['next']);
});
