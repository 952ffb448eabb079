import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

interface RowGroupProps extends PropsWithChildren {
  /** Omits the card, for rows in a sheet or in another card. */
  isPlain?: boolean;
}

/** Rows with a divider between each two. */
export function RowGroup({ isPlain, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.group, isPlain && styles.plain]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 2 },
  plain: { paddingHorizontal: 0, paddingVertical: 0, backgroundColor: 'transparent' },
});
