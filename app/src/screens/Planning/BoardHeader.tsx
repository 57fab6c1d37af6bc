import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '@/components/common';
import { Bell } from '@/components/features/inbox/Bell';
import { useTextWidth } from '@/hooks/layout/useWideLayout';
import { layout } from '@/theme';

interface Props {
  gymPicker: ReactNode;
  actions: ReactNode;
  /** The week's controls. They get a row of their own where one row is too short. */
  children: ReactNode;
}

export function BoardHeader({ gymPicker, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  const roomy = useTextWidth() >= layout.board.oneRowHeaderFrom;

  return (
    <Stack gap="sm">
      <Row gap="md" align="start">
        <Row wrap grow>
          <Text variant="display" heading={1}>
            {t('titles.Planning')}
          </Text>
          {gymPicker}
          {roomy && children}
        </Row>
        <Row gap="sm">
          {actions}
          <Bell />
        </Row>
      </Row>
      {!roomy && (
        <Row justify="between" wrap>
          {children}
        </Row>
      )}
    </Stack>
  );
}
