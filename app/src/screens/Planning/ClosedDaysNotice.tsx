import type { Availability } from '@inhopp/contract/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useDayList } from '@/components/features/planning/useDayList';

const effects = ['closedDates', 'skippedDates', 'restoredDates'] as const;

/** How closed days bear on a save. */
export function ClosedDaysNotice({ checks }: { checks: Availability | undefined }): ReactElement {
  const { t } = useTranslation();
  const dayList = useDayList();
  const sentences = effects.flatMap((effect) => {
    const days = checks?.[effect] ?? [];
    const count = days.length;
    return count > 0 ? t(`sessionForm.${effect}`, { count, dates: dayList(days) }) : [];
  });
  return <Notice kind="warning" icon="lock" text={sentences.join('\n')} />;
}
