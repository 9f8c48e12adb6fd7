// Two fields side by side, or stacked when large text leaves no room.
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

const MIN_FIELD_WIDTH = 104;

export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1 },
}));
