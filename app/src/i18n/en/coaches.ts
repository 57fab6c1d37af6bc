export const coaches = {
  search: 'Search name, gym or concept',
  groups: { invited: 'Invited', active: 'Active', deactivated: 'Deactivated' },
  status: { invited: 'Invited', active: 'Active', deactivated: 'Deactivated' },
  invite: 'Invite coach',
  sendInvite: 'Send invite',
  inviteAnother: 'Invite another',
  language: 'Language',
  languages: { sv: 'Svenska', en: 'English' },
  chooseGym: 'Choose at least one gym',
  conceptsHint: 'The coach can take sessions, and gets swap requests, in these concepts.',
  adminHint: 'Plans the schedule and manages coaches',
  deactivatedNote: '{{name}} cannot sign in until the account is reactivated.',
  otherGyms:
    '{{name}} also belongs to {{gyms}}. Only an admin of all their gyms can change their role, password or account.',
  handover: {
    mailed: {
      title: 'Email sent',
      text: '{{name}} has been sent a temporary password and a link to the app.',
    },
    no_mail: {
      title: 'Temporary password',
      text: 'Your gym does not send email from Inhopp, so give {{name}} the password yourself.',
    },
    mail_failed: {
      title: 'The email was not sent',
      text: 'The account is ready all the same. Give {{name}} this temporary password yourself, or send a new one later.',
    },
    unchanged: {
      title: 'Already has an account',
      text: '{{name}} now belongs to the gyms that you chose, and keeps the same password and role.',
    },
  },
  notSignedIn:
    '{{name}} has not signed in yet. If they have no password, use Resend under Coaches.',
  shownOnce: 'It is shown only now, and works for {{days}} days.',
  copyMessage: 'Copy a message to send',
  signInMessage:
    'Sign in to Inhopp at {{address}}\nEmail: {{email}}\nTemporary password: {{password}}',
  resend: {
    action: 'Resend invite',
    text: '{{name}} gets a new temporary password, and the earlier one stops working.',
    correct: 'Mistyped? Correct it here',
    detail: 'Or correct the email address',
    confirm: 'Resend',
  },
  newPassword: {
    action: 'New temporary password',
    text: '{{name}} is signed out everywhere, and the current password stops working.',
    confirm: 'Replace password',
  },
  twoStepOff: {
    action: 'Turn off two-step verification',
    text: '{{name}} can then sign in with the password alone, and is told so. Make sure the request really comes from them.',
    confirm: 'Turn off',
    done: 'Two-step verification is off for {{name}}',
  },
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    text: '{{name}} is signed out and can no longer sign in.',
    done: '{{name}} is deactivated',
  },
  reactivate: { action: 'Reactivate', done: '{{name}} can sign in again' },
  leaveGyms: 'Remove {{name}} from {{gyms}}?',
  sessionsFreed_zero: 'No upcoming sessions are affected.',
  sessionsFreed_one: '1 upcoming session will need a new coach.',
  sessionsFreed_other: '{{count}} upcoming sessions will need a new coach.',
  stepDown: {
    title: 'Stop being an admin?',
    text: 'Only another admin can make you one again.',
    confirm: 'Step down',
  },
};
