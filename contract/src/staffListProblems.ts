import { limits } from './limits';

/** What can be wrong with a staff list's row. `{{value}}` is what the list says. Free of zod. */
export const staffListProblems = {
  missing_name: 'There is no name',
  half_name: 'The first or last name is missing',
  bad_name: `“{{value}}” is not a name of at most ${limits.name} characters`,
  garbled_name: 'Letters are lost in “{{value}}”. Save the file as xlsx or CSV UTF-8',
  missing_email: 'There is no email address',
  bad_email: '“{{value}}” is not an email address',
  several_emails: 'There are several email addresses. Give each person a row, with one address',
  duplicate: 'It repeats line {{value}}, which gets its gyms and concepts too',
  email_repeated: 'Line {{value}} has the same email address for another name',
  email_taken: 'That email address has an account outside your chain',
  bad_phone: '“{{value}}” is not a whole phone number, so it is left out',
  unknown_gym: '“{{value}}” is not a gym that you run, so it is left out',
  unknown_concept: '“{{value}}” is not one of your concepts, so it is left out',
};
export type StaffListProblemCode = keyof typeof staffListProblems;
