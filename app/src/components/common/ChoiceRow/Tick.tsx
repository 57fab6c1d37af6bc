import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { circle, colors, hues, radii, sizes } from '@/theme';
import { Icon } from '../Icon';

interface Props {
  square: boolean;
  checked: boolean;
  disabled?: boolean;
}

export function Tick({ square, checked, disabled }: Props): ReactElement {
  if (disabled && !checked) return <Icon name="forbid" size="lg" color={colors.control} />;

  return (
    <View
      style={[
        styles.tick,
        square && styles.square,
        checked && (disabled ? styles.fixed : styles.checked),
      ]}
    >
      {checked && <Icon name="check" size="sm" tone="inverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    ...circle(sizes.toggle.thumb),
    margin: sizes.hairline,
    borderWidth: sizes.outline,
    borderColor: colors.control,
  },
  square: { borderRadius: radii.xs },
  checked: { backgroundColor: hues.blue.fill, borderColor: hues.blue.fill },
  fixed: { backgroundColor: colors.control },
});
