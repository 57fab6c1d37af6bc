import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { Column, SortOrder } from './columns';
import { styles } from './styles';

interface Props<Item> {
  column: Column<Item>;
  order: SortOrder;
  onSort: (order: SortOrder) => void;
}

export function HeaderCell<Item>({ column, order, onSort }: Props<Item>): ReactElement {
  const { key, title, hideTitle, share = 1, sortBy, descendingFirst = false } = column;
  const sorted = order.key === key;
  const label = !hideTitle && (
    <Text variant="label" tone="muted">
      {title}
    </Text>
  );

  return (
    <View
      role="columnheader"
      aria-label={title}
      {...(sorted && { 'aria-sort': order.descending ? 'descending' : 'ascending' })}
      style={[styles.cell, { flexGrow: share }]}
    >
      {sortBy ? (
        <Tappable
          aria-label={title}
          style={styles.sorter}
          onPress={() => onSort({ key, descending: sorted ? !order.descending : descendingFirst })}
        >
          {label}
          {sorted && (
            <Icon
              name={order.descending === descendingFirst ? 'arrow-down' : 'arrow-up'}
              size="xs"
              tone="muted"
            />
          )}
        </Tappable>
      ) : (
        label
      )}
    </View>
  );
}
