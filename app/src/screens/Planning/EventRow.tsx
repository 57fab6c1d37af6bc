import type { GymEvent } from '@inhopp/contract/events';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Caption,
  Card,
  Icon,
  IconCircle,
  Row,
  Sheet,
  Stack,
  Text,
} from '@/components/common';
import { EventFacts } from '@/components/features/events/EventFacts';
import { useEventWords } from '@/components/features/events/useEventWords';
import { useRunsGym } from '@/store/signIn';
import { hues, radii, sizes } from '@/theme';
import { dotted } from '@/utils/dotted';

interface Props {
  event: GymEvent;
  /** For a column of the week board. */
  compact?: boolean;
}

/** An event among a day's sessions. It opens its details in a sheet. */
export function EventRow({ event, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useRunsGym(event.gymId);
  const [open, setOpen] = useState(false);
  const { briefly } = useEventWords(event);
  const summary = dotted(briefly, event.place);

  function edit(): void {
    setOpen(false);
    navigation.navigate('EventForm', { id: event.id });
  }

  return (
    <>
      <Card
        tint="pink"
        style={compact && styles.onBoard}
        compact={!compact}
        padding={compact ? 'sm' : 'md'}
        aria-label={`${t('events.event')}: ${event.title}, ${summary}`}
        onPress={() => setOpen(true)}
      >
        {compact ? (
          <Stack gap="xxs">
            <Caption color={hues.pink.edge}>{briefly}</Caption>
            <Text variant="strong" numberOfLines={2}>
              <Icon name="event" size="xs" tone="pink" /> {event.title}
            </Text>
            <Row style={styles.place}>
              <Caption color={hues.pink.edge} numberOfLines={1}>
                {event.place}
              </Caption>
            </Row>
          </Stack>
        ) : (
          <Row>
            <IconCircle icon="event" hue="pink" ground="white" />
            <Stack gap="none" grow>
              <Text variant="strong" numberOfLines={2}>
                {event.title}
              </Text>
              <Caption color={hues.pink.edge} numberOfLines={2}>
                {summary}
              </Caption>
            </Stack>
          </Row>
        )}
      </Card>
      <Sheet
        visible={open}
        title={event.title}
        icon="event"
        hue="pink"
        onClose={() => setOpen(false)}
        footer={
          isAdmin && (
            <Button variant="secondary" icon="edit" label={t('events.edit')} onPress={edit} />
          )
        }
      >
        <EventFacts event={event} />
      </Sheet>
    </>
  );
}

// The shape of a session's card, so that the board's rows stay level.
const styles = StyleSheet.create({
  onBoard: { borderRadius: radii.md },
  place: { minHeight: sizes.pill },
});
