import type { DateRange } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Card,
  IconCircle,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';
import { closedDays } from '@/store/closedDays';
import { useResource } from '@/store/loader';
import { closedPeriods } from '@/utils/closedPeriods';
import { ReopenSheet } from './ReopenSheet';

/** A gym's coming closed days, each period with the way to reopen it. */
export function ClosedPeriods({ gymId, today }: { gymId: string; today: string }): ReactElement {
  const { t } = useTranslation();
  const { daySpan } = useDateWords();
  const narrow = useNarrowLayout();
  const query = useResource(closedDays, gymId);
  const periods = closedPeriods(query.data?.filter(({ date }) => date >= today) ?? []);
  const [reopening, setReopening] = useState<DateRange>();

  return (
    <>
      {periods.length > 0 && <SectionTitle title={t('closeDays.ahead')} />}
      <Loaded query={query} cards={1}>
        {() =>
          periods.map(({ reason, ...days }) => (
            <Card
              key={days.from}
              compact
              action={
                <Button
                  compact
                  variant="secondary"
                  label={t('closeDays.reopen')}
                  aria-label={t('closeDays.reopenNamed', { days: daySpan(days) })}
                  onPress={() => setReopening(days)}
                />
              }
            >
              <Row>
                {!narrow && <IconCircle icon="lock" hue="purple" />}
                <Stack gap="none" grow>
                  <Text variant="strong">{daySpan(days)}</Text>
                  <Caption>{reason}</Caption>
                </Stack>
              </Row>
            </Card>
          ))
        }
      </Loaded>
      {reopening && (
        <ReopenSheet gymId={gymId} period={reopening} onClose={() => setReopening(undefined)} />
      )}
    </>
  );
}
