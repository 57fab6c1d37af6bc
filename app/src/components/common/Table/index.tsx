import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { sortRows, type Column, type SortOrder } from './columns';
import { HeaderCell } from './HeaderCell';
import { BodyRow, TotalRow } from './rows';
import { styles } from './styles';

export type { Column };

interface Props<Item> {
  /** Names the table for screen readers. */
  label: string;
  columns: readonly Column<Item>[];
  rows: readonly Item[];
  keyOf: (item: Item) => string;
  /** The key of the column that it is sorted by at first. */
  initialSort: string;
  onPressRow?: (item: Item) => void;
}

/** Scrolls by itself between its header and its total, so its screen has `scroll={false}`. */
export function Table<Item>({
  label,
  columns,
  rows,
  keyOf,
  initialSort,
  onPressRow,
}: Props<Item>): ReactElement {
  const [order, setOrder] = useState<SortOrder>({
    key: initialSort,
    descending: columns.some(({ key, descendingFirst }) => key === initialSort && descendingFirst),
  });
  const sortBy = columns.find(({ key }) => key === order.key)?.sortBy;
  const hasTotal = columns.some(({ total }) => total !== undefined);

  return (
    <View
      role="table"
      aria-label={label}
      aria-rowcount={rows.length + (hasTotal ? 2 : 1)}
      style={styles.table}
    >
      <View role="row" style={[styles.row, styles.cells]}>
        {columns.map((column) => (
          <HeaderCell key={column.key} column={column} order={order} onSort={setOrder} />
        ))}
      </View>
      <FlatList
        role="rowgroup"
        data={sortBy ? sortRows(rows, sortBy, order.descending) : rows}
        keyExtractor={keyOf}
        initialNumToRender={20}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        renderItem={({ item, index }) => (
          <BodyRow
            item={item}
            columns={columns}
            aria-rowindex={index + 2}
            onPress={onPressRow && (() => onPressRow(item))}
          />
        )}
      />
      {hasTotal && <TotalRow columns={columns} />}
    </View>
  );
}
