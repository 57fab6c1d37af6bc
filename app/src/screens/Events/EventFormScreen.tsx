import { eventInputSchema, type EventInput } from '@inhopp/contract/events';
import { limits } from '@inhopp/contract/limits';
import { runsGym } from '@inhopp/contract/rights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  IconButton,
  Row,
  TextField,
  TimeField,
  ToggleRow,
} from '@/components/common';
import { GymPicker } from '@/components/features/directory/GymPicker';
import { Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { WithRecord } from '@/components/features/frame/WithRecord';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useForm } from '@/hooks/forms/useForm';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useInitialValues } from '@/hooks/forms/useInitialValues';
import { useAdminGym } from '@/hooks/planning/usePlanningGym';
import { useToday } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { deleteEvent, editEvent, events, postEvent } from '@/store/events';
import { confirm, toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { useMe } from '@/store/signIn';
import { blankDraft, draftOf, editOf, lasting, startingOn } from './eventDraft';

function EventForm({ id, initial }: { id?: string; initial: EventInput }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: eventInputSchema,
    initial,
    fieldOf: { end_before_start: 'endTime', range_in_past: 'date', time_does_not_exist: 'date' },
    async onSubmit(input, idempotencyKey): Promise<void> {
      await (id ? editEvent(id, editOf(before, input)) : postEvent(input, idempotencyKey));
      toast.success(t(id ? 'events.saved' : 'events.posted'));
      leave();
    },
  });
  const { values, set, errors } = form;
  const before = useInitialValues(form, initial);
  const leave = useLeaveGuard(form.dirty);
  const removal = useAction(async (eventId: string) => {
    await deleteEvent(eventId);
    toast.success(t('events.deleted'));
    leave();
  });

  async function askToDelete(eventId: string): Promise<void> {
    const confirmed = await confirm({
      title: t('events.deleteTitle'),
      text: t('events.deleteText', { title: initial.title }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) await removal.run(eventId);
  }

  return (
    <Page
      title={t(id ? 'events.edit' : 'events.add')}
      actions={
        !!id && (
          <IconButton
            icon="delete"
            hue="red"
            label={t('events.delete')}
            busy={removal.busy}
            onPress={() => askToDelete(id)}
          />
        )
      }
      footer={<Submit form={form} label={t(id ? 'common.save' : 'events.post')} />}
    >
      <Card>
        <TextField {...form.field('title')} label={t('events.title')} limit={limits.eventTitle} />
        <GymPicker admin asField {...form.choice('gymId')} />
        <TextField
          {...form.field('place')}
          label={t('common.optional', { label: t('events.place') })}
          icon="pin"
          hue="purple"
          limit={limits.eventPlace}
        />
      </Card>
      <Card>
        <DateField
          label={t('events.date')}
          value={values.date}
          error={errors.date}
          onChange={(date) => set(startingOn(date, values))}
        />
        <Row align="start">
          <TimeField grow label={t('events.start')} {...form.choice('startTime')} />
          <TimeField grow hue="orange" label={t('events.end')} {...form.choice('endTime')} />
        </Row>
        <ToggleRow
          title={t('events.severalDays')}
          value={values.endDate !== undefined}
          onChange={(on) => set(lasting(on, values))}
        />
        {values.endDate !== undefined && (
          <DateField
            label={t('events.lastDay')}
            {...form.choice('endDate')}
            value={values.endDate}
            min={values.date || undefined}
          />
        )}
      </Card>
      <Card>
        <TextField
          {...form.field('description')}
          multiline
          label={t('common.optional', { label: t('events.description') })}
          limit={limits.eventDescription}
        />
      </Card>
    </Page>
  );
}

export function EventFormScreen({ route: { params } }: RouteProps<'EventForm'>): ReactElement {
  const { gym, ready } = useDirectory();
  const query = useResource(events);
  const gymId = useAdminGym(params?.gymId) ?? '';
  const today = useToday(gymId);
  const me = useMe();
  const editable = query.data?.filter((event) => runsGym(me, event.gymId));

  if (!params?.id) return <EventForm initial={blankDraft(gymId, today)} />;
  return (
    // The times cannot be shown before the gym's time zone is known.
    <WithRecord id={params.id} from={{ ...query, data: ready ? editable : undefined }}>
      {(event) => <EventForm id={event.id} initial={draftOf(event, gym(event.gymId).timezone)} />}
    </WithRecord>
  );
}
