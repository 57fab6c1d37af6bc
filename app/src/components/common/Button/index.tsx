import { memo, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type GlyphName } from '../Icon';
import { Text } from '../Text';
import { paints, styles } from './styles';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof paints, 'disabled'>;
  compact?: boolean;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  /** Ignores presses without looking disabled. */
  paused?: boolean;
  /** A fuller name, where several buttons share a label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'main',
  compact,
  icon,
  busy,
  disabled,
  paused,
  style,
  ...rest
}: Props): ReactElement {
  const { face, edge, ink } = paints[disabled && !busy ? 'disabled' : variant];

  return (
    <Pressable
      {...rest}
      role="button"
      aria-busy={busy}
      disabled={disabled || busy || paused}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edge }]} />
          <View
            style={[
              styles.face,
              compact && styles.compact,
              pressed && styles.sunk,
              { backgroundColor: face, borderColor: edge },
            ]}
          >
            {/* The label keeps its room while busy, so that the button keeps its width. */}
            <View style={[styles.content, busy && styles.unseen]}>
              {icon && <Icon name={icon} size="sm" color={ink} />}
              <Text
                variant={compact ? 'buttonCompact' : 'button'}
                color={ink}
                align="center"
                numberOfLines={2}
              >
                {label}
              </Text>
            </View>
            {busy && <ActivityIndicator aria-hidden color={ink} style={styles.spinner} />}
          </View>
        </>
      )}
    </Pressable>
  );
});
