import { runsGym } from '@inhopp/contract/rights';
import {
  type Coach,
  inviteSchema,
  type Membership,
  membershipSchema,
  type Successor,
} from '@inhopp/contract/staff';
import { difference } from 'es-toolkit/array/difference';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useForm, type Form } from '@/hooks/forms/useForm';
import { useInitialValues } from '@/hooks/forms/useInitialValues';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { editCoach, statusOf } from '@/store/coaches';
import { confirm, toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';
import { namesOf } from '@/utils/lists';
import { LeavingSheet } from './LeavingSheet';

const accessSchema = membershipSchema.extend({ gymIds: inviteSchema.shape.gymIds });

const onlyIn = (one: Membership, other: Membership): Membership => ({
  gymIds: difference(one.gymIds, other.gymIds),
  adminGymIds: difference(one.adminGymIds, other.adminGymIds),
  conceptIds: difference(one.conceptIds, other.conceptIds),
});

interface MembershipForm {
  form: Form<Membership>;
  /** The gyms that have no other admin who has signed in. */
  soleAdminOf: string[];
  /** Goes back without asking about unsaved changes. */
  leave: () => void;
  sheet: ReactNode;
}

export function useMembershipForm(coach: Coach, team: Coach[]): MembershipForm {
  const { t } = useTranslation();
  const { gym, concept } = useDirectory();
  const { id, name, gymIds, adminGymIds, conceptIds } = coach;
  const isMe = useMe().id === id;
  const stored: Membership = { gymIds, adminGymIds, conceptIds };
  const form = useForm({
    schema: accessSchema,
    initial: stored,
    onSubmit: (after): Promise<void> => store(after),
  });
  const [leaving, setLeaving] = useState(false);
  const before = useInitialValues(form, stored);
  const leave = useLeaveGuard(form.dirty);
  const removed = onlyIn(before, form.values);
  const soleAdminOf = adminGymIds.filter(
    (gymId) =>
      !team.some(
        (other) => other.id !== id && statusOf(other) === 'active' && runsGym(other, gymId),
      ),
  );

  async function store(after: Membership, successors?: Successor[]): Promise<void> {
    // A whole list would undo what another admin has added since the form was opened.
    await editCoach(id, { add: onlyIn(after, before), remove: onlyIn(before, after), successors });
    toast.success(t('common.saved'));
    setLeaving(false);
    leave();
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
    for (const ask of [confirmConceptsLost, confirmSteppingDown]) if (!(await ask())) return;
    // With no gym kept, the form refuses by itself.
    if (removed.gymIds.length > 0 && form.values.gymIds.length > 0) setLeaving(true);
    else await form.submit();
  });

  return {
    form: { ...form, busy: save.busy, submit: save.run },
    soleAdminOf,
    leave,
    sheet: leaving && (
      <LeavingSheet
        coachId={id}
        gymIds={removed.gymIds}
        title={t('coaches.leaveGyms', { name, gyms: namesOf(removed.gymIds.map(gym)) })}
        confirmLabel={t('common.remove')}
        onConfirm={(successors) => store(form.values, successors)}
        onClose={() => setLeaving(false)}
      />
    ),
  };
}
