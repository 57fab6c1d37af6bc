import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { styles } from './styles';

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
