import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Blank, listContent } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { NextPage } from '@/components/features/frame/NextPage';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useBankSearch } from '@/hooks/plans/useBankSearch';
import { useScrollReset } from '@/hooks/plans/useScrollReset';
import { isFiltering } from '@/store/plans/filter';
import { PlanCard } from './PlanCard';
import { type FilterProps, NoPlanMatches } from './PlanFilters';

export function BankList({ filter, onFilter }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, loadMore } = useBankSearch(filter);
  const list = useScrollReset(filter);
  const pull = usePullToRefresh(query.refresh);

  const blank = isFiltering(filter) ? (
    <NoPlanMatches onFilter={onFilter} />
  ) : (
    <Blank
      icon="bank-fill"
      hue="orange"
      title={t('plans.bank.none.title')}
      text={t('plans.bank.none.text')}
      action={{ label: t('plans.newPlan'), onPress: () => navigation.navigate('PlanEditor') }}
    />
  );

  return (
    <Loaded query={query} spinner>
      {({ items, more }) => (
        <FlatList
          ref={list}
          data={items}
          contentContainerStyle={listContent}
          keyboardShouldPersistTaps="handled"
          {...pull}
          onEndReached={more ? () => loadMore.run() : undefined}
          ListEmptyComponent={blank}
          ListFooterComponent={more ? <NextPage loadMore={loadMore} /> : null}
          renderItem={({ item }) => (
            <PlanCard
              {...item}
              byline={item.ownerName}
              onPress={() => navigation.navigate('BankPlan', { id: item.id })}
            />
          )}
        />
      )}
    </Loaded>
  );
}
