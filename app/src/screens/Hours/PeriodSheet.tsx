import { daysBetween } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { DateRange } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Sheet } from '@/components/common';
import { isDay } from '@/utils/days';

interface Props {
  period: DateRange;
  onChange: (period: DateRange) => void;
  onClose: () => void;
}

export function PeriodSheet({ period, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState(period.from);
  const [to, setTo] = useState(period.to);
  const days = daysBetween(from, to);
  const error =
    (days < 0 && t('refusals.range_reversed')) ||
    (days > limits.rangeDays && t('refusals.range_too_long', { days: limits.rangeDays })) ||
    undefined;

  function show(): void {
    onChange({ from, to });
    onClose();
  }

  return (
    <Sheet
      title={t('hours.period.title')}
      icon="calendar"
      hue="blue"
      onClose={onClose}
      footer={
        <Button
          label={t('hours.period.show')}
          disabled={!isDay(from) || !isDay(to) || !!error}
          onPress={show}
        />
      }
    >
      <DateField label={t('hours.period.from')} value={from} onChange={setFrom} />
      <DateField
        label={t('hours.period.to')}
        hue="orange"
        value={to}
        error={error}
        onChange={setTo}
      />
    </Sheet>
  );
}
