import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';
import { Announcement } from './Announcement';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** `detail` says what being offline means on this screen. */
export function OfflineBar({ detail }: { detail?: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Row role="status" gap="sm" justify="center" style={styles.bar}>
      <Announcement text={t('common.offline')} />
      <Icon name="offline" size="xs" tone="inverse" />
      <Text variant="caption" tone="inverse">
        <Text bold>{t('common.offline')}</Text>
        {!!detail && ` · ${detail}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    backgroundColor: colors.text,
  },
});
