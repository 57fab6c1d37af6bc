import { limits } from '@inhopp/contract/limits';
import type { LaterGaps } from '@inhopp/contract/swaps';
import { planningApi } from '@/api/services/planning';
import { capacity } from '@/config/capacity';
import { definePages, defineResource } from './loader';
import { loadRows } from './sessions/lists';

/** An admin's unstaffed sessions and open swaps of the next two weeks, soonest first. */
export const attention = defineResource({
  name: 'attention',
  load: () => loadRows(planningApi.attention),
  storedPart: (list) => list.slice(0, capacity.storedOpenings),
});

/** Those beyond, by series. Each goes by the id of its first session. */
export const laterGaps = definePages<LaterGaps & { id: string }>({
  name: 'laterGaps',
  pageSize: limits.gapPage,
  async loadPage(_, last) {
    const page = await planningApi.laterGaps({ after: last?.session.start, afterId: last?.id });
    return page.map((gaps) => ({ ...gaps, id: gaps.session.id }));
  },
});
