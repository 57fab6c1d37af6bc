import { daysBetween } from '@inhopp/contract/days';
import type { GymEvent } from '@inhopp/contract/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Pill, Row, Stack, Title } from '@/components/common';
import { EventFacts } from '@/components/features/events/EventFacts';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { dayIn } from '@/utils/days';

function Countdown({ event }: { event: GymEvent }): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const now = useNow();
  const { timezone } = useDirectory().gym(event.gymId);
  if (Date.parse(event.start) <= now) return <Pill solid hue="pink" label={t('events.underWay')} />;

  const [day, today] = [dayIn(event.start, timezone), dayIn(now, timezone)];
  const label = words.nearDay(day, today) ?? t('events.inDays', { days: daysBetween(today, day) });
  return <Pill hue="pink" label={label} />;
}

export function EventCard({
  event,
  onEdit,
}: {
  event: GymEvent;
  onEdit?: () => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Card animated>
      <Row align="start">
        <Stack gap="xs" grow>
          <Countdown event={event} />
          <Title>{event.title}</Title>
        </Stack>
        {onEdit && (
          <IconButton
            icon="edit"
            hue="grey"
            label={t('events.editNamed', { title: event.title })}
            onPress={onEdit}
          />
        )}
      </Row>
      <EventFacts event={event} />
    </Card>
  );
}
