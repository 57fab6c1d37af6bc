import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Caption,
  Card,
  Divider,
  Notice,
  Pill,
  Row,
  Stack,
  Text,
  Title,
} from '@/components/common';
import { CallAndText } from '@/components/features/directory/CallAndText';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { statusOf } from '@/store/coaches';
import { useMe } from '@/store/signIn';
import { namesOf } from '@/utils/lists';
import { InviteMark } from './InviteMark';
import { ReachLine, ReachNotice } from './Reach';
import { useOtherGyms } from './useOtherGyms';
import { useSignInTrouble } from './useSignInTrouble';

interface Props {
  coach: Coach;
  /** Says who manages the account, in place of what they teach and how to reach them. */
  ofAccount?: boolean;
}

const statusHues = { invited: 'yellow', active: 'green', deactivated: 'grey' } as const;

function Contact({ coach }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, phone } = coach;

  return (
    <>
      <Divider />
      <Row>
        <Stack gap="xxs" grow>
          {phone ? (
            <Text variant="strong" selectable>
              {phone}
            </Text>
          ) : (
            <Text tone="muted">{t('coachPage.noPhone')}</Text>
          )}
          <ReachLine coach={coach} />
        </Stack>
        <CallAndText id={id} name={name} phone={phone} />
      </Row>
      <ReachNotice coach={coach} />
    </>
  );
}

export function CoachProfile({ coach, ofAccount }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, email, conceptIds } = coach;
  const isMe = useMe().id === id;
  const narrow = useNarrowLayout();
  const trouble = useSignInTrouble(coach);
  const status = statusOf(coach);
  const gyms = namesOf(useOtherGyms(coach.gymIds));
  const concepts = useDirectory().concepts.filter((concept) => conceptIds.includes(concept.id));

  return (
    <Card>
      <Row>
        {!narrow && <Avatar id={id} name={name} size="lg" />}
        <Stack gap="xxs" grow>
          <Title>{name}</Title>
          <Caption selectable>{email}</Caption>
          <Row gap="xs" wrap>
            {(ofAccount || status !== 'active') && (
              <Pill hue={statusHues[status]} label={t(`coaches.status.${status}`)} />
            )}
            {coach.inviteState && <InviteMark coach={coach} />}
            {!ofAccount &&
              concepts.map((concept) => (
                <Pill
                  key={concept.id}
                  hue={concept.color}
                  icon={concept.icon}
                  label={concept.name}
                />
              ))}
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
      {ofAccount ? (
        !!gyms && !isMe && <Notice text={t(`coaches.otherGyms.${status}`, { name, gyms })} />
      ) : (
        <Contact coach={coach} />
      )}
    </Card>
  );
}
