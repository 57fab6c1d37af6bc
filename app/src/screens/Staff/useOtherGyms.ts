import type { Gym } from '@inhopp/contract/directory';
import { useDirectory } from '@/hooks/common/useDirectory';

/** Those of a coach's gyms that I do not run. With any, their whole account is not mine to change. */
export function useOtherGyms(gymIds: string[]): Gym[] {
  const { gyms, myGyms } = useDirectory();
  return gyms.filter((gym) => gymIds.includes(gym.id) && !myGyms.includes(gym));
}
