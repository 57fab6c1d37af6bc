import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Notice, Row, Text } from '@/components/common';
import { statusOf } from '@/store/coaches';

const looks = {
  push: { icon: 'bell', tone: 'muted' },
  email: { icon: 'mail', tone: 'muted' },
  none: { icon: 'bell-off', tone: 'red' },
} as const;

/** How a request gets to the coach while their app is closed. */
export function ReachLine({ coach: { active, reach } }: { coach: Coach }): ReactElement | false {
  const { t } = useTranslation();
  const { icon, tone } = looks[reach];

  return (
    active && (
      <Row gap="xs">
        <Icon name={icon} size="xs" tone={tone} />
        <Text variant="caption" tone={tone} bold={reach === 'none'} grow>
          {t(`reach.coach.${reach}`)}
        </Text>
      </Row>
    )
  );
}

export function ReachNotice({ coach }: { coach: Coach }): ReactElement | null {
  const { t } = useTranslation();
  if (coach.reach !== 'none' || statusOf(coach) !== 'active') return null;
  return (
    <Notice kind="warning" icon="bell-off" text={t('reach.coach.advice', { name: coach.name })} />
  );
}
