import type { Channel, Message } from '@inhopp/contract/chat';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, CountBadge, IconCircle, Row, Stack, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { useDraft } from '@/store/chat/drafts';
import { useOutbox } from '@/store/chat/outbox';
import { useMe } from '@/store/signIn';
import { dayIn } from '@/utils/days';

const previewLength = 120;

function usePreview(message: Message | null): string {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const me = useMe();

  if (!message) return t('chat.empty.title');
  if (message.erased) return t('chat.erased');
  const { senderId, swap, text } = message;
  if (swap && swap.status !== 'open') {
    return t(`chat.swap.${swap.status}`, { name: personName(swap.takenBy) });
  }
  const sender = senderId === me.id ? t('common.you') : personName(senderId);
  return `${sender}: ${swap ? t('chat.swap.request') : text || t('chat.image.name')}`;
}

export const ChannelRow = memo(function ChannelRow({
  channel,
  openId,
}: {
  channel: Channel;
  openId?: string;
}): ReactElement {
  const { id, name, conceptId, unread, lastMessage } = channel;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDateWords();
  const today = useToday();
  const { concept, homeZone } = useDirectory();
  const draft = useDraft(id).text.trim();
  const unsent = useOutbox((outgoing) =>
    outgoing.find(({ channelId, failure }) => channelId === id && failure),
  );
  const latest = usePreview(lastMessage);

  const unfinished = unsent
    ? `${t('chat.notSent')}: ${unsent.text || t('chat.image.name')}`
    : draft && `${t('chat.draft')}: ${draft}`;
  const preview = (unfinished || latest).replace(/\s+/g, ' ').slice(0, previewLength);
  const { icon, color } = conceptId
    ? concept(conceptId)
    : ({ icon: 'gym', color: 'green' } as const);

  function when({ createdAt }: Message): string {
    const day = dayIn(createdAt, homeZone);
    if (day === today) return words.time(createdAt, homeZone);
    return words.nearDay(day, today) ?? words.dayAndMonth(day);
  }
  const time = lastMessage && when(lastMessage);
  const spoken = [name, unread > 0 && t('chat.unread', { count: unread }), preview, time];

  return (
    <Card
      compact
      animated={!openId}
      outline={id === openId ? 'green' : undefined}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.dispatch(
          openId ? CommonActions.replaceParams({ id }) : CommonActions.navigate('Channel', { id }),
        )
      }
    >
      <Row>
        <IconCircle icon={icon} hue={color} />
        <Stack gap="xxs" grow>
          <Row gap="sm">
            <Text variant="heading" numberOfLines={1} grow>
              {name}
            </Text>
            <Caption>{time}</Caption>
          </Row>
          <Row gap="sm">
            <Text
              variant={unread > 0 ? 'medium' : 'body'}
              tone={unsent ? 'red' : unread > 0 ? 'default' : 'muted'}
              numberOfLines={1}
              grow
            >
              {preview}
            </Text>
            <CountBadge count={unread} hue="green" />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});
