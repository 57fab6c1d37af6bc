/** Every refusal: its status and English wording. `{name}` is filled from the refusal's details. */
export const problems = {
  invalid_input: [400, 'The input is not valid: {reason}'],
  signed_out: [401, 'You are signed out'],
  admin_only: [403, 'Only an admin can do this'],
  not_found: [404, 'Not found'],
  key_reused: [409, 'That Idempotency-Key was used for a different request'],
  limit_reached: [409, 'The limit on {quota} is {limit}. Remove some first'],
  already_done: [409, 'That has already been done, and its answer is no longer kept'],
  too_large: [413, 'That is larger than the limit of {megabytes} MB'],
  too_many_requests: [429, 'Too many attempts. Try again in {seconds} seconds'],
  server_error: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server is not available right now. Try again shortly'],

  // Sign-in and account
  wrong_credentials: [401, 'Email or password is wrong'],
  deactivated: [401, 'Your account has been deactivated'],
  locked: [423, 'Too many failed sign-ins. Try again in {minutes} minutes'],
  temporary_password_expired: [
    401,
    'Your temporary password has expired. Ask your gym admin for a new one',
  ],
  wrong_code: [401, 'That code is wrong or has already been used'],
  challenge_expired: [401, 'That took too long. Sign in again'],
  wrong_reset_code: [401, 'That code is wrong or no longer valid. Check it, or ask for a new one'],
  wrong_password: [403, 'The password is wrong'],
  password_too_common: [400, 'That password is too easy to guess. Choose another'],
  password_unchanged: [400, 'Choose a password other than your current one'],
  wrong_confirming_code: [
    403,
    'That code is wrong. Enter the one that your authenticator app shows now',
  ],
  two_step_already_on: [409, 'Two-step verification is already on'],
  two_step_not_on: [409, 'Two-step verification is not on'],
  two_step_setup_expired: [409, 'The set-up has expired. Start it again'],
  email_unchanged: [400, 'That is your email already'],
  wrong_email_code: [403, 'That code is wrong or no longer valid. Check it, or ask for a new one'],
  mail_not_set_up: [409, 'Your gym does not send email from Inhopp. Ask your gym admin for help'],
  mail_failed: [424, 'The email could not be sent. Try again shortly'],

  // Staff
  setup_code_invalid: [403, 'This set-up link has been used or has expired'],
  other_gyms_too: [403, "Only an admin of all this person's gyms can do this"],
  own_account: [403, 'Change your own password and two-step verification under Account'],
  last_admin: [409, 'Name another admin for {gym} first'],
  email_taken: [409, 'That email belongs to another account'],
  invite_used: [409, 'The invite has been used: they have signed in. Nothing was changed'],
  no_staff_list: [
    400,
    'Nobody was found. Give each person a row, with a name and an email address',
  ],
  gym_in_use: [
    409,
    'Only a gym with no sessions, events, messages or other members can be deleted',
  ],
  only_gym: [
    409,
    'This is the only gym that you run. Rename it, or add another before you delete it',
  ],
  concept_in_use: [
    409,
    'A concept with sessions, plans or messages cannot be deleted. Retire it instead',
  ],
  concept_retired: [409, '{name} is retired. Bring it back under Gyms and concepts first'],
  name_taken: [409, 'The name {name} is already in use'],

  // Schedule
  end_before_start: [400, 'The end time must be after the start time'],
  too_long: [400, 'A session can last at most 24 hours'],
  time_does_not_exist: [400, '{time} does not exist on {date}, because the clocks change'],
  range_reversed: [400, 'The last day must not be before the first'],
  range_too_long: [400, 'The period can be at most {days} days'],
  range_in_past: [400, 'That period has already ended'],
  too_many_sessions: [400, 'At most {limit} sessions can be saved at once'],
  not_your_session: [403, 'Only the coach of the session can do this'],
  not_qualified: [403, 'This session is not in one of your concepts'],
  own_swap: [403, 'You cannot take your own swap. Withdraw it instead'],
  not_chosen: [403, 'That request is put to other colleagues'],
  already_taken: [409, 'Already taken by {name}'],
  already_started: [409, 'The session has already started'],
  not_ended: [409, 'The session has not ended yet'],
  already_settled: [409, 'Someone else has already settled the session'],
  too_many_to_export: [
    400,
    'A file holds at most {limit} sessions. Choose one gym or a shorter period',
  ],
  session_cancelled: [409, 'The session is cancelled'],
  swap_already_open: [409, 'A swap is already requested for this session'],
  swap_ended: [409, 'That swap request is no longer open'],
  is_a_trade: [409, 'That session is offered as a trade. Answer or withdraw the offer instead'],
  undo_too_late: [409, 'It is too late to undo. Request a swap instead'],
  undo_blocked: [409, 'Your colleague can no longer lead the session. Request a swap instead'],
  too_many_withdrawals: [
    429,
    'You have changed your mind about this session too many times today. Ask your gym admin for help',
  ],
  overlap: [422, 'You already lead a session at that time'],
  cannot_be_asked: [422, 'Someone that you chose cannot take the session'],
  not_their_session: [422, 'The session in return must be one that your colleague leads'],
  trade_blocked: [422, 'Your colleague can no longer take your session, so nothing was traded'],
  coach_unavailable: [422, 'That coach is not an active member of the gym'],

  // Timetable import
  unreadable_file: [400, 'The file could not be read. Save it as CSV or xlsx, without a password'],
  no_timetable: [
    400,
    'No sessions were found. Use a CSV or xlsx file with a day, a time and a concept on each row',
  ],
  timetable_is_grid: [
    400,
    'The file has days side by side, but no times. Write them in the first column, or with each class',
  ],
  timetable_is_calendar: [
    400,
    'The file is a calendar with numbered days. Write whole dates over the columns, or give each session a row',
  ],
  timetable_is_mixed: [
    400,
    'A chart with days side by side begins on line {line}, on a sheet with a list. Give each a sheet of its own',
  ],
  too_many_rows: [413, 'There are more than {limit} rows'],
  doubtful_cells: [
    400,
    'Parts of the file look like sessions and are not used. Correct the file or its columns, or leave them out',
  ],
  stray_quote: [400, 'A quotation mark on line {line} is out of place or never closed'],
  term_needed: [400, 'The file has weekdays, so it needs the first and last day of the term'],
  rows_have_problems: [
    400,
    'Line {line} has a problem. Correct the file, or leave out the rows with problems',
  ],
  too_much_to_export: [
    400,
    'The period has over {limit} sessions. Choose a shorter one, or one gym',
  ],
  review_outdated: [409, 'The schedule has just changed, so nothing was saved. Look it over again'],
  too_many_concepts: [
    400,
    'At most {limit} concepts can be created at once. Check which column holds the concept',
  ],
  too_much_to_read: [
    413,
    'The file holds too much to read. Copy what you need to a file of its own',
  ],

  // Plans
  plan_deleted: [410, 'The plan has been deleted'],
  plan_edited: [409, 'The plan was changed on another device, so it has not been deleted'],

  // Chat
  not_an_image: [400, 'The file is not a JPEG, PNG or WebP image'],
  not_your_message: [403, 'You can only delete your own messages'],
  card_still_open: [409, 'An open swap request cannot be deleted. Withdraw it instead'],
  image_gone: [410, 'That image is no longer available. Upload it again'],
  too_many_pixels: [413, 'The image is larger than the limit of {megapixels} megapixels'],
} as const satisfies Record<string, readonly [status: number, wording: string]>;

export type ProblemCode = keyof typeof problems;

/** One thing wrong with one field of an `invalid_input` refusal. */
export interface FieldIssue {
  /** Dotted, such as `blocks.2.title`. */
  path: string;
  code: string;
  message: string;
  origin?: string;
  minimum?: number;
  maximum?: number;
}

export interface ProblemBody {
  code: ProblemCode;
  message: string;
  issues?: FieldIssue[];
  [detail: string]: unknown;
}
