import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Field, Row, Stack } from '@/components/common';
import { GymPicker } from '@/components/features/directory/GymPicker';
import { Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { CoachNotice } from '@/components/features/planning/CoachNotice';
import { CoachPicker } from '@/components/features/planning/CoachPicker';
import { ExceptionChoice } from '@/components/features/planning/ExceptionChoice';
import { ScopeChoice } from '@/components/features/planning/ScopeChoice';
import { useNarrowLayout, useWideLayout } from '@/hooks/layout/useWideLayout';
import { useSessionForm } from '@/hooks/planning/useSessionForm';
import { isRefusal } from '@/store/failures';
import type { SessionDraft } from '@/utils/sessionDraft';
import { RegularNotice } from './RegularNotice';
import { RepeatFields } from './RepeatFields';
import { SlotFields } from './SlotFields';

interface Props {
  initial: SessionDraft;
  /** The one that is edited. */
  session?: Session;
}

export function SessionEditor({ initial, session }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const narrow = useNarrowLayout();
  const form = useSessionForm(initial, session?.id);
  const { values, coachId, scope, availability, saveAroundClashes } = form;

  const footer = (
    <>
      <CoachNotice
        subject={values}
        fit={form.hasOneCoach ? availability.fitOf(coachId) : undefined}
        failure={form.failure}
        onLeaveUnstaffed={() => saveAroundClashes.run(values)}
      />
      <ExceptionChoice
        exceptions={availability.current?.exceptions}
        value={form.includeExceptions}
        onChange={form.setIncludeExceptions}
      />
      <Submit
        form={{
          ...form,
          busy: form.busy || saveAroundClashes.busy,
          error: isRefusal(form.failure, 'overlap') ? undefined : form.error,
        }}
        disabled={!!session && !form.dirty}
        label={
          session
            ? t('sessionForm.save', { count: availability.current?.count ?? 1 })
            : t('sessionForm.add', { count: form.weeksHeld })
        }
      />
    </>
  );

  const gymPicker = (
    <GymPicker
      admin
      asField={narrow}
      value={values.gymId}
      onChange={(gymId) => form.set({ gymId })}
    />
  );
  const fields = (
    <>
      <SlotFields form={form}>{narrow && gymPicker}</SlotFields>
      <RepeatFields form={form} extending={!!session?.seriesId} />
    </>
  );
  const coach = (
    <Card>
      <Field
        label={t('common.optional', { label: t('sessionForm.coach') })}
        error={form.errors.coachId}
      >
        <CoachPicker
          optional
          folded
          subject={values}
          availability={availability}
          value={coachId}
          onChange={form.chooseCoach}
        />
      </Field>
    </Card>
  );
  const Parts = wide ? Row : Stack;

  return (
    <Page
      title={t(session ? 'sessionForm.edit' : 'planning.add')}
      actions={!narrow && gymPicker}
      span={wide ? 'twoColumns' : 'column'}
      footer={footer}
    >
      {session && <ScopeChoice session={session} value={scope} onChange={form.setScope} />}
      {scope === 'following' && (
        <RegularNotice
          regular={availability.current?.regular}
          text={t('sessionForm.followingHint')}
        />
      )}
      <Parts align={wide ? 'start' : undefined}>
        <Stack grow={wide}>{fields}</Stack>
        <Stack grow={wide}>{coach}</Stack>
      </Parts>
    </Page>
  );
}
