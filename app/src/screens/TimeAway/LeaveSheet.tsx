import { addDays, daysBetween } from '@inhopp/contract/days';
import { dateRangeSchema, type DateRange } from '@inhopp/contract/sessions';
import type { Cover } from '@inhopp/contract/swaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ChipRow, DateField, ListCard, ListRow, Notice } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { FormSheet } from '@/components/features/frame/FormSheet';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useForm } from '@/hooks/forms/useForm';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useToday } from '@/hooks/time/useNow';
import { changeLeave, enterLeave, leavePreview } from '@/store/coachPage';
import { explain } from '@/store/failures';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';
import { firstName } from '@/utils/firstName';
import { Outlook } from './AwaySession';

interface Props {
  coachId: string;
  /** With an id, the period that is being changed. By default it is today alone. */
  period?: DateRange & { id?: string };
  onClose: () => void;
}

const usualLengths = [1, 3, 7, 14];

function MissedSession({ cover }: { cover: Cover }): ReactElement {
  const { concept, when, gymName } = useSessionWords()(cover.session);

  return (
    <ListRow
      bold
      title={capitalised(when)}
      detail={dotted(concept.name, gymName)}
      trailing={<Outlook cover={cover} />}
    />
  );
}

/** An admin enters a coach's time away, as at a sick call. */
export function LeaveSheet({ coachId, period, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { personName, gyms, adminGyms } = useDirectory();
  const name = firstName(personName(coachId));
  const today = useToday();
  const form = useForm({
    schema: dateRangeSchema,
    initial: { from: period?.from ?? today, to: period?.to ?? today },
    fieldOf: { range_reversed: 'to', range_too_long: 'to', range_in_past: 'to' },
    async onSubmit(days, key): Promise<void> {
      await (period?.id ? changeLeave(period.id, days, key) : enterLeave(coachId, days, key));
      toast.success(t('timeAway.saved', { count }));
      onClose();
    },
  });

  const { from, to } = form.values;
  const length = from && to ? daysBetween(from, to) + 1 : null;
  const preview = useResource(leavePreview, length === null ? null : { id: coachId, from, to });
  const badPeriod = preview.error?.status === 400 ? explain(preview.error) : undefined;
  const count = preview.data?.filter(({ session }) => !session.swap).length ?? 0;

  return (
    <FormSheet
      tall
      icon="sun"
      hue="yellow"
      title={t('coachPage.leave.title', { name })}
      form={form}
      submitLabel={t('coachPage.leave.save', { count })}
      onClose={onClose}
    >
      <ChipRow
        wrap
        label={t('coachPage.leave.length')}
        options={usualLengths.map((days) => ({
          value: days,
          label:
            days < 7
              ? t('coachPage.leave.days', { count: days })
              : t('coachPage.leave.weeks', { count: days / 7 }),
        }))}
        value={length}
        onChange={(days: number) =>
          form.set({ from: from || today, to: addDays(from || today, days - 1) })
        }
      />
      <DateField
        {...form.choice('from')}
        label={t('timeAway.from')}
        onChange={(day) => form.set({ from: day, to: to < day ? day : to })}
      />
      <DateField
        {...form.choice('to')}
        label={t('timeAway.to')}
        hue="orange"
        min={from > today ? from : today}
        error={form.errors.to ?? badPeriod}
      />
      <Caption>
        {t('coachPage.leave.effect', { name })}
        {gyms.length > adminGyms.length && ` ${t('coachPage.leave.otherGyms')}`}
      </Caption>
      {length !== null && !badPeriod && (
        <Loaded query={preview} cards={1}>
          {(covers) =>
            covers.length > 0 ? (
              <ListCard>
                {covers.map((cover) => (
                  <MissedSession key={cover.session.id} cover={cover} />
                ))}
              </ListCard>
            ) : (
              <Notice kind="neutral" text={t('coachPage.leave.noSessions', { name })} />
            )
          }
        </Loaded>
      )}
    </FormSheet>
  );
}
