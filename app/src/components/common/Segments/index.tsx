import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import type { Hue } from '@/theme';
import { CountBadge } from '../CountBadge';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { styles } from './styles';

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  /** `hue` colours the count. */
  options: readonly { value: T; label: string; count?: number; hue?: Hue }[];
  value: T;
  onChange: (value: T) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: Props<T>): ReactElement {
  const narrow = useNarrowLayout();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, narrow && styles.wrapping, style]}
    >
      {options.map(({ count = 0, hue = 'blue', ...option }) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              option.label.includes(' ') && (narrow ? styles.twoLines : styles.shrinking),
            ]}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="control" tone={selected ? 'inverse' : 'default'} align="center">
                {option.label}
              </Text>
              <CountBadge count={count} hue={hue} solid={hue === 'red' && !selected} max={999} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
