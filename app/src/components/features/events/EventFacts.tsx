import type { GymEvent } from '@inhopp/contract/events';
import type { ReactElement } from 'react';
import { Fact, Stack } from '@/components/common';
import { LinkedText } from '@/components/common/LinkedText';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useEventWords } from './useEventWords';

/** When, where and what: all of an event but its title. */
export function EventFacts({ event }: { event: GymEvent }): ReactElement {
  const { when, hours } = useEventWords(event);
  const gym = useDirectory().gym(event.gymId);

  return (
    <Stack gap="sm">
      <Fact icon="calendar" hue="pink" size="sm" text={when} more={hours} />
      <Fact icon="pin" hue="orange" size="sm" text={gym.name} more={event.place} />
      <LinkedText tone="muted" selectable text={event.description} />
    </Stack>
  );
}
