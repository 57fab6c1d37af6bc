import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardTitle, DateField, Notice } from '@/components/common';
import { Page } from '@/components/features/frame';
import { useAction } from '@/hooks/forms/useAction';
import { useAdminGym } from '@/hooks/planning/usePlanningGym';
import { useToday } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { useResource } from '@/store/loader';
import { plannedWeeks, shareTimetable, type ExportedPeriod } from '@/store/timetable';
import { weekOf } from '@/utils/days';
import { GymScope } from './GymScope';
import { ImportFooter } from './ImportFooter';

export function ExportTimetableScreen({ route }: RouteProps<'ExportTimetable'>): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Partial<ExportedPeriod>>({
    gymId: useAdminGym(route.params?.gymId),
  });
  const { gymId } = chosen;
  const today = useToday(gymId);
  const lastMonday = useResource(plannedWeeks, { gymId }).data?.at(-1)?.monday ?? today;
  const { from = weekOf(today).from, to = weekOf(lastMonday > today ? lastMonday : today).to } =
    chosen;
  const download = useAction(shareTimetable, { inline: true });

  function set(change: Partial<ExportedPeriod>): void {
    download.clear();
    setChosen({ ...chosen, ...change });
  }

  return (
    <Page
      footer={
        <ImportFooter
          flow={download}
          label={t('terms.export.download')}
          question={from && to ? undefined : 'term'}
          onPress={() => download.run({ gymId, from, to })}
        />
      }
    >
      <Card>
        <CardTitle
          icon="spreadsheet"
          hue="green"
          title={t('terms.export.title')}
          detail={t('terms.export.text')}
        />
        <GymScope value={gymId} onChange={(id) => set({ gymId: id })} />
        <DateField
          label={t('timetable.dates.first')}
          value={from}
          onChange={(day) => set({ from: day })}
        />
        <DateField
          label={t('timetable.dates.last')}
          hue="orange"
          value={to}
          min={from || undefined}
          onChange={(day) => set({ to: day })}
        />
      </Card>
      <Notice text={t('terms.export.hint')} />
    </Page>
  );
}
