import { onSignInRefused } from '@/api/client';
import { signInApi } from '@/api/services/signIn';
import { onBackOnline } from '@/services/connectivity';
import { onForeground } from '@/services/foreground';
import { catchInstallOffer } from '@/services/homeScreen';
import { tray } from '@/services/push/tray';
import { eraseSharedFiles } from '@/services/shareFile';
import { keepSocketOpen, onServerEvent } from '@/services/socket';
import { onTokenChangeInOtherTab } from '@/services/token';
import { cache } from '@/services/userStorage';
import { attention, laterGaps } from './attention';
import { channelList, channelMembers, countMessage, putUnread } from './chat/channels';
import { restoreDraftPictures } from './chat/drafts';
import { catchUp, checkUnsent, putMessage } from './chat/messages';
import {
  dropOutgoing,
  failRefused,
  onUnacknowledged,
  resendWaiting,
  restoreOutgoingPictures,
  stopSending,
} from './chat/outbox';
import { closurePreview, invalidateClosedDays } from './closedDays';
import { dropCoach } from './coaches';
import { invalidateTeam } from './coachPage';
import {
  directory,
  dropConcept,
  dropGym,
  dropPerson,
  putChain,
  putConcept,
  putGym,
  putPerson,
} from './directory';
import { dropEvent, putEvent } from './events';
import { answerQuestion, dismissToast } from './feedback';
import { chainUsage } from './gyms';
import { invalidateHours } from './hours';
import { dropNotices, inbox, putNotice, showAsRead } from './inbox';
import { onAccessChange, onUserChange, whileSignedIn } from './lifecycle';
import { updateDistantSession } from './myCalendar';
import { openings, updateOpenings } from './openings';
import { availability, defaultsKey, followingSessions, restorable } from './planning';
import { dropPlan, isPlanKey, mirrorPlansOnDevice, putPlan, savedPlans } from './plans/saved';
import { keepPlansSynced } from './plans/sync';
import { pushPrefs } from './push/prefs';
import { myReach } from './push/reach';
import { dismissIfErased, dismissNotices, dismissReadMessages } from './push/tidyTray';
import * as sessions from './sessions/sync';
import { keepOnlyGyms } from './sessions/table';
import { firstSteps } from './setup';
import { currentUser, followOtherTab, leave, putMe, watchProfile } from './signIn';
import { retrySignOuts } from './signOuts';
import { invalidateSwaps, whoWasAsked } from './swaps';
import { awayPreview, timeAway } from './timeAway';

/** Everything that the stores react to. Called once, before the sign-in is restored. */
export function subscribeStores(): void {
  // Sign-in
  whileSignedIn(() => keepSocketOpen(signInApi.socketTicket));
  whileSignedIn(watchProfile);
  onServerEvent('me_changed', ({ user }) => putMe(user));
  onSignInRefused(({ code }) => void leave(code === 'deactivated' ? code : 'signed_out'));
  onTokenChangeInOtherTab(followOtherTab);

  // Sign-out. The next user must find none of this one's files, notifications or questions.
  whileSignedIn(() => eraseSharedFiles);
  whileSignedIn(() => tray.clear);
  onUserChange(dismissToast);
  onUserChange(() => answerQuestion(false));
  onBackOnline(retrySignOuts);
  onForeground(retrySignOuts);

  // Gyms, concepts and people
  whileSignedIn(() => directory.watch());
  onServerEvent('chain_changed', ({ chain }) => putChain(chain));
  onServerEvent('gym_changed', ({ gym }) => putGym(gym));
  onServerEvent('gym_removed', ({ id }) => dropGym(id));
  onServerEvent('concept_changed', ({ concept }) => putConcept(concept));
  onServerEvent('concept_removed', ({ id }) => dropConcept(id));
  for (const type of ['gym_changed', 'person_removed'] as const)
    onServerEvent(type, () => chainUsage.invalidate());
  onServerEvent('coaches_stale', invalidateTeam);
  onServerEvent('person_changed', ({ person }) => {
    putPerson(person);
    channelMembers.invalidate();
    firstSteps.invalidate(() => !firstSteps.peek()?.hasCoaches);
  });
  onServerEvent('people_stale', () => {
    for (const resource of [directory, channelMembers, firstSteps]) resource.invalidate();
  });
  onServerEvent('person_removed', ({ id }) => {
    dropPerson(id);
    dropCoach(id);
    channelMembers.invalidate();
  });

  // The schedule
  whileSignedIn(() => sessions.upcoming.watch());
  onServerEvent('ready', sessions.prefetchSessions);
  onServerEvent('sessions_changed', (event) => sessions.receiveSessions(event.sessions));
  onServerEvent('sessions_left', ({ ids }) => sessions.dropSessions(ids));
  onServerEvent('closed_days_changed', ({ gymId }) => invalidateClosedDays(gymId));
  onServerEvent('schedule_stale', ({ gymId }) => sessions.invalidateGym(gymId));
  onAccessChange(() => keepOnlyGyms(currentUser()?.gymIds ?? []));
  sessions.onScheduleChange((changed) => {
    updateOpenings(changed);
    updateDistantSession(changed);
    invalidateSwaps(changed);
    invalidateTeam();
    invalidateHours();
    attention.invalidate();
    laterGaps.invalidate();
    availability.invalidate();
    awayPreview.invalidate();
    closurePreview.invalidate();
    restorable.invalidate();
    followingSessions.invalidate();
    firstSteps.invalidate(() => !firstSteps.peek()?.hasSessions);
  });
  // A session that passes from me to another frees its time, which only the notification tells.
  onServerEvent('notification', ({ notification: { parts } }) => {
    if (
      parts.some(({ kind }) =>
        ['swap_taken', 'traded_away', 'given_back', 'unassigned', 'excused'].includes(kind),
      )
    )
      openings.invalidate();
  });
  onServerEvent('declines_changed', () => openings.invalidate());
  onServerEvent('time_away_changed', () => {
    timeAway.invalidate();
    openings.invalidate();
  });
  onServerEvent('answers_changed', ({ sessionIds }) => {
    whoWasAsked.invalidate((id) => sessionIds.includes(id));
    availability.invalidate();
  });

  // Plans
  whileSignedIn(mirrorPlansOnDevice);
  whileSignedIn(() => savedPlans.watch());
  whileSignedIn(keepPlansSynced);
  onServerEvent('plan_changed', ({ plan }) => putPlan(plan));
  onServerEvent('plan_deleted', ({ id }) => dropPlan(id));

  // Chat
  whileSignedIn(() => channelList.watch());
  for (const type of ['message', 'swap_card_updated'] as const)
    onServerEvent(type, ({ type: _type, ...message }) => {
      countMessage(message);
      dropOutgoing(message.id);
      putMessage(message);
    });
  for (const type of [
    'channel_stale',
    'gym_changed',
    'concept_changed',
    'concept_removed',
  ] as const)
    onServerEvent(type, () => channelList.invalidate());
  onServerEvent('channel_stale', ({ channelId }) => catchUp(channelId));
  onServerEvent('message', dismissIfErased);
  onServerEvent('unread', putUnread);
  onServerEvent('error', failRefused);
  onServerEvent('ready', resendWaiting);
  onServerEvent('ready', checkUnsent);
  onUnacknowledged(checkUnsent);
  onUserChange(stopSending);
  onUserChange(restoreDraftPictures);
  onUserChange(restoreOutgoingPictures);

  // Events
  onServerEvent('event_changed', ({ event }) => putEvent(event));
  onServerEvent('event_removed', ({ id }) => dropEvent(id));

  // Notifications
  onServerEvent('notification', ({ notification }) => putNotice(notification));
  onServerEvent('notifications_read', ({ ids }) => showAsRead(ids));
  onServerEvent('notifications_removed', ({ ids }) => dropNotices(ids));
  onServerEvent('notifications_stale', () => inbox.invalidate());
  onServerEvent('notification_prefs_changed', ({ prefs }) => pushPrefs.set(prefs));
  onServerEvent('notification_prefs_changed', () => myReach.invalidate());
  onServerEvent('push', ({ push }) => tray.showFromTab?.(push));
  onServerEvent('notifications_read', dismissNotices);
  onServerEvent('notifications_removed', dismissNotices);
  onServerEvent('unread', dismissReadMessages);
  catchInstallOffer();

  cache.pin((key) => sessions.isUpcomingKey(key) || isPlanKey(key) || key === defaultsKey);
}
