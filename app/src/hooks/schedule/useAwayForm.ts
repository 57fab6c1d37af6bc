import { type Cover, swapCalls } from '@inhopp/contract/swaps';
import { xor } from 'es-toolkit/array/xor';
import { useTranslation } from 'react-i18next';
import { type Form, useForm } from '@/hooks/forms/useForm';
import { explain } from '@/store/failures';
import { toast } from '@/store/feedback';
import { type QueryResult, useResource } from '@/store/loader';
import { awayPreview, goAway } from '@/store/timeAway';

const blank = { from: '', to: '', keepSessionIds: [] as string[], includePlan: true };

export interface AwayForm extends Form<typeof blank> {
  /** Undefined until the days make a period. */
  preview: QueryResult<Cover[]> | undefined;
  /** The sessions that saving requests a swap for. */
  toSwap: Cover[];
  setFrom: (day: string) => void;
  toggleKept: (sessionId: string) => void;
}

export function useAwayForm(): AwayForm {
  const { t } = useTranslation();
  const form = useForm({
    schema: swapCalls['POST /me/time-away'].body,
    initial: blank,
    fieldOf: { range_reversed: 'to', range_too_long: 'to', range_in_past: 'to' },
    async onSubmit(input, idempotencyKey) {
      await goAway(input, idempotencyKey);
      toast.success(t('timeAway.saved', { count: toSwap.length }));
      form.reset(blank);
    },
  });

  const { from, to, keepSessionIds } = form.values;
  const period = from && to ? { from, to } : null;
  const preview = useResource(awayPreview, period);
  const badPeriod = preview.error?.status === 400 ? explain(preview.error) : undefined;
  const toSwap = (preview.data ?? []).filter(
    ({ session }) => !session.swap && !keepSessionIds.includes(session.id),
  );
  const errorOf = (day: 'from' | 'to'): string | undefined =>
    form.errors[day] && (form.values[day] ? form.errors[day] : t('common.pickDay'));

  return {
    ...form,
    errors: { from: errorOf('from'), to: errorOf('to') ?? badPeriod },
    preview: period && !badPeriod ? preview : undefined,
    toSwap,
    setFrom: (day) => form.set({ from: day, to: to < day ? day : to }),
    toggleKept: (id) => form.set({ keepSessionIds: xor(keepSessionIds, [id]) }),
  };
}
