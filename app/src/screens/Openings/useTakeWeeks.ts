import type { Session } from '@inhopp/contract/sessions';
import type { TakenSeveral } from '@inhopp/contract/swaps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayList } from '@/components/features/planning/useDayList';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { useUndoableTakes } from '@/store/recentTakes';
import { useSessionTable } from '@/store/sessions/table';
import { useMe } from '@/store/signIn';
import { takeSeveral, undoSeveral } from '@/store/swaps';

interface TakeWeeks {
  take: Action<string[]>;
  undo: Action<string[]>;
  mineCount: number;
  undoableIds: string[];
  /** Which weeks the last take could not take, and why. */
  refusals: string;
}

const reasons = ['already_taken', 'overlap', 'other'] as const;
const reasonOf = (code: string): string => reasons.find((reason) => reason === code) ?? 'other';

export function useTakeWeeks(weeks: Session[], onTaken: () => void): TakeWeeks {
  const { t } = useTranslation();
  const me = useMe();
  const dayList = useDayList();
  const [refused, setRefused] = useState<TakenSeveral['refused']>([]);

  const take = useAction(async (ids: string[], key) => {
    const answer = await takeSeveral(ids, key);
    const count = answer.taken.length;
    setRefused(answer.refused);
    if (count > 0) toast.success(t('openings.weeksMine', { count }), { title: t('take.thanks') });
    onTaken();
  });
  const undo = useAction(async (ids: string[], key) => {
    await undoSeveral(ids, key);
    setRefused([]);
    toast.info(t('openings.weeksUndone', { count: ids.length }));
  });

  const sentences = reasons.flatMap((reason) => {
    const days = weeks
      .filter((week) => refused.some(({ id, code }) => id === week.id && reasonOf(code) === reason))
      .map(({ date }) => date);
    return days.length > 0 ? t(`openings.refused.${reason}`, { dates: dayList(days) }) : [];
  });

  return {
    take,
    undo,
    mineCount: useSessionTable(
      ({ byId }) => weeks.filter(({ id }) => byId.get(id)?.coachId === me.id).length,
    ),
    undoableIds: useUndoableTakes(weeks.map(({ id }) => id)),
    refusals: sentences.join(' '),
  };
}
