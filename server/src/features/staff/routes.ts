import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { limitAddress } from '../auth/addressLimit';
import { checkSetupCode } from '../auth/setupCodes';
import { chainUsage, renameChain } from './chain';
import { listCoaches } from './coachList';
import { coachPageRoutes } from './coachPageRoutes';
import { createConcept, deleteConcept, editConcept } from './concepts';
import { editCoach } from './editCoach';
import { createGym, deleteGym, editGym, takeOverGym } from './gyms';
import { inviteRoutes } from './inviteRoutes';
import { removeInvite } from './invites';
import { mailInvites } from './mailInvites';
import { removeTwoStep } from './recovery';
import { firstSteps, setUpChain } from './setup';

export const staff: Feature = {
  routes: [
    route('POST /setup/check', ({ db, body }) => checkSetupCode(db, body.code)),

    route('POST /setup', async (context) => {
      await limitAddress(context);
      return setUpChain(context.db, context.body);
    }),

    route('GET /setup/timezones', async () => Intl.supportedValuesOf('timeZone')),

    route('GET /admin/first-steps', ({ db, caller }) => firstSteps(db, caller)),

    route('GET /admin/coaches', (context) => listCoaches(context, context.caller)),

    ...inviteRoutes,

    writeRoute('PATCH /admin/coaches/:id', ({ tx, caller, params, body }) =>
      editCoach(tx, caller, params.id, body),
    ),

    writeRoute('DELETE /admin/coaches/:id', ({ tx, caller, params, body }) =>
      removeInvite(tx, caller, params.id, body.successors),
    ),

    ...coachPageRoutes,

    route('DELETE /admin/coaches/:id/2fa', (context) =>
      removeTwoStep(context, context.caller, context.params.id),
    ),

    writeRoute('PATCH /admin/chain', ({ tx, caller, body }) => renameChain(tx, caller, body.name)),

    route('GET /admin/chain/usage', ({ db, caller }) => chainUsage(db, caller)),

    writeRoute('POST /admin/gyms', ({ tx, caller, body }) => createGym(tx, caller, body)),

    writeRoute('PATCH /admin/gyms/:id', ({ tx, caller, params, body }) =>
      editGym(tx, caller, params.id, body),
    ),

    writeRoute('DELETE /admin/gyms/:id', ({ tx, caller, params }) =>
      deleteGym(tx, caller, params.id),
    ),

    writeRoute('POST /admin/gyms/:id/take-over', ({ tx, caller, params }) =>
      takeOverGym(tx, caller, params.id),
    ),

    writeRoute('POST /admin/concepts', ({ tx, caller, body }) => createConcept(tx, caller, body)),

    writeRoute('PATCH /admin/concepts/:id', ({ tx, caller, params, body }) =>
      editConcept(tx, caller, params.id, body),
    ),

    writeRoute('DELETE /admin/concepts/:id', ({ tx, caller, params }) =>
      deleteConcept(tx, caller, params.id),
    ),
  ],
  chores: [mailInvites],
};
