import type { Concept } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Caption, Card, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import type { SessionPress } from '@/hooks/navigation/useSessionPress';
import { sizes } from '@/theme';
import { dotted } from '@/utils/dotted';
import { StatusPill } from '../StatusPill';

interface Props extends SessionPress, Pick<Session, 'room' | 'coachId' | 'status'> {
  starts: string;
  ends: string;
  concept: Concept;
  /** The gym and the room, on a line of their own. */
  place?: string;
  coachName: string | null;
  mine: boolean;
  takeable: boolean;
  justTaken: boolean;
  undoable: boolean;
  control: ReactNode;
  marks: ReactNode;
  footer: ReactNode;
}

/** It gets only what it shows, so that a session which looks like the last is not drawn again. */
export const RowCard = memo(function RowCard(props: Props): ReactElement {
  const { concept, place, coachId, coachName, status, mine, takeable, justTaken, control, marks } =
    props;
  const { t } = useTranslation();
  const narrow = useNarrowLayout();
  // A row that loses its Take keeps its height, so that the rows below stay where they are.
  const [minHeight, setMinHeight] = useState<number>();
  const staffed = status === 'staffed';
  const cancelled = status === 'cancelled';
  const tone = cancelled ? 'muted' : 'default';
  const coach = mine ? !staffed && t('common.you') : coachName;
  const details = place ? [coach, place] : [dotted(coach, props.room)];

  return (
    <Card
      compact
      tint={props.undoable ? 'green' : undefined}
      onPressIn={props.onPressIn}
      onPress={props.onPress}
      action={control}
      footer={props.footer}
      onLayout={takeable ? ({ nativeEvent }) => setMinHeight(nativeEvent.layout.height) : undefined}
      style={!takeable && minHeight !== undefined && { minHeight }}
    >
      <Row>
        <Stack gap="none" style={styles.times}>
          <Text variant="strong" tone={tone}>
            {props.starts}
          </Text>
          <Caption>{props.ends}</Caption>
        </Stack>
        {!narrow && <IconCircle icon={concept.icon} hue={cancelled ? 'grey' : concept.color} />}
        <Row gap="xs" wrap grow>
          <Stack
            gap="none"
            style={control || marks || justTaken ? styles.textsAbove : styles.textsBeside}
          >
            <Text variant="strong" tone={tone} style={cancelled && styles.struck}>
              {concept.name}
            </Text>
            {details.map((line, index) => (
              <Caption key={index} numberOfLines={2}>
                {line}
              </Caption>
            ))}
          </Stack>
          {!staffed && <StatusPill status={status} />}
          {justTaken && (
            <Pill solid={mine} hue="green" label={t(mine ? 'take.mine' : 'take.taken')} />
          )}
          {staffed && mine && !justTaken && <Pill solid hue="blue" label={t('common.you')} />}
          {marks}
        </Row>
        {staffed && !mine && !narrow && coachId && <Avatar id={coachId} name={coachName ?? ''} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  times: { minWidth: sizes.chip },
  // A lone pill stands beside the texts where it fits, but always under them next to a button.
  textsBeside: { flexGrow: 1, flexShrink: 1 },
  textsAbove: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
