import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { styles } from './styles';

/** Inhopp's mark: an "i" whose dot hops in. */
export function Mark({ size = 'md' }: { size?: keyof typeof styles }): ReactElement {
  return <Image aria-hidden source={require('../../../../assets/mark.png')} style={styles[size]} />;
}
