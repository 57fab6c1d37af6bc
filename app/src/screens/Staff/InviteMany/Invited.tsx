import type { SavedStaffList } from '@inhopp/contract/invites';
import type { Coach } from '@inhopp/contract/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Card,
  Fact,
  IconCircle,
  ListRow,
  Notice,
  Row,
  Text,
} from '@/components/common';
import { Meter } from '@/components/common/Meter';
import { Page } from '@/components/features/frame';
import { Paged } from '@/components/features/review/Paged';
import { useJustShown } from '@/hooks/forms/useJustShown';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { coaches } from '@/store/coaches';
import { useResource } from '@/store/loader';
import { sortedByName } from '@/utils/lists';
import { SlipsSheet } from '../SlipsSheet';
import { useNewPassword } from '../useNewPassword';

/** What was saved, and how far the invites have come. */
export function Invited({ saved }: { saved: SavedStaffList }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const justShown = useJustShown('invited');
  const newPassword = useNewPassword();
  const { coachIds, byMail, joined, leftOut } = saved;
  const total = coachIds.length;
  const [slipsFor, setSlipsFor] = useState(byMail || total === 0 ? undefined : coachIds);
  const [onPaper, setOnPaper] = useState<string[]>([]);

  const ids = new Set(coachIds);
  const invited = useResource(coaches).data?.filter(({ id }) => ids.has(id)) ?? [];
  const inState = (state: Coach['inviteState']): Coach[] =>
    invited.filter(({ inviteState }) => inviteState === state);
  const reached = inState(null);
  const sent = reached.filter(({ id }) => !onPaper.includes(id)).length;
  const failed = sortedByName(inState('failed'));

  function makeSlips(stuck: string[]): void {
    setOnPaper([...onPaper, ...stuck]);
    setSlipsFor(stuck);
  }

  return (
    <Page footer={<Button label={t('common.done')} paused={justShown} onPress={goBack} />}>
      <Card animated outline="green">
        <Row>
          <IconCircle size="lg" icon="check-circle" hue="green" />
          <Text variant="title" grow>
            {t('invites.done.added', { count: total })}
          </Text>
        </Row>
        {joined > 0 && (
          <Fact
            size="sm"
            icon="user-check"
            hue="blue"
            text={t('invites.done.joined', { count: joined })}
          />
        )}
        {leftOut > 0 && (
          <Fact
            size="sm"
            icon="error"
            hue="red"
            text={t('invites.done.leftOut', { count: leftOut })}
          />
        )}
      </Card>
      {byMail && total > 0 && (
        <Card gap="sm">
          <Meter label={t('invites.done.sent', { sent, count: total })} done={sent} total={total} />
          <Caption>{reached.length + failed.length < total && t('invites.done.mayLeave')}</Caption>
        </Card>
      )}
      {(['delayed', 'needs_slip', 'failed'] as const).map((state) => {
        const stuck = sortedByName(inState(state)).map(({ id }) => id);
        return (
          stuck.length > 0 &&
          !slipsFor && (
            <Notice
              key={state}
              kind={state === 'failed' ? 'error' : 'warning'}
              text={t(`invites.done.${state}`, { count: stuck.length })}
              action={{ label: t('invites.slips.make'), onPress: () => makeSlips(stuck) }}
            />
          )
        );
      })}
      {failed.length > 0 && (
        <Paged items={failed}>
          {(coach) => (
            <ListRow
              bold
              icon="mail"
              hue="red"
              title={coach.name}
              detail={coach.email}
              onPress={() => newPassword.ask(coach)}
            />
          )}
        </Paged>
      )}
      {newPassword.sheet}
      {slipsFor && <SlipsSheet coachIds={slipsFor} onClose={() => setSlipsFor(undefined)} />}
    </Page>
  );
}
