import type { HoursEntry } from '@inhopp/contract/hours';
import type { DateRange } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipRow } from '@/components/common';
import { MainFigures } from '@/components/features/hours/MainFigures';
import type { QueryResult } from '@/store/loader';
import { type Count, counts, entriesBehind, totalsOfCoach } from '@/utils/hours';
import { CardList } from './CardList';
import { EntryRow } from './EntryRow';
import { NoHours } from './NoHours';
import { PeriodStepper } from './PeriodStepper';

interface Props {
  query: QueryResult<HoursEntry[]>;
  period: DateRange;
  onChange: (period: DateRange) => void;
}

/** One coach's figures, and the sessions behind each of them. */
export function EntryList({ query, ...stepper }: Props): ReactElement {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<Count | null>(null);
  const entries = query.data ?? [];
  const totals = totalsOfCoach(entries);
  const choices = counts.filter((count) => totals[count] > 0 && totals[count] < entries.length);
  const chosen = choices.find((count) => count === wanted) ?? null;
  const severalGyms = new Set(entries.map(({ session }) => session.gymId)).size > 1;

  const above = (
    <>
      <Card compact gap="sm">
        <PeriodStepper {...stepper} />
        <MainFigures totals={query.data && totals} />
      </Card>
      {choices.length > 0 && (
        <ChipRow<Count | null>
          label={t('hours.show')}
          options={[
            { value: null, label: t('common.all') },
            ...choices.map((value) => ({
              value,
              label: `${t(`hours.${value === 'sessions' ? 'led' : value}`)} ${totals[value]}`,
            })),
          ]}
          value={chosen}
          onChange={setWanted}
        />
      )}
    </>
  );

  return (
    <CardList
      items={chosen ? entriesBehind(chosen, entries) : entries}
      keyOf={({ session }) => session.id}
      above={above}
      empty={<NoHours query={query} {...stepper} />}
      onRefresh={query.refresh}
    >
      {(entry) => <EntryRow entry={entry} showGym={severalGyms} />}
    </CardList>
  );
}
