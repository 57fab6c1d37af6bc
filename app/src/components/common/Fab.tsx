import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { centred, hues, radii, shadows, sizes } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** The floating add button, for a screen's `fab`. */
export const Fab = memo(function Fab({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.edge}>
      <View style={styles.face}>
        <Icon name="add" size="lg" tone="inverse" />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  edge: {
    width: sizes.fab,
    height: sizes.fab + sizes.edge,
    borderRadius: radii.round,
    backgroundColor: hues.blue.edge,
    ...shadows.raised,
  },
  face: {
    ...centred,
    height: sizes.fab,
    borderRadius: radii.round,
    backgroundColor: hues.blue.fill,
  },
});
