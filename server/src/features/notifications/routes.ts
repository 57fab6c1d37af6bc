import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { registerDevice, unregisterDevice } from './devices';
import { countUnread, dropOldNotices, markRead, readInbox, readNotice } from './inbox';
import { mailChore } from './mail/chore';
import { unsubscribe } from './mail/unsubscribe';
import { changePrefs, readPrefs } from './prefs';
import { pushToChannel, pushToDevice } from './pushJobs';
import { ownReach } from './reach';
import { sendTest } from './sendTest';

export const notifications: Feature = {
  routes: [
    route('GET /notifications', ({ db, caller, query }) => readInbox(db, caller.id, query.before)),
    route('GET /notifications/unread', ({ db, caller }) => countUnread(db, caller.id)),
    route('GET /notifications/:id/sessions', ({ db, caller, params }) =>
      readNotice(db, caller, params.id),
    ),
    writeRoute('POST /notifications/:id/read', ({ tx, caller, params, body }) =>
      markRead(tx, caller.id, params.id, body.andOlder),
    ),
    route('GET /me/notification-prefs', ({ db, caller }) => readPrefs(db, caller.id)),
    writeRoute('PATCH /me/notification-prefs', ({ tx, caller, body }) =>
      changePrefs(tx, caller, body),
    ),
    route('GET /me/reach', (context) => ownReach(context, context.caller)),
    route('POST /me/reach/test', async (context) => ({
      sentBy: await sendTest(context, context.caller),
    })),
    writeRoute('POST /unsubscribe', ({ tx, query }) => unsubscribe(tx, query.token)),
    // Mail scanners open every link, so only the POST may change anything.
    route('GET /unsubscribe', async ({ response }) =>
      response.redirect('/app/notification-settings'),
    ),
    writeRoute('POST /devices', (context) => registerDevice(context, context.body)),
    writeRoute('DELETE /devices', ({ tx, caller }) => unregisterDevice(tx, caller)),
  ],
  jobs: [pushToChannel, pushToDevice],
  chores: [mailChore, { name: 'drop old notifications', everySeconds: 3600, run: dropOldNotices }],
};
