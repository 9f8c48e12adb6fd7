// A ListScreen that gains a search field once its list is long.
import { useState, type ComponentProps, type ReactNode } from 'react';
import { NoSearchResults } from '../../components/feedback/NoSearchResults';
import { SearchField } from '../../components/inputs/SearchField';
import { matchesQuery } from '../../helpers/textSearch';
import { ListScreen } from '../common/ListScreen';

const MIN_SEARCHABLE_ROW_COUNT = 9;

type SearchableListScreenProps<Item> = Omit<
  ComponentProps<typeof ListScreen<Item>>,
  'children'
> & {
  getSearchText: (item: Item) => string;
};

export function SearchableListScreen<Item>({
  query: { data: items, error, fetchStatus, refetch },
  emptyState,
  getSearchText,
  ...listProps
}: SearchableListScreenProps<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const data = isSearching
    ? items?.filter(item => matchesQuery(getSearchText(item), searchText))
    : items;

  return (
    <ListScreen
      query={{ data, error, fetchStatus, refetch }}
      emptyState={isSearching ? <NoSearchResults /> : emptyState}
      {...listProps}
    >
      {(isSearching || (items?.length ?? 0) >= MIN_SEARCHABLE_ROW_COUNT) && (
        <SearchField value={searchText} onChangeText={setSearchText} />
      )}
    </ListScreen>
  );
}
