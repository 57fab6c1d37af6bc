import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { RowContent, type RowContentProps } from './RowContent';
import { styles } from './styles';

interface Props extends RowContentProps {
  onPress?: () => void;
  onPressIn?: () => void;
  /** Turn off for a row that acts at once and opens nothing. */
  chevron?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function ListRow({
  onPress,
  onPressIn,
  chevron = true,
  busy,
  disabled,
  ...content
}: Props): ReactElement {
  const row = <RowContent {...content} {...(disabled && { tone: 'muted', hue: 'grey' })} />;
  if (!onPress) return <View style={styles.row}>{row}</View>;

  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      onPressIn={onPressIn}
      onPress={onPress}
      style={styles.row}
    >
      {row}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        chevron && <Icon name="chevron-right" tone="muted" />
      )}
    </Tappable>
  );
}
