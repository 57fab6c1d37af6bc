import type { BusyPart, UsualWeek } from '@inhopp/contract/usualWeek';
import { xorWith } from 'es-toolkit/array/xorWith';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { type QueryResult, useResource } from '@/store/loader';
import { saveUsualWeek, usualWeek } from '@/store/timeAway';

interface UsualWeekForm {
  /** With the unsaved changes. */
  week: QueryResult<UsualWeek>;
  dirty: boolean;
  toggle: (part: BusyPart) => void;
  save: Action<void>;
}

const isSamePart = (a: BusyPart, b: BusyPart): boolean =>
  a.weekday === b.weekday && a.part === b.part;

export function useUsualWeekForm(): UsualWeekForm {
  const { t } = useTranslation();
  const saved = useResource(usualWeek);
  // Only what was pressed, so that a change made on another device meanwhile is kept.
  const [changes, setChanges] = useState<(BusyPart & { busy: boolean })[]>([]);
  const busy = [
    ...(saved.data?.busy ?? []).filter(
      (part) => !changes.some((change) => isSamePart(change, part)),
    ),
    ...changes.filter((change) => change.busy).map(({ weekday, part }) => ({ weekday, part })),
  ];

  return {
    week: { ...saved, data: saved.data && { busy } },
    dirty: changes.length > 0,
    toggle(part) {
      const change = { ...part, busy: !busy.some((each) => isSamePart(each, part)) };
      setChanges(xorWith(changes, [change], isSamePart));
    },
    save: useAction(async () => {
      await saveUsualWeek({ busy });
      setChanges((latest) => latest.filter((change) => !changes.includes(change)));
      toast.success(t('usualWeek.saved'));
    }),
  };
}
