import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { swapCalls } from '@inhopp/contract/swaps';
import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Sheet, TextField, ToggleRow } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { useForm } from '@/hooks/forms/useForm';
import { confirmDiscard } from '@/hooks/forms/useLeaveGuard';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { candidates, requestSwap } from '@/store/swaps';
import { dotted } from '@/utils/dotted';
import { countPresent } from '@/utils/sessionRules';
import { WhoCanTake } from './WhoCanTake';

interface Props {
  session: Session;
  onClose: () => void;
}

export function SwapSheet({ session, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { concept, summary, zone } = useSessionWords()(session);
  const who = useResource(candidates, session.id);
  const plan = session.planSummary;
  const count = who.data && countPresent(who.data);

  const form = useForm({
    schema: swapCalls['POST /sessions/:id/swap'].body,
    initial: { note: '', includePlan: true },
    async onSubmit(ask, idempotencyKey) {
      await requestSwap(session.id, ask, idempotencyKey);
      toast.success(t('swap.sent'));
      onClose();
    },
  });

  async function close(): Promise<void> {
    if (!form.values.note.trim() || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      icon="swap"
      hue="orange"
      title={t('swap.title')}
      subtitle={summary}
      onClose={close}
      footer={
        <Submit
          form={form}
          label={count === undefined ? t('swap.send') : t('swap.ask', { count })}
        />
      }
    >
      <Loaded query={who} cards={1}>
        {(list) => <WhoCanTake candidates={list} zone={zone} />}
      </Loaded>
      {plan && (
        <ToggleRow
          title={t('swap.includePlan')}
          detail={
            form.values.includePlan
              ? dotted(plan.title, t('common.minutes', { count: sum(plan.blockMinutes) }))
              : t('swap.planLeftOut')
          }
          value={form.values.includePlan}
          onChange={(includePlan) => form.set({ includePlan })}
        />
      )}
      <TextField
        {...form.field('note')}
        label={t('common.optional', { label: t('swap.message') })}
        placeholder={t('swap.messageHint', { concept: concept.name })}
        limit={limits.swapNote}
        returnKeyType="done"
      />
      <Caption>{t('swap.promise')}</Caption>
    </Sheet>
  );
}
