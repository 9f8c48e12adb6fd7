// A card of rows with dividers. A virtualized list uses RowGroupItem instead.
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroupItem } from './RowGroupItem';

export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  // toArray drops the rows that a condition left out.
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
