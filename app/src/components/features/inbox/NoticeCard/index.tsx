import { wordNotice } from '@inhopp/contract/noticeWording';
import type { InboxNotice } from '@inhopp/contract/notifications';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { useDateWords, useLanguage } from '@/hooks/useDateWords';
import { useDirectory } from '@/hooks/useDirectory';
import { useOpenSubject } from '@/hooks/useOpenSubject';
import { useMe } from '@/store/signIn';
import { noticeLooks } from '../looks';

export const NoticeCard = memo(function NoticeCard({
  notice,
}: {
  notice: InboxNotice;
}): ReactElement {
  const { t } = useTranslation();
  const { personName, concept, gym, homeZone } = useDirectory();
  const reader = { id: useMe().id, language: useLanguage() };
  const words = useDateWords();
  const open = useOpenSubject();
  const { kind, actorId, session, read, createdAt } = notice;
  const names = {
    actor: personName(actorId),
    concept: session && concept(session.conceptId).name,
    gym: session && gym(session.gymId),
  };
  const { title, body } = wordNotice(notice, names, reader);

  return (
    <Card compact onPress={() => open({ notice })}>
      <Row>
        <IconCircle {...noticeLooks[kind]} />
        <Stack gap="xxs" grow>
          <Text variant={read ? 'medium' : 'strong'}>{title}</Text>
          <Caption>{body}</Caption>
        </Stack>
        <Stack gap="xxs" align="end">
          <Caption>{words.time(createdAt, homeZone)}</Caption>
          {!read && <Pill solid hue="blue" label={t('inbox.new')} />}
        </Stack>
      </Row>
    </Card>
  );
});
