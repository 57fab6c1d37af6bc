import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatches, SearchField } from '@/components/common';
import { ConceptChips } from '@/components/features/directory/ConceptChips';
import { noFilter, type PlanFilter } from '@/store/plans/filter';

export interface FilterProps {
  filter: PlanFilter;
  onFilter: (filter: PlanFilter) => void;
}

export function PlanFilters({ filter, onFilter }: FilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SearchField
        label={t('plans.search')}
        maxLength={limits.planTitle}
        value={filter.text}
        onChangeText={(text) => onFilter({ ...filter, text })}
      />
      <ConceptChips
        withAll
        value={filter.conceptId}
        onChange={(conceptId) => onFilter({ ...filter, conceptId })}
      />
    </>
  );
}

export function NoPlanMatches({ onFilter }: Pick<FilterProps, 'onFilter'>): ReactElement {
  const { t } = useTranslation();

  return (
    <NoMatches
      text={t('plans.noMatches')}
      action={{ label: t('plans.showAll'), onPress: () => onFilter(noFilter) }}
    />
  );
}
