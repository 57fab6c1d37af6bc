import { usePlanningDefaults } from '@/store/planning';
import { useMe } from '@/store/signIn';

/** The gym that a link names, or else the one last chosen, as long as it is one of mine. */
export function usePlanningGym(linked: string | undefined): string | undefined {
  const { gymIds } = useMe();
  const lastChosen = usePlanningDefaults(({ gymId }) => gymId);
  return [linked, lastChosen].find((id) => id && gymIds.includes(id)) ?? gymIds[0];
}
