// Content that stays above the scrolling part of a MapSheetLayout's sheet.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

export function SheetHeader({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().header}>{children}</View>;
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.sheetPadding,
    paddingBottom: spacing.xs,
  },
}));
