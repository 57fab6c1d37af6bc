import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';
import { useUpcomingEvents } from '@/hooks/planning/useEvents';

export function UpcomingEventsPill(): ReactElement | null {
  const { t } = useTranslation();
  const number = useUpcomingEvents().data?.length;
  return number ? <Pill hue="pink" label={t('events.upcoming', { number })} /> : null;
}
