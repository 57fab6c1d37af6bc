import type { Session } from '@inhopp/contract/sessions';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Caption, Card, IconCircle, Row, Stack, Text } from '@/components/common';
import { useOpenSession } from '@/hooks/navigation/useOpenSession';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useMe } from '@/store/signIn';
import { dotted } from '@/utils/dotted';

interface Props {
  /** What the card describes, and a press opens. */
  session: Session;
  day: string;
  /** Ends the second line. */
  period?: string;
  /** There is something left to take. */
  open: boolean;
  mine: boolean;
  footer: ReactNode;
  children?: ReactNode;
}

/** What the card of a session and that of a series have in common. */
export function OpeningFrame({
  session,
  day,
  period,
  open,
  mine,
  footer,
  children,
}: Props): ReactElement {
  const openSession = useOpenSession();
  const { concept, hours, place } = useSessionWords()(session);
  const where = useMe().gymIds.length > 1 ? place : session.room;
  // A card that loses its buttons keeps its height, so that those below stay where they are.
  const [minHeight, setMinHeight] = useState<number>();

  return (
    <Card
      compact
      gap="sm"
      tint={mine ? 'green' : undefined}
      onPress={() => openSession(session)}
      footer={footer}
      onLayout={({ nativeEvent }) => open && setMinHeight(nativeEvent.layout.height)}
      style={!open && { minHeight }}
    >
      <Row>
        <IconCircle
          icon={mine ? 'check' : concept.icon}
          hue={mine ? 'green' : concept.color}
          ground={mine ? 'white' : 'tint'}
        />
        <Stack gap="none" grow>
          <Row wrap gap="none">
            <Text variant="heading">{`${day}, `}</Text>
            <Text variant="heading">{hours}</Text>
          </Row>
          <Caption>{dotted(concept.name, where, period)}</Caption>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
