import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { View } from 'react-native';
import { Icon, type GlyphName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { styles } from './styles';

interface Props {
  label: string;
  onPress: () => void;
  icon?: GlyphName;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** Adds the arrow of a chip that opens a list. */
  dropdown?: boolean;
  /** For a chip on a coloured ground. */
  white?: boolean;
  /** In a row that scrolls, where nothing else limits it. */
  maxWidth?: number;
  disabled?: boolean;
  'aria-label'?: string;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({
  label,
  icon,
  role = 'button',
  selected = false,
  dropdown,
  white,
  maxWidth,
  ...rest
}: Props): ReactElement {
  const idleTone = rest.disabled ? 'muted' : 'default';
  const tone = selected ? 'inverse' : idleTone;
  const shownIcon = selected && role === 'checkbox' ? 'check' : icon;

  return (
    <Tappable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
    >
      <View style={[styles.chip, white && styles.white, selected && styles.selected, { maxWidth }]}>
        {shownIcon && <Icon name={shownIcon} size="sm" tone={tone} />}
        <Text variant="control" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size="sm" tone={tone} />}
      </View>
    </Tappable>
  );
}
