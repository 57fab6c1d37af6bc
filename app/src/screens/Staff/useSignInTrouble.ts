import type { Coach } from '@inhopp/contract/staff';
import { useNow } from '@/hooks/time/useNow';

type Trouble = 'locked' | 'inviteExpired' | 'passwordExpired';

/** What keeps an active coach from signing in. */
export function useSignInTrouble(coach: Coach): Trouble | undefined {
  const now = useNow();
  const { active, hasSignedIn, lockedUntil, passwordExpiresAt } = coach;

  if (!active) return undefined;
  if (passwordExpiresAt && Date.parse(passwordExpiresAt) <= now)
    return hasSignedIn ? 'passwordExpired' : 'inviteExpired';
  return lockedUntil && Date.parse(lockedUntil) > now ? 'locked' : undefined;
}
