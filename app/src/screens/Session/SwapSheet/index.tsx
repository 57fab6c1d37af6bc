import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { type SwapAsk, swapCalls } from '@inhopp/contract/swaps';
import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Sheet, TextField, ToggleRow } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useForm } from '@/hooks/forms/useForm';
import { confirmDiscard } from '@/hooks/forms/useLeaveGuard';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { candidates, requestSwap, tradeChoices } from '@/store/swaps';
import { dotted } from '@/utils/dotted';
import { firstName } from '@/utils/firstName';
import { countPresent } from '@/utils/sessionRules';
import { usePromise } from '../usePromise';
import { InReturnField } from './InReturnField';
import { WhoCanTake } from './WhoCanTake';

interface Props {
  session: Session;
  onClose: () => void;
}

const initial: SwapAsk = { note: '', includePlan: true };

export function SwapSheet({ session, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { concept, summary, zone } = useSessionWords()(session);
  const who = useResource(candidates, session.id);
  const sameTime = useResource(tradeChoices, { id: session.id }).data ?? [];
  const { personName } = useDirectory();
  const plan = session.planSummary;

  const form = useForm({
    schema: swapCalls['POST /sessions/:id/swap'].body,
    initial,
    async onSubmit(ask, idempotencyKey) {
      await requestSwap(session.id, ask, idempotencyKey);
      toast.success(t(ask.inReturnId ? 'swap.offered' : 'swap.sent'));
      onClose();
    },
  });

  const { toUserIds: chosenIds = [], inReturnId } = form.values;
  const onlyId = chosenIds.length === 1 ? chosenIds[0] : undefined;
  const promise = usePromise(session, form.values);

  function label(): string {
    if (onlyId)
      return t(inReturnId ? 'swap.offer' : 'swap.askOne', { name: firstName(personName(onlyId)) });
    return who.data
      ? t('swap.ask', { count: chosenIds.length || countPresent(who.data) })
      : t('swap.send');
  }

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
      footer={<Submit form={form} label={label()} />}
    >
      <Loaded query={who} cards={1}>
        {(list) => (
          <WhoCanTake
            candidates={list}
            sameTime={sameTime}
            zone={zone}
            chosenIds={chosenIds}
            onChange={form.set}
          />
        )}
      </Loaded>
      {!!onlyId && (
        <InReturnField
          sessionId={session.id}
          coachId={onlyId}
          required={sameTime.some(({ coachId }) => coachId === onlyId)}
          value={inReturnId}
          onChange={(id) => form.set({ inReturnId: id })}
        />
      )}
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
      <Caption>{promise}</Caption>
    </Sheet>
  );
}
