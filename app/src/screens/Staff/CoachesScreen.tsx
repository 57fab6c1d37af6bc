import type { Coach } from '@inhopp/contract/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { listContent, NoMatches, SearchField, SectionTitle } from '@/components/common';
import { Loaded, OnlineButton, Page } from '@/components/features/frame';
import { useDirectory, type Names } from '@/hooks/common/useDirectory';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import type { RouteProps } from '@/navigation/types';
import { coaches, coachStatuses, statusOf } from '@/store/coaches';
import { useResource } from '@/store/loader';
import { sortedByName } from '@/utils/lists';
import { CoachCard } from './CoachCard';
import { useNewPassword } from './useNewPassword';

interface Heading {
  id: ReturnType<typeof statusOf>;
  count: number;
}

function isFound(coach: Coach, search: string, names: Names): boolean {
  const memberships = [...coach.gymIds.map(names.gym), ...coach.conceptIds.map(names.concept)];
  const text = [coach.name, coach.email, ...memberships.map(({ name }) => name)]
    .join(' ')
    .toLowerCase();
  return search
    .toLowerCase()
    .split(' ')
    .every((word) => text.includes(word));
}

const underHeadings = (found: Coach[]): (Heading | Coach)[] =>
  coachStatuses.flatMap((status) => {
    const group = sortedByName(found.filter((coach) => statusOf(coach) === status));
    return group.length > 0 ? [{ id: status, count: group.length }, ...group] : [];
  });

export function CoachesScreen({ navigation }: RouteProps<'Coaches'>): ReactElement {
  const { t } = useTranslation();
  const names = useDirectory();
  const query = useResource(coaches);
  const pull = usePullToRefresh(query.refresh);
  const newPassword = useNewPassword();
  const [search, setSearch] = useState('');

  return (
    <Page
      scroll={false}
      belowHeader={
        <SearchField label={t('coaches.search')} value={search} onChangeText={setSearch} />
      }
      footer={
        <OnlineButton
          icon="user-add"
          label={t('coaches.invite')}
          onPress={() => navigation.navigate('Coach')}
        />
      }
    >
      <Loaded query={query}>
        {(all) => (
          <FlatList
            data={underHeadings(all.filter((coach) => isFound(coach, search, names)))}
            contentContainerStyle={listContent}
            keyboardShouldPersistTaps="handled"
            {...pull}
            ListEmptyComponent={<NoMatches text={t('common.noMatchesHint')} />}
            renderItem={({ item }) =>
              'count' in item ? (
                <SectionTitle title={t(`coaches.groups.${item.id}`)} detail={String(item.count)} />
              ) : (
                <CoachCard
                  coach={item}
                  onPress={() => navigation.navigate('Coach', { id: item.id })}
                  onResend={() => newPassword.ask(item)}
                />
              )
            }
          />
        )}
      </Loaded>
      {newPassword.sheet}
    </Page>
  );
}
