import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { blockHue, hues } from '@/theme';
import { styles } from './styles';

interface Props {
  /** Each block's length, in order. */
  minutes: readonly number[];
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function BlockBar({ minutes, grow }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.blockLengths', { minutes: minutes.join(', ') })}
      style={[styles.bar, grow && styles.grow]}
    >
      {minutes.map((length, index) => (
        <View
          key={index}
          style={[
            styles.block,
            { flexGrow: length > 0 ? length : 1, backgroundColor: hues[blockHue(index)].bright },
          ]}
        />
      ))}
    </View>
  );
}
