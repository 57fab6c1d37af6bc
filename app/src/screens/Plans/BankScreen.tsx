import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/common';
import { Page } from '@/components/features/frame';
import { Bell } from '@/components/features/inbox/Bell';
import type { RouteProps } from '@/navigation/types';
import { noFilter } from '@/store/plans/filter';
import { BankList } from './BankList';
import { NewPlanButton, OwnPlanList } from './OwnPlanList';
import { PlanFilters } from './PlanFilters';

const views = ['shared', 'mine'] as const;

export function BankScreen({ route, navigation }: RouteProps<'Bank'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(noFilter);
  const mine = route.params?.view === 'mine';
  const List = mine ? OwnPlanList : BankList;

  return (
    <Page
      scroll={false}
      actions={<Bell />}
      offlineDetail={mine ? t('planSync.later') : undefined}
      fab={mine && <NewPlanButton conceptId={filter.conceptId} />}
      belowHeader={
        <>
          <Segments
            label={t('plans.bank.view')}
            options={views.map((value) => ({ value, label: t(`plans.bank.${value}`) }))}
            value={mine ? 'mine' : 'shared'}
            onChange={(view) => navigation.setParams({ view })}
          />
          <PlanFilters filter={filter} onFilter={setFilter} />
        </>
      }
    >
      <List filter={filter} onFilter={setFilter} />
    </Page>
  );
}
