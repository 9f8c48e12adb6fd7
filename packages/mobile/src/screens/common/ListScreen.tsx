// The frame of a list: header, optional filters, and the query's loading, error, empty and loaded states.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  GroupedList,
  type GroupedListProps,
} from '../../components/lists/GroupedList';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { QueryContent, type QueryState } from './QueryContent';

interface ListScreenProps<Item> extends Pick<
  GroupedListProps<Item>,
  'getKey' | 'getSectionTitle' | 'onEndReached' | 'renderRow'
> {
  title: string;
  query: QueryState<Item[]>;
  emptyState: ReactNode;
  headerTrailing?: ReactNode;
  /** Pinned beneath the list, and hidden while the list has no rows. */
  footer?: ReactNode;
  /** Shown above the list in every state, such as a search field. */
  children?: ReactNode;
}

export function ListScreen<Item>({
  title,
  query,
  emptyState,
  headerTrailing,
  footer,
  children,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const navigation = useNavigation();
  const refresh = usePullToRefresh(query.refetch);

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          trailing={headerTrailing}
          onBack={() => navigation.goBack()}
        />
      }
      footer={!!query.data?.length && footer}
    >
      {children}
      <QueryContent query={query}>
        {items =>
          items.length === 0 ? (
            emptyState
          ) : (
            <GroupedList items={items} {...refresh} {...listProps} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
