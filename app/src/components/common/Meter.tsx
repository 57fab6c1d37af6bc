import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, hues, radii, sizes } from '@/theme';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  /** Says in words how far it has come. */
  label: string;
  done: number;
  total: number;
}

export function Meter({ label, done, total }: Props): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="medium">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.bar, borderRadius: radii.xs, backgroundColor: colors.well },
  fill: { height: '100%', borderRadius: radii.xs, backgroundColor: hues.green.bright },
});
