import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardTitle, DateField, TextField } from '@/components/common';
import { GymPicker } from '@/components/features/directory/GymPicker';
import { Loaded, OnlineButton, Page } from '@/components/features/frame';
import { useClosureForm } from '@/hooks/planning/useClosureForm';
import { useAdminGym } from '@/hooks/planning/usePlanningGym';
import { useToday } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { ClosedPeriods } from './ClosedPeriods';
import { ClosurePreview } from './ClosurePreview';

export function CloseDaysScreen({ route }: RouteProps<'CloseDays'>): ReactElement {
  const { t } = useTranslation();
  const form = useClosureForm(useAdminGym(route.params?.gymId) ?? '');
  const { closure, set, preview } = form;
  const { gymId, from, to, reason } = closure;
  const today = useToday(gymId);

  return (
    <Page
      footer={
        <OnlineButton
          variant="danger"
          label={t(from && from === to ? 'closeDays.closeOne' : 'closeDays.closeSeveral')}
          disabled={!preview?.data || reason.length > limits.cancelReason}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Card>
        <CardTitle
          icon="calendar-close"
          hue="orange"
          title={t('closeDays.when')}
          detail={t('closeDays.whenHint')}
        />
        <GymPicker admin asField value={gymId} onChange={form.setGym} />
        <DateField
          label={t('closeDays.from')}
          value={from}
          min={today}
          onChange={(day) => set({ from: day, to: to < day ? day : to })}
        />
        <DateField
          label={t('closeDays.to')}
          hue="orange"
          value={to}
          min={from || today}
          error={form.periodError}
          onChange={(day) => set({ to: day })}
        />
        <TextField
          label={t('common.optional', { label: t('manage.reason') })}
          placeholder={t('manage.reasonHint')}
          limit={limits.cancelReason}
          returnKeyType="done"
          value={reason}
          onChangeText={(text) => set({ reason: text })}
        />
      </Card>
      {preview && (
        <Loaded
          query={preview}
          cards={2}
          empty={{ icon: 'calendar', title: t('closeDays.none'), text: t('closeDays.noneHint') }}
        >
          {(sessions) => <ClosurePreview sessions={sessions} />}
        </Loaded>
      )}
      <ClosedPeriods gymId={gymId} today={today} />
    </Page>
  );
}
