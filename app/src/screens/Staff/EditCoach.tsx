import type { User } from '@inhopp/contract/directory';
import { inviteSchema } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useForm } from '@/hooks/forms/useForm';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useInitialValues } from '@/hooks/forms/useInitialValues';
import { countFutureSessions, editCoach } from '@/store/coaches';
import { confirm, toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';
import { changedFields } from '@/utils/changedFields';
import { AccessFields, type Access } from './AccessFields';
import { AccountActions } from './AccountActions';
import { CoachProfile } from './CoachProfile';

const accessSchema = inviteSchema.pick({ gymIds: true, conceptIds: true, role: true });

export function EditCoach({ coach }: { coach: User }): ReactElement {
  const { t } = useTranslation();
  const { gym } = useDirectory();
  const { id, name, gymIds, conceptIds, role } = coach;
  const isMe = useMe().id === id;
  const stored: Access = { gymIds, conceptIds, role };
  const form = useForm({
    schema: accessSchema,
    initial: stored,
    async onSubmit(access): Promise<void> {
      await editCoach(id, changedFields(before, access));
      toast.success(t('common.saved'));
      leave();
    },
  });
  const before = useInitialValues(form, stored);
  const leave = useLeaveGuard(form.dirty);

  async function confirmGymsLeft(): Promise<boolean> {
    const kept = form.values.gymIds;
    const left = gymIds.filter((gymId) => !kept.includes(gymId));
    // With no gym kept, the form refuses by itself.
    if (left.length === 0 || kept.length === 0) return true;
    return confirm({
      title: t('coaches.leaveGyms', {
        name,
        gyms: left.map((gymId) => gym(gymId).name).join(', '),
      }),
      text: t('coaches.sessionsFreed', { count: await countFutureSessions(id, left) }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
  }

  async function confirmSteppingDown(): Promise<boolean> {
    if (!isMe || form.values.role === 'admin') return true;
    return confirm({
      title: t('coaches.stepDown.title'),
      text: t('coaches.stepDown.text'),
      confirmLabel: t('coaches.stepDown.confirm'),
      danger: true,
    });
  }

  const save = useAction(async () => {
    if ((await confirmGymsLeft()) && (await confirmSteppingDown())) await form.submit();
  });

  return (
    <Page
      footer={
        <Submit
          form={{ ...form, busy: save.busy, submit: save.run }}
          label={t('common.save')}
          disabled={!form.dirty}
        />
      }
    >
      <CoachProfile coach={coach} />
      <AccessFields form={form} />
      {!isMe && <AccountActions coach={coach} />}
    </Page>
  );
}
