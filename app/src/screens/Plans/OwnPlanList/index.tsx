import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Blank, Fab, listContentWithFab } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useDraftsInView } from '@/hooks/plans/useDraftsInView';
import { useScrollReset } from '@/hooks/plans/useScrollReset';
import { useOwnPlans } from '@/store/plans';
import { isFiltering, passesFilter } from '@/store/plans/filter';
import { PlanCard } from '../PlanCard';
import { type FilterProps, NoPlanMatches } from '../PlanFilters';
import { type PlanRow, rowsOf } from './rows';

export function NewPlanButton({ conceptId }: { conceptId: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Fab
      label={t('plans.newPlan')}
      onPress={() => navigation.navigate('PlanEditor', conceptId ? { conceptId } : undefined)}
    />
  );
}

export function OwnPlanList({ filter, onFilter }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnPlans();
  const drafts = useDraftsInView();
  const list = useScrollReset(filter);
  const pull = usePullToRefresh(query.refresh);

  const blank = isFiltering(filter) ? (
    <NoPlanMatches onFilter={onFilter} />
  ) : (
    <Blank icon="plan" hue="orange" title={t('plans.none.title')} text={t('plans.none.text')} />
  );
  const open = ({ id, isNew }: PlanRow): void =>
    navigation.navigate('PlanEditor', isNew ? { draftId: id } : { id });

  return (
    <Loaded query={query} spinner>
      {(plans) => (
        <FlatList
          ref={list}
          data={rowsOf(plans, drafts).filter((row) => passesFilter(row, filter))}
          contentContainerStyle={listContentWithFab}
          keyboardShouldPersistTaps="handled"
          {...pull}
          ListEmptyComponent={blank}
          renderItem={({ item }) => (
            <PlanCard
              {...item}
              byline={t(item.shared ? 'plans.shared' : 'plans.private')}
              onPress={item.states.includes('deleting') ? undefined : () => open(item)}
            />
          )}
        />
      )}
    </Loaded>
  );
}
