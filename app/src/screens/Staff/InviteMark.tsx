import { dayMs } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { statusOf } from '@/store/coaches';

const looks = {
  sending: { hue: 'blue', icon: 'mail' },
  delayed: { hue: 'yellow', icon: 'hourglass' },
  failed: { hue: 'red', icon: 'error' },
  needs_slip: { hue: 'yellow', icon: 'key' },
} as const;

/** When an unused invite went out, or why it has not. */
export function InviteMark({ coach }: { coach: Coach }): ReactElement | null {
  const { t } = useTranslation();
  const { relative } = useDateWords();
  const now = useNow();
  const { inviteState, passwordExpiresAt } = coach;
  if (inviteState)
    return <Pill {...looks[inviteState]} label={t(`invites.state.${inviteState}`)} />;

  const expiresAt = passwordExpiresAt ? Date.parse(passwordExpiresAt) : 0;
  if (statusOf(coach) !== 'invited' || expiresAt <= now) return null;
  const sentAt = expiresAt - limits.temporaryPasswordDays * dayMs;
  const when = relative(Math.min(sentAt, now), now).toLowerCase();
  return <Pill hue="blue" label={t('invites.state.sent', { when })} />;
}
