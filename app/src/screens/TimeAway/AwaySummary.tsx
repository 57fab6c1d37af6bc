import type { TimeAway } from '@inhopp/contract/swaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, IconCircle, Row, Stack, Text } from '@/components/common';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';

/** A period's days, how far its swaps have come, and who entered it. */
export function AwaySummary({
  openSwaps: count,
  origin,
  ...period
}: TimeAway & { origin?: string }): ReactElement {
  const { t } = useTranslation();
  const narrow = useNarrowLayout();
  const days = useDateWords().daySpan(period);

  return (
    <Row>
      {!narrow && <IconCircle icon="sun" hue="yellow" />}
      <Stack gap="none" grow>
        <Text variant="strong">{days}</Text>
        <Caption tone={count > 0 ? 'orange' : 'muted'}>
          {t('timeAway.stillOpen', { count })}
        </Caption>
        <Caption>{origin}</Caption>
      </Stack>
    </Row>
  );
}
