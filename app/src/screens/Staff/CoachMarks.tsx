import { daysBetween } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import { runsGym } from '@inhopp/contract/rights';
import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { useMe } from '@/store/signIn';
import { InviteMark } from './InviteMark';
import { useSignInTrouble } from './useSignInTrouble';

/** Their time away, if it has begun or begins within the next weeks. */
export const awaySoon = ({ active, away }: Coach, today: string): Coach['away'] =>
  active && away && away.to >= today && daysBetween(today, away.from) <= limits.outlookDays
    ? away
    : null;

/** What an admin should notice of a coach, as pills for a row that wraps. */
export function CoachMarks({ coach }: { coach: Coach }): ReactElement {
  const { t } = useTranslation();
  const { dayAndMonth } = useDateWords();
  const me = useMe();
  const today = useToday();
  const trouble = useSignInTrouble(coach);
  const away = awaySoon(coach, today);

  return (
    <>
      {coach.adminGymIds.some((id) => runsGym(me, id)) && (
        <Pill hue="purple" label={t('frame.admin')} />
      )}
      {me.id === coach.id && <Pill solid hue="blue" label={t('common.you')} />}
      <InviteMark coach={coach} />
      {trouble && <Pill hue="red" label={t(`coaches.trouble.${trouble}.mark`)} />}
      {away &&
        (away.from <= today ? (
          <Pill hue="yellow" label={t('coachPage.awayUntil', { day: dayAndMonth(away.to) })} />
        ) : (
          <Pill label={t('coachPage.awayFrom', { day: dayAndMonth(away.from) })} />
        ))}
    </>
  );
}
