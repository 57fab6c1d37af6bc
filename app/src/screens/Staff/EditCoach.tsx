import { runsGym } from '@inhopp/contract/rights';
import {
  type Coach,
  inviteSchema,
  type Membership,
  membershipSchema,
} from '@inhopp/contract/staff';
import { difference } from 'es-toolkit/array/difference';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useForm } from '@/hooks/forms/useForm';
import { useInitialValues } from '@/hooks/forms/useInitialValues';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { countFutureSessions, editCoach, statusOf } from '@/store/coaches';
import { confirm, toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';
import { AccessFields } from './AccessFields';
import { AccountActions } from './AccountActions';
import { CoachProfile } from './CoachProfile';

const accessSchema = membershipSchema.extend({ gymIds: inviteSchema.shape.gymIds });

const onlyIn = (one: Membership, other: Membership): Membership => ({
  gymIds: difference(one.gymIds, other.gymIds),
  adminGymIds: difference(one.adminGymIds, other.adminGymIds),
  conceptIds: difference(one.conceptIds, other.conceptIds),
});

const namesOf = (records: { name: string }[]): string => records.map(({ name }) => name).join(', ');

export function EditCoach({ coach, team }: { coach: Coach; team: Coach[] }): ReactElement {
  const { t } = useTranslation();
  const { gym, concept } = useDirectory();
  const { id, name, gymIds, adminGymIds, conceptIds } = coach;
  const isMe = useMe().id === id;
  const stored: Membership = { gymIds, adminGymIds, conceptIds };
  const form = useForm({
    schema: accessSchema,
    initial: stored,
    async onSubmit(after): Promise<void> {
      // A whole list would undo what another admin has added since the form was opened.
      await editCoach(id, { add: onlyIn(after, before), remove: onlyIn(before, after) });
      toast.success(t('common.saved'));
      leave();
    },
  });
  const before = useInitialValues(form, stored);
  const leave = useLeaveGuard(form.dirty);
  const removed = onlyIn(before, form.values);
  const soleAdminOf = adminGymIds.filter(
    (gymId) =>
      !team.some(
        (other) => other.id !== id && statusOf(other) === 'active' && runsGym(other, gymId),
      ),
  );

  async function confirmGymsLeft(): Promise<boolean> {
    // With no gym kept, the form refuses by itself.
    if (removed.gymIds.length === 0 || form.values.gymIds.length === 0) return true;
    return confirm({
      title: t('coaches.leaveGyms', { name, gyms: namesOf(removed.gymIds.map(gym)) }),
      text: t('coaches.sessionsFreed', { count: await countFutureSessions(id, removed.gymIds) }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
  }

  async function confirmConceptsLost(): Promise<boolean> {
    const gymsKept = difference(gymIds, removed.gymIds);
    if (removed.conceptIds.length === 0 || gymIds.length < 2 || gymsKept.length === 0) return true;
    return confirm({
      title: t('coaches.loseConcepts.title', {
        concepts: namesOf(removed.conceptIds.map(concept)),
      }),
      text: t(isMe ? 'coaches.loseConcepts.own' : 'coaches.loseConcepts.text', {
        name,
        gyms: namesOf(gymsKept.map(gym)),
      }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
  }

  async function confirmSteppingDown(): Promise<boolean> {
    if (!isMe || removed.adminGymIds.length === 0) return true;
    return confirm({
      title: t('coaches.stepDown.title', { gyms: namesOf(removed.adminGymIds.map(gym)) }),
      text: t('coaches.stepDown.text'),
      confirmLabel: t('coaches.stepDown.confirm'),
      danger: true,
    });
  }

  const save = useAction(async () => {
    for (const ask of [confirmGymsLeft, confirmConceptsLost, confirmSteppingDown])
      if (!(await ask())) return;
    await form.submit();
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
      <AccessFields form={form} soleAdminOf={soleAdminOf} />
      {!isMe && <AccountActions coach={coach} onRemoved={() => leave()} />}
    </Page>
  );
}
