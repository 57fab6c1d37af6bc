import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { blockHue, hues, radii, sizes } from '@/theme';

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

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: sizes.edge, height: sizes.bar },
  grow: { flex: 1 },
  block: { flexBasis: sizes.edge, flexShrink: 1, borderRadius: radii.xs },
});
