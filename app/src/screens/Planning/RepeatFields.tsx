import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DateField, ToggleRow } from '@/components/common';
import type { SessionForm } from '@/hooks/planning/useSessionForm';
import { useDateWords } from '@/hooks/time/useDateWords';
import { usePlanningDefaults } from '@/store/planning';
import { repeatRange, suggestedEnd, weeklyCount } from '@/utils/sessionDraft';
import { ClosedDaysNotice } from './ClosedDaysNotice';
import { RegularNotice } from './RegularNotice';

interface Props {
  form: SessionForm;
  /** The session already repeats, so weeks are added after its last one. */
  extending: boolean;
}

export function RepeatFields({ form, extending }: Props): ReactElement {
  const { values, errors, set, availability } = form;
  const { t } = useTranslation();
  const words = useDateWords();
  const termEnd = usePlanningDefaults((defaults) => defaults.termEnd);
  const { date, repeatUntil } = values;
  const summary =
    repeatUntil && weeklyCount(values) > 1
      ? t('sessionForm.repeats', { day: words.dayAndMonth(repeatUntil), count: form.weeksHeld })
      : undefined;

  return (
    <Card compact gap="sm">
      <ToggleRow
        icon="repeat"
        hue="teal"
        title={t(extending ? 'sessionForm.extend' : 'sessionForm.repeat')}
        detail={extending ? t('sessionForm.extendHint') : summary}
        value={repeatUntil !== null}
        onChange={(on) => set({ repeatUntil: on ? suggestedEnd(date, termEnd) : null })}
      />
      {repeatUntil !== null && (
        <DateField
          {...repeatRange(date)}
          label={t('sessionForm.lastDay')}
          hue="teal"
          value={repeatUntil}
          error={errors.repeatUntil}
          onChange={(day) => set({ repeatUntil: day })}
        />
      )}
      {!!repeatUntil && <ClosedDaysNotice checks={availability.current} />}
      {!!repeatUntil && extending && form.scope === 'one' && (
        <RegularNotice regular={availability.current?.regular} text={t('sessionForm.newWeeks')} />
      )}
    </Card>
  );
}
