import { type ActivityProps, Fragment, type ReactElement, useDeferredValue } from 'react';
import { usePreloaded } from '@/components/common/deferred';
import { useCalendarView } from '@/store/myCalendar';
import { turnPage } from '@/utils/calendarPages';
import { firstOfMonth } from '@/utils/days';

export interface PageProps {
  /** The chosen one or, on a hidden page, the one that a turn would choose. */
  day: string;
  today: string;
  /** A page reads its data outside its `Activity`, in which nothing is fetched while hidden. */
  mode: ActivityProps['mode'];
}

interface Props extends Omit<PageProps, 'mode'> {
  children: (page: PageProps) => ReactElement;
}

const steps = [-1, 1] as const;

/** The day's page. In the month view, its neighbours are drawn when nothing else is to be done. */
export function MonthPages({ day, today, children }: Props): ReactElement[] {
  // A hidden page would not notice that its code has arrived.
  const preloaded = usePreloaded();
  const settled = useDeferredValue(useCalendarView().view === 'month' && preloaded && day, false);
  const ready = settled
    ? [settled, ...steps.map((step) => turnPage(settled, 'month', step, today))].sort()
    : [];
  const byMonth = new Map([...ready, day].map((chosen) => [firstOfMonth(chosen), chosen]));

  return [...byMonth].map(([month, chosen]) => (
    <Fragment key={month}>
      {children({ day: chosen, today, mode: chosen === day ? 'visible' : 'hidden' })}
    </Fragment>
  ));
}
