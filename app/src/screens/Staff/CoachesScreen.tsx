import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, listContent, NoMatches, Row, Stack, Text } from '@/components/common';
import { Loaded, OnlineButton, Page } from '@/components/features/frame';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import type { RouteProps } from '@/navigation/types';
import { coaches, statusOf } from '@/store/coaches';
import { useResource } from '@/store/loader';
import { layout } from '@/theme';
import { CoachList } from './CoachList';
import { CoachTable } from './CoachTable';
import { useCoachFilters } from './useCoachFilters';
import { useNewPassword } from './useNewPassword';
import { useUnusedInvites } from './useUnusedInvites';

export function CoachesScreen({ navigation }: RouteProps<'Coaches'>): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const query = useResource(coaches);
  const { searchField, pills, matches } = useCoachFilters();
  const invites = useUnusedInvites(query.data ?? []);
  const newPassword = useNewPassword();
  // For someone who is invited or has left, what there is to do concerns the account.
  const open = (coach: Coach): void =>
    navigation.navigate('Coach', {
      id: coach.id,
      ...(statusOf(coach) !== 'active' && { view: 'settings' }),
    });
  const empty = <NoMatches text={t('coachPage.noMatches')} />;
  const invite = (
    <>
      <Button
        compact={wide}
        variant="secondary"
        label={t('titles.InviteMany')}
        onPress={() => navigation.navigate('InviteMany')}
      />
      <OnlineButton
        compact={wide}
        icon="user-add"
        label={t('coaches.invite')}
        onPress={() => navigation.navigate('Coach')}
      />
    </>
  );

  if (wide)
    return (
      <Page
        scroll={false}
        span="full"
        header={
          <Row wrap>
            <Text variant="display" heading={1}>
              {t('titles.Coaches')}
            </Text>
            <View style={styles.search}>{searchField}</View>
            {pills}
            <Row style={styles.actions}>{invite}</Row>
          </Row>
        }
      >
        <Stack grow style={listContent}>
          {invites.card}
          <Loaded query={query}>
            {(all) =>
              all.some(matches) ? (
                <CoachTable
                  coaches={all.filter(matches)}
                  onOpen={open}
                  onResend={newPassword.ask}
                />
              ) : (
                empty
              )
            }
          </Loaded>
        </Stack>
        {invites.sheet}
        {newPassword.sheet}
      </Page>
    );

  return (
    <Page
      scroll={false}
      belowHeader={
        <>
          {searchField}
          <Row gap="sm" wrap>
            {pills}
          </Row>
        </>
      }
      footer={invite}
    >
      <Loaded query={query}>
        {(all) => (
          <CoachList
            coaches={all.filter(matches)}
            above={invites.card}
            empty={empty}
            onOpen={open}
            onResend={newPassword.ask}
            onRefresh={query.refresh}
          />
        )}
      </Loaded>
      {invites.sheet}
      {newPassword.sheet}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: layout.table.search.min, maxWidth: layout.table.search.max },
  actions: { marginLeft: 'auto' },
});
