import { usePlanningDefaults } from '@/store/planning';
import { useMe } from '@/store/signIn';

function useGymAmong(gymIds: string[], linked: string | undefined): string | undefined {
  const remembered = usePlanningDefaults(({ gymId }) => gymId);
  return [linked, remembered].find((id) => id && gymIds.includes(id)) ?? gymIds[0];
}

/** The gym that a link names, or else the one last chosen, as long as it is one of mine. */
export const usePlanningGym = (linked: string | undefined): string | undefined =>
  useGymAmong(useMe().gymIds, linked);

/** The same, among the gyms that I run. */
export const useAdminGym = (linked: string | undefined): string | undefined =>
  useGymAmong(useMe().adminGymIds, linked);
