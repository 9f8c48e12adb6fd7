// A card of rows with dividers. A virtualized list uses RowGroupItem instead.
import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RowGroupItem } from './RowGroupItem';

interface RowGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RowGroup({ style, children }: RowGroupProps): ReactNode {
  // toArray drops the rows that a condition left out.
  const rows = Children.toArray(children);
  return (
    <View style={style}>
      {Children.map(rows, (row, index) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
