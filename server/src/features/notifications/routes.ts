import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { registerDevice, unregisterDevice } from './devices';
import { countUnread, dropOldNotices, markRead, readInbox, readNotice } from './inbox';
import { pushToChannel, pushToPhone } from './phoneJobs';
import { changePrefs, readPrefs } from './prefs';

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
      changePrefs(tx, caller.id, body),
    ),
    writeRoute('POST /devices', ({ tx, caller, body }) =>
      registerDevice(tx, caller.signInId, body),
    ),
    route('DELETE /devices', ({ db, caller }) => unregisterDevice(db, caller.signInId)),
  ],
  jobs: [pushToChannel, pushToPhone],
  chores: [{ name: 'drop old notifications', everySeconds: 3600, run: dropOldNotices }],
};
