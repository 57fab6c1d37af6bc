import type { Block } from '@inhopp/contract/planContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '@/components/common';
import { blockHue, darkColors, hues, radii, spacing } from '@/theme';

interface Props {
  /** None during the last block. */
  block: Block | undefined;
  index: number;
}

export function UpNext({ block, index }: Props): ReactElement {
  const { t } = useTranslation();
  const look = { variant: 'subtitle', allowFontScaling: false } as const;

  return (
    <Row gap="sm" style={styles.row}>
      <Text {...look} color={darkColors.muted} style={styles.whole}>
        {t(block ? 'lead.upNext' : 'lead.lastBlock')}
      </Text>
      {block && (
        <>
          <Text {...look} bold grow color={hues[blockHue(index)].bright} numberOfLines={1}>
            {block.title}
          </Text>
          <Text {...look} tone="inverse" style={styles.whole}>
            {t('common.minutes', { count: block.minutes })}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.list + spacing.xxs,
    borderRadius: radii.lg,
    backgroundColor: darkColors.surface,
  },
  whole: { flexShrink: 0 },
});
