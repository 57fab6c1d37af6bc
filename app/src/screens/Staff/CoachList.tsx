import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { listContent, SectionTitle } from '@/components/common';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { coachStatuses, statusOf } from '@/store/coaches';
import { sortedByName } from '@/utils/lists';
import { CoachCard } from './CoachCard';

interface Heading {
  id: ReturnType<typeof statusOf>;
  count: number;
}

interface Props {
  coaches: Coach[];
  above?: ReactElement;
  empty: ReactElement;
  onOpen: (coach: Coach) => void;
  onResend: (coach: Coach) => void;
  onRefresh: () => Promise<unknown>;
}

const underHeadings = (coaches: Coach[]): (Heading | Coach)[] =>
  coachStatuses.flatMap((status) => {
    const group = sortedByName(coaches.filter((coach) => statusOf(coach) === status));
    return group.length > 0 ? [{ id: status, count: group.length }, ...group] : [];
  });

export function CoachList({
  coaches,
  above,
  empty,
  onOpen,
  onResend,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const pull = usePullToRefresh(onRefresh);

  return (
    <FlatList
      data={underHeadings(coaches)}
      contentContainerStyle={listContent}
      keyboardShouldPersistTaps="handled"
      {...pull}
      ListHeaderComponent={above}
      ListEmptyComponent={empty}
      renderItem={({ item }) =>
        'count' in item ? (
          <SectionTitle title={t(`coaches.groups.${item.id}`)} detail={String(item.count)} />
        ) : (
          <CoachCard coach={item} onPress={() => onOpen(item)} onResend={() => onResend(item)} />
        )
      }
    />
  );
}
