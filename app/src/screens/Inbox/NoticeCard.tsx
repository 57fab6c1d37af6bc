import type { InboxNotice } from '@inhopp/contract/notifications';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Card, IconCircle, Row, Stack, Text } from '@/components/common';
import { lookOf } from '@/components/features/inbox/looks';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useOpenSubject } from '@/hooks/navigation/useOpenSubject';
import { useDateWords } from '@/hooks/time/useDateWords';
import { hues, radii, spacing } from '@/theme';
import { useNoticeWords } from './useNoticeWords';

export const NoticeCard = memo(function NoticeCard({
  notice,
}: {
  notice: InboxNotice;
}): ReactElement {
  const { t } = useTranslation();
  const { homeZone } = useDirectory();
  const words = useDateWords();
  const open = useOpenSubject();
  const { read, createdAt } = notice;
  const { title, body } = useNoticeWords()(notice);

  return (
    <Card compact onPress={() => open({ notice })}>
      <Row>
        <IconCircle {...lookOf(notice)} />
        <Stack gap="none" grow>
          <Row gap="sm">
            <Text variant={read ? 'medium' : 'strong'} grow>
              {title}
            </Text>
            <Caption tone={read ? 'muted' : 'blue'} bold={!read}>
              {words.time(createdAt, homeZone)}
            </Caption>
            {!read && (
              <View accessible role="img" aria-label={t('inbox.new')} style={styles.unread} />
            )}
          </Row>
          <Caption>{body}</Caption>
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  unread: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: hues.blue.fill,
  },
});
