import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '../Caption';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { styles } from './styles';

export interface TitleBarProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Stands to the right of the title. */
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, actions }: TitleBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="xs" style={styles.titleBar}>
      {onBack && (
        <View style={styles.back}>
          <IconButton plain icon="chevron-left" label={t('common.back')} onPress={onBack} />
        </View>
      )}
      <Stack gap="none" grow={!!onBack} style={!onBack && styles.tabTitle}>
        <Text variant="title" heading={1} numberOfLines={2}>
          {title}
        </Text>
        <Caption numberOfLines={1}>{subtitle}</Caption>
      </Stack>
      {!!actions && (
        <Row gap="xs" style={onBack ? styles.actions : styles.tabActions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}
