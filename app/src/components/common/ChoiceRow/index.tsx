import type { ReactElement } from 'react';
import { colors, hues } from '@/theme';
import { Icon } from '../Icon';
import { RowContent, type RowContentProps } from '../ListRow/RowContent';
import { styles } from '../ListRow/styles';
import { Tappable } from '../Tappable';

interface Props extends RowContentProps {
  role?: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

const checkedIcons = { radio: 'check-circle', checkbox: 'checkbox-on' } as const;

export function ChoiceRow({
  role = 'radio',
  checked,
  onPress,
  disabled,
  ...content
}: Props): ReactElement {
  const uncheckedIcon = disabled ? 'forbid' : role;

  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent bold={checked} {...content} />
      <Icon
        name={checked ? checkedIcons[role] : uncheckedIcon}
        size="lg"
        color={checked && !disabled ? hues.blue.fill : colors.control}
      />
    </Tappable>
  );
}
