import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { Avatar, Caption, Card, Icon, Pill, Row, Stack, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { canResend } from '@/store/coaches';
import { useMe } from '@/store/signIn';
import { CoachMarks } from './CoachMarks';
import { ReachLine } from './Reach';
import { ResendLink } from './ResendLink';

interface Props {
  coach: Coach;
  onPress: () => void;
  onResend: () => void;
}

export function CoachCard({ coach, onPress, onResend }: Props): ReactElement {
  const narrow = useNarrowLayout();
  const me = useMe();
  const concepts = useDirectory().concepts.filter(({ id }) => coach.conceptIds.includes(id));
  const resend = canResend(me, coach) && <ResendLink coach={coach} onPress={onResend} />;

  return (
    <Card compact onPress={onPress} action={!narrow && resend} footer={narrow && resend}>
      <Row>
        <Avatar id={coach.id} name={coach.name} size="md" />
        <Stack gap="xxs" grow>
          <Row gap="xs" wrap>
            <Text variant="strong">{coach.name}</Text>
            <CoachMarks coach={coach} />
          </Row>
          <Caption numberOfLines={1}>{coach.email}</Caption>
          <ReachLine coach={coach} />
          {coach.active && concepts.length > 0 && (
            <Row gap="xs" wrap>
              {concepts.map(({ id, name, color, icon }) => (
                <Pill key={id} hue={color} icon={icon} label={name} />
              ))}
            </Row>
          )}
        </Stack>
        {(!resend || narrow) && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Card>
  );
}
