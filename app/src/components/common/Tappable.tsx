import { useState, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '@/hooks/layout/useReducedMotion';
import { motion } from '@/theme';

function pressedStyle(depth: Animated.Value): Animated.WithAnimatedObject<ViewStyle> {
  const inputRange = [0, 1];
  return {
    opacity: depth.interpolate({ inputRange, outputRange: [1, 0.7], extrapolate: 'clamp' }),
    transform: [{ scale: depth.interpolate({ inputRange, outputRange: [1, 0.98] }) }],
  };
}

interface Props extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of whatever can be pressed: it has a role, springs, and works by keyboard. */
export function Tappable({ role = 'button', onPress, style, ...rest }: Props): ReactElement {
  const still = useReducedMotion();
  const [depth] = useState(() => new Animated.Value(0));
  const [pressed] = useState(() => pressedStyle(depth));

  function sinkTo(toValue: number): void {
    if (still) depth.setValue(toValue);
    else Animated.spring(depth, { ...motion.spring, toValue }).start();
  }

  // react-native-web answers Space on buttons only, but switches, radios and tabs need it too.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }

  return (
    <AnimatedPressable
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      role={role}
      onPress={() => onPress?.()}
      onPressIn={() => sinkTo(1)}
      onPressOut={() => sinkTo(0)}
      style={[style, still ? { opacity: pressed.opacity } : pressed]}
    />
  );
}
