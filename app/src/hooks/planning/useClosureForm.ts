import { planningCalls } from '@inhopp/contract/planning';
import type { Session } from '@inhopp/contract/sessions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useOpenPlanning } from '@/hooks/navigation/useOpenPlanning';
import { useDateWords } from '@/hooks/time/useDateWords';
import { explain } from '@/store/failures';
import { confirm, toast } from '@/store/feedback';
import { type QueryResult, useResource } from '@/store/loader';
import { closeDays, type Closing, closurePreview, likelyClosure } from '@/store/closedDays';

interface ClosureForm {
  closure: Closing;
  set: (changes: Partial<Closing>) => void;
  setGym: (gymId: string) => void;
  /** Undefined until the days make a period. */
  preview: QueryResult<Session[]> | undefined;
  periodError: string | undefined;
  busy: boolean;
  /** Asks, and then closes the days and cancels what the preview shows. */
  submit: () => Promise<void>;
}

export function useClosureForm(gymId: string): ClosureForm {
  const { t } = useTranslation();
  const words = useDateWords();
  const { gym } = useDirectory();
  const openPlanning = useOpenPlanning();
  const [closure, setClosure] = useState(() => likelyClosure(gymId));
  const { data: filledIn = null } =
    planningCalls['GET /admin/closures/preview'].query.safeParse(closure);
  const preview = useResource(closurePreview, filledIn);
  const periodError = preview.error?.status === 400 ? explain(preview.error) : undefined;
  const count = preview.data?.length ?? 0;
  const leave = useLeaveGuard(count > 0);

  const { run, busy } = useAction(async (input: Closing, key) => {
    const cancelled = await closeDays(input, key);
    toast.success(t('closeDays.closed', { count: cancelled.length }));
    leave(() => openPlanning({ gymId: input.gymId, date: input.from }));
  });

  return {
    closure,
    set: (changes) => setClosure((held) => ({ ...held, ...changes })),
    setGym: (id) => setClosure((held) => (held.from ? { ...held, gymId: id } : likelyClosure(id))),
    preview: filledIn && !periodError ? preview : undefined,
    periodError,
    busy,
    async submit() {
      const confirmed = await confirm({
        title: t('closeDays.question', {
          gym: gym(closure.gymId).name,
          days: words.daySpan(closure),
        }),
        text: t('closeDays.reversible'),
        confirmLabel: count ? t('manage.cancelCounted', { count }) : t('closeDays.confirm'),
        cancelLabel: t('closeDays.stayOpen'),
        danger: true,
      });
      if (confirmed) await run(closure);
    },
  };
}
