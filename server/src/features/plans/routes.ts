import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { found } from '../../platform/problem';
import { searchBank } from './bankSql';
import { findReadablePlan, plansOf, substitutesWith } from './planSql';
import { copyPlan, deletePlan, sanitiseEdit, savePlan, type FollowPlanChange } from './rules';

/** The schedule builds on plans, so its part in an edit is handed in rather than imported. */
export const plans = (followPlanChange: FollowPlanChange): Feature => ({
  routes: [
    route('GET /plans', ({ db, caller }) => plansOf(db, caller.id)),

    route('GET /plans/:id', async ({ db, caller, params }) =>
      found(await findReadablePlan(db, caller, params.id)),
    ),

    route('PUT /plans/:id', ({ caller, params, query, body, transact }) => {
      const edit = sanitiseEdit(body);
      return transact((tx) =>
        savePlan({ tx, caller, followPlanChange }, params.id, edit, query.waitedMs),
      );
    }),

    writeRoute('DELETE /plans/:id', ({ tx, caller, params, query }) =>
      deletePlan({ tx, caller, followPlanChange }, params.id, query),
    ),

    route('GET /plans/:id/substitutes', async ({ db, caller, params }) => {
      const plan = await findReadablePlan(db, caller, params.id);
      return substitutesWith(db, found(plan?.ownerId === caller.id ? plan : undefined));
    }),

    writeRoute('POST /plans/:id/copy', (write) => copyPlan(write, write.params.id)),

    route('GET /bank', ({ db, caller, query }) => searchBank(db, caller.chainId, query)),
  ],
});
