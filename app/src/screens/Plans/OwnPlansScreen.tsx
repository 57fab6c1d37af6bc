import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/features/frame';
import { noFilter } from '@/store/plans/filter';
import { NewPlanButton, OwnPlanList } from './OwnPlanList';
import { PlanFilters } from './PlanFilters';

export function OwnPlansScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(noFilter);

  return (
    <Page
      scroll={false}
      offlineDetail={t('planSync.later')}
      fab={<NewPlanButton conceptId={filter.conceptId} />}
      belowHeader={<PlanFilters filter={filter} onFilter={setFilter} />}
    >
      <OwnPlanList filter={filter} onFilter={setFilter} />
    </Page>
  );
}
