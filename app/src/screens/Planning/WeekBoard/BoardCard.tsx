import type { Concept } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Icon, Pill, Row, Tappable, Text } from '@/components/common';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import type { SessionPress } from '@/hooks/navigation/useSessionPress';
import { dotted } from '@/utils/dotted';
import { styles } from './styles';

/** Only what a card shows, so that a session which looks like last week's is not drawn again. */
export interface CardFacts extends Pick<Session, 'room' | 'status'> {
  slot: string;
  hours: string;
  concept: Concept;
  coachName: string | null;
  mine: boolean;
}

const maxLines = 3;

interface HeadingProps extends Pick<CardFacts, 'hours' | 'concept' | 'room'> {
  cancelled: boolean;
  roomy: boolean;
}

/** Stays as it is when only the coach differs, which is how most weeks do. */
const Heading = memo(function Heading({
  hours,
  concept,
  room,
  cancelled,
  roomy,
}: HeadingProps): ReactElement {
  const tone = cancelled ? 'muted' : concept.color;

  return (
    <>
      <Caption numberOfLines={maxLines} style={styles.flat}>
        {roomy ? dotted(hours, room) : hours}
      </Caption>
      <Row gap="xs" style={styles.flat}>
        {/* A narrow card needs its whole width for the name, which takes the icon's colour. */}
        {roomy && <Icon name={concept.icon} size="sm" tone={tone} />}
        <Text
          grow
          bold
          numberOfLines={maxLines}
          variant={roomy ? 'strong' : 'caption'}
          tone={roomy && !cancelled ? 'default' : tone}
          style={[styles.flat, cancelled && styles.struck]}
        >
          {concept.name}
        </Text>
      </Row>
      {!roomy && (
        <Caption numberOfLines={maxLines} style={styles.flat}>
          {room}
        </Caption>
      )}
    </>
  );
});

function SwapPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill hue="orange" label={t('planning.swap')} />;
}

export const BoardCard = memo(function BoardCard({
  slot,
  hours,
  concept,
  coachName,
  mine,
  room,
  status,
  roomy,
  onPressIn,
  onPress,
}: CardFacts & SessionPress<string> & { roomy: boolean }): ReactElement {
  const cancelled = status === 'cancelled';
  const coach = (
    <Text
      variant="caption"
      bold={mine}
      tone={mine ? 'blue' : 'default'}
      numberOfLines={maxLines}
      style={styles.coach}
    >
      {coachName}
    </Text>
  );

  return (
    <Tappable
      onPressIn={() => onPressIn(slot)}
      onPress={() => onPress(slot)}
      style={[
        styles.card,
        !roomy && styles.narrowCard,
        status === 'unstaffed' && styles.unstaffed,
        cancelled && styles.cancelled,
      ]}
    >
      <Heading hours={hours} concept={concept} room={room} cancelled={cancelled} roomy={roomy} />
      {status === 'staffed' && coach}
      {status === 'swap_requested' && (
        <Row gap="none" wrap style={styles.staffing}>
          {coach}
          <SwapPill />
        </Row>
      )}
      {(cancelled || status === 'unstaffed') && <StatusPill status={status} />}
    </Tappable>
  );
});
