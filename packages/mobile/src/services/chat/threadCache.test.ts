import { QueryClient } from '@tanstack/react-query';
import { buildMessage, buildThread } from '../../../testing/buildMessage';
import { flushPromises } from '../../../testing/nativeAdapters';
import { createApiClient } from '../api/client';
import { applyMessages, fetchThread, getThreadKey } from './threadCache';

const queryKey = getThreadKey('ride');
const queryClient = new QueryClient();

afterEach(() => queryClient.clear());

test('a refetch asks only for what follows the last contiguous message', async () => {
  const get = jest
    .fn()
    .mockResolvedValueOnce({ items: [buildMessage(3)], hasMore: true })
    .mockResolvedValueOnce({ items: [buildMessage(5)], hasMore: false });
  const api = { ...createApiClient({ apiUrl: 'http://api.test' }), get };

  const thread = await fetchThread(api, 'ride', buildThread(1, 2, 4));

  expect(get.mock.calls).toMatchObject([
    [expect.any(String), { query: { after: 2 } }],
    [expect.any(String), { query: { after: 4 } }],
  ]);
  expect(thread).toEqual(buildThread(1, 2, 3, 4, 5));
});

test.each([
  [2, false],
  [3, true],
])('message %i after message 1 causes a refetch: %s', (sequence, expected) => {
  queryClient.setQueryData(queryKey, buildThread(1));

  applyMessages(queryClient, 'ride', [buildMessage(sequence)]);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(expected);
});

test('a message that arrives during a fetch survives the older response', async () => {
  const request = queryClient.fetchQuery({
    queryKey,
    queryFn: () => Promise.resolve(buildThread(1)),
  });

  applyMessages(queryClient, 'ride', [buildMessage(2)]);
  await request;
  await flushPromises();

  expect(queryClient.getQueryData(queryKey)).toEqual(buildThread(1, 2));
});

test('a message creates no thread that was never opened', () => {
  applyMessages(queryClient, 'ride', [buildMessage(7)]);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
