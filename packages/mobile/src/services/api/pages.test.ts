import { NetworkError } from './errors';
import { fetchAllItems } from './pages';

function createPageFetcher() {
  return jest
    .fn()
    .mockResolvedValueOnce({ items: [1, 2], nextCursor: 'second' });
}

test('follows the cursor to the last page', async () => {
  const fetchPage = createPageFetcher().mockResolvedValueOnce({
    items: [3],
    nextCursor: null,
  });

  const items = await fetchAllItems(fetchPage);

  expect(items).toEqual([1, 2, 3]);
  expect(fetchPage.mock.calls).toEqual([[null], ['second']]);
});

test('rejects instead of returning a partial list', async () => {
  const fetchPage = createPageFetcher().mockRejectedValueOnce(
    new NetworkError(),
  );

  await expect(fetchAllItems(fetchPage)).rejects.toThrow(NetworkError);
});
