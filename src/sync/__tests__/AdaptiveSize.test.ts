import { ApiError } from '../../api/ApiError';
import { AdaptiveSize } from '../AdaptiveSize';

let size;

const failRequest = (requestSize, error) =>
  size.measureRequest(requestSize, () => Promise.reject(error)).catch(() => undefined);

beforeEach(() => {
  size = new AdaptiveSize(10, 100);
});

test.each([
  ['a timeout', new ApiError('timeout', '')],
  ["a proxy's 413", new ApiError('unexpected_response', '', 413)],
])('halves the size of the request after %s', async (_cause, error) => {
  await failRequest(60, error);
  expect(size.getLimit()).toBe(30);
});

test('keeps the limit after a lost connection', async () => {
  await failRequest(100, new ApiError('no_response', ''));
  expect(size.getLimit()).toBe(100);
});

test('stays at the minimum', async () => {
  await failRequest(10, new ApiError('timeout', ''));
  expect(size.getLimit()).toBe(10);
});

test('doubles after a quick request', async () => {
  await failRequest(60, new ApiError('timeout', ''));
  await size.measureRequest(30, async () => undefined);
  expect(size.getLimit()).toBe(60);
});
