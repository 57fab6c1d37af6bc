import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Row, Stack, Text } from '@/components/common';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { asHours, type Totals } from '@/utils/hours';

/** Without totals it shows dashes, and keeps its size. */
export function MainFigures({ totals }: { totals: Totals | undefined }): ReactElement {
  const { t } = useTranslation();
  const narrow = useNarrowLayout();
  const figures = [
    [totals?.sessions, t('hours.under.sessions', { count: totals?.sessions ?? 0 })],
    [totals && asHours(totals.minutes), t('hours.under.hours')],
    [totals?.steppedIn, t('hours.under.steppedIn')],
  ] as const;

  return (
    <Row gap="xs" align="start">
      {figures.map(([figure, label]) => (
        <Stack key={label} accessible gap="none" align="center" grow>
          <Text variant={narrow ? 'heading' : 'display'}>{figure ?? '–'}</Text>
          <Caption align="center">{label}</Caption>
        </Stack>
      ))}
    </Row>
  );
}
