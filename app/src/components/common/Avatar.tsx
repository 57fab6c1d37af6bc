import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { circle, gradients, personHue, sizes } from '@/theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface Props {
  id: string;
  name: string;
  /** The large one, for the user's own profile, has a gradient. */
  size?: 'xs' | 'sm' | 'md' | 'lg';
}

function monogram(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function Avatar({ id, name, size = 'sm' }: Props): ReactElement {
  if (size !== 'lg') return <IconCircle text={monogram(name)} hue={personHue(id)} size={size} />;

  return (
    <LinearGradient aria-hidden {...gradients.avatar} style={styles.large}>
      <Text variant="title" tone="inverse" allowFontScaling={false}>
        {monogram(name)}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  large: circle(sizes.circle.lg),
});
