import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Notice, Pill, Row, Text } from '@/components/common';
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

/** The same in a word, under a table's "Reached by". */
export function ReachCell({ coach: { reach } }: { coach: Coach }): ReactElement {
  const label = useTranslation().t(`coachPage.reach.${reach}`);
  if (reach === 'none') return <Pill hue="red" label={label} />;

  return (
    <Row gap="sm">
      <Icon name={looks[reach].icon} size="sm" tone="muted" />
      <Text>{label}</Text>
    </Row>
  );
}

export function ReachNotice({ coach }: { coach: Coach }): ReactElement | null {
  const { t } = useTranslation();
  if (coach.reach !== 'none' || statusOf(coach) !== 'active') return null;
  return (
    <Notice kind="warning" icon="bell-off" text={t('reach.coach.advice', { name: coach.name })} />
  );
}
