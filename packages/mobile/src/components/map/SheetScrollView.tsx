// Scrolling content for the sheet of a MapSheetLayout.
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { createStyles } from '../../theme/createStyles';

export function SheetScrollView({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View style={[styles.content, { paddingBottom }]}>{children}</View>
    </BottomSheetScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: sizes.sheetPadding },
}));
