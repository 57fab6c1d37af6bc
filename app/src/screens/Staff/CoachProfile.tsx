import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Caption, Card, Notice, Pill, Row, Stack, Title } from '@/components/common';
import { statusOf } from '@/store/coaches';
import { useMe } from '@/store/signIn';
import { ReachLine, ReachNotice } from './Reach';
import { useOtherGyms } from './useOtherGyms';
import { useSignInTrouble } from './useSignInTrouble';

const statusHues = { invited: 'yellow', active: 'green', deactivated: 'grey' } as const;

export function CoachProfile({ coach }: { coach: Coach }): ReactElement {
  const { t } = useTranslation();
  const { id, name, email } = coach;
  const isMe = useMe().id === id;
  const trouble = useSignInTrouble(coach);
  const status = statusOf(coach);
  const gyms = useOtherGyms(coach.gymIds)
    .map((gym) => gym.name)
    .join(', ');

  return (
    <Card>
      <Row>
        <Avatar id={id} name={name} size="lg" />
        <Stack gap="xxs" grow>
          <Title>{name}</Title>
          <Caption selectable>{email}</Caption>
          <ReachLine coach={coach} />
          <Row>
            <Pill hue={statusHues[status]} label={t(`coaches.status.${status}`)} />
          </Row>
        </Stack>
      </Row>
      {!coach.active && <Notice kind="neutral" text={t('coaches.deactivatedNote', { name })} />}
      {trouble && (
        <Notice
          kind="warning"
          title={t(`coaches.trouble.${trouble}.mark`)}
          text={t(`coaches.trouble.${trouble}.text`)}
        />
      )}
      <ReachNotice coach={coach} />
      {!!gyms && !isMe && <Notice text={t(`coaches.otherGyms.${status}`, { name, gyms })} />}
    </Card>
  );
}
