import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { OutlineProps } from './types';

export const Outline = ({ path, side, color }: OutlineProps): ReactElement => (
  <Svg aria-hidden width={side} height={side} viewBox="0 0 24 24" style={styles.icon}>
    <Path d={path} fill={color} />
  </Svg>
);

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
});
