import { limits } from '@inhopp/contract/limits';
import { planningCalls } from '@inhopp/contract/planning';
import type { Scope } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text, TextField, TextLink } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { ScopeChoice } from '@/components/features/planning/ScopeChoice';
import { SessionSheet, type SessionSheetProps } from '@/components/features/planning/SessionSheet';
import { useWhoIsTold } from '@/components/features/planning/useWhoIsTold';
import { useForm } from '@/hooks/forms/useForm';
import { confirmDiscard } from '@/hooks/forms/useLeaveGuard';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { availability, cancelSessions } from '@/store/planning';

interface Props extends SessionSheetProps {
  /** Given if the session can be deleted. */
  onDelete?: () => void;
}

export function CancelSheet({ session, onClose, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const told = useWhoIsTold(session);
  const form = useForm({
    schema: planningCalls['POST /sessions/:id/cancel'].body,
    initial: { scope: 'one' as Scope, reason: '' },
    async onSubmit(how, key) {
      const { length: count } = await cancelSessions(session.id, how, key);
      toast.success(t('manage.cancelled', { count }));
      onClose();
    },
  });
  const { scope, reason } = form.values;
  const series = useResource(
    availability,
    scope === 'one' ? null : { id: session.id, edit: { scope } },
  );
  const count = scope === 'one' ? 1 : series.data?.count;

  async function close(): Promise<void> {
    if (!reason.trim() || (await confirmDiscard())) onClose();
  }

  return (
    <SessionSheet
      session={session}
      title={t('manage.cancelQuestion')}
      icon="calendar-close"
      hue="red"
      onClose={close}
      footer={
        <>
          <Notice kind="error" text={form.error} />
          <OnlineButton
            variant="danger"
            label={count ? t('manage.cancelCounted', { count }) : t('manage.cancelSeveral')}
            busy={form.busy}
            onPress={form.submit}
          />
          <Button
            variant="secondary"
            label={t('manage.keep')}
            disabled={form.busy}
            onPress={close}
          />
        </>
      }
    >
      <ScopeChoice session={session} value={scope} onChange={(next) => form.set({ scope: next })} />
      <Text>
        {t(`manage.cancelEffect.${scope}`)} {scope === 'one' && told}
      </Text>
      <TextField
        {...form.field('reason')}
        label={t('common.optional', { label: t('manage.reason') })}
        placeholder={t('manage.reasonHint')}
        limit={limits.cancelReason}
        returnKeyType="done"
      />
      {onDelete && (
        <TextLink icon="delete" hue="red" label={t('manage.deleteInstead')} onPress={onDelete} />
      )}
    </SessionSheet>
  );
}
