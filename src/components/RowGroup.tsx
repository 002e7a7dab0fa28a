import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroupItem } from './RowGroupItem';

/** One card whose children are separated by dividers. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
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
