import { randomInt } from 'node:crypto';
import type { ScreenName } from '../../app/src/navigation/types';
import { demoPassword, emailOf } from '../../dev/demo/content/people';
import { conversation } from '../support/chat';
import { inDays } from '../support/days';
import { android, iPhone, offerInstall } from '../support/webPush';
import type { Viewer } from './casts';
import { reopenOn, select, shown, tap, type, upload, type Step } from './steps';
import { texts, wording } from './wording';

/** A `:name` in the path is an id from casts.ts. */
type Row = [viewer: Viewer, path: string, ...steps: Step[]];

const next = tap('common.continue');
const password = type('signIn.password', demoPassword);
const signIn = [type('signIn.email', emailOf('Omar')), password, tap('signIn.submit')];
// An address is sent only so many codes.
const newEmail: Step = (...visit) =>
  type('signIn.email', `kim${randomInt(1e6)}@example.com`)(...visit);
const toLatestMessage: Step = (page) => conversation(page).evaluate((log) => log.scrollTo(0, 0));
const chooseHugo = [tap('swap.request'), tap(/Hugo/)];
const lastWeeks = `from=${inDays(-30)}&to=${inDays(-1)}`;
const nameGym = [type('setup.gymName', 'Kungsholmen'), next];
const period = (texts: string) => [
  type(`${texts}.from`, inDays(7)),
  type(`${texts}.to`, inDays(12)),
];
const timetable = upload('timetable.file.choose', 'spring.csv', [
  'Day;Time;Class;Room;Coach',
  'Monday;21:00-21:45;Spinning;Studio 1;Hugo Ek',
  'Monday;21:30-22:15;Spinning;Studio 1;Hugo Ek',
  'Tuesday;21:00-21:45;Pilates;Studio 2;Freja',
  'Wednesday;evening;Yoga;Studio 2;',
]);
const staffList = upload('invites.source.choose', 'team.csv', [
  'Name;Email;Phone;Concepts;Born',
  'Alva Sjöberg;alva@example.com;701740611;Spinning, Boxfit;1994',
  'Kim Öst;kim.ost@example.com;070-174 06 12;Yoga;1988',
  'Kim Öst;kim.ost@example.com;;Spinning;1988',
  'Eva Lind;eva.example.com;;;1979',
  `Omar Haddad;${emailOf('Omar')};;;1990`,
]);
// Nobody is added twice, and the mail server refuses the second address.
const inviteTwo: Step[] = [
  (...visit) =>
    upload('invites.source.choose', 'team.csv', [
      `Ylva Sjöberg;ylva${randomInt(1e6)}@new.example.com`,
      `Örjan Öst;orjan${randomInt(1e6)}@new.invalid`,
    ])(...visit),
  tap(/^(Invite|Bjud in) 2/),
  shown('invites.slips.make'),
];
const wallChart = upload('timetable.file.choose', 'wall.csv', [
  'Spring timetable',
  `Time,${[120, 121, 122].map((days) => new Date(inDays(days)).toUTCString().slice(5, 11))}`,
  '7:00,Spinning (Hugo Ek),,Yoga',
  '5:30,Yoga,"11:20-12:05am Spinning",',
  '',
  'Pilates moves to 6:30pm in June',
]);
const answers = [wallChart, next, tap('reading.option.inOrder'), tap(/^45 min/)];
// The file's concepts are new only to the chain with long names.
const pastNames: Step = async (page, language) =>
  (await page.getByText(wording('timetable.names.title', language)).count()) > 0 &&
  next(page, language);
const term = [
  timetable,
  next,
  type('timetable.dates.first', inDays(7)),
  tap('timetable.dates.weeks'),
];
const editedDay = upload('timetable.file.choose', 'edited.csv', [
  'Date;Time;Class;Room',
  `${inDays(15)};21:00-21:45;Strength;Big hall`,
]);
const fourWeeks = tap('timetable.dates.weeks');

/** Every screen and its sheets. A screen's first scene is also shown empty, failed and offline. */
const table: Partial<Record<ScreenName, Record<string, Row>>> = {
  MySessions: {
    week: ['admin', ''],
    coach: ['coach', '?date=:swapDay'],
    month: ['coach', '', tap('mySessions.month.name')],
    coming: ['coach', '', tap('mySessions.showMore')],
    manager: ['manager', ''],
  },
  Openings: {
    list: ['coach', 'openings'],
    weeks: ['coach', 'openings', tap('openings.chooseWeeks')],
    requests: ['asker', 'openings', tap('openings.myRequests')],
  },
  Planning: {
    admin: ['admin', 'planning'],
    coach: ['coach', `planning?date=${inDays(1)}`],
    gaps: ['coach', `planning?date=${inDays(1)}`, tap('session.status.unstaffed')],
    gyms: ['admin', 'planning', tap('gyms.gym')],
    date: ['coach', 'planning', tap('dates.week')],
    filtered: [
      'admin',
      `planning?date=${inDays(7)}`,
      tap('planning.filter'),
      tap('planning.criteria.conceptId'),
      tap(/^Yoga/),
    ],
    closed: ['admin', `planning?gymId=:gym&date=${inDays(30)}`],
    tools: ['admin', 'planning', tap('planning.tools.title')],
    event: ['coach', `planning?date=${inDays(2)}`, tap('events.event')],
  },
  Session: {
    mine: ['admin', 'sessions/:mine'],
    swap: ['admin', 'sessions/:mine', tap('swap.request')],
    chosen: ['admin', 'sessions/:tradable', ...chooseHugo],
    inReturn: ['admin', 'sessions/:tradable', ...chooseHugo, tap('swap.inReturn')],
    offered: ['coach', 'sessions/:offered'],
    asked: ['admin', 'sessions/:unstaffed'],
    plans: ['admin', 'sessions/:mine', tap('session.replacePlan')],
    unstaffed: ['coach', 'sessions/:unstaffed'],
    wanted: ['admin', 'sessions/:swapped'],
    waiting: ['asker', 'sessions/:swapped'],
    withdraw: ['asker', 'sessions/:swapped', tap('swap.withdrawRequest')],
    history: ['coach', 'sessions/:swapped', tap('session.history.title')],
    assign: ['admin', 'sessions/:unstaffed', tap('manage.assignCoach')],
    takeOff: ['admin', 'sessions/:swapped', tap('manage.takeOff')],
    cancel: ['admin', 'sessions/:swapped', tap('manage.cancel')],
    cancelled: ['admin', 'sessions/:cancelled'],
    restore: ['admin', 'sessions/:cancelled', tap('manage.restore')],
    delete: ['admin', 'sessions/:cancelled', tap('manage.delete')],
  },
  SessionForm: {
    add: ['admin', 'session-form'],
    series: [
      'admin',
      `session-form?date=${inDays(3)}`,
      tap(/^Spinning/),
      type('sessionForm.start', '17:00'),
      type('sessionForm.end', '17:45'),
      tap('sessionForm.repeat'),
    ],
    edit: ['admin', 'session-form/:mine'],
    exceptions: [
      'admin',
      'session-form/:mine',
      tap('sessionForm.scope.following'),
      type('sessionForm.room', 'Roof'),
    ],
    extend: ['admin', 'session-form/:mine', tap('sessionForm.extend')],
    day: ['admin', 'session-form', tap('common.pickDay')],
    discard: ['admin', 'session-form', type('sessionForm.room', 'Roof'), tap('common.back')],
  },
  Attention: { list: ['admin', 'attention'], later: ['admin', 'attention?show=later'] },
  CloseDays: {
    form: ['admin', 'close-days'],
    preview: ['admin', 'close-days', ...period('closeDays')],
    confirm: ['admin', 'close-days', ...period('closeDays'), tap('closeDays.closeSeveral')],
    reopen: ['admin', 'close-days?gymId=:gym', tap('closeDays.reopenNamed')],
  },
  TimeAway: {
    form: ['admin', 'time-away'],
    preview: ['coach', 'time-away', ...period('timeAway')],
    usualWeek: ['coach', 'time-away', tap('usualWeek.title'), tap(/ 8–11$/), tap(/ 11–13$/)],
    end: ['away', 'time-away', tap('timeAway.endNamed')],
  },
  Calendar: {
    mine: ['admin', 'calendar'],
    gym: ['admin', 'calendar', tap('calendar.which'), tap('calendar.gym.option')],
    link: ['coach', 'calendar'],
  },
  Chat: { list: ['admin', 'chat'] },
  Channel: {
    talk: ['admin', 'chat/:channel'],
    card: ['coach', 'chat/:channel', toLatestMessage],
    members: ['coach', 'chat/:channel', tap('chat.members')],
    options: ['coach', 'chat/:channel', tap('chat.options')],
    image: ['coach', 'chat/:channel', tap('chat.image.from')],
  },
  Bank: {
    shared: ['coach', 'bank'],
    mine: ['admin', 'bank?view=mine'],
    noMatch: ['coach', 'bank', type('plans.search', 'Water polo')],
  },
  Lead: {
    ready: ['admin', 'sessions/:mine/lead'],
    paused: ['admin', 'sessions/:mine/lead', tap('lead.next')],
  },
  Rehearse: { ready: ['coach', 'rehearse/:plan'] },
  BankPlan: { plan: ['coach', 'bank/:plan'] },
  PlanEditor: {
    edit: ['admin', 'plan/:plan'],
    errors: ['coach', 'plan', tap('plans.editor.save')],
    notes: ['admin', 'plan/:plan', tap('plans.block.more')],
    link: [
      'admin',
      'plan/:plan',
      tap('plans.block.more'),
      select('plans.notes.label'),
      tap('plans.notes.link'),
    ],
  },
  More: { admin: ['admin', 'more'] },
  Inbox: { list: ['admin', 'inbox'] },
  Notice: { list: ['coach', 'notifications/:notice'] },
  NotificationSettings: {
    switches: ['coach', 'notification-settings'],
    iPhone: ['coach', 'notification-settings', reopenOn(iPhone)],
    android: ['coach', 'notification-settings', reopenOn(android), offerInstall],
    unreachable: ['away', 'notification-settings'],
  },
  Events: { list: ['admin', 'events'] },
  EventForm: {
    edit: ['admin', 'event/:event'],
    errors: ['admin', 'event', tap('events.post')],
  },
  Account: {
    profile: ['coach', 'account'],
    email: ['coach', 'account', tap('account.email.action')],
    phone: ['coach', 'account', tap('phone.title')],
    signOut: ['coach', 'account', tap('account.signOut.action')],
  },
  ChangePassword: { form: ['coach', 'account/password'] },
  TwoStep: {
    off: ['coach', 'account/two-step'],
    setup: ['coach', 'account/two-step', password, next],
    on: ['guarded', 'account/two-step'],
    turnOff: ['guarded', 'account/two-step', tap('twoStep.turnOff.action')],
    codes: [
      'guarded',
      'account/two-step',
      tap('twoStep.newCodes.action'),
      password,
      tap('twoStep.newCodes.confirm'),
    ],
  },
  DeleteAccount: {
    form: ['coach', 'account/delete'],
    lastAdmin: ['admin', 'account/delete'],
  },
  Coaches: {
    list: ['admin', 'coaches'],
    remind: ['admin', 'coaches', tap('invites.remind.action')],
    filter: ['admin', 'coaches', tap(/^[CK]oncept:/)],
  },
  Coach: {
    page: ['admin', 'coach/:coach'],
    away: ['admin', 'coach/:sick'],
    leave: ['admin', 'coach/:coach', tap('coachPage.leave.enter'), tap(/^2 (weeks|veckor)$/)],
    leftover: ['admin', 'coach/:recovered'],
    edit: ['admin', 'coach/:coach?view=settings'],
    invite: ['admin', 'coach'],
    deactivate: ['admin', 'coach/:coach?view=settings', tap('coaches.deactivate.action')],
    successor: [
      'admin',
      'coach/:coach?view=settings',
      tap('coaches.deactivate.action'),
      tap(/^(Successor|Efterträdare),/),
    ],
    resend: ['admin', 'coach/:invited?view=settings', tap('coaches.resend.action')],
    handover: [
      'admin',
      'coach/:invited?view=settings',
      tap('coaches.resend.action'),
      tap('coaches.resend.confirm'),
    ],
  },
  Hours: {
    month: ['admin', 'hours'],
    period: ['admin', `hours?${lastWeeks}`, tap(/Choose a period|Välj period/)],
  },
  CoachHours: { sessions: ['admin', `hours/coach/:coach?${lastWeeks}`] },
  MyHours: { sessions: ['admin', `my-hours?${lastWeeks}`] },
  Settle: {
    list: ['admin', `hours/settle?${lastWeeks}`],
    who: ['admin', `hours/settle?${lastWeeks}`, tap('hours.settle.someoneElse')],
  },
  InviteMany: {
    list: ['admin', 'invite-many'],
    review: ['admin', 'invite-many', staffList],
    unknown: ['admin', 'invite-many', staffList, tap(/^Boxfit/)],
    added: ['admin', 'invite-many', ...inviteTwo],
    slips: ['admin', 'invite-many', ...inviteTwo, tap('invites.slips.make')],
  },
  Gyms: {
    list: ['admin', 'gyms'],
    chain: ['admin', 'gyms', tap(/Your chain|Din kedja/)],
    gym: ['admin', 'gyms', tap(/^Vasastan/)],
    zones: ['admin', 'gyms', tap('gyms.addGym'), tap('gyms.timezone')],
    concept: ['admin', 'gyms', tap(/^Yoga/)],
    takeOver: ['admin', 'gyms', tap(/^Solna/)],
  },
  ServerStatus: { report: ['admin', 'server-status'] },
  ImportTimetable: {
    file: ['admin', 'import'],
    columns: ['admin', 'import', timetable],
    dates: ['admin', 'import', ...term],
    names: ['admin', 'import', ...term, next],
    review: ['admin', 'import', ...term, next, next],
    difference: ['admin', 'import?gymId=:gym', editedDay, next],
    chart: ['admin', 'import', wallChart],
    questions: ['admin', 'import', ...answers],
    reading: ['admin', 'import', ...answers, next, pastNames],
    unused: ['admin', 'import', ...answers, next, pastNames, tap('reading.skipDoubtful')],
  },
  CopyWeek: {
    fields: ['admin', 'copy-week'],
    review: ['admin', 'copy-week', fourWeeks, next],
    row: ['admin', 'copy-week', fourWeeks, next, tap(/^Spinning/)],
  },
  ExportTimetable: { fields: ['admin', 'export'] },
  UndoTimetable: { latest: ['admin', 'undo'] },
  SignIn: {
    form: ['nobody', 'sign-in'],
    errors: ['nobody', 'sign-in', tap('signIn.submit')],
  },
  SignInCode: { code: ['nobody', 'sign-in', ...signIn] },
  ForgotPassword: {
    email: ['nobody', 'forgot-password'],
    code: ['nobody', 'forgot-password', newEmail, tap('signIn.code.mailMe')],
  },
  Setup: {
    gym: ['nobody', 'setup#code=:setupCode'],
    concepts: ['nobody', 'setup#code=:setupCode', ...nameGym, tap(/^Spinning/)],
    admin: ['nobody', 'setup#code=:setupCode', ...nameGym, next],
    noLink: ['nobody', 'setup'],
  },
};

/** A browser already knows its server, so it never asks for the address. */
const phoneOnly = ['ServerAddress'];

/** The types see to it that every route has a title. */
export const routesWithoutScene = Object.keys(texts.en.titles).filter(
  (screen) => !(screen in table) && !phoneOnly.includes(screen),
);

export const scenes = Object.entries(table).flatMap(([screen, rows]) =>
  Object.entries(rows).map(([name, [viewer, path, ...steps]], index) => ({
    name: `${screen}.${name}`,
    screen,
    isFirst: index === 0,
    viewer,
    path,
    steps,
  })),
);

export type Scene = (typeof scenes)[number];
