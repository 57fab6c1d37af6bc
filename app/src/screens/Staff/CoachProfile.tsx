import type { User } from '@inhopp/contract/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Caption, Card, Notice, Pill, Row, Stack, Text } from '@/components/common';
import { statusOf } from '@/store/coaches';
import { useOtherGyms } from './useOtherGyms';

const statusHues = { invited: 'yellow', active: 'green', deactivated: 'grey' } as const;

export function CoachProfile({ coach }: { coach: User }): ReactElement {
  const { t } = useTranslation();
  const { id, name, email } = coach;
  const status = statusOf(coach);
  const gyms = useOtherGyms(coach.gymIds)
    .map((gym) => gym.name)
    .join(', ');

  return (
    <Card>
      <Row>
        <Avatar id={id} name={name} size="lg" />
        <Stack gap="xxs" grow>
          <Text variant="title" heading={2}>
            {name}
          </Text>
          <Caption selectable>{email}</Caption>
          <Row>
            <Pill hue={statusHues[status]} label={t(`coaches.status.${status}`)} />
          </Row>
        </Stack>
      </Row>
      {!coach.active && <Notice kind="neutral" text={t('coaches.deactivatedNote', { name })} />}
      {!!gyms && <Notice text={t('coaches.otherGyms', { name, gyms })} />}
    </Card>
  );
}
