import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Row, SelectField, Stack, Text } from '@/components/common';
import type { Choices } from '@/components/common/OptionSheet';
import { sizes, spacing } from '@/theme';

interface Props<T> extends Choices<T> {
  name: string;
  detail: string;
}

/** Something in the file, beside what it is taken to mean. */
export function MatchRow<T extends string | null>({
  name,
  detail,
  ...choices
}: Props<T>): ReactElement {
  return (
    <Row gap="sm" wrap style={styles.row}>
      <Stack gap="none" style={styles.source}>
        <Text variant="strong">{name}</Text>
        <Caption numberOfLines={2}>{detail}</Caption>
      </Stack>
      <Stack style={styles.meaning}>
        <SelectField {...choices} label={name} hideLabel />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.list },
  source: { flexGrow: 2, flexBasis: sizes.field * 2 },
  meaning: { flexGrow: 1, flexBasis: sizes.field * 3.5 },
});
