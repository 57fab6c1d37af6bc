import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a line between each two. */
export function ListCard({
  animated,
  children,
}: {
  animated?: boolean;
  children: ReactNode;
}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padding="none" animated={animated}>
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
