import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/hooks/layout/useReducedMotion';
import { colors, hues, motion, radii, sizes } from '@/theme';

const { width, height, thumb } = sizes.toggle;

const travel = width - height;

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

const styles = StyleSheet.create({
  track: {
    width,
    height,
    padding: (height - thumb) / 2,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  on: { backgroundColor: hues.green.fill },
  disabled: { opacity: 0.45 },
  thumb: {
    width: thumb,
    height: thumb,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
