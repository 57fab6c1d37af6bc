import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme';
import { Icon } from '../Icon';
import { styles } from './styles';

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
