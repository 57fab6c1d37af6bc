import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '@/components/common';
import { Bell } from '@/components/features/inbox/Bell';
import { useTextWidth } from '@/hooks/layout/useWideLayout';
import { layout } from '@/theme';

interface Props {
  gymPicker: ReactNode;
  /** These two get a row of their own where one row is too short. */
  stepper: ReactNode;
  filters: ReactNode;
  /** An action that the menu has too, so it can give way to keep the header on one row. */
  shortcut: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

export function BoardHeader({
  gymPicker,
  stepper,
  filters,
  shortcut,
  actions,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const width = useTextWidth();
  const roomy = width >= layout.board.oneRowHeaderFrom;

  return (
    <Stack gap="sm">
      <Row gap="sm" align="start">
        <Row gap="sm" wrap grow>
          <Text variant="display" heading={1}>
            {t('titles.Planning')}
          </Text>
          {gymPicker}
          {roomy && (
            <Row gap="xs" style={styles.controls}>
              {stepper}
              {filters}
            </Row>
          )}
        </Row>
        <Row gap="sm">
          {(!roomy || width >= layout.board.fullHeaderFrom) && shortcut}
          {actions}
          <Bell />
        </Row>
      </Row>
      {!roomy && (
        <Row justify="between" wrap>
          {stepper}
          <Row gap="sm" justify="end" style={styles.controls}>
            {filters}
          </Row>
        </Row>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ controls: { flexGrow: 1 } });
