import 'react-native-gesture-handler/jestSetup';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { signOut, useSignIn } from '@/store/signIn';
import { channelId, echoSocket } from '../../test/echoSocket';
import { fakeServer } from '../../test/fakeServer';
import { nativeFaults } from '../../test/nativeTree';
import { aFit, anAvailability } from '../../test/planning';
import { aPlan, servePlans } from '../../test/plans';
import { aNotice } from '../../test/push';
import { aSession, gym, hugo, maja } from '../../test/records';
import {
  aCandidate,
  anOpening,
  on,
  openApp,
  requestOf,
  tap,
  unstaffed,
  upForSwap,
} from '../../test/schedule';
import { stackRoutes, tabPaths } from './routes';

const server = fakeServer();
const channel = echoSocket(server);

const admin = { ...maja, role: 'admin', adminGymIds: maja.gymIds };
const plan = aPlan({ shared: true });
const planSummary = { title: plan.title, blockMinutes: [10, 35] };
const mine = aSession({ planId: plan.id, planSummary });
const gap = unstaffed({ ...on('2027-01-13'), room: 'Studio 2' });
const swap = upForSwap({ ...on('2027-01-14'), coachId: hugo.id, room: '' });
const sessions = [mine, gap, swap];
const event = {
  ...on('2027-01-15'),
  id: randomUUID(),
  gymId: gym.id,
  title: 'Kick-off',
  place: '',
  description: '',
};
const weekly = {
  ...mine,
  nextSessionId: mine.id,
  startTime: '18:00',
  weeks: 3,
  lastDate: mine.date,
};
const coverOf = (session) => ({ session, candidates: [aCandidate(hugo)] });
const late = { correctedAt: '2027-01-04T10:00:00.000Z', addedAt: null };
const entry = { session: mine, part: 'stepped_in', minutes: 45, forCoachId: hugo.id, ...late };
const figures = { sessions: 3, minutes: 135, steppedIn: 1, gaveAway: 0, cancelled: 0, ...late };

const answers = {
  'GET /about': { product: 'inhopp', mail: true },
  'GET /admin/attention': [gap, swap].map(coverOf),
  'GET /admin/chain/usage': { unusedGymIds: [], unusedConceptIds: [], gymIdsWithoutAdmin: [] },
  'GET /admin/coaches': [admin, hugo].map((coach) => ({ ...coach, reach: 'none' })),
  'GET /admin/coaches/:id/overview': {
    regularClasses: [weekly],
    sessions: [swap],
    timeAway: [
      {
        id: randomUUID(),
        from: '2027-02-01',
        to: '2027-02-07',
        openSwaps: 1,
        unasked: 1,
        byAdmin: true,
      },
    ],
    needlessSwaps: 2,
    usualWeek: { busy: [{ weekday: 1, part: 'lunch' }] },
  },
  'GET /admin/coaches/:id/time-away/preview': [coverOf(swap)],
  'GET /admin/first-steps': { hasCoaches: true, hasSessions: false },
  'GET /admin/gyms/:id/rooms': ['Studio 1'],
  'GET /admin/coaches/:id/hours': [entry],
  'GET /admin/hours': [{ coachId: hugo.id, ...figures }],
  'GET /admin/hours/unsettled': { count: 1, rows: [{ session: gap, formerCoachId: hugo.id }] },
  'GET /admin/status': {
    version: '0.1.0',
    address: 'https://puls.example',
    https: 'on',
    mail: 'on',
    push: { web: true, ios: false, android: false },
    backup: { state: 'no_room', latest: { at: '2027-01-10T02:00:00.000Z', bytes: 4e6 }, keep: 7 },
    disk: { state: 'low', freeBytes: 80 * 2 ** 20, totalBytes: 20 * 2 ** 30 },
  },
  'GET /admin/timetable/batches': [
    {
      id: randomUUID(),
      kind: 'copy',
      gymIds: [gym.id],
      from: mine.date,
      to: swap.date,
      createdBy: maja.id,
      createdAt: '2027-01-04T09:00:00.000Z',
    },
  ],
  'GET /admin/timetable/batches/:id': {
    deletes: 3,
    conceptIds: [],
    touched: [{ session: swap, how: 'asked', lost: true }],
  },
  'GET /admin/timetable/weeks': [{ monday: '2027-01-18', sessions: 3 }],
  'GET /bank': [{ ...plan, ...planSummary, ownerName: maja.name }],
  'GET /gyms/:id/closed-days': [{ date: '2027-01-16', reason: '' }],
  'GET /events': [event],
  'GET /me/calendar-links': [{ gymId: null, url: 'https://puls.test/calendar.ics?token=a' }],
  'GET /me/deletion': { futureSessions: 0, lastAdminOf: null },
  'GET /me/hours': [entry],
  'GET /me/notification-prefs': { chat: true, swaps: true, assigned: false },
  'GET /me/openings': [anOpening(gap), anOpening(swap)],
  'GET /me/reach': { reach: 'push', devices: 2, thisDevice: true, email: 'on' },
  'GET /me/swaps': [],
  'GET /me/time-away': [{ id: randomUUID(), from: '2027-02-01', to: '2027-02-07', openSwaps: 0 }],
  'GET /notifications': [aNotice()],
  'GET /notifications/:id/sessions': {
    notice: aNotice({ kind: 'moved' }),
    items: [{ id: mine.id, kind: 'moved', was: { ...mine, room: 'Attic' }, session: mine }],
  },
  'GET /notifications/unread': { unread: 1 },
  'GET /plans/:id': plan,
  'GET /sessions': sessions,
  'GET /sessions/:id': { ...mine, plan },
  'GET /sessions/:id/candidates': [aCandidate(hugo)],
  'GET /sessions/:id/history': [],
  'GET /sessions/:id/trades': [],
  'GET /setup/timezones': ['Europe/Stockholm'],
  'POST /sessions/:id/availability': anAvailability(aFit(hugo)),
  'POST /setup/check': undefined,
};

/** Each screen: a text that shows that its data is drawn, and the buttons that open its sheets. */
const visits = {
  MySessions: { shows: /Hill intervals/ },
  Planning: {
    shows: /Studio 2/,
    sheets: [/Kick-off/, /^Closed/, /Go to a date/, 'Planning tools'],
  },
  Bank: { shows: 'Hill intervals' },
  Chat: { shows: /Hugo Ek:/ },
  More: { shows: 'Maja Lind' },

  SignIn: { shows: 'Password' },
  SignInCode: { shows: /recovery code/ },
  ForgotPassword: { shows: 'Email' },
  Setup: { params: { code: 'a-code' }, shows: 'Gym name', sheets: [/^Time zone/] },
  ServerAddress: { shows: 'Address' },

  Session: {
    params: { id: mine.id },
    shows: / · Easy spin$/,
    sheets: [
      'Request swap',
      'Replace plan',
      'History',
      'Change coach',
      'Take coach off',
      'Cancel session',
    ],
  },
  Openings: { shows: /Studio 2/ },
  Calendar: { shows: /calendar\.ics/, sheets: [/^Sessions to show/] },
  TimeAway: { shows: /1–7 February/ },
  MyHours: { shows: 'For Hugo' },
  Lead: { params: { id: mine.id }, shows: 'Easy spin' },
  Rehearse: { params: { id: plan.id }, shows: 'Easy spin' },
  PlanEditor: { params: { id: plan.id }, shows: 'Easy spin' },
  BankPlan: { params: { id: plan.id }, shows: 'Easy spin' },
  Channel: { params: { id: channelId }, shows: 'Take it', sheets: [/^2 /] },
  Inbox: { shows: /Hugo Ek assigned you/ },
  Notice: { params: { id: randomUUID() }, shows: 'Was Attic' },
  NotificationSettings: { shows: 'Chat messages' },
  Events: { shows: 'Kick-off' },
  Account: { shows: /Download my data/, sheets: ['Change email'] },
  ChangePassword: { shows: 'New password' },
  TwoStep: { shows: /authenticator/ },
  DeleteAccount: { shows: /DELETE/ },

  SessionForm: { params: { id: mine.id }, shows: 'Hugo Ek' },
  Attention: { shows: /Studio 2/ },
  CloseDays: { shows: /First day/ },
  ServerStatus: { shows: /80\sMB free of 20\sGB/ },
  ImportTimetable: { shows: /CSV/ },
  CopyWeek: { shows: /3 sessions/, sheets: [/^Week to copy/] },
  ExportTimetable: { shows: /24 January/ },
  UndoTimetable: { shows: '3 sessions are deleted', sheets: [/^Import or copy/] },
  EventForm: { params: { id: event.id }, shows: /15 January/ },
  Coaches: { shows: 'Hugo Ek' },
  Coach: { params: { id: hugo.id }, shows: hugo.email, sheets: ['Enter time away', /Change days/] },
  Hours: { shows: 'Corrected 4 Jan', sheets: [/^December 2026/] },
  CoachHours: { params: { id: maja.id }, shows: 'For Hugo' },
  Settle: { shows: 'Hugo Ek led it', sheets: ['Someone else'] },
  InviteMany: { shows: 'Bring your staff list' },
  Gyms: { shows: 'Södermalm', sheets: [/Puls/, /Södermalm/, /Spinning/] },
};

beforeEach(() => {
  for (const [call, answer] of Object.entries(answers)) server.on(call, () => answer);
  servePlans(server, plan);
  channel.post({ text: 'See puls.se' });
  channel.post({ text: '', swap: { ...requestOf(swap), session: swap, plan: planSummary } });
});

test.each(Object.keys({ ...tabPaths, ...stackRoutes }))(
  '%s and its sheets hold nothing that a phone cannot draw',
  async (name) => {
    const { params, shows, sheets = [] } = visits[name];
    const logged = jest.spyOn(console, 'error').mockClear();
    await server.signIn(admin);
    if (['signedOut', 'anyone'].includes(stackRoutes[name]?.[1])) {
      await act(signOut);
      useSignIn.setState({ challenge: 'a challenge' });
    }

    await openApp(name, params);
    expect(screen.getAllByText(shows)[0]).toBeOnTheScreen();
    expect(nativeFaults()).toEqual([]);

    for (const button of sheets) {
      await tap(button);
      expect(nativeFaults()).toEqual([]);
      await tap('Close');
    }
    expect(logged).not.toHaveBeenCalled();
  },
);

test("a coach's account, and the choice of a successor, hold nothing that a phone cannot draw", async () => {
  server.on('POST /admin/coaches/:id/workload', () => ({ futureSessions: 3, series: [weekly] }));
  server.on('GET /sessions/:id/successors', () => ({ count: 3, coaches: [] }));
  await server.signIn(admin);
  await openApp('Coach', { id: hugo.id, view: 'settings' });

  for (const button of ['Correct the name', 'Close', 'Deactivate', /^Successor/]) {
    await tap(button);
    expect(nativeFaults()).toEqual([]);
  }
  // On Android the picker has a window of its own, but in the tree it lies in the sheet it covers.
  expect(screen.getByText(/has no other coach/, { includeHiddenElements: true })).toBeOnTheScreen();
});
