// A virtualized list for the sheet of a MapSheetLayout.
import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { Divider } from '../common/Divider';

export function SheetList<Item>(listProps: FlashListProps<Item>): ReactNode {
  const { sizes } = useDesignTokens();
  const { height: windowHeight } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      renderScrollComponent={renderScrollComponent}
      keyboardShouldPersistTaps="handled"
      // The default would keep a row that is inserted at the top outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{
        paddingHorizontal: sizes.sheetPadding,
        paddingBottom,
      }}
      // The sheet has no height at first, and an unbounded list mounts every row.
      style={{ maxHeight: windowHeight }}
      {...listProps}
    />
  );
}
