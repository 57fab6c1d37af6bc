import type { GymEvent } from '@inhopp/contract/events';
import type { ReactElement } from 'react';
import { IconCircle, Row, Stack, Text } from '@/components/common';
import { useEventWords } from '../useEventWords';

/** When, where and what: all of an event but its title. */
export function EventFacts({ event }: { event: GymEvent }): ReactElement {
  const { when, where } = useEventWords(event);

  return (
    <Stack gap="sm">
      <Row>
        <IconCircle icon="calendar" hue="pink" size="sm" />
        <Text variant="medium" grow>
          {when}
        </Text>
      </Row>
      <Row>
        <IconCircle icon="pin" hue="orange" size="sm" />
        <Text variant="medium" grow>
          {where}
        </Text>
      </Row>
      {!!event.description && (
        <Text tone="muted" selectable>
          {event.description}
        </Text>
      )}
    </Stack>
  );
}
