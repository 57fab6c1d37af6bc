import type { Quota } from '@inhopp/contract/limits';
import type { ProblemCode } from '@inhopp/contract/problems';

/** One text for each of the server's codes. `{{name}}` is filled from the refusal's details. */
export const refusals = {
  invalid_input: 'Something you entered is not valid. Check it and try again',
  signed_out: 'You have been signed out. Sign in again to continue',
  admin_only: 'Only an admin can do this',
  not_found: 'This is no longer available',
  already_done: 'That has already been done',
  key_reused: 'That was already sent. Check the result before you try again',
  limit_reached: 'The limit of {{limit}} has been reached',
  limit_reached_gyms: 'A chain can have at most {{limit}} gyms',
  limit_reached_concepts: 'A chain can have at most {{limit}} concepts',
  limit_reached_staff: 'A chain can have at most {{limit}} accounts',
  limit_reached_sessions: 'A gym can have at most {{limit}} sessions',
  limit_reached_closedDays: 'A gym can have at most {{limit}} closed days',
  limit_reached_timeAway: 'You can have at most {{limit}} periods of time away. Remove one first',
  limit_reached_plans: 'You can have at most {{limit}} plans. Delete some first',
  limit_reached_planMegabytes: 'Your plans can hold {{limit}} MB of text in all. Delete some first',
  limit_reached_events: 'A gym can have at most {{limit}} upcoming events. Delete some first',
  too_large: 'That is larger than the limit of {{megabytes}} MB',
  too_many_requests: 'Too many attempts. Try again in {{wait}}',
  server_error: 'Something went wrong. Try again',
  unavailable: 'Inhopp is not available right now. Try again shortly',

  // Sign-in and account
  wrong_credentials: 'Email or password is wrong',
  deactivated: 'Your account has been deactivated. Talk to your gym admin',
  locked: 'Too many failed sign-ins. Try again in {{minutes}} min',
  temporary_password_expired:
    'Your temporary password has expired. Ask your gym admin for a new one',
  wrong_code: 'That code is wrong or has already been used',
  challenge_expired: 'That took too long. Sign in again',
  wrong_reset_code: 'That code is wrong or no longer valid. Check it, or ask for a new one',
  wrong_password: 'The password is wrong',
  password_too_common: 'That password is too easy to guess. Choose another',
  password_unchanged: 'Choose a password other than your current one',
  wrong_confirming_code: 'That code is wrong. Enter the one that your authenticator app shows now',
  two_step_already_on: 'Two-step verification is already on',
  two_step_not_on: 'Two-step verification is not on',
  two_step_setup_expired: 'The set-up has expired. Start it again',
  email_unchanged: 'That is your email already',
  wrong_email_code: 'That code is wrong or no longer valid. Check it, or ask for a new one',
  mail_not_set_up: 'Your gym does not send email from Inhopp. Ask your gym admin for help',
  mail_failed: 'The email could not be sent. Try again shortly',

  // Staff
  setup_code_invalid: 'This set-up link has been used or has expired',
  other_gyms_too: 'Only an admin of all this person’s gyms can do this',
  own_account: 'Change your own password and two-step verification under Account',
  email_taken: 'That email belongs to another account',
  invite_used: 'The invite has been used: they have signed in. Nothing was changed',
  no_staff_list: 'Nobody was found. Give each person a row, with a name and an email address',
  gym_in_use: 'Only a gym with no sessions, events, messages or other members can be deleted',
  only_gym: 'This is the only gym that you run. Rename it, or add another before you delete it',
  concept_in_use: 'A concept with sessions, plans or messages cannot be deleted. Retire it instead',
  concept_retired: '{{name}} is retired. Bring it back under Gyms and concepts first',
  name_taken: 'The name {{name}} is already in use',
  last_admin: 'Name another admin for {{gym}} first',

  // Schedule
  end_before_start: 'The end time must be after the start time',
  too_long: 'A session can last at most 24 hours',
  time_does_not_exist: '{{time}} does not exist on {{date}}, because the clocks change',
  range_reversed: 'The last day must not be before the first',
  range_too_long: 'The period can be at most {{days}} days',
  range_in_past: 'That period has already ended',
  too_many_sessions: 'At most {{limit}} sessions can be saved at once',
  not_your_session: 'Only the coach of the session can do this',
  not_qualified: 'This session is not in one of your concepts',
  own_swap: 'You cannot take your own swap. Withdraw it instead',
  already_taken: 'Already taken by {{name}}',
  already_started: 'The session has already started',
  not_ended: 'The session has not ended yet',
  already_settled: 'Someone else has already settled the session',
  too_many_to_export: 'A file holds at most {{limit}} sessions. Choose one gym or a shorter period',
  session_cancelled: 'The session is cancelled',
  swap_already_open: 'A swap is already requested for this session',
  not_chosen: 'That request is put to other colleagues',
  is_a_trade: 'That session is offered as a trade. Answer or withdraw the offer instead',
  cannot_be_asked: 'Someone that you chose can no longer take the session',
  not_their_session: 'Your colleague no longer leads the session that you chose in return',
  trade_blocked: 'Your colleague can no longer take your session, so nothing was traded',
  undo_too_late: 'It is too late to undo. Request a swap instead',
  undo_blocked: 'Your colleague can no longer lead the session. Request a swap instead',
  too_many_withdrawals:
    'You have changed your mind about this session too many times today. Ask your gym admin for help',
  swap_ended: 'That swap request is no longer open',
  overlap: 'You already lead a session at that time',
  coach_unavailable: 'That coach is not an active member of the gym',

  // Timetable import
  unreadable_file: 'The file could not be read. Save it as CSV or xlsx, without a password',
  no_timetable:
    'No sessions were found. Use a CSV or xlsx file with a day, a time and a concept on each row',
  timetable_is_grid:
    'The file has days side by side, but no times. Write them in the first column, or with each class',
  timetable_is_calendar:
    'The file is a calendar with numbered days. Write whole dates over the columns, or give each session a row',
  timetable_is_mixed:
    'A chart with days side by side begins on line {{line}}, on a sheet with a list. Give each a sheet of its own',
  too_many_rows: 'There are more than {{limit, number}} rows',
  doubtful_cells:
    'Parts of the file look like sessions and are not used. Correct the file or its columns, or leave them out',
  stray_quote: 'A quotation mark on line {{line}} is out of place or never closed',
  term_needed: 'The file has weekdays, so it needs the first and last day of the term',
  rows_have_problems:
    'Line {{line}} has a problem. Correct the file, or leave out the rows with problems',
  review_outdated: 'The schedule has just changed, so nothing was saved. Look it over again',
  too_much_to_export: 'The period has over {{limit}} sessions. Choose a shorter one, or one gym',
  too_many_concepts:
    'At most {{limit}} concepts can be created at once. Check which column holds the concept',
  too_much_to_read: 'The file holds too much to read. Copy what you need to a file of its own',

  // Plans
  plan_deleted: 'The plan has been deleted',
  plan_edited: 'The plan was changed on another device, so it has not been deleted',

  // Chat
  not_an_image: 'The file is not a JPEG, PNG or WebP image',
  not_your_message: 'You can only delete your own messages',
  card_still_open: 'An open swap request cannot be deleted. Withdraw it instead',
  image_gone: 'The image has to be uploaded again',
  too_many_pixels: 'The image is larger than the limit of {{megapixels}} megapixels',
} satisfies Record<ProblemCode | `limit_reached_${Quota}`, string>;
