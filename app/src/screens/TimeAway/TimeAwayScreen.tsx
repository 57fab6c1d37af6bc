import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Button,
  Caption,
  Card,
  ListCard,
  listContent,
  Notice,
  SectionTitle,
  Segments,
  Stack,
  Text,
  ToggleRow,
} from '@/components/common';
import { Loaded, OnlineButton, Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { UsualWeekGrid } from '@/components/features/schedule/UsualWeekGrid';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { useAwayForm } from '@/hooks/schedule/useAwayForm';
import { useUsualWeekForm } from '@/hooks/schedule/useUsualWeekForm';
import { useResource } from '@/store/loader';
import { timeAway } from '@/store/timeAway';
import { AwayDays } from './AwayDays';
import { AwayPeriod } from './AwayPeriod';
import { AwaySession } from './AwaySession';

export function TimeAwayScreen(): ReactElement {
  const { t } = useTranslation();
  const periods = useResource(timeAway);
  const form = useAwayForm();
  const { preview, toSwap, values } = form;
  const uncovered = toSwap.filter(({ whyNobody }) => whyNobody).length;
  const hasSome = !!periods.data?.length;
  const goBack = useGoBack();
  const weekForm = useUsualWeekForm();
  const [view, setView] = useState<'timeAway' | 'usualWeek'>('timeAway');
  useLeaveGuard(form.dirty || weekForm.dirty);

  const views = (
    <Segments
      label={t('usualWeek.show')}
      value={view}
      onChange={setView}
      options={[
        { value: 'timeAway', label: t('usualWeek.timeAway') },
        { value: 'usualWeek', label: t('usualWeek.title') },
      ]}
    />
  );

  if (view === 'usualWeek') {
    const { week, dirty, toggle, save } = weekForm;
    return (
      <Page
        belowHeader={views}
        footer={
          <OnlineButton
            label={t('common.save')}
            disabled={!dirty}
            busy={save.busy}
            onPress={save.run}
          />
        }
      >
        <Loaded query={week} cards={1}>
          {({ busy }) => (
            <Card animated>
              <Stack gap="none">
                <Text variant="strong" heading={2}>
                  {t('usualWeek.question')}
                </Text>
                <Caption>{t('usualWeek.hint')}</Caption>
              </Stack>
              <UsualWeekGrid busy={busy} onToggle={toggle} />
            </Card>
          )}
        </Loaded>
      </Page>
    );
  }

  const above = (
    <Stack>
      <Loaded query={periods} cards={1}>
        {(list) => list.map((period) => <AwayPeriod key={period.id} period={period} />)}
      </Loaded>
      <AwayDays form={form} title={t(hasSome ? 'timeAway.another' : 'timeAway.when')} />
      {!!preview?.data?.length && (
        <SectionTitle title={t('timeAway.sessions')} detail={t('timeAway.sessionsHint')} />
      )}
      {preview && (
        <Loaded query={preview} cards={2}>
          {(list) => list.length === 0 && <Notice kind="success" text={t('timeAway.noSessions')} />}
        </Loaded>
      )}
    </Stack>
  );

  const below = (
    <Stack>
      {uncovered > 0 && (
        <Notice kind="warning" text={t('timeAway.uncovered', { count: uncovered })} />
      )}
      {toSwap.some(({ session }) => session.planSummary) && (
        <ListCard>
          <ToggleRow
            title={t('timeAway.includePlans')}
            value={values.includePlan}
            onChange={(includePlan) => form.set({ includePlan })}
          />
        </ListCard>
      )}
      {toSwap.length > 0 && <Notice kind="neutral" text={t('timeAway.promise')} />}
    </Stack>
  );

  return (
    <Page
      scroll={false}
      belowHeader={views}
      footer={
        hasSome && !form.dirty ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
          <Submit
            form={form}
            label={t('timeAway.save', { count: toSwap.length })}
            // Nobody is asked about sessions that have not been shown.
            disabled={preview && !preview.data}
          />
        )
      }
    >
      <FlatList
        data={preview?.data}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => (
          <AwaySession
            cover={item}
            kept={values.keepSessionIds.includes(item.session.id)}
            onToggle={() => form.toggleKept(item.session.id)}
          />
        )}
        contentContainerStyle={listContent}
        ListHeaderComponent={above}
        ListFooterComponent={below}
      />
    </Page>
  );
}
