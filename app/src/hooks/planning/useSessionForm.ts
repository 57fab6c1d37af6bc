import { type NewSession, newSessionSchema, type SessionEdit } from '@inhopp/contract/planning';
import type { Scope, Session } from '@inhopp/contract/sessions';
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
import { type SessionDraft, weeklyCount } from '@/utils/sessionDraft';
import { isCancelled } from '@/utils/sessionRules';
import { type AvailabilityQuery, useAvailability } from './useAvailability';

export interface SessionForm extends Form<SessionDraft> {
  /** Whom the form shows as chosen. New weeks have the series' regular coach until another is. */
  coachId: string | null;
  /** Whether every session of the save gets that coach. */
  hasOneCoach: boolean;
  chooseCoach: (coachId: string | null) => void;
  includeExceptions: boolean;
  setIncludeExceptions: (included: boolean) => void;
  scope: Scope;
  setScope: (scope: Scope) => void;
  availability: AvailabilityQuery;
  /** The weeks from the date to the last day, without those on which the gym is closed. */
  weeksHeld: number;
  /** Saves after a clash, with no coach on the dates that clash. */
  saveAroundClashes: Action<SessionDraft>;
}

const countStanding = (sessions: Session[]): number =>
  sessions.filter((session) => !isCancelled(session)).length;

/** Adds sessions or, given an id, edits that one. */
export function useSessionForm(initial: SessionDraft, id?: string): SessionForm {
  const { t } = useTranslation();
  const openPlanning = useOpenPlanning();
  const [scope, setScope] = useState<Scope>('one');
  const [includeExceptions, setIncludeExceptions] = useState(false);
  const [coachChosen, setCoachChosen] = useState(false);

  /** Only what the admin has changed. This week's coach is a change for other weeks, once chosen. */
  function editOf(input: NewSession): SessionEdit {
    const edit = { ...changedFields<NewSession>(start, input), scope };
    if (!reachesOtherWeeks) return edit;
    return {
      ...edit,
      ...(coachChosen && { coachId: input.coachId }),
      ...(includeExceptions && { includeExceptions }),
    };
  }

  async function save(input: NewSession, key: string): Promise<void> {
    if (id) {
      const saved = await editSessions(id, editOf(input), key);
      toast.success(t('sessionForm.saved', { count: countStanding(saved) || saved.length }));
      leave();
    } else {
      const added = await addSessions(input, key);
      toast.success(t('sessionForm.added', { count: countStanding(added) }));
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
  const extending = !!form.values.repeatUntil;
  const reachesOtherWeeks = extending || scope === 'following';
  const leave = useLeaveGuard(form.dirty);
  const saveAroundClashes = useAction((draft: SessionDraft, key) =>
    save({ ...draft, leaveClashesUnstaffed: true }, key),
  );

  function proposal(): Proposal | null {
    if (!newSessionSchema.safeParse(form.values).success) return null;
    const { coachId, ...slot } = form.values;
    return id ? { id, edit: editOf(reachesOtherWeeks ? form.values : slot) } : { slot };
  }
  const availability = useAvailability(proposal());
  const regular = extending && !coachChosen && availability.data?.regular;
  const skipped = availability.current?.skippedDates.length ?? 0;

  const errors = { ...form.errors };
  for (const name of ['date', 'startTime', 'endTime', 'repeatUntil'] as const) {
    if (errors[name] && !form.values[name]) errors[name] = t('fields.required');
  }

  return {
    ...form,
    errors,
    dirty: form.dirty || (reachesOtherWeeks && coachChosen),
    coachId: (regular || form.values).coachId,
    hasOneCoach: scope === 'one' || coachChosen,
    chooseCoach(coachId) {
      setCoachChosen(true);
      form.set({ coachId });
    },
    includeExceptions,
    setIncludeExceptions,
    scope,
    setScope(chosen) {
      setScope(chosen);
      // Clears an error that concerned the previous dates.
      form.set({});
    },
    availability,
    weeksHeld: Math.max(1, weeklyCount(form.values) - skipped),
    saveAroundClashes,
  };
}
