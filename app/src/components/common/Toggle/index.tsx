import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { motion } from '@/theme';
import { styles, travel } from './styles';

/** The picture of a switch. `ToggleRow` makes it, with its label, a control. */
export function Toggle({ value, disabled }: { value: boolean; disabled?: boolean }): ReactElement {
  const still = useReducedMotion();
  const toValue = value ? travel : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    if (still) translateX.setValue(toValue);
    else Animated.spring(translateX, { ...motion.spring, toValue }).start();
  }, [still, toValue, translateX]);

  return (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}
