import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider, Stack } from '@/components/common';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { colors, radii, sizes, spacing } from '@/theme';

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  above: ReactElement;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
  children: (item: Item) => ReactElement;
}

/** Looks like a ListCard, but draws only the rows in view, since a period may be a year. */
export function CardList<Item>({
  items,
  keyOf,
  above,
  empty,
  onRefresh,
  children,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      initialNumToRender={20}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...usePullToRefresh(onRefresh)}
      ListHeaderComponent={<Stack style={styles.above}>{above}</Stack>}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider />}
          {children(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  above: { marginBottom: spacing.list },
  row: {
    paddingHorizontal: spacing.md,
    borderColor: colors.border,
    borderLeftWidth: sizes.hairline,
    borderRightWidth: sizes.hairline,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: sizes.hairline,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
