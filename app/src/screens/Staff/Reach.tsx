import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Pill } from '@/components/common';
import { statusOf } from '@/store/coaches';

const looks = {
  push: { icon: 'bell', hue: 'grey' },
  email: { icon: 'mail', hue: 'grey' },
  none: { icon: 'bell-off', hue: 'red' },
} as const;

/** How a request gets to the coach while their app is closed. */
export function ReachPill({ coach: { active, reach } }: { coach: Coach }): ReactElement | false {
  const { t } = useTranslation();
  return active && <Pill {...looks[reach]} label={t(`reach.coach.${reach}`)} />;
}

export function ReachNotice({ coach }: { coach: Coach }): ReactElement | null {
  const { t } = useTranslation();
  if (coach.reach !== 'none' || statusOf(coach) !== 'active') return null;
  return (
    <Notice kind="warning" icon="bell-off" text={t('reach.coach.advice', { name: coach.name })} />
  );
}
