import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../Text';
import type { Column } from './columns';
import { styles } from './styles';

const typeset = (content: ReactNode, bold?: boolean): ReactNode =>
  typeof content === 'string' || typeof content === 'number' ? (
    <Text bold={bold} numberOfLines={2}>
      {String(content)}
    </Text>
  ) : (
    content
  );

interface CellsProps<Item> {
  columns: readonly Column<Item>[];
  children: (column: Column<Item>, index: number) => ReactNode;
}

function Cells<Item>({ columns, children }: CellsProps<Item>): ReactElement {
  return (
    <View style={[styles.cells, styles.ruled]}>
      {columns.map((column, index) => (
        <View
          key={column.key}
          role={index === 0 ? 'rowheader' : 'cell'}
          style={[styles.cell, { flexGrow: column.share ?? 1 }]}
        >
          {children(column, index)}
        </View>
      ))}
    </View>
  );
}

interface BodyRowProps<Item> extends Pick<CellsProps<Item>, 'columns'> {
  item: Item;
  /** From 1, which is the header's. Only the rows in view are drawn. */
  'aria-rowindex': number;
  onPress?: () => void;
}

/** A pointer can press anywhere. The keyboard and screen readers find a button in the first cell. */
export function BodyRow<Item>({
  item,
  columns,
  onPress,
  ...place
}: BodyRowProps<Item>): ReactElement {
  const [hovered, setHovered] = useState(false);
  const cells = (
    <Cells columns={columns}>
      {({ render }, index) =>
        onPress && index === 0 ? (
          <Pressable role="button" onPress={onPress} style={styles.opener}>
            {typeset(render(item))}
          </Pressable>
        ) : (
          typeset(render(item))
        )
      }
    </Cells>
  );

  return onPress ? (
    <Pressable
      {...place}
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={({ pressed }) => [styles.row, (pressed || hovered) && styles.pointedAt]}
    >
      {cells}
    </Pressable>
  ) : (
    <View {...place} role="row" style={styles.row}>
      {cells}
    </View>
  );
}

export function TotalRow<Item>({ columns }: Pick<CellsProps<Item>, 'columns'>): ReactElement {
  return (
    <View role="row" style={styles.row}>
      <Cells columns={columns}>{({ total }) => typeset(total, true)}</Cells>
    </View>
  );
}
