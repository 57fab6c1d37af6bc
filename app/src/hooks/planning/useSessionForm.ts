import { type NewSession, newSessionSchema } from '@inhopp/contract/planning';
import type { Scope } from '@inhopp/contract/sessions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { type Form, useForm } from '@/hooks/forms/useForm';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useInitialValues } from '@/hooks/forms/useInitialValues';
import { useOpenPlanning } from '@/hooks/navigation/useOpenPlanning';
import { toast } from '@/store/feedback';
import { addSessions, editSessions, type Proposal } from '@/store/planning';
import { changedFields } from '@/utils/changedFields';
import type { SessionDraft } from '@/utils/sessionDraft';
import { type AvailabilityQuery, useAvailability } from './useAvailability';

export interface SessionForm extends Form<SessionDraft> {
  /** What the admin has changed, which is all that an edit sends. */
  changes: Partial<SessionDraft>;
  scope: Scope;
  setScope: (scope: Scope) => void;
  availability: AvailabilityQuery;
  /** Saves after a clash, with no coach on the dates that clash. */
  saveAroundClashes: Action<SessionDraft>;
}

/** Adds sessions or, given an id, edits that one. */
export function useSessionForm(initial: SessionDraft, id?: string): SessionForm {
  const { t } = useTranslation();
  const openPlanning = useOpenPlanning();
  const [scope, setScope] = useState<Scope>('one');

  async function save(input: NewSession, key: string): Promise<void> {
    if (id) {
      const edit = { ...changedFields<NewSession>(start, input), scope };
      const { length: count } = await editSessions(id, edit, key);
      toast.success(t('sessionForm.saved', { count }));
      leave();
    } else {
      const { length: count } = await addSessions(input, key);
      toast.success(t('sessionForm.added', { count }));
      leave(() => openPlanning(input));
    }
  }

  const form = useForm({
    schema: newSessionSchema,
    initial,
    onSubmit: save,
    fieldOf: {
      end_before_start: 'endTime',
      too_long: 'endTime',
      time_does_not_exist: 'date',
      range_reversed: 'repeatUntil',
      range_too_long: 'repeatUntil',
      coach_unavailable: 'coachId',
    },
  });
  const start = useInitialValues(form, initial);
  const leave = useLeaveGuard(form.dirty);
  const saveAroundClashes = useAction((draft: SessionDraft, key) =>
    save({ ...draft, leaveClashesUnstaffed: true }, key),
  );

  function proposal(): Proposal | null {
    if (!newSessionSchema.safeParse(form.values).success) return null;
    const { coachId, ...slot } = form.values;
    return id ? { id, edit: { ...changedFields(start, slot), scope } } : { slot };
  }

  const errors = { ...form.errors };
  for (const name of ['date', 'startTime', 'endTime', 'repeatUntil'] as const) {
    if (errors[name] && !form.values[name]) errors[name] = t('fields.required');
  }

  return {
    ...form,
    errors,
    changes: changedFields(start, form.values),
    scope,
    setScope(chosen) {
      setScope(chosen);
      // Clears an error that concerned the previous dates.
      form.set({});
    },
    availability: useAvailability(proposal()),
    saveAroundClashes,
  };
}
