import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '@/components/common';
import { radii, sizes, spacing } from '@/theme';

interface Props {
  label: string;
  open: boolean;
  onChange: (open: boolean) => void;
}

/** The line that shows or hides the less likely part of a list. */
export function Fold({ label, open, onChange }: Props): ReactElement {
  return (
    <Tappable aria-expanded={open} onPress={() => onChange(!open)} style={styles.fold}>
      <Text tone="muted" grow>
        {label}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    borderRadius: radii.sm,
  },
});
