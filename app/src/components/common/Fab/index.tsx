import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { styles } from './styles';

/** The floating add button, for a screen's `fab`. */
export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.edge}>
      <View style={styles.face}>
        <Icon name="add" size="lg" tone="inverse" />
      </View>
    </Tappable>
  );
}
