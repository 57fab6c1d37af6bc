/** Sizes that forms and the server both enforce. Free of zod, so any screen may import it. */
export const limits = {
  name: 80,
  email: 254,
  phone: 30,
  passwordMin: 8,
  passwordMax: 128,
  temporaryPasswordDays: 14,
  signInCodeDigits: 6,
  codeMinutes: 10,
  /** How long the server remembers an Idempotency-Key. */
  keyHours: 24,
  conceptName: 40,
  memberships: 500,
  signIns: 100,
  gyms: 500,
  concepts: 500,
  staff: 20_000,
  newPasswordsPerHour: 5_000,
  staffListRows: 2_000,
  staffListNames: 200,
  staffListsPerMinute: 300,
  staffListRowsPerHour: 100_000,
  slipsPerCall: 25,
  testMailsPerHour: 30,
  exportsPerHour: 30,

  room: 60,
  swapNote: 500,
  chosenColleagues: 10,
  chosenUntilHours: 48,
  sessionsPerAnswer: 500,
  tradeChoices: 200,
  undoSeconds: 60,
  withdrawalsPerDay: 10,
  cancelReason: 100,
  repeatDays: 366,
  rangeDays: 400,
  sessionsPerSave: 20_000,
  sessions: 200_000,
  closedDays: 5_000,
  upcomingDays: 14,
  gapPage: 50,
  travelMinutes: 30,
  unsettledPage: 200,
  hoursExportSessions: 25_000,
  hoursExportsPerHour: 200,
  timeAway: 200,
  outlookDays: 28,
  successors: 500,

  planTitle: 80,
  planFormat: 120,
  blocks: 30,
  blockTitle: 60,
  blockMinutes: 120,
  blockNotes: 5_000,
  bankPage: 30,
  plans: 5_000,
  planMegabytes: 10,

  eventTitle: 100,
  eventPlace: 120,
  eventDescription: 2_000,
  events: 500,

  messageText: 4_000,
  messagesPerMinute: 600,
  messagePage: 100,
  changePage: 500,
  imagesPerMinute: 60,
  imagesPerDay: 500,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 50_000_000,
  imageSide: 2048,

  inboxPage: 50,
  inboxDays: 90,
  testNoticesPerHour: 10,

  timetableBytes: 5 * 1024 * 1024,
  timetableUnpackedBytes: 30 * 1024 * 1024,
  timetableSheets: 60,
  timetableColumns: 60,
  timetableName: 1_000,
  timetableNewConcepts: 100,
  /** In a timetable, 23:30–00:30 passes midnight, while 18:00–17:00 is a slip. */
  overnightMinutes: 6 * 60,
  timetablesPerMinute: 300,
  /** How many of an admin's latest imports and copies can be undone. */
  timetableBatches: 50,

  bodyBytes: 1024 * 1024,
  frameBytes: 64 * 1024,

  // For one user, on one server
  sockets: 30,
  callsAtOnce: 16,
  uploadsAtOnce: 4,
  callsWaiting: 1_000,
  writesPerHour: 10_000,
  adminWritesPerHour: 100_000,
  writeBytes: 10_000,
} as const;

/** The limits on what can be stored. Past one, a call is refused with `limit_reached`. */
export type Quota =
  | 'gyms'
  | 'concepts'
  | 'staff'
  | 'sessions'
  | 'closedDays'
  | 'timeAway'
  | 'plans'
  | 'planMegabytes'
  | 'events';
