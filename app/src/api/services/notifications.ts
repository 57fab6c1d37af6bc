import type { AnswerOf } from '@inhopp/contract/calls';
import type {
  Device,
  InboxNotice,
  MyReach,
  NotificationPrefs,
  PrefsChange,
} from '@inhopp/contract/notifications';
import { request } from '../client';

export const notificationsApi = {
  page: (before?: string): Promise<InboxNotice[]> =>
    request('GET /notifications', { query: { before } }),
  sessions: (id: string): Promise<AnswerOf<'GET /notifications/:id/sessions'>> =>
    request('GET /notifications/:id/sessions', { params: { id } }),
  unread: (): Promise<AnswerOf<'GET /notifications/unread'>> =>
    request('GET /notifications/unread'),
  markRead: (id: string, andOlder: boolean): Promise<void> =>
    request('POST /notifications/:id/read', {
      params: { id },
      body: { andOlder },
      once: !andOlder,
    }),
  prefs: (): Promise<NotificationPrefs> => request('GET /me/notification-prefs'),
  changePrefs: (body: PrefsChange): Promise<NotificationPrefs> =>
    request('PATCH /me/notification-prefs', { body }),
  reach: (): Promise<MyReach> => request('GET /me/reach'),
  sendTest: (): Promise<AnswerOf<'POST /me/reach/test'>> => request('POST /me/reach/test'),
  addDevice: (body: Device): Promise<void> => request('POST /devices', { body, once: true }),
  removeDevice: (): Promise<void> => request('DELETE /devices', { once: true }),
};
