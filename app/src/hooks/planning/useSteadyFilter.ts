import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { isFiltered, meetsCriteria, passesFilter, type WeekView } from '@/utils/planningWeek';

const noneSeen = { view: '', ids: new Set<string>() };

/**
 * The sessions that pass the filter, or have done so while this view has been on screen. If one
 * vanished as it was taken, the Take button of the next would slide in under the thumb.
 */
export function useSteadyFilter(
  sessions: Session[] | undefined,
  weekView: WeekView,
): Session[] | undefined {
  const { filter, criteria } = weekView;
  const view = JSON.stringify(weekView);
  const [seen, setSeen] = useState(noneSeen);
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => setSeen(noneSeen)), [navigation]);

  const shown = useMemo(
    () =>
      sessions?.filter(
        (session) =>
          (passesFilter(session, filter) && meetsCriteria(session, criteria)) ||
          (seen.view === view && seen.ids.has(session.id)),
      ),
    [sessions, filter, criteria, seen, view],
  );

  const ids = isFiltered(weekView) ? (shown ?? []).map(({ id }) => id) : [];
  const stale = seen.view !== view && seen.ids.size > 0;
  if (stale || ids.some((id) => !seen.ids.has(id))) setSeen({ view, ids: new Set(ids) });
  return shown;
}
