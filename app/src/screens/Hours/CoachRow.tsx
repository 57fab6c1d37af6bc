import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common';
import { dotted, noWrap } from '@/utils/dotted';
import { asHours, counts } from '@/utils/hours';
import { AmountRow } from './AmountRow';
import type { NamedHours } from './HoursTable';
import { LateChangePill } from './LateChangePill';

export function CoachRow({
  coach,
  onPress,
}: {
  coach: NamedHours;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const figures = counts
    .filter((name) => coach[name] > 0)
    .map((name) => noWrap(t(`hours.counted.${name}`, { count: coach[name] })));

  return (
    <AmountRow
      leading={<Avatar id={coach.coachId} name={coach.name} />}
      title={coach.name}
      detail={dotted(...figures)}
      trailing={<LateChangePill changes={coach} />}
      amount={asHours(coach.minutes)}
      onPress={onPress}
    />
  );
}
