// Reads a paginated list to its end.

/** For the board's lists. A longer page would delay the server's other requests. */
export const FLEET_PAGE_SIZE = 500;

export async function fetchAllPages<Page extends { nextCursor: string | null }>(
  fetchPage: (cursor: string | null) => Promise<Page>,
): Promise<Page[]> {
  const pages: Page[] = [];
  let cursor: string | null = null;
  do {
    const page: Page = await fetchPage(cursor);
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

export async function fetchAllItems<Item>(
  fetchPage: (
    cursor: string | null,
  ) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  return (await fetchAllPages(fetchPage)).flatMap(page => page.items);
}
