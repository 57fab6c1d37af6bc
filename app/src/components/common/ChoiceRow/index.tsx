import type { ReactElement } from 'react';
import { RowContent, type RowContentProps } from '../ListRow/RowContent';
import { styles } from '../ListRow/styles';
import { Tappable } from '../Tappable';
import { Tick } from './Tick';

interface Props extends RowContentProps {
  role?: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({
  role = 'radio',
  checked,
  onPress,
  disabled,
  ...content
}: Props): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent bold={checked} {...content} />
      <Tick square={role === 'checkbox'} checked={checked} disabled={disabled} />
    </Tappable>
  );
}
