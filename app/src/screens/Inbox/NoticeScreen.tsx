import type { NoticeKind } from '@inhopp/contract/notifications';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import {
  Caption,
  Card,
  IconCircle,
  listContent,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { lookOf } from '@/components/features/inbox/looks';
import { useDirectory } from '@/hooks/common/useDirectory';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { markNoticeRead, type NoticeSessions, noticeSessions } from '@/store/inbox';
import { useResource } from '@/store/loader';
import { NoticeRow } from './NoticeRow';
import { useNoticeWords } from './useNoticeWords';

const groups = {
  yours: ['assigned', 'take_undone', 'swap_withdrawn'],
  restored: ['restored'],
  notYours: ['unassigned', 'excused', 'restored_without_you', 'swap_taken'],
  cancelled: ['cancelled', 'removed'],
  moved: ['moved', 'request_moved'],
  expired: ['swap_expired'],
  uncovered: ['coach_left', 'uncovered'],
  withoutPlan: ['moved_without_plan', 'plan_removed'],
  asked: ['tagged', 'coach_needed', 'swap_reminder'],
} satisfies Record<string, NoticeKind[]>;

function Summary({ notice }: Pick<NoticeSessions, 'notice'>): ReactElement {
  const { title } = useNoticeWords()(notice);
  const sent = useDateWords().moment(notice.createdAt, useDirectory().homeZone, useNow());
  const look = lookOf(notice);

  return (
    <Card tint={look.hue}>
      <Row>
        <IconCircle {...look} ground="white" />
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Caption>{sent}</Caption>
        </Stack>
      </Row>
    </Card>
  );
}

function Sessions({
  notice,
  rows,
  onRefresh,
}: NoticeSessions & { onRefresh: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const pull = usePullToRefresh(onRefresh);
  const sections = (Object.keys(groups) as (keyof typeof groups)[])
    .map((key) => ({
      key,
      data: rows.filter((row) => groups[key].some((kind) => kind === row.kind)),
    }))
    .filter(({ data }) => data.length > 0);
  const unlisted = notice.count - rows.length;

  return (
    <SectionList
      sections={sections}
      renderItem={({ item }) => <NoticeRow {...item} />}
      renderSectionHeader={({ section: { key, data } }) => (
        <SectionTitle
          title={t(`inbox.groups.${key}`)}
          detail={t('inbox.sessions', { count: data.length })}
        />
      )}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={listContent}
      {...pull}
      ListHeaderComponent={<Summary notice={notice} />}
      ListFooterComponent={
        <Caption>{unlisted > 0 && t('inbox.unlisted', { count: unlisted })}</Caption>
      }
    />
  );
}

/** The sessions of one notice, by what happened to them, each as it is now. */
export function NoticeScreen({ route }: RouteProps<'Notice'>): ReactElement {
  const query = useResource(noticeSessions, route.params.id);
  const notice = query.data?.notice;

  // A link in a mail leads straight here.
  useEffect(() => notice && markNoticeRead(notice), [notice]);

  return (
    <Page scroll={!query.data}>
      <Loaded query={query}>{(data) => <Sessions {...data} onRefresh={query.refresh} />}</Loaded>
    </Page>
  );
}
