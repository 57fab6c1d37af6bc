import { planningCalls } from '@inhopp/contract/planning';
import type { DateRange } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Sheet } from '@/components/common';
import { Submit } from '@/components/features/frame/Submit';
import { WhatComesBack } from '@/components/features/planning/WhatComesBack';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useForm } from '@/hooks/forms/useForm';
import { useDateWords } from '@/hooks/time/useDateWords';
import { reopenDays } from '@/store/closedDays';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { restorable } from '@/store/planning';
import { isDay } from '@/utils/days';
import { dotted } from '@/utils/dotted';

interface Props {
  gymId: string;
  /** The admin may reopen only a part of it. */
  period: DateRange;
  onClose: () => void;
}

export function ReopenSheet({ gymId, period, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { daySpan } = useDateWords();
  const { gym } = useDirectory();
  const form = useForm({
    schema: planningCalls['DELETE /admin/closures'].body,
    initial: { gymId, ...period, withCoach: true },
    fieldOf: { range_reversed: 'to' },
    async onSubmit(days, key) {
      const { length: count } = await reopenDays(days, key);
      toast.success(t('closeDays.reopened', { count }));
      onClose();
    },
  });
  const { from, to, withCoach } = form.values;
  const isPeriod = isDay(from) && isDay(to) && from <= to;
  const preview = useResource(restorable, isPeriod ? { gymId, from, to } : null);
  const several = period.from < period.to;

  return (
    <Sheet
      icon="door"
      hue="green"
      title={t(several ? 'closeDays.reopenSeveral' : 'closeDays.reopenOne')}
      subtitle={dotted(gym(gymId).name, daySpan(period))}
      onClose={onClose}
      footer={
        <Submit
          form={form}
          label={t(from === to ? 'closeDays.openOne' : 'closeDays.openSeveral')}
        />
      }
    >
      {several &&
        (['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            label={t(`closeDays.${end}`)}
            min={period.from}
            max={period.to}
            value={form.values[end]}
            error={form.errors[end]}
            onChange={(day) => form.set({ [end]: day })}
          />
        ))}
      {isPeriod && (
        <WhatComesBack
          preview={preview}
          withCoach={withCoach}
          onChange={(on) => form.set({ withCoach: on })}
        />
      )}
    </Sheet>
  );
}
