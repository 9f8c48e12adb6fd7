// A virtualized list whose rows form outlined cards, one for each section.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { createStyles } from '../../theme/createStyles';
import { RowGroupItem } from './RowGroupItem';
import { SectionHeading } from './SectionHeading';

export interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'ListHeaderComponent'
  | 'onEndReached'
  | 'onRefresh'
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  isRefreshing?: boolean;
}

export function GroupedList<Item>({
  items,
  getKey,
  getSectionTitle = () => '',
  renderRow,
  isRefreshing,
  ...listProps
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();

  function getTitleAt(index: number): string | null {
    const item = items[index];
    return item === undefined ? null : getSectionTitle(item);
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      refreshing={isRefreshing}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a row that is inserted at the top stays outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => {
        const title = getSectionTitle(item);
        const isFirst = title !== getTitleAt(index - 1);
        return (
          <>
            {isFirst && title !== '' && (
              <SectionHeading title={title} isInList />
            )}
            <RowGroupItem
              isFirst={isFirst}
              isLast={title !== getTitleAt(index + 1)}
            >
              {renderRow(item)}
            </RowGroupItem>
          </>
        );
      }}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.lg },
}));
