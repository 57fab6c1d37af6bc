import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable, Text } from '@/components/common';
import { RowContent, type RowContentProps } from '@/components/common/ListRow/RowContent';
import { styles as listRow } from '@/components/common/ListRow/styles';
import { spacing } from '@/theme';

interface Props extends RowContentProps {
  /** Without one, a dash. */
  amount?: string;
  onPress?: () => void;
}

/** A row that ends in a figure, which stays in its column when the pills wrap. */
export function AmountRow({ amount, onPress, ...content }: Props): ReactElement {
  const row = (
    <>
      <RowContent bold {...content} />
      <Text
        variant="strong"
        tone={amount ? 'default' : 'muted'}
        align="right"
        style={styles.amount}
      >
        {amount ?? '–'}
      </Text>
    </>
  );

  return onPress ? (
    <Tappable onPress={onPress} style={listRow.row}>
      {row}
    </Tappable>
  ) : (
    <View style={listRow.row}>{row}</View>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0, minWidth: spacing.lg } });
