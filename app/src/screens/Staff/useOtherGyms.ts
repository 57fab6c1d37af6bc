import type { Gym } from '@inhopp/contract/directory';
import { useDirectory } from '@/hooks/common/useDirectory';

/** A coach's gyms that I do not run. If there are any, I cannot change their account. */
export function useOtherGyms(gymIds: string[]): Gym[] {
  const { gyms, adminGyms } = useDirectory();
  return gyms.filter((gym) => gymIds.includes(gym.id) && !adminGyms.includes(gym));
}
