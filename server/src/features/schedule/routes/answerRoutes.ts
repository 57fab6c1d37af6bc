import { route, writeRoute, type Route } from '../../../platform/http/route';
import { decline, declineSeveral, markSeen, takeBackDeclines, whoWasAsked } from '../answers';
import { onSession, onSessions } from './onSession';

export const answerRoutes: Route[] = [
  writeRoute('POST /sessions/:id/decline', (call) =>
    onSession(call, (change, session) => decline(change, call.caller, session)),
  ),
  writeRoute('DELETE /sessions/:id/decline', (call) =>
    onSession(call, (change, session) => takeBackDeclines(change, call.caller, [session])),
  ),
  writeRoute('POST /me/openings/decline', async (call) => {
    await onSessions(call, (change, sessions) => declineSeveral(change, call.caller, sessions));
  }),
  writeRoute('DELETE /me/openings/decline', (call) =>
    onSessions(call, (change, sessions) => takeBackDeclines(change, call.caller, sessions)),
  ),
  writeRoute('POST /me/openings/seen', ({ tx, caller, body }) =>
    markSeen(tx, caller, body.sessionIds),
  ),
  route('GET /sessions/:id/asked', (call) => whoWasAsked(call, call.caller, call.params.id)),
];
