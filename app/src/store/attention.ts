import { planningApi } from '@/api/services/planning';
import { capacity } from '@/config/capacity';
import { defineResource } from './loader';
import { loadRows } from './sessions/lists';

/** An admin's unstaffed sessions and open swaps, soonest first. */
export const attention = defineResource({
  name: 'attention',
  load: () => loadRows(planningApi.attention),
  storedPart: (list) => list.slice(0, capacity.storedOpenings),
});
