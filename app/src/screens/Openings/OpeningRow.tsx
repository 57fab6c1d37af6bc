import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';
import { AwayPill } from '@/components/features/schedule/AwayPill';
import { SessionRow } from '@/components/features/schedule/SessionRow';
import type { ListedOpening } from '@/hooks/schedule/useSteadyOpenings';
import { useHeldSession } from '@/store/sessions';
import { seeksCoach } from '@/utils/sessionRules';

export const OpeningRow = memo(function OpeningRow({
  opening,
}: {
  opening: ListedOpening;
}): ReactElement {
  const { t } = useTranslation();
  const { away, atGymFrom, atGymUntil, closed } = opening;
  const session = useHeldSession(opening.session.id) ?? opening.session;

  if (!seeksCoach(session)) return <SessionRow showGym session={session} />;
  if (closed)
    return (
      <SessionRow
        showGym
        withoutTake
        session={session}
        marks={<Pill label={t('openings.closed')} />}
      />
    );

  return (
    <SessionRow
      showGym
      session={session}
      marks={
        <>
          {!!(atGymUntil ?? atGymFrom) && <Pill hue="green" label={t('openings.nextToMine')} />}
          {away && <AwayPill />}
        </>
      }
    />
  );
});
