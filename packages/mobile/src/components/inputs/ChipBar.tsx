// A row of chips that scrolls to the edges of the screen, through its container's side padding.
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStyles } from '../../theme/createStyles';

export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
