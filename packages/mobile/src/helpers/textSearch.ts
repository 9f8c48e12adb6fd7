// Matches typed queries against names, ignoring case and diacritics.

function normalizeText(text: string): string {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      // These two letters have no Unicode decomposition.
      .replace(/đ/g, 'd')
      .replace(/ß/g, 'ss')
  );
}

/** Whether every word of `query` occurs in `text`. An empty query matches everything. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
