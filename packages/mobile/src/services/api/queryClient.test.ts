import { QueryObserver } from '@tanstack/react-query';
import { buildApiError } from '../../../testing/buildApiError';
import { MINUTE_MS } from '../../helpers/durations';
import { NetworkError } from './errors';
import { createQueryClient } from './queryClient';

const queryKey = ['rides'];

function observeQuery(queryFn: () => Promise<unknown>) {
  const queryClient = createQueryClient();
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
  return queryClient;
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  // The refetch period is then 12.5 minutes.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => jest.restoreAllMocks());

test('refetches an observed query once a period', async () => {
  const queryFn = jest.fn().mockResolvedValue([]);
  observeQuery(queryFn);

  await jest.advanceTimersByTimeAsync(26 * MINUTE_MS);

  expect(queryFn).toHaveBeenCalledTimes(3);
});

test('cache writes do not postpone the refetch', async () => {
  const queryFn = jest.fn().mockResolvedValue([]);
  const queryClient = observeQuery(queryFn);
  setInterval(
    () => queryClient.setQueryData(queryKey, [Date.now()]),
    0.7 * MINUTE_MS,
  );

  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test.each([
  ['a network error', 3, new NetworkError()],
  ['a definitive refusal', 1, buildApiError(404, 'not_found')],
])('after %s, the attempt count is %i', async (_, expectedCount, error) => {
  const queryFn = jest.fn().mockRejectedValue(error);
  observeQuery(queryFn);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});
