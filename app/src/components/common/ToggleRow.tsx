import type { ReactElement } from 'react';
import { RowContent, type RowContentProps } from './ListRow/RowContent';
import { styles } from './ListRow/styles';
import { Tappable } from './Tappable';
import { Toggle } from './Toggle';

interface Props extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({ value, onChange, disabled, ...content }: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent bold {...content} />
      <Toggle value={value} disabled={disabled} />
    </Tappable>
  );
}
