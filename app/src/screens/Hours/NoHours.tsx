import type { DateRange } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/features/frame';
import { useToday } from '@/hooks/time/useNow';
import type { QueryResult } from '@/store/loader';
import { isWithin } from '@/utils/days';
import { monthOf } from '@/utils/hours';

interface Props {
  query: QueryResult<unknown[]>;
  period: DateRange;
  onChange: (period: DateRange) => void;
}

/** Stands in for a list of hours that is loading, has failed or is empty. */
export function NoHours({ query, period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const action = isWithin(today, period)
    ? undefined
    : { label: t('hours.showThisMonth'), onPress: () => onChange(monthOf(today)) };

  return (
    <Loaded
      query={query}
      empty={{
        icon: 'clock',
        hue: 'orange',
        title: t('hours.none'),
        text: t('hours.noneHint'),
        action,
      }}
    >
      {() => null}
    </Loaded>
  );
}
