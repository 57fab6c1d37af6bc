import { asksForServer } from '@/store/server';
import type { StackParams, TabName } from './types';

export type Audience = 'signedOut' | 'member' | 'admin';

/** Every path lies under /app/. */
export const tabPaths: Record<TabName, string> = {
  MySessions: '',
  Planning: 'planning',
  Bank: 'bank',
  Chat: 'chat',
  More: 'more',
};

export const stackRoutes: Record<keyof StackParams, [path: string, audience: Audience | 'anyone']> =
  {
    SignIn: ['sign-in', 'signedOut'],
    SignInCode: ['sign-in/code', 'signedOut'],
    ForgotPassword: ['forgot-password', 'signedOut'],
    Setup: ['setup', 'anyone'],
    ServerAddress: ['server', 'signedOut'],

    Session: ['sessions/:id', 'member'],
    Openings: ['openings', 'member'],
    Calendar: ['calendar', 'member'],
    TimeAway: ['time-away', 'member'],
    MyHours: ['my-hours', 'member'],
    Lead: ['sessions/:id/lead', 'member'],
    Rehearse: ['rehearse/:id', 'member'],
    PlanEditor: ['plan/:id?', 'member'],
    BankPlan: ['bank/:id', 'member'],
    Channel: ['chat/:id', 'member'],
    Inbox: ['inbox', 'member'],
    Notice: ['notifications/:id', 'member'],
    NotificationSettings: ['notification-settings', 'member'],
    Events: ['events', 'member'],
    Account: ['account', 'member'],
    ChangePassword: ['account/password', 'member'],
    TwoStep: ['account/two-step', 'member'],
    DeleteAccount: ['account/delete', 'member'],

    SessionForm: ['session-form/:id?', 'admin'],
    Attention: ['attention', 'admin'],
    CloseDays: ['close-days', 'admin'],
    ImportTimetable: ['import', 'admin'],
    CopyWeek: ['copy-week', 'admin'],
    ExportTimetable: ['export', 'admin'],
    UndoTimetable: ['undo', 'admin'],
    EventForm: ['event/:id?', 'admin'],
    Coaches: ['coaches', 'admin'],
    Coach: ['coach/:id?', 'admin'],
    Hours: ['hours', 'admin'],
    CoachHours: ['hours/coach/:id', 'admin'],
    Settle: ['hours/settle', 'admin'],
    InviteMany: ['invite-many', 'admin'],
    Gyms: ['gyms', 'admin'],
    ServerStatus: ['server-status', 'admin'],
  };

export const isTab = (name: string): name is TabName => name in tabPaths;

export const stackScreensOf = (viewer: Audience): (keyof StackParams)[] =>
  (Object.keys(stackRoutes) as (keyof StackParams)[]).filter((name) => {
    const [, audience] = stackRoutes[name];
    if (name === 'ServerAddress' && !asksForServer) return false;
    return (
      audience === viewer || audience === 'anyone' || (audience === 'member' && viewer === 'admin')
    );
  });
