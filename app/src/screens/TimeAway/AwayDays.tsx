import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, CardTitle, DateField } from '@/components/common';
import type { AwayForm } from '@/hooks/schedule/useAwayForm';
import { useToday } from '@/hooks/time/useNow';

export function AwayDays({ form, title }: { form: AwayForm; title: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { from, to } = form.values;

  return (
    <Card>
      <CardTitle icon="sun" hue="yellow" title={title} detail={t('timeAway.whenHint')} />

      <DateField
        label={t('timeAway.from')}
        value={from}
        min={today}
        error={form.errors.from}
        onChange={form.setFrom}
      />
      <DateField
        label={t('timeAway.to')}
        hue="orange"
        value={to}
        min={from || today}
        error={form.errors.to}
        onChange={(day) => form.set({ to: day })}
      />
      <Caption>{t('timeAway.effect')}</Caption>
    </Card>
  );
}
