import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Tappable } from '@/components/common';
import { styles } from './styles';

interface Props {
  weekday: string;
  column: number;
  onAdd: (column: number) => void;
}

export const AddButton = memo(function AddButton({ weekday, column, onAdd }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Tappable
      aria-label={t('planning.addOn', { day: weekday })}
      onPress={() => onAdd(column)}
      style={styles.add}
    >
      <Icon name="add" tone="muted" />
    </Tappable>
  );
});
